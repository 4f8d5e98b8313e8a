import type { Feature } from '../../runtime/feature';

export const rankings: Feature = {};
