import { type chatRoutes, MAX_GROUP_SIZE } from '@bwalo/core/api/chat';
import type { Input } from '@bwalo/core/api/route';
import { DAY, later } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { In } from 'typeorm';
import { insertRows, selectRow } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { refreshPlayers } from '../../runtime/live';
import { badField, conflict, forbidden, limitReached } from '../../runtime/refusal';
import { notify } from '../activity/notify';
import { requireInvitable } from '../players/directory';
import { GroupMember } from './entities';
import { type LockedGroup, lockGroup } from './lockGroup';
import { getGroup } from './views';

const ADDITIONS_A_DAY = 300;
const ADDITIONS_OF_ONE_PLAYER_A_DAY = 10;

// One player's are counted from their notices, since a membership's row goes when they leave.
async function checkDailyLimits(tx: PlayerTx, userIds: string[]): Promise<void> {
  const since = later(tx.now, -DAY);
  const today = await selectRow<{ added: number; isPestering: boolean }>(
    tx,
    sql`SELECT count(*) AS added, EXISTS (
          SELECT FROM activities WHERE user_id = ANY(${userIds}) AND created_at > ${since}
            AND actor_id = ${tx.me.id} AND link_type = 'group'
          GROUP BY user_id HAVING count(*) >= ${ADDITIONS_OF_ONE_PLAYER_A_DAY}) AS "isPestering"
        FROM group_members WHERE added_by_id = ${tx.me.id} AND added_at > ${since}
          AND user_id <> added_by_id`,
  );
  if (today && today.added + userIds.length > ADDITIONS_A_DAY)
    throw limitReached(`You can add ${ADDITIONS_A_DAY} people to groups a day.`);
  if (today?.isPestering)
    throw limitReached(`You can add the same player ${ADDITIONS_OF_ONE_PLAYER_A_DAY} times a day.`);
}

async function admit(tx: PlayerTx, group: LockedGroup, userIds: string[]): Promise<void> {
  const { me, now } = tx;
  const others = userIds.filter((userId) => userId !== me.id);
  await requireInvitable(tx, others, 'memberIds');
  await checkDailyLimits(tx, others);

  const { id: groupId, changedAt } = group;
  const added = {
    groupId,
    addedById: me.id,
    addedAt: now,
    seesAfter: changedAt,
    readAt: changedAt,
  };
  await insertRows(
    tx,
    GroupMember,
    userIds.map((userId) => ({ ...added, userId })),
  );
  await notify(tx, others, {
    kind: 'added',
    actor: me,
    title: `added you to ${group.isRegularFour ? 'their regular four' : 'a group'}`,
    detail: group.name,
    link: { type: 'group', id: groupId },
  });
}

/** Makes these, with the player, the members of a locked group, and tells those who are new. */
export async function setMembers(tx: PlayerTx, group: LockedGroup, userIds: string[]) {
  const wanted = [...new Set([tx.me.id, ...userIds])];
  const added = wanted.filter((userId) => !group.memberIds.includes(userId));
  const removed = group.memberIds.filter((userId) => !wanted.includes(userId));

  if (removed.length > 0 && group.ownerId !== tx.me.id)
    throw forbidden("Only the group's owner can remove someone.");
  if (wanted.length > MAX_GROUP_SIZE)
    throw conflict(`A group has at most ${MAX_GROUP_SIZE} members.`);

  if (added.length > 0) await admit(tx, group, added);
  if (removed.length > 0)
    await tx.db.delete(GroupMember, { groupId: group.id, userId: In(removed) });
  refreshPlayers(tx, [...wanted, ...removed], ['Groups']);
  group.memberIds = wanted;
}

export async function addMembers(tx: PlayerTx, input: Input<typeof chatRoutes.addMembers>) {
  const group = await lockGroup(tx, input.id);
  if (group.isRegularFour) throw conflict('Its owner chooses a regular four in the Find tab.');
  await setMembers(tx, group, [...group.memberIds, ...input.memberIds]);
  return getGroup(tx, group);
}

export async function removeMember(tx: PlayerTx, input: Input<typeof chatRoutes.removeMember>) {
  const group = await lockGroup(tx, input.id);
  if (input.userId === tx.me.id) throw badField('userId', 'That is you. Leave the group instead.');
  const staying = group.memberIds.filter((userId) => userId !== input.userId);
  await setMembers(tx, group, staying);
  return getGroup(tx, group);
}
