import { isOpenOrder } from '@bwalo/core/rules/shop';
import { In, IsNull } from 'typeorm';
import type { Ctx, Tx } from '../../runtime/context';
import { conflict } from '../../runtime/refusal';
import { Order, Product } from './entities';
import { lockOrders, releaseOrder } from './release';

export async function salesInTheWay(ctx: Ctx, { id }: { id: string }): Promise<string[]> {
  return (await ctx.db.existsBy(Order, { sellerId: id, status: In(['paid', 'ready']) }))
    ? ['A buyer has paid for an order of yours. Hand it over or cancel it first.']
    : [];
}

/** What the player paid for and never collected goes back to the wallet that paid. */
export async function leaveShop(tx: Tx, { id }: { id: string }): Promise<void> {
  const open = { endedAt: IsNull() };
  const orders = await lockOrders(tx, { ...open, buyerId: id }, { ...open, sellerId: id });
  // A payment may have landed since the first check.
  const [obstacle] = await salesInTheWay(tx, { id });
  if (obstacle) throw conflict(obstacle);

  for (const order of orders.filter(isOpenOrder)) {
    await releaseOrder(tx, order, order.buyerId === id ? 'buyer' : 'seller');
  }
  await tx.db.delete(Product, { sellerId: id });
  // A collection point is often the seller's home.
  await tx.db.update(Order, { sellerId: id }, { pickup: null });
}
