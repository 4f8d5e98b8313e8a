import type { FeatureRoutes } from '../screens';

export const feedScreens: FeatureRoutes = { screens: [] };
