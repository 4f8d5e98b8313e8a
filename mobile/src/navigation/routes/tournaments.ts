import type { Tournament } from '@bwalo/core/api/tournamentShapes';
import { DrawScreen } from '@/screens/tournaments/DrawScreen';
import { EntryFeesScreen } from '@/screens/tournaments/EntryFeesScreen';
import { TournamentFormScreen } from '@/screens/tournaments/TournamentFormScreen';
import { TournamentScreen } from '@/screens/tournaments/TournamentScreen';
import { TournamentsScreen } from '@/screens/tournaments/TournamentsScreen';
import { type FeatureRoutes, screen } from '../screens';

declare global {
  interface ScreenParams {
    Tournament: { id: string };
    TournamentForm: { clubId?: string; editing?: Tournament } | undefined;
    TournamentDraw: { id: string };
    EntryFees: { id: string };
  }
}

export const tournamentsScreens: FeatureRoutes = {
  tab: {
    name: 'Tournaments',
    icon: 'trophy-outline',
    activeIcon: 'trophy',
    component: TournamentsScreen,
  },
  screens: [
    screen('Tournament', TournamentScreen, 'tournament/:id'),
    screen('TournamentForm', TournamentFormScreen),
    screen('TournamentDraw', DrawScreen, 'tournament/:id/draw'),
    screen('EntryFees', EntryFeesScreen, 'tournament/:id/fees'),
  ],
};
