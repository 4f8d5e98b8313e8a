import type { Feature } from '../../runtime/feature';

export const scores: Feature = {};
