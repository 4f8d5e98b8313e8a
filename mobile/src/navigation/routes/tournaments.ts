import type { FeatureRoutes } from '../screens';

export const tournamentsScreens: FeatureRoutes = { screens: [] };
