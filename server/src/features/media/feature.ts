import type { Feature } from '../../runtime/feature';

export const media: Feature = {};
