import type { MatchSummary } from '@bwalo/core/api/matches';
import type { SetScore } from '@bwalo/core/rules/score';
import type { ProfileDraft } from '@/components/profileForm/useProfileForm';
import { ClubPlayersScreen } from '@/screens/profiles/ClubPlayersScreen';
import { ClubScreen } from '@/screens/profiles/ClubScreen';
import { EditProfileScreen } from '@/screens/profiles/EditProfileScreen';
import { FollowersScreen } from '@/screens/profiles/FollowersScreen';
import { FollowingScreen } from '@/screens/profiles/FollowingScreen';
import { ProfileScreen } from '@/screens/profiles/ProfileScreen';
import { ResultsScreen } from '@/screens/profiles/ResultsScreen';
import { SearchScreen } from '@/screens/profiles/SearchScreen';
import { RankingsScreen } from '@/screens/rankings/RankingsScreen';
import { EnterScoreScreen } from '@/screens/scores/EnterScoreScreen';
import { type FeatureRoutes, screen } from '../screens';

/** The player or club that a list is about. */
interface Subject {
  id: string;
  name: string;
}

declare global {
  interface ScreenParams {
    EnterScore: { match: MatchSummary; sets?: SetScore[]; replaces?: string };
    Profile: { id: string };
    EditProfile: { draft: ProfileDraft; replaces: string } | undefined;
    Results: Subject;
    Followers: Subject;
    Following: Subject;
    Club: { id: string };
    ClubPlayers: Subject;
    Search: undefined;
  }
}

export const rankingsScreens: FeatureRoutes = {
  tab: { name: 'Rankings', icon: 'podium', activeIcon: 'podium-gold', component: RankingsScreen },
  screens: [
    screen('EnterScore', EnterScoreScreen),
    screen('Profile', ProfileScreen, 'player/:id'),
    screen('EditProfile', EditProfileScreen),
    screen('Results', ResultsScreen),
    screen('Followers', FollowersScreen),
    screen('Following', FollowingScreen),
    screen('Club', ClubScreen, 'club/:id'),
    screen('ClubPlayers', ClubPlayersScreen),
    screen('Search', SearchScreen, 'search'),
  ],
};
