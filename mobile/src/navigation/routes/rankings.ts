import type { FeatureRoutes } from '../screens';

export const rankingsScreens: FeatureRoutes = { screens: [] };
