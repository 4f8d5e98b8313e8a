import type { Topic } from '@bwalo/core/api/live';
import { meRoutes } from '@bwalo/core/api/me';
import { profileRoutes } from '@bwalo/core/api/profiles';
import { defineList, defineRead } from './define/reads';
import { defineQueuedWrite } from './define/writes';
import { useAccount, useMe } from './me';

const topics: Topic[] = ['Players', 'Ratings'];

// Only one's own is kept on the phone, so that looking at others never pushes it out.
export const useOwnProfile = defineRead(profileRoutes.get, { topics, offline: true });
const useOtherProfile = defineRead(profileRoutes.get, { topics });

export function useProfile(id: string) {
  const isOwn = useMe().id === id;
  const own = useOwnProfile(isOwn ? { id } : null);
  const other = useOtherProfile(isOwn ? null : { id });
  return isOwn ? own : other;
}

export const useWholeHistory = defineRead(profileRoutes.history, { topics: ['Ratings'] });
export const useResults = defineList(profileRoutes.results, { topics: ['Ratings'] });
export const useFollowers = defineList(profileRoutes.followers, { topics });
export const useFollowingOf = defineList(profileRoutes.following, { topics });
export const useClubPage = defineRead(profileRoutes.club, { topics: ['Clubs'], offline: true });
export const useClubPlayers = defineList(profileRoutes.clubPlayers, { topics });

export const useEditProfile = defineQueuedWrite(meRoutes.saveProfile, {
  changes: [...topics, 'Me', 'Clubs', 'Matches', 'Availability', 'Posts'],
  shows: (me) => useAccount.entry({}, me),
});
