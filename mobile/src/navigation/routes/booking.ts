import type { Lineup } from '@/components/matchForm/matchDraft';
import type { FeatureRoutes } from '../screens';

declare global {
  interface ScreenParams {
    BookCourt: { clubId?: string; day?: string; lineup?: Lineup; groupId?: string } | undefined;
    ClubAdmin: { id: string };
  }
}

export const bookingScreens: FeatureRoutes = { screens: [] };
