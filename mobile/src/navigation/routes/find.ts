import type { WindowDraft } from '@/components/find/windowDraft';
import { FindScreen } from '@/screens/find/FindScreen';
import { FreeTimeScreen } from '@/screens/find/FreeTimeScreen';
import { type FeatureRoutes, screen } from '../screens';

declare global {
  interface ScreenParams {
    /** With an `id`, it changes that window. */
    FreeTime: { id?: string; draft?: WindowDraft; replaces?: string } | undefined;
  }
}

export const findScreens: FeatureRoutes = {
  tab: {
    name: 'Find',
    icon: 'account-search-outline',
    activeIcon: 'account-search',
    component: FindScreen,
  },
  screens: [screen('FreeTime', FreeTimeScreen)],
};
