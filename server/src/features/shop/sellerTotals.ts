import type { Selling } from '@bwalo/core/api/orders';
import sql from 'sql-template-tag';
import { selectRow } from '../../db/query';
import type { PlayerCtx } from '../../runtime/context';
import { notFound } from '../../runtime/refusal';

export async function getSelling(ctx: PlayerCtx): Promise<Selling> {
  const { id } = ctx.me;
  const selling = await selectRow<Selling>(
    ctx,
    sql`SELECT (SELECT count(*) FROM products WHERE seller_id = ${id}) AS "listingCount",
          (SELECT json_build_object('lat', pickup_lat, 'lng', pickup_lng, 'note', pickup_note)
           FROM products WHERE seller_id = ${id} ORDER BY created_at DESC LIMIT 1) AS "lastPickup",
          coalesce(json_object_agg(status, orders), '{}') AS "orderCounts",
          coalesce(sum(held), 0) AS "heldMwk",
          coalesce(sum(paid) FILTER (WHERE status = 'collected'), 0) AS "soldMwk"
        FROM (
          SELECT o.status, count(DISTINCT o.id) AS orders, sum(s.amount_mwk) AS paid,
            sum(s.amount_mwk) FILTER (WHERE s.payout = 'held') AS held
          FROM orders o LEFT JOIN shares s ON s.subject_id = o.id AND s.status = 'paid'
          WHERE o.seller_id = ${id} GROUP BY o.status
        ) by_status`,
  );
  if (!selling) throw notFound('seller');
  return selling;
}
