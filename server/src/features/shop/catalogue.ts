import type { Product, productRoutes, ProductSummary } from '@bwalo/core/api/products';
import type { Input, PageQuery } from '@bwalo/core/api/route';
import sql, { empty, type Sql } from 'sql-template-tag';
import {
  type JsonText,
  pageAsJson,
  pageLimit,
  readCursor,
  timeCursor,
  toPage,
} from '../../db/page';
import { isoTime, selectRow, selectRows } from '../../db/query';
import type { PlayerCtx } from '../../runtime/context';
import { Refusal } from '../../runtime/refusal';
import { photoUrlsSql } from '../media/files';
import { blockedWith } from '../players/directory';

export const notForSale = () => new Refusal('not_found', 'This is no longer for sale.');

const summaryColumns = (ctx: PlayerCtx) => sql`
  p.id, p.title, p.category, p.price_mwk AS "priceMwk", p.stock, p.city,
  ${photoUrlsSql(ctx, sql`p.photos`)} AS "photoUrls", p.pickup_note AS "pickupNote",
  ${isoTime(sql`p.created_at`)} AS "createdAt"`;

const isShownTo = ({ me }: PlayerCtx) => sql`
  (SELECT suspended_at IS NULL FROM users WHERE id = p.seller_id)
  AND p.seller_id <> ALL(${blockedWith(me.id)})`;

async function pageOfProducts(ctx: PlayerCtx, condition: Sql, { cursor, limit }: PageQuery) {
  const before = readCursor(cursor, timeCursor);
  const rows = await selectRows<{ id: string; createdAt: string; json: JsonText<ProductSummary> }>(
    ctx,
    sql`SELECT id, "createdAt", row_to_json(summary)::text AS json FROM (
          SELECT ${summaryColumns(ctx)} FROM products p WHERE ${condition}
            ${before ? sql`AND (p.created_at, p.id) < (${before[0]}, ${before[1]})` : empty}
          ORDER BY p.created_at DESC, p.id DESC ${pageLimit(limit)}
        ) summary`,
  );
  return pageAsJson(
    toPage(
      rows,
      limit,
      ({ createdAt, id }) => [createdAt, id],
      ({ json }) => json,
    ),
  );
}

export const listProducts = (ctx: PlayerCtx, input: Input<typeof productRoutes.list>) =>
  pageOfProducts(
    ctx,
    sql`p.stock > 0 AND ${isShownTo(ctx)}
        ${input.city ? sql`AND p.city = ${input.city}` : empty}
        ${input.category ? sql`AND p.category = ${input.category}` : empty}`,
    input,
  );

export const listOwnProducts = (ctx: PlayerCtx, page: PageQuery) =>
  pageOfProducts(ctx, sql`p.seller_id = ${ctx.me.id}`, page);

export async function getProduct(ctx: PlayerCtx, { id }: { id: string }): Promise<Product> {
  const product = await selectRow<Product>(
    ctx,
    sql`SELECT ${summaryColumns(ctx)}, p.description, p.seller_id AS "sellerId",
          p.pickup_lat AS "pickupLat", p.pickup_lng AS "pickupLng",
          (SELECT name FROM users WHERE id = p.seller_id) AS "sellerName",
          (SELECT count(*) FROM orders WHERE seller_id = p.seller_id AND status = 'collected')
            AS "sellerSales"
        FROM products p WHERE p.id = ${id} AND ${isShownTo(ctx)}`,
  );
  if (!product) throw notForSale();
  return product;
}
