import type { FeatureRoutes } from '../screens';

export const chatScreens: FeatureRoutes = { screens: [] };
