import type { FollowTarget } from '@bwalo/core/api/players';
import type { PageQuery } from '@bwalo/core/api/route';
import sql from 'sql-template-tag';
import { insertIfNew } from '../../db/query';
import type { PlayerCtx, PlayerTx, Tx } from '../../runtime/context';
import { badField, forbidden, notFound } from '../../runtime/refusal';
import { Club } from '../clubs/Club';
import { areBlocked, getPlayer, pageOfPlayers } from './directory';
import { Block, Follow } from './entities';
import { playerFollowed } from './hooks';

async function requireOtherPlayer(tx: PlayerTx, id: string) {
  if (id === tx.me.id) throw badField('id', 'That is you.');
  await getPlayer(tx, { id });
}

export async function follow(tx: PlayerTx, { type, id }: FollowTarget): Promise<void> {
  if (type === 'user') {
    await requireOtherPlayer(tx, id);
    if (await areBlocked(tx, tx.me.id, id)) throw forbidden("You can't follow this player.");
  } else if (!(await tx.db.existsBy(Club, { id }))) {
    throw notFound('club');
  }
  const row = { followerId: tx.me.id, targetId: id, targetType: type, createdAt: tx.now };
  const isNew = await insertIfNew(tx, Follow, row);
  if (isNew && type === 'user') await playerFollowed.fire(tx, { id });
}

export async function unfollow(tx: PlayerTx, { id }: FollowTarget): Promise<void> {
  await tx.db.delete(Follow, { followerId: tx.me.id, targetId: id });
}

export async function block(tx: PlayerTx, { id }: { id: string }): Promise<void> {
  await requireOtherPlayer(tx, id);
  await insertIfNew(tx, Block, { blockerId: tx.me.id, blockedId: id });
  await tx.db.delete(Follow, [
    { followerId: tx.me.id, targetId: id },
    { followerId: id, targetId: tx.me.id },
  ]);
}

export async function unblock(tx: PlayerTx, { id }: { id: string }): Promise<void> {
  await tx.db.delete(Block, { blockerId: tx.me.id, blockedId: id });
}

export const listBlocked = (ctx: PlayerCtx, page: PageQuery) =>
  pageOfPlayers(
    ctx,
    sql`u.id IN (SELECT blocked_id FROM blocks WHERE blocker_id = ${ctx.me.id})`,
    page,
  );

export async function forgetRelations(tx: Tx, { id }: { id: string }): Promise<void> {
  await tx.db.delete(Follow, [{ followerId: id }, { targetId: id }]);
  await tx.db.delete(Block, [{ blockerId: id }, { blockedId: id }]);
}
