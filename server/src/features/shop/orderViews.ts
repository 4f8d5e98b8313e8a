import type { Need } from '@bwalo/core/api/activity';
import type { Order, orderRoutes, OrderSummary } from '@bwalo/core/api/orders';
import type { Input, PageQuery } from '@bwalo/core/api/route';
import { awaitsPickup, describeOrder } from '@bwalo/core/rules/shop';
import { firstName } from '@bwalo/core/rules/text';
import sql, { empty, type Sql } from 'sql-template-tag';
import { pageLimit, readCursor, timeCursor, toPage } from '../../db/page';
import { isoTime, selectRow, selectRows } from '../../db/query';
import type { PlayerCtx } from '../../runtime/context';
import { notFound } from '../../runtime/refusal';
import { photoUrlsSql } from '../media/files';
import { sharesOfBill } from '../payments/shares/views';

const NEEDS_SHOWN = 2;

const otherParty = (column: Sql, { me }: PlayerCtx) => sql`(SELECT ${column} FROM users
  WHERE id = CASE WHEN o.buyer_id = ${me.id} THEN o.seller_id ELSE o.buyer_id END)`;

const summaryColumns = (ctx: PlayerCtx) => sql`o.id, o.status, o.title, o.category, o.qty,
  o.product_id AS "productId", o.price_mwk AS "priceMwk",
  o.buyer_id AS "buyerId", o.seller_id AS "sellerId", ${otherParty(sql`name`, ctx)} AS "otherName",
  (SELECT (${photoUrlsSql(ctx, sql`photos`)})[1] FROM products WHERE id = o.product_id) AS "photoUrl",
  ${isoTime(sql`o.created_at`)} AS "createdAt", ${isoTime(sql`o.pay_by`)} AS "payBy"`;

export async function getOrder(ctx: PlayerCtx, { id }: { id: string }): Promise<Order> {
  const order = await selectRow<Omit<Order, 'share'>>(
    ctx,
    sql`SELECT ${summaryColumns(ctx)}, o.pickup, o.pickup_code AS "pickupCode",
          ${isoTime(sql`o.paid_at`)} AS "paidAt", ${isoTime(sql`o.ready_at`)} AS "readyAt",
          ${isoTime(sql`o.ended_at`)} AS "endedAt", o.cancelled_by AS "cancelledBy",
          EXISTS (SELECT FROM products WHERE id = o.product_id) AS "isListed",
          CASE WHEN o.status IN ('paid', 'ready', 'collected')
            THEN ${otherParty(sql`phone`, ctx)} END AS "otherPhone"
        FROM orders o WHERE o.id = ${id} AND ${ctx.me.id} IN (o.buyer_id, o.seller_id)`,
  );
  const [share, ...followUps] = order ? await sharesOfBill(ctx, id) : [];
  if (!order || !share) throw notFound('order');
  const seesCode = order.buyerId === ctx.me.id && awaitsPickup(order);
  return {
    ...order,
    share,
    refund: followUps.findLast(({ kind, settledBy }) => kind === 'refund' && settledBy !== 'void'),
    pickupCode: seesCode ? order.pickupCode : undefined,
  };
}

async function pageOfOrders(ctx: PlayerCtx, condition: Sql, { cursor, limit }: PageQuery) {
  const before = readCursor(cursor, timeCursor);
  const rows = await selectRows<OrderSummary>(
    ctx,
    sql`SELECT ${summaryColumns(ctx)} FROM orders o WHERE (${condition})
          ${before ? sql`AND (o.created_at, o.id) < (${before[0]}, ${before[1]})` : empty}
        ORDER BY o.created_at DESC, o.id DESC ${pageLimit(limit)}`,
  );
  return toPage(
    rows,
    limit,
    ({ createdAt, id }) => [createdAt, id],
    (row) => row,
  );
}

export const listOrders = (ctx: PlayerCtx, input: Input<typeof orderRoutes.list>) =>
  pageOfOrders(
    ctx,
    sql`o.buyer_id = ${ctx.me.id}
        ${input.only ? sql`AND (o.ended_at IS NULL) = ${input.only === 'open'}` : empty}`,
    input,
  );

export const listSales = (ctx: PlayerCtx, input: Input<typeof orderRoutes.sales>) =>
  pageOfOrders(ctx, sql`o.seller_id = ${ctx.me.id} AND o.status = ${input.status}`, input);

/** Paying is already among the payments' own needs. */
export async function ordersToAttend(ctx: PlayerCtx): Promise<Need[]> {
  const { items } = await pageOfOrders(
    ctx,
    sql`(o.buyer_id = ${ctx.me.id} AND o.status = 'ready')
        OR (o.seller_id = ${ctx.me.id} AND o.status = 'paid')`,
    { limit: NEEDS_SHOWN },
  );
  return items.map((order) => {
    const other = firstName(order.otherName);
    return {
      action: 'review',
      personName: order.otherName,
      title: order.status === 'ready' ? `Collect from ${other}` : `Get ${other}'s order ready`,
      detail: describeOrder(order),
      link: { type: 'order', id: order.id },
    };
  });
}
