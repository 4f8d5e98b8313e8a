import type { Feature } from '../../runtime/feature';

export const chat: Feature = {};
