import sql from 'sql-template-tag';
import { type FindOptionsWhere, In, LessThanOrEqual } from 'typeorm';
import { lock, selectRow } from '../../db/query';
import { type DueJob, inTransaction, readContext, type Tx } from '../../runtime/context';
import { notFound } from '../../runtime/refusal';
import { cancelBill } from '../payments/bills/bills';
import { releaseHeldMoney } from '../payments/transfers/heldMoney';
import { Order } from './entities';
import { moveStock, takeStep } from './steps';

const ENDINGS = {
  buyer: 'cancelledByBuyer',
  seller: 'cancelledBySeller',
  deadline: 'released',
} as const;

/** Ends a locked, open order: the only place where stock comes back. */
export async function releaseOrder(tx: Tx, order: Order, cancelledBy: keyof typeof ENDINGS) {
  await takeStep(tx, order, ENDINGS[cancelledBy], { cancelledBy, endedAt: tx.now });
  await moveStock(tx, order, order.qty);
  await cancelBill(tx, order.id);
  // Nothing is held by now. A debt that an undone cash mark brings back has no pickup to wait for.
  await releaseHeldMoney(tx, order.id);
}

async function releaseIfOverdue(tx: Tx, order: Order): Promise<void> {
  if (order.status === 'reserved' && order.payBy <= tx.now) {
    await releaseOrder(tx, order, 'deadline');
  }
}

/** Locks an order, and gives it as it stands once its deadline has been judged. */
export async function lockOrder(tx: Tx, id: string): Promise<Order> {
  await lock(tx, id);
  const order = await tx.db.findOneBy(Order, { id });
  if (!order) throw notFound('order');
  await releaseIfOverdue(tx, order);
  return order;
}

/** Takes several orders' locks in one fixed order, before any product's row is touched. */
export async function lockOrders(tx: Tx, ...where: FindOptionsWhere<Order>[]): Promise<Order[]> {
  const seen = await tx.db.find(Order, { select: { id: true }, where, order: { id: 'ASC' } });
  const ids = seen.map(({ id }) => id);
  if (ids.length === 0) return [];
  for (const id of ids) await lock(tx, id);
  return tx.db.find(Order, { where: { id: In(ids) }, order: { productId: 'ASC' } });
}

/** Locks a product's row, with the stock of its overdue reservations back in it. */
export async function lockStock(tx: Tx, productId: string): Promise<void> {
  const overdue = { productId, status: 'reserved', payBy: LessThanOrEqual(tx.now) } as const;
  for (const order of await lockOrders(tx, overdue)) await releaseIfOverdue(tx, order);
  await selectRow(tx, sql`SELECT FROM products WHERE id = ${productId} FOR UPDATE`);
}

export const releaseOverdueOrders: DueJob = async (services) => {
  const ctx = readContext(services);
  const due = await selectRow<{ id: string }>(
    ctx,
    sql`SELECT id FROM orders WHERE status = 'reserved' AND pay_by <= ${ctx.now}
        ORDER BY pay_by LIMIT 1 FOR UPDATE SKIP LOCKED`,
  );
  if (due) await inTransaction(services, (tx) => lockOrder(tx, due.id));
  return !!due;
};
