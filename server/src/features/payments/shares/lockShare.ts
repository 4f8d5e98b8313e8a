import { lock } from '../../../db/query';
import type { PlayerTx, Tx } from '../../../runtime/context';
import { notFound } from '../../../runtime/refusal';
import { beforeShareChanges } from '../hooks';
import { Share } from '../Share';

/** Takes the lock on the share's bill, then reads the share as it now stands. */
export async function lockShare(tx: Tx, where: { id: string } | { payToken: string }) {
  const seen = await tx.db.findOne(Share, {
    where,
    select: { subjectId: true, subjectType: true },
  });
  if (seen) {
    await lock(tx, seen.subjectId);
    await beforeShareChanges.fire(tx, seen);
  }
  const share = seen && (await tx.db.findOneBy(Share, where));
  if (!share) throw notFound('share');
  return share;
}

export async function lockOwnShare(tx: PlayerTx, id: string): Promise<Share> {
  const share = await lockShare(tx, { id });
  if (share.payerId !== tx.me.id && share.payeeId !== tx.me.id) throw notFound('share');
  return share;
}
