import { postRoutes } from '@bwalo/core/api/posts';
import { defineList, defineRead } from './define/reads';
import { defineQueuedWrite, defineWrite } from './define/writes';
import { useMe } from './me';

export const useFeed = defineList(postRoutes.feed, { topics: ['Posts'], offline: true });
export const usePostsBy = defineList(postRoutes.by, { topics: ['Posts'] });
export const useLatestPostsBy = defineList(postRoutes.by, { topics: ['Posts'], offline: true });
export const useSuggestions = defineRead(postRoutes.suggestions, {
  topics: ['Players', 'Clubs', 'Me'],
  offline: true,
});

export const useCreatePost = defineQueuedWrite(postRoutes.create, { changes: ['Posts'] });
export const useDeletePost = defineWrite(postRoutes.remove, { changes: ['Posts'] });

/** Whether the player posts and deletes in this name: their own, or that of a club they run. */
export function useSpeaksFor(sourceId: string): boolean {
  const me = useMe();
  return [me, ...me.adminOfClubs].some(({ id }) => id === sourceId);
}
