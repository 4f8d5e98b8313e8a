import { type chatRoutes, MAX_GROUP_SIZE } from '@bwalo/core/api/chat';
import type { Input } from '@bwalo/core/api/route';
import { DAY, later } from '@bwalo/core/rules/time';
import { In, MoreThan } from 'typeorm';
import { insertRows } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { refreshPlayers } from '../../runtime/live';
import { badField, conflict, forbidden, limitReached } from '../../runtime/refusal';
import { notify } from '../activity/notify';
import { requireInvitable } from '../players/directory';
import { GroupMember } from './entities';
import { type LockedGroup, lockGroup } from './lockGroup';
import { getGroup } from './views';

const ADDITIONS_A_DAY = 300;

async function admit(tx: PlayerTx, group: LockedGroup, userIds: string[]): Promise<void> {
  const { me, now } = tx;
  const others = userIds.filter((userId) => userId !== me.id);
  await requireInvitable(tx, others, 'memberIds');
  const today = { addedById: me.id, addedAt: MoreThan(later(now, -DAY)) };
  if ((await tx.db.countBy(GroupMember, today)) + others.length > ADDITIONS_A_DAY)
    throw limitReached(`You can add ${ADDITIONS_A_DAY} people to groups a day.`);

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
