import type { Feature } from '../../runtime/feature';

export const profiles: Feature = {};
