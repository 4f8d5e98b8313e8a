import type { Topic } from '@bwalo/core/api/live';
import { type FollowTarget, playerRoutes } from '@bwalo/core/api/players';
import { firstName } from '@bwalo/core/rules/text';
import { useState } from 'react';
import { useConfirm } from '@/shared/Confirm';
import { useAppSelector } from '@/store';
import { defineList } from './define/reads';
import { defineQueuedWrite, defineWrite } from './define/writes';

export const useFollowedPlayers = defineList(playerRoutes.search, {
  topics: ['Players'],
  offline: true,
});
export const usePlayerSearch = defineList(playerRoutes.search, { topics: ['Players'] });
export const useBlockedPlayers = defineList(playerRoutes.blocked, { topics: ['Players'] });

const FOLLOW_CHANGES: Topic[] = ['Players', 'Clubs', 'Posts'];
const useFollow = defineQueuedWrite(playerRoutes.follow, { changes: FOLLOW_CHANGES });
const useUnfollow = defineQueuedWrite(playerRoutes.unfollow, { changes: FOLLOW_CHANGES });

/** Whether a player or club is followed, counting a tap that the server hasn't answered yet. */
export function useFollowing(target: FollowTarget, name: string, onServer: boolean) {
  const follow = useFollow();
  const unfollow = useUnfollow();
  const [tap, setTap] = useState<{ wanted: boolean; onServer: boolean }>();
  if (tap && tap.onServer !== onServer) setTap(undefined);
  const queued = useAppSelector(({ queue }) =>
    queue.writes.findLast(
      ({ path, input }) =>
        path === playerRoutes.follow.path && 'id' in input && input.id === target.id,
    ),
  );
  const isFollowed = queued ? queued.method === 'put' : (tap?.wanted ?? onServer);

  async function toggle() {
    setTap({ wanted: !isFollowed, onServer });
    const title = `${isFollowed ? 'Unfollow' : 'Follow'} ${name}`;
    if (!(await (isFollowed ? unfollow : follow).run(target, { title }))) setTap(undefined);
  }
  return { isFollowed, toggle };
}

const BLOCK_CHANGES: Topic[] = [
  'Players',
  'Posts',
  'Groups',
  'Matches',
  'Availability',
  'Products',
];
const useBlockWrite = defineWrite(playerRoutes.block, { changes: BLOCK_CHANGES });
export const useUnblock = defineWrite(playerRoutes.unblock, { changes: BLOCK_CHANGES });

/** Asks first, then blocks. */
export function useBlock() {
  const confirm = useConfirm();
  const block = useBlockWrite();
  return async ({ id, name }: { id: string; name: string }) => {
    const isSure = await confirm({
      title: `Block ${firstName(name)}?`,
      message:
        'Invitations, payment prompts, messages and posts stop both ways. You can unblock in Settings.',
      action: 'Block',
      isDestructive: true,
    });
    if (isSure) await block.run({ id }, { done: `${firstName(name)} is blocked` });
  };
}
