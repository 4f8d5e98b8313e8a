import type { Need } from '@bwalo/core/api/activity';
import type { Balances, paymentRoutes } from '@bwalo/core/api/payments';
import type { Input, PageQuery } from '@bwalo/core/api/route';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { firstName } from '@bwalo/core/rules/text';
import sql, { empty, type Sql } from 'sql-template-tag';
import { offsetCursor, pageLimit, readCursor, timeCursor, toPage } from '../../../db/page';
import { selectRow, selectRows } from '../../../db/query';
import type { PlayerCtx } from '../../../runtime/context';
import { selectShares, toShareView } from './views';

const NEEDS_SHOWN = 3;
const asPayer = sql`s.payer_id`;
const asPayee = sql`s.payee_id`;

const mine = (role: Sql, { me }: PlayerCtx) =>
  sql`${role} = ${me.id} AND s.settled_by IS DISTINCT FROM 'own'`;

const unpaid = (role: Sql, ctx: PlayerCtx) => sql`${mine(role, ctx)} AND s.settled_at IS NULL`;

export async function getBalances(ctx: PlayerCtx): Promise<Balances> {
  const total = (role: Sql) =>
    sql`(SELECT sum(amount_mwk) FROM shares s WHERE ${unpaid(role, ctx)})`;
  const row = await selectRow<{ owed: number | null; owing: number | null }>(
    ctx,
    sql`SELECT ${total(asPayee)} AS owed, ${total(asPayer)} AS owing`,
  );
  return { owedToMeMwk: row?.owed ?? 0, iOweMwk: row?.owing ?? 0 };
}

export async function listPeople(ctx: PlayerCtx, input: Input<typeof paymentRoutes.people>) {
  const isOwed = input.direction === 'owedToMe';
  const [myRole, theirRole] = isOwed ? [asPayee, asPayer] : [asPayer, asPayee];
  // A guest is grouped by what was typed, so that the grouping doesn't reveal who they are.
  const person = sql`CASE WHEN s.guest_name IS NOT NULL AND s.kind = ${isOwed ? 'share' : 'refund'}
    THEN coalesce(s.guest_phone, s.guest_name) ELSE ${theirRole}::text END`;
  const offset = readCursor(input.cursor, offsetCursor) ?? 0;
  const people = await selectRows<{
    key: string;
    totalMwk: number;
    shareCount: number;
    ids: string[];
  }>(
    ctx,
    sql`SELECT ${person} AS key, sum(amount_mwk) AS "totalMwk", count(*) AS "shareCount",
          (array_agg(id ORDER BY id))[1:10] AS ids
        FROM shares s WHERE ${unpaid(myRole, ctx)}
        GROUP BY 1 ORDER BY 2 DESC, 1 OFFSET ${offset} ${pageLimit(input.limit)}`,
  );
  const allIds = people.flatMap(({ ids }) => ids);
  const all = await selectShares(ctx, sql`WHERE s.id = ANY(${allIds}) ORDER BY s.id`);
  return toPage(
    people,
    input.limit,
    () => offset + input.limit,
    ({ ids, ...totals }) => {
      const shares = all.filter(({ id }) => ids.includes(id)).map((row) => toShareView(ctx, row));
      return { ...totals, shares, name: shares[0]?.[isOwed ? 'payerName' : 'payeeName'] ?? '' };
    },
  );
}

export async function listHistory(ctx: PlayerCtx, { cursor, limit }: PageQuery) {
  const before = readCursor(cursor, timeCursor);
  const newestFirst = sql`ORDER BY s.settled_at DESC, s.id DESC ${pageLimit(limit)}`;
  const settled = (role: Sql) => sql`(
    SELECT s.id FROM shares s
    WHERE ${mine(role, ctx)} AND s.settled_at IS NOT NULL
      AND (s.settled_by <> 'void' OR s.reference IS NOT NULL)
      ${before ? sql`AND (s.settled_at, s.id) < (${before[0]}, ${before[1]})` : empty}
    ${newestFirst})`;
  const rows = await selectShares(
    ctx,
    sql`WHERE s.id = ANY(ARRAY(${settled(asPayer)} UNION ALL ${settled(asPayee)})) ${newestFirst}`,
  );
  return toPage(
    rows,
    limit,
    (row) => [row.settledAt, row.id],
    (row) => toShareView(ctx, row),
  );
}

export async function sharesToPay(ctx: PlayerCtx): Promise<Need[]> {
  const shares = await selectShares(
    ctx,
    sql`WHERE ${unpaid(asPayer, ctx)}
        ORDER BY s.asked_at DESC NULLS LAST, s.created_at LIMIT ${NEEDS_SHOWN}`,
  );
  return shares.map(({ id, kind, payeeName, amountMwk, description }) => ({
    action: 'pay',
    personName: payeeName,
    title: `${kind === 'refund' ? 'Refund' : 'Pay'} ${firstName(payeeName)} ${formatKwacha(amountMwk)}`,
    detail: description,
    link: { type: 'share', id },
  }));
}
