import type { Feature } from '../../runtime/feature';

export const tournaments: Feature = {};
