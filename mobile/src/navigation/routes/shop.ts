import type { FeatureRoutes } from '../screens';

export const shopScreens: FeatureRoutes = { screens: [] };
