import type { Feature } from '../../runtime/feature';

export const posts: Feature = {};
