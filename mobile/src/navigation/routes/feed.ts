import { FeedScreen } from '@/screens/feed/FeedScreen';
import { NewPostScreen } from '@/screens/feed/NewPostScreen';
import { PhotoViewerScreen } from '@/screens/feed/PhotoViewerScreen';
import { PostsScreen } from '@/screens/feed/PostsScreen';
import { type FeatureRoutes, screen } from '../screens';

declare global {
  interface ScreenParams {
    NewPost: { clubId?: string | null; replaces?: string } | undefined;
    Posts: { id: string; name: string };
    PhotoViewer: { urls: string[]; index?: number; title?: string };
  }
}

export const feedScreens: FeatureRoutes = {
  tab: {
    name: 'Feed',
    icon: 'image-multiple-outline',
    activeIcon: 'image-multiple',
    component: FeedScreen,
  },
  screens: [
    screen('NewPost', NewPostScreen),
    screen('Posts', PostsScreen),
    screen('PhotoViewer', PhotoViewerScreen),
  ],
};
