import type { Tx } from '../../../runtime/context';
import { Share } from '../Share';
import { changeShare, settleShare } from '../shares/changeShare';
import { Transfer } from '../Transfer';
import { sendAfterCommit } from './newTransfer';
import { returnCollection, stopUnsent } from './outgoing';

/** Pays out what a bill with `holdsPayout` has collected. The caller holds the subject's lock. */
export async function releaseHeldMoney(tx: Tx, subjectId: string): Promise<void> {
  for (const share of await tx.db.findBy(Share, { subjectId })) {
    // Should a reversal reopen the share, its next payment has nothing left to wait for.
    const payout = share.payout === 'held' ? 'on_its_way' : share.payout;
    await changeShare(tx, share, { payout, holdsPayout: false });
    await tx.db.update(
      Transfer,
      { shareId: share.id, state: 'held' },
      { state: 'open', nextCheckAt: tx.now, createdAt: tx.now },
    );
  }
  sendAfterCommit(tx);
}

/** The payee never had this money, so it goes straight back instead of becoming a refund. */
export async function returnHeldMoney(tx: Tx, share: Share): Promise<void> {
  const collection = await tx.db.findOneByOrFail(Transfer, { reference: share.reference ?? '' });
  await stopUnsent(tx, collection.id);
  await returnCollection(tx, share, collection);
  await settleShare(tx, share, 'void', { payout: null });
}
