import type { Feature } from '../../runtime/feature';

export const shop: Feature = {};
