import { planShares, type ShareKind } from '@bwalo/core/rules/shares';
import { morningAfter } from '@bwalo/core/rules/time';
import { In, IsNull, Not } from 'typeorm';
import { insertRows } from '../../../db/query';
import type { Tx } from '../../../runtime/context';
import { User } from '../../players/entities';
import { shareReopened } from '../hooks';
import { Share } from '../Share';
import { changeShare, settleShare } from '../shares/changeShare';
import { Transfer } from '../Transfer';
import { newShare } from './newShare';

/** No new debt runs to or from these players. */
export async function deletedAmong(
  tx: Tx,
  userIds: (string | null)[],
): Promise<Set<string | null>> {
  const known = userIds.filter((id) => id !== null);
  if (known.length === 0) return new Set();
  const deleted = await tx.db.findBy(User, { id: In(known), deletedAt: Not(IsNull()) });
  return new Set(deleted.map(({ id }) => id));
}

async function walletThatPaid(tx: Tx, shares: Share[]): Promise<string | null> {
  const paid = shares.findLast(({ kind, settledBy }) => kind === 'share' && settledBy === 'wallet');
  if (!paid?.reference) return null;
  return (await tx.db.findOneByOrFail(Transfer, { reference: paid.reference })).phone;
}

/** A top-up runs the same way as the debtor's first share, and a refund runs back. */
async function addFollowUp(tx: Tx, first: Share, all: Share[], kind: ShareKind, amountMwk: number) {
  if ((await deletedAmong(tx, [first.payerId, first.payeeId])).size > 0) return;

  const isAhead = first.remindersSent === 0 && !!first.remindAt && first.remindAt > tx.now;
  const remindAt = kind === 'share' && isAhead ? first.remindAt : morningAfter(tx.now);
  const share = newShare({ ...first, kind, amountMwk, remindAt }, tx.now);
  const refundTerms = kind === 'refund' && {
    payerId: first.payeeId,
    payeeId: first.payerId,
    holdsPayout: false,
    guestWallet: first.guestName === null ? null : await walletThatPaid(tx, all),
  };
  await insertRows(tx, Share, [{ ...share, ...refundTerms }]);
}

/** Brings one debtor's shares, oldest first, in line with the price that they carry. */
export async function rebalance(tx: Tx, shares: Share[]): Promise<void> {
  const [first] = shares;
  if (!first) return;
  const { drop, reprice, add } = planShares(shares, first.priceMwk);
  for (const share of drop) await settleShare(tx, share, 'void');
  if (reprice) await changeShare(tx, reprice.share, { amountMwk: reprice.amountMwk });
  if (add) await addFollowUp(tx, first, shares, add.kind, add.amountMwk);
}

export async function reopenShare(tx: Tx, share: Share, cause: 'undo' | 'reversal'): Promise<void> {
  const open = await tx.db.findOneBy(Transfer, {
    shareId: share.id,
    kind: 'collection',
    state: 'open',
  });
  await changeShare(tx, share, {
    status: open ? 'requested' : 'pending',
    reference: open?.reference ?? null,
    wallet: open?.phone ?? null,
    settledBy: null,
    settledAt: null,
    markedById: null,
    payout: null,
  });
  await shareReopened.fire(tx, { share, cause });
  const where = { subjectId: share.subjectId, debtor: share.debtor };
  await rebalance(tx, await tx.db.find(Share, { where, order: { id: 'ASC' } }));
}
