import type { FeatureRoutes } from '../screens';

export const findScreens: FeatureRoutes = { screens: [] };
