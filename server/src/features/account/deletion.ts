import { DELETED_PLAYER_NAME } from '@bwalo/core/rules/text';
import { lock } from '../../db/query';
import { IdempotencyKey } from '../../http/IdempotencyKey';
import type { PlayerCtx, PlayerTx } from '../../runtime/context';
import { playerRoom } from '../../runtime/live';
import { conflict } from '../../runtime/refusal';
import { getBalances } from '../payments/shares/statements';
import { User } from '../players/entities';
import { accountDeleted, checkingDeletion, deletingAccount } from '../players/hooks';
import { forgetTexts } from '../texts/outbox';

const obstaclesFor = async (ctx: PlayerCtx) => (await checkingDeletion.fire(ctx, ctx.me)).flat();

export const previewDeletion = async (ctx: PlayerCtx) => ({
  ...(await getBalances(ctx)),
  obstacles: await obstaclesFor(ctx),
});

/** The row stays, without anything personal, so that others' matches, ratings and receipts hold. */
export async function deleteAccount(tx: PlayerTx): Promise<void> {
  const { id } = tx.me;
  // Each deletion locks many bills, feature by feature, so two at once would deadlock.
  await lock(tx, 'account deletion');
  const [obstacle] = await obstaclesFor(tx);
  if (obstacle) throw conflict(obstacle);

  await deletingAccount.fire(tx, tx.me);
  await tx.db.update(User, id, {
    name: DELETED_PLAYER_NAME,
    searchName: '',
    phone: null,
    wallet: null,
    birthYear: null,
    gender: null,
    city: null,
    side: null,
    clubId: null,
    deletedAt: tx.now,
  });
  await tx.db.delete(IdempotencyKey, { userId: id });
  await accountDeleted.fire(tx, tx.me);
  await forgetTexts(tx, tx.me);
  tx.afterCommit(() => tx.io.in(playerRoom(id)).disconnectSockets());
}
