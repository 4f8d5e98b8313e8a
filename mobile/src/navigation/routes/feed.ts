import { PhotoViewerScreen } from '@/screens/feed/PhotoViewerScreen';
import { type FeatureRoutes, screen } from '../screens';

declare global {
  interface ScreenParams {
    PhotoViewer: { urls: string[]; index?: number; title?: string };
  }
}

export const feedScreens: FeatureRoutes = { screens: [screen('PhotoViewer', PhotoViewerScreen)] };
