import { awaitsPickup, TIME_TO_PAY } from '@bwalo/core/rules/shop';
import { later } from '@bwalo/core/rules/time';
import type { Tx } from '../../runtime/context';
import type { Share } from '../payments/Share';
import { lockOrder } from './release';
import { takeStep } from './steps';

type Subject = Pick<Share, 'subjectType' | 'subjectId'>;

const orderOf = async (tx: Tx, share: Subject) =>
  share.subjectType === 'order' ? lockOrder(tx, share.subjectId) : undefined;

/** Money that comes after the deadline then finds nothing owed, however late due work is. */
export async function judgeDeadline(tx: Tx, share: Subject): Promise<void> {
  await orderOf(tx, share);
}

/** Cash and a waiver count as payment too: both are the seller's word that nothing is owed. */
export async function markPaid(tx: Tx, share: Share): Promise<void> {
  const order = await orderOf(tx, share);
  if (order?.status === 'reserved') await takeStep(tx, order, 'paid', { paidAt: tx.now });
}

/** The buyer keeps the reservation and gets a new day to pay. After collection it is a plain debt. */
export async function markUnpaid(tx: Tx, { share }: { share: Share }): Promise<void> {
  const order = await orderOf(tx, share);
  if (!order || !awaitsPickup(order)) return;
  const payBy = later(tx.now, TIME_TO_PAY);
  await takeStep(tx, order, 'unpaid', { payBy, paidAt: null, readyAt: null });
}
