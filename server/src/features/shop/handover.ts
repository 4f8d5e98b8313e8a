import type { orderRoutes } from '@bwalo/core/api/orders';
import type { Input } from '@bwalo/core/api/route';
import { awaitsPickup, CODE_TRIES_A_DAY, parsePickupCode } from '@bwalo/core/rules/shop';
import { plural } from '@bwalo/core/rules/text';
import { DAY, formatDayTime, later } from '@bwalo/core/rules/time';
import { updateRow } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { conflict, forbidden, limitReached, notFound, Refusal } from '../../runtime/refusal';
import { withinADay } from '../payments/shares/actions';
import { releaseHeldMoney } from '../payments/transfers/heldMoney';
import { Order } from './entities';
import { getOrder } from './orderViews';
import { lockOrder, releaseOrder } from './release';
import { takeStep } from './steps';

async function lockOwnOrder(tx: PlayerTx, id: string): Promise<Order> {
  const order = await lockOrder(tx, id);
  if (order.buyerId !== tx.me.id && order.sellerId !== tx.me.id) throw notFound('order');
  return order;
}

async function lockPaidSale(tx: PlayerTx, id: string): Promise<Order> {
  const order = await lockOwnOrder(tx, id);
  if (order.sellerId !== tx.me.id) throw forbidden('Only the seller can do that.');
  if (order.status === 'reserved') throw conflict("This order isn't paid yet.");
  if (order.status === 'cancelled') throw conflict('This order is cancelled.');
  return order;
}

export async function markReady(tx: PlayerTx, { id }: { id: string }) {
  const order = await lockPaidSale(tx, id);
  if (order.status === 'collected') throw conflict('This order is already collected.');
  if (order.status === 'paid') await takeStep(tx, order, 'ready', { readyAt: tx.now });
  return getOrder(tx, { id });
}

async function checkPickupCode(tx: PlayerTx, order: Order, typed: string): Promise<void> {
  const misses = order.wrongCodesAt.filter((at) => withinADay(at, tx.now));
  const [oldest] = misses;
  if (oldest && misses.length >= CODE_TRIES_A_DAY) {
    const nextTry = formatDayTime(later(oldest, DAY));
    throw limitReached(`You have ${CODE_TRIES_A_DAY} tries a day. Try again after ${nextTry}.`);
  }
  const code = parsePickupCode(typed);
  if (code.ok && code.value === order.pickupCode) return;

  await updateRow(tx, Order, order, { wrongCodesAt: [...misses, tx.now] });
  const triesLeft = plural(CODE_TRIES_A_DAY - misses.length - 1, 'try', 'tries');
  const message = `That isn't the buyer's code. ${triesLeft} left today.`;
  throw new Refusal('wrong_code', message, { pickupCode: message }).keepingChanges();
}

export async function markCollected(tx: PlayerTx, input: Input<typeof orderRoutes.collected>) {
  const order = await lockPaidSale(tx, input.id);
  if (awaitsPickup(order)) {
    await checkPickupCode(tx, order, input.pickupCode);
    await takeStep(tx, order, 'collected', { endedAt: tx.now });
    await releaseHeldMoney(tx, order.id);
  }
  return getOrder(tx, order);
}

export async function cancelOrder(tx: PlayerTx, { id }: { id: string }) {
  const order = await lockOwnOrder(tx, id);
  if (order.status === 'collected') throw conflict("A collected order can't be cancelled.");
  if (order.status !== 'cancelled') {
    await releaseOrder(tx, order, order.buyerId === tx.me.id ? 'buyer' : 'seller');
  }
  return getOrder(tx, { id });
}
