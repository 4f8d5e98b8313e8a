import type { Feature } from '../../runtime/feature';

export const bookings: Feature = {};
