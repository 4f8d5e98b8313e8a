import { isDeepStrictEqual } from 'node:util';
import type { Link } from '@bwalo/core/api/activity';
import { planShares } from '@bwalo/core/rules/shares';
import { morningAfter } from '@bwalo/core/rules/time';
import { insertRows } from '../../../db/query';
import type { Tx } from '../../../runtime/context';
import { refreshPlayers } from '../../../runtime/live';
import { Refusal } from '../../../runtime/refusal';
import { Share } from '../Share';
import { changeShare } from '../shares/changeShare';
import { returnHeldMoney } from '../transfers/heldMoney';
import { newPayToken, newShare } from './newShare';
import { deletedAmong, rebalance } from './rebalance';

export interface Debt {
  /** A key of the caller's choosing that stays with one person for the life of the bill. */
  debtor: string;
  userId: string | null;
  guestName?: string | null;
  guestPhone?: string | null;
  priceMwk: number;
}

/** Who bears what for one match, order or tournament. */
export interface Bill {
  subject: Link;
  description: string;
  payeeId: string;
  debts: Debt[];
  /** Unpaid shares are chased from the morning after this time. */
  chaseAfter?: Date;
  /** Money that is paid waits for `releaseHeldMoney` before it goes to the payee. */
  holdsPayout?: boolean;
}

function firstReminder({ chaseAfter }: Bill, now: Date): Date | null {
  if (!chaseAfter) return null;
  const morning = morningAfter(chaseAfter);
  return morning > now ? morning : morningAfter(now);
}

/** Adds the shares of debtors who have none yet. */
export async function openBill(tx: Tx, bill: Bill): Promise<Share[]> {
  const shares = bill.debts
    .filter(({ priceMwk }) => priceMwk > 0)
    .map(({ debtor, userId, guestName = null, guestPhone = null, priceMwk }): Share => {
      const terms = {
        subjectType: bill.subject.type,
        subjectId: bill.subject.id,
        description: bill.description,
        kind: 'share' as const,
        debtor,
        priceMwk,
        amountMwk: priceMwk,
        payerId: userId,
        payeeId: bill.payeeId,
        guestName,
        guestPhone,
        holdsPayout: bill.holdsPayout ?? false,
        remindAt: firstReminder(bill, tx.now),
      };
      const own = { status: 'paid', settledBy: 'own', settledAt: tx.now } as const;
      return { ...newShare(terms, tx.now), ...(userId === bill.payeeId && own) };
    });
  await insertRows(tx, Share, shares);
  refreshPlayers(tx, [bill.payeeId, ...shares.map(({ payerId }) => payerId)], ['Money']);
  return shares;
}

async function reviseDebt(tx: Tx, bill: Bill, debt: Debt, shares: Share[]): Promise<void> {
  const { userId, guestName = null, guestPhone = null, priceMwk } = debt;
  if (planShares(shares, priceMwk).disturbsPrompt) {
    throw new Refusal(
      'payment_open',
      'A payment is under way. Change the price once it has ended.',
    );
  }
  for (const share of shares) {
    const isRefund = share.kind === 'refund';
    if (share.settledBy === 'own' && priceMwk === 0) {
      await tx.db.delete(Share, { id: share.id });
      return;
    }
    const terms = {
      description: bill.description,
      priceMwk,
      guestName,
      guestPhone,
      ...(isRefund ? { payeeId: userId } : { payerId: userId }),
      ...(share.settledBy === 'own' && { amountMwk: priceMwk }),
      ...(!isRefund && share.remindersSent === 0 && { remindAt: firstReminder(bill, tx.now) }),
      // The new number's owner may not be the one who paid.
      ...(!isRefund && share.guestPhone !== guestPhone && { wallet: null }),
      // A link that went to a mistyped number stops working.
      ...(share.guestPhone &&
        share.guestPhone !== guestPhone && { payToken: newPayToken(), askedAt: null }),
    };
    if (!isDeepStrictEqual({ ...share }, { ...share, ...terms }))
      await changeShare(tx, share, terms);
  }
  await rebalance(tx, shares);
}

async function endDebt(tx: Tx, shares: Share[]): Promise<void> {
  const owed = shares.filter((share) => share.settledBy !== 'own');
  for (const share of owed) {
    await changeShare(tx, share, { priceMwk: 0 });
    if (share.payout === 'held') await returnHeldMoney(tx, share);
  }
  await rebalance(tx, owed);
}

async function sharesByDebtor(tx: Tx, subjectId: string): Promise<Map<string, Share[]>> {
  const byDebtor = new Map<string, Share[]>();
  for (const share of await tx.db.find(Share, { where: { subjectId }, order: { id: 'ASC' } })) {
    byDebtor.set(share.debtor, [...(byDebtor.get(share.debtor) ?? []), share]);
  }
  return byDebtor;
}

/**
 * Makes the shares match the bill: reprices what is unpaid, tops up or refunds what is paid, and
 * ends the debt of anyone left out. The caller holds the subject's lock.
 */
export async function reviseBill(tx: Tx, bill: Bill): Promise<void> {
  const existing = await sharesByDebtor(tx, bill.subject.id);
  for (const [debtor, shares] of existing) {
    const debt = bill.debts.find((one) => one.debtor === debtor);
    await (debt ? reviseDebt(tx, bill, debt, shares) : endDebt(tx, shares));
  }
  const added = bill.debts.filter(({ debtor }) => !existing.has(debtor));
  const deleted = await deletedAmong(
    tx,
    added.map(({ userId }) => userId),
  );
  await openBill(tx, { ...bill, debts: added.filter(({ userId }) => !deleted.has(userId)) });
}

/** Waives what is unpaid and refunds what was paid, for the named debtors or else for all. */
export async function cancelBill(tx: Tx, subjectId: string, debtors?: string[]): Promise<void> {
  for (const [debtor, shares] of await sharesByDebtor(tx, subjectId)) {
    if (!debtors || debtors.includes(debtor)) await endDebt(tx, shares);
  }
}
