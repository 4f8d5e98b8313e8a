import type { FeatureRoutes } from '../screens';

declare global {
  interface ScreenParams {
    Profile: { id: string };
    Club: { id: string };
  }
}

export const rankingsScreens: FeatureRoutes = { screens: [] };
