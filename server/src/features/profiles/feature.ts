import { profileRoutes } from '@bwalo/core/api/profiles';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { playerFollowed } from '../players/hooks';
import { getClubPage, listClubPlayers } from './clubPage';
import { announceFollower, listFollows } from './follows';
import { getWholeHistory, listResults } from './history';
import { getProfile } from './profile';

export const profiles: Feature = {
  endpoints: [
    endpoint(profileRoutes.get, getProfile),
    endpoint(profileRoutes.history, getWholeHistory),
    endpoint(profileRoutes.results, listResults),
    endpoint(profileRoutes.following, listFollows('following')),
    endpoint(profileRoutes.followers, listFollows('followers')),
    endpoint(profileRoutes.club, getClubPage),
    endpoint(profileRoutes.clubPlayers, listClubPlayers),
  ],
  listeners: [playerFollowed.on(announceFollower)],
};
