import type { chatRoutes } from '@bwalo/core/api/chat';
import type { Input } from '@bwalo/core/api/route';
import { DAY, later } from '@bwalo/core/rules/time';
import { IsNull, MoreThan, Not } from 'typeorm';
import { insertIfNew, newId, updateRow } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { refreshPlayers } from '../../runtime/live';
import { conflict, limitReached } from '../../runtime/refusal';
import { deletePhotos } from '../media/photos';
import { Group, GroupMember, Message } from './entities';
import { lockGroup } from './lockGroup';
import { setMembers } from './members';
import { getGroup } from './views';

const GROUPS_A_DAY = 20;

/** Starts a group that the player owns. `memberIds` are the others. */
export async function createGroup(
  tx: PlayerTx,
  input: Input<typeof chatRoutes.create> & { isRegularFour?: boolean },
) {
  const { name, memberIds, isRegularFour = false } = input;
  const { me, now } = tx;
  const today = { ownerId: me.id, createdAt: MoreThan(later(now, -DAY)) };
  if ((await tx.db.countBy(Group, today)) >= GROUPS_A_DAY)
    throw limitReached(`You can start ${GROUPS_A_DAY} groups a day.`);

  const group: Group = {
    id: newId(),
    name,
    ownerId: me.id,
    isRegularFour,
    edition: 0,
    changedAt: now,
    createdAt: now,
  };
  if (!(await insertIfNew(tx, Group, group))) throw conflict('You already have a regular four.');
  await setMembers(tx, { ...group, memberIds: [], audience: [] }, memberIds);
  return getGroup(tx, group);
}

export async function renameGroup(tx: PlayerTx, { id, name }: Input<typeof chatRoutes.rename>) {
  const group = await lockGroup(tx, id);
  await updateRow(tx, Group, group, { name });
  refreshPlayers(tx, group.memberIds, ['Groups']);
  return getGroup(tx, group);
}

async function deleteGroup(tx: PlayerTx, id: string): Promise<void> {
  const withPhotos = await tx.db.findBy(Message, { groupId: id, photoName: Not(IsNull()) });
  const photoNames = withPhotos.flatMap(({ photoName }) => photoName ?? []);
  await deletePhotos(tx, photoNames);
  await tx.db.delete(Group, { id });
}

export async function leaveGroup(tx: PlayerTx, { id }: { id: string }): Promise<void> {
  const group = await lockGroup(tx, id);
  refreshPlayers(tx, group.memberIds, ['Groups']);
  const heirId = group.memberIds.find((userId) => userId !== tx.me.id);
  if (!heirId) return deleteGroup(tx, id);
  await tx.db.delete(GroupMember, { groupId: id, userId: tx.me.id });
  // The heir may have a regular four of their own.
  if (group.ownerId === tx.me.id)
    await updateRow(tx, Group, group, { ownerId: heirId, isRegularFour: false });
}
