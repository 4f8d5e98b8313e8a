import type { MatchSummary } from '@bwalo/core/api/matches';
import type { MatchDraft } from '@/components/matchForm/matchDraft';
import { ActivityScreen } from '@/screens/activity/ActivityScreen';
import { MatchDetailScreen } from '@/screens/matches/MatchDetailScreen';
import { MatchFormScreen } from '@/screens/matches/MatchFormScreen';
import { PlayScreen } from '@/screens/matches/PlayScreen';
import { MoneyScreen } from '@/screens/money/MoneyScreen';
import { ReceiptScreen } from '@/screens/money/ReceiptScreen';
import { type FeatureRoutes, screen } from '../screens';

declare global {
  interface ScreenParams {
    MatchDetail: { id: string };
    MatchForm:
      { draft?: Partial<MatchDraft>; editing?: MatchSummary; replaces?: string } | undefined;
    Money: undefined;
    Receipt: { id: string };
    Activity: undefined;
  }
}

export const playScreens: FeatureRoutes = {
  tab: {
    name: 'Play',
    icon: 'tennis-ball-outline',
    activeIcon: 'tennis-ball',
    component: PlayScreen,
  },
  screens: [
    screen('MatchDetail', MatchDetailScreen, 'match/:id'),
    screen('MatchForm', MatchFormScreen),
    screen('Money', MoneyScreen, 'money'),
    screen('Receipt', ReceiptScreen, 'share/:id'),
    screen('Activity', ActivityScreen, 'activity'),
  ],
};
