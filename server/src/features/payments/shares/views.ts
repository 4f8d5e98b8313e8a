import type { Share as ShareView } from '@bwalo/core/api/payments';
import { FAILURE_ADVICE } from '@bwalo/core/rules/failures';
import sql, { type Sql } from 'sql-template-tag';
import { columnsOf, selectRows } from '../../../db/query';
import type { Ctx, PlayerCtx } from '../../../runtime/context';
import { notFound } from '../../../runtime/refusal';
import { Share } from '../Share';
import { hasGuestPayee, hasGuestPayer, shareActions } from './actions';

export type NamedShare = Share & { payerName: string; payeeName: string };

const nameOf = (userId: Sql, guestsKind: Sql) => sql`coalesce(
  CASE WHEN s.kind = ${guestsKind} THEN s.guest_name END,
  (SELECT name FROM users WHERE id = ${userId}))`;

/** Shares `s` with both parties' names. `rest` is what follows FROM. */
export const selectShares = (ctx: Ctx, rest: Sql) =>
  selectRows<NamedShare>(
    ctx,
    sql`SELECT ${columnsOf(ctx, Share, 's')},
          ${nameOf(sql`s.payer_id`, sql`'share'`)} AS "payerName",
          ${nameOf(sql`s.payee_id`, sql`'refund'`)} AS "payeeName"
        FROM shares s ${rest}`,
  );

export async function findNamedShare(ctx: Ctx, condition: Sql): Promise<NamedShare> {
  const [share] = await selectShares(ctx, sql`WHERE ${condition}`);
  if (!share) throw notFound('share');
  return share;
}

export const payUrlOf = ({ config }: Ctx, share: Share) =>
  `${config.publicUrl}/pay/${share.payToken}`;

export function toShareView(ctx: PlayerCtx, share: NamedShare): ShareView {
  const isPayer = share.payerId === ctx.me.id;
  const isPayee = share.payeeId === ctx.me.id;
  return {
    id: share.id,
    kind: share.kind,
    payerId: hasGuestPayer(share) && !isPayer ? null : share.payerId,
    payeeId: hasGuestPayee(share) && !isPayee ? null : share.payeeId,
    payerName: share.payerName,
    payeeName: share.payeeName,
    amountMwk: share.amountMwk,
    status: share.status,
    settledBy: share.settledBy,
    debtor: share.debtor,
    description: share.description,
    subject: { type: share.subjectType, id: share.subjectId },
    createdAt: share.createdAt.toISOString(),
    settledAt: share.settledAt?.toISOString() ?? null,
    actions: shareActions(share, ctx.me.id, ctx.now),
    ...(isPayer !== isPayee && {
      payUrl: payUrlOf(ctx, share),
      reference: share.reference ?? undefined,
      askedAt: share.askedAt?.toISOString(),
      payout: share.payout ?? undefined,
    }),
    ...(isPayer && {
      wallet: share.wallet ?? undefined,
      instructions: share.instructions ?? undefined,
      failure: share.failure ? FAILURE_ADVICE[share.failure] : undefined,
    }),
  };
}

export async function getShare(ctx: PlayerCtx, { id }: { id: string }): Promise<ShareView> {
  const isParty = sql`${ctx.me.id} IN (s.payer_id, s.payee_id)`;
  return toShareView(ctx, await findNamedShare(ctx, sql`s.id = ${id} AND ${isParty}`));
}

/** Every share of one bill. The caller decides who may see them. */
export async function sharesOfBill(ctx: PlayerCtx, subjectId: string): Promise<ShareView[]> {
  const shares = await selectShares(ctx, sql`WHERE s.subject_id = ${subjectId} ORDER BY s.id`);
  return shares.map((share) => toShareView(ctx, share));
}

/** A bill's `ShareBrief`s as one JSON value, for a list query to embed. */
export const shareBriefsJson = (subjectId: Sql, viewerId: string) => sql`(
  SELECT coalesce(json_agg(brief), '[]') FROM (
    SELECT id, kind, amount_mwk AS "amountMwk", status, settled_by AS "settledBy", debtor,
      CASE WHEN guest_name IS NULL OR kind = 'refund' OR payer_id = ${viewerId}
        THEN payer_id END AS "payerId",
      CASE WHEN guest_name IS NULL OR kind = 'share' OR payee_id = ${viewerId}
        THEN payee_id END AS "payeeId"
    FROM shares WHERE subject_id = ${subjectId} ORDER BY id) brief)`;
