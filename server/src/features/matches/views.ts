import type { Match as MatchView, MatchAction, MatchSummary } from '@bwalo/core/api/matches';
import sql, { type Sql } from 'sql-template-tag';
import { type JsonText, pageAsJson, toPage } from '../../db/page';
import { isoTime, selectRow, selectRows } from '../../db/query';
import type { PlayerCtx, PlayerTx } from '../../runtime/context';
import { notFound, Refusal } from '../../runtime/refusal';
import { clubJson } from '../clubs/directory';
import { shareBriefsJson, sharesOfBill } from '../payments/shares/views';
import { type LockedMatch, lockMatch } from './lockMatch';
import { matchActions, OBSTACLES, type Standing } from './permissions';

const seatedIn = (viewerId: string) => sql`LATERAL (
  SELECT coalesce(json_agg(player), '[]') AS players, bool_or("userId" = ${viewerId}) AS has_viewer
  FROM (
    SELECT p.seat, p.team, coalesce(p.guest_name, u.name) AS name, u.rating,
      CASE WHEN p.guest_name IS NULL OR p.user_id = ${viewerId} THEN p.user_id END AS "userId",
      CASE WHEN p.guest_name IS NOT NULL AND m.organiser_id = ${viewerId}
        THEN p.guest_phone END AS "guestPhone"
    FROM seats p LEFT JOIN users u ON u.id = p.user_id AND p.guest_name IS NULL
    WHERE p.match_id = m.id AND p.is_active ORDER BY p.seat) player) seated`;

/** The columns of `MatchSummary`, for the match that a query calls `m`. */
const summaryColumns = ({ me, now }: PlayerCtx) => sql`
  m.id, m.organiser_id AS "organiserId", m.court_name AS "courtName",
  CASE WHEN m.status = 'scheduled' AND m.start <= ${now} THEN 'played' ELSE m.status END AS status,
  ${isoTime(sql`m.start`)} AS start, m.duration_min AS "durationMin",
  m.cost_mwk AS "costMwk", m.each_mwk AS "eachMwk",
  m.is_open AS "isOpen", m.level_min AS "levelMin", m.level_max AS "levelMax",
  m.booking_id AS "bookingId", m.tournament_id AS "tournamentId", m.score,
  (SELECT ${clubJson} FROM clubs c WHERE c.id = m.club_id) AS club,
  seated.players,
  CASE WHEN seated.has_viewer THEN ${shareBriefsJson(sql`m.id`, me.id)} ELSE '[]' END AS shares`;

const summariesOf = (ctx: PlayerCtx, ids: Sql) => sql`
  SELECT ${summaryColumns(ctx)}
  FROM unnest(ARRAY(${ids})) WITH ORDINALITY AS wanted (id, position)
  JOIN matches m USING (id), ${seatedIn(ctx.me.id)} ORDER BY position`;

/** The matches whose ids a query gives, in its order, as the viewer may see them. */
export const selectMatches = (ctx: PlayerCtx, ids: Sql) =>
  selectRows<MatchSummary>(ctx, summariesOf(ctx, ids));

/** The same as a page: `ids` is ordered by start and id, with `pageLimit`. */
export async function pageOfMatches(ctx: PlayerCtx, ids: Sql, limit: number) {
  const rows = await selectRows<{ id: string; start: string; json: JsonText<MatchSummary> }>(
    ctx,
    sql`SELECT id, start, row_to_json(summary)::text AS json FROM (${summariesOf(ctx, ids)}) summary`,
  );
  return pageAsJson(
    toPage(
      rows,
      limit,
      ({ start, id }) => [start, id],
      ({ json }) => json,
    ),
  );
}

async function standingIn(ctx: PlayerCtx, id: string): Promise<Standing> {
  const row = await selectRow<MatchSummary & { hasVouched: boolean }>(
    ctx,
    sql`SELECT ${summaryColumns(ctx)}, EXISTS (
          SELECT FROM seats WHERE match_id = m.id AND user_id = ${ctx.me.id} AND has_vouched
        ) AS "hasVouched" FROM matches m, ${seatedIn(ctx.me.id)} WHERE m.id = ${id}`,
  );
  if (!row) throw notFound('match');
  const { hasVouched, ...match } = row;
  return { match, me: ctx.me, hasVouched };
}

export async function getMatch(ctx: PlayerCtx, { id }: { id: string }): Promise<MatchView> {
  const standing = await standingIn(ctx, id);
  const shares = standing.match.shares.length > 0 ? await sharesOfBill(ctx, id) : [];
  return { ...standing.match, shares, actions: matchActions(standing) };
}

/** Locks a match, and refuses with the reason unless the player may do this to it now. */
export async function lockMatchTo(
  tx: PlayerTx,
  action: MatchAction,
  id: string,
): Promise<LockedMatch> {
  const locked = await lockMatch(tx, id);
  const obstacle = OBSTACLES[action](await standingIn(tx, id));
  if (obstacle) throw new Refusal(...obstacle);
  return locked;
}
