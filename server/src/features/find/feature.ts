import type { Feature } from '../../runtime/feature';

export const find: Feature = {};
