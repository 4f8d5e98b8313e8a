import { later, MINUTE, SECOND } from '@bwalo/core/rules/time';
import { updateRow } from '../../../db/query';
import type { Outcome } from '../../../gateways/mobileMoney';
import type { Tx } from '../../../runtime/context';
import { Transfer } from '../Transfer';

export type Paid = Extract<Outcome, { state: 'paid' }>;

export const ageOf = (tx: Tx, transfer: Transfer) =>
  tx.now.getTime() - transfer.createdAt.getTime();

/** The older a transfer is, the less often the provider is asked about it. */
export function askAgainLater(tx: Tx, transfer: Transfer): Promise<void> {
  const wait = Math.min(Math.max(2 * SECOND, ageOf(tx, transfer) / 5), 30 * MINUTE);
  return updateRow(tx, Transfer, transfer, { nextCheckAt: later(tx.now, wait) });
}

export const endTransfer = (tx: Tx, transfer: Transfer, changes: Partial<Transfer>) =>
  updateRow(tx, Transfer, transfer, { nextCheckAt: null, endedAt: tx.now, ...changes });

export function paidAs(transfer: Transfer, outcome: Paid): Partial<Transfer> {
  const movedMwk = outcome.amountMwk ?? transfer.amountMwk;
  const attention = movedMwk === transfer.amountMwk ? null : 'wrong_amount';
  return { state: 'paid', failure: null, movedMwk, feeMwk: outcome.feeMwk ?? 0, attention };
}

export const REVERSED = { state: 'reversed', attention: 'reversal', reviewedAt: null } as const;
