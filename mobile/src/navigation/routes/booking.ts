import type { FeatureRoutes } from '../screens';

export const bookingScreens: FeatureRoutes = { screens: [] };
