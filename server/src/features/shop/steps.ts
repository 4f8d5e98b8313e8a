import { describeOrder, type OrderStatus } from '@bwalo/core/rules/shop';
import sql from 'sql-template-tag';
import { In } from 'typeorm';
import { selectRows, updateRow } from '../../db/query';
import type { Tx } from '../../runtime/context';
import { refreshPlayers, refreshWatchers } from '../../runtime/live';
import { notify } from '../activity/notify';
import { User } from '../players/entities';
import { Order } from './entities';

interface Headline {
  title: string;
  /** Starts the title with the other party's name. */
  byOther?: boolean;
  alert?: boolean;
}

const othersMove = (title: string): Headline => ({ title, byOther: true, alert: true });

const STEPS = {
  reserved: {
    status: 'reserved',
    buyer: { title: 'Reserved for you. Pay within 24 hours' },
    seller: othersMove('made a reservation'),
  },
  paid: {
    status: 'paid',
    buyer: { title: 'Your order has its pickup code' },
    seller: { title: "'s order is paid. Get it ready", byOther: true },
  },
  unpaid: {
    status: 'reserved',
    buyer: { title: 'Your order is unpaid again. Pay within 24 hours', alert: true },
    seller: { title: "'s order is unpaid again. Don't hand it over", byOther: true },
  },
  ready: {
    status: 'ready',
    buyer: { title: 'Your order is ready to collect', alert: true },
    seller: { title: "'s order is ready to collect", byOther: true },
  },
  collected: {
    status: 'collected',
    buyer: { title: 'You collected your order', alert: true },
    seller: { title: 'collected an order', byOther: true },
  },
  cancelledByBuyer: {
    status: 'cancelled',
    buyer: { title: 'You cancelled your order' },
    seller: othersMove('cancelled an order'),
  },
  cancelledBySeller: {
    status: 'cancelled',
    buyer: othersMove('cancelled your order'),
    seller: { title: "'s order is cancelled", byOther: true },
  },
  released: {
    status: 'cancelled',
    buyer: { title: 'Your reservation ran out', alert: true },
    seller: { title: "'s reservation ran out", byOther: true },
  },
} satisfies Record<string, { status: OrderStatus; buyer: Headline; seller: Headline }>;

type Step = keyof typeof STEPS;

/** Tells buyer and seller, each in their own words. */
export async function announceStep(tx: Tx, order: Order, step: Step): Promise<void> {
  const { id, buyerId, sellerId } = order;
  const parties = await tx.db.find(User, {
    select: { id: true, name: true },
    where: { id: In([buyerId, sellerId]) },
  });
  const tell = (userId: string, { byOther, ...headline }: Headline) =>
    notify(tx, [userId], {
      ...headline,
      kind: 'order',
      actor: byOther ? parties.find((party) => party.id !== userId) : undefined,
      detail: describeOrder(order),
      link: { type: 'order', id },
    });
  await Promise.all([tell(buyerId, STEPS[step].buyer), tell(sellerId, STEPS[step].seller)]);
  refreshPlayers(tx, [buyerId, sellerId], ['Orders']);
}

/** Every change to a locked order's status goes through here. */
export async function takeStep(tx: Tx, order: Order, step: Step, changes: Partial<Order>) {
  await updateRow(tx, Order, order, { ...changes, status: STEPS[step].status });
  await announceStep(tx, order, step);
}

/** Takes from or gives back to the order's listing, if it is still there. */
export async function moveStock(tx: Tx, order: Order, change: number): Promise<void> {
  await selectRows(
    tx,
    sql`UPDATE products SET stock = stock + ${change} WHERE id = ${order.productId}`,
  );
  refreshPlayers(tx, [order.buyerId, order.sellerId], ['Products']);
  refreshWatchers(tx, order.productId, ['Products']);
}
