import {
  CHART_POINTS,
  type PageAbout,
  type RatingPoint,
  type Result,
} from '@bwalo/core/api/profiles';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { offsetCursor, readCursor, toPage } from '../../db/page';
import { isoTime, selectRows } from '../../db/query';
import type { Ctx } from '../../runtime/context';
import { latestEvent } from '../scores/rating';

/** The points of those of a player's events whose `number` meets a condition, oldest first. */
export const pointsOf = (userId: Sql | string, condition: Sql) => sql`
  SELECT match_id AS "matchId", ${isoTime(sql`at`)} AS at, before, after,
    kind = 'correction' AS "isCorrection"
  FROM rating_events WHERE user_id = ${userId} AND ${condition} ORDER BY number`;

const STEPS = raw(String(CHART_POINTS - 1));

export async function getWholeHistory(ctx: Ctx, { id }: { id: string }) {
  const evenlySpaced = sql`number = ANY(ARRAY(
    SELECT 1 + step * (latest.number - 1) / ${STEPS}
    FROM users u, ${latestEvent}, generate_series(0, ${STEPS}) step WHERE u.id = ${id}))`;
  return { items: await selectRows<RatingPoint>(ctx, pointsOf(id, evenlySpaced)) };
}

/** A player's latest results, each with its event's `number`. */
export const resultsOf = (userId: Sql | string, limit: Sql | number, before?: number) => sql`
  SELECT e.number, m.id AS "matchId", ${isoTime(sql`m.start`)} AS start, m.score->'sets' AS sets,
    own.team, e.has_won AS "hasWon", e.after - e.before AS change, (
      SELECT coalesce(guest_name, (SELECT name FROM users WHERE id = p.user_id)) FROM seats p
      WHERE p.match_id = m.id AND p.is_active AND p.team = own.team AND p.seat <> own.seat
    ) AS "partnerName"
  FROM (
    SELECT * FROM rating_events WHERE user_id = ${userId} AND kind = 'result'
      ${before ? sql`AND number < ${before}` : empty}
    ORDER BY number DESC LIMIT ${limit}
  ) e JOIN matches m ON m.id = e.match_id, LATERAL (
    SELECT seat, team FROM seats WHERE match_id = m.id AND user_id = e.user_id
    ORDER BY is_active DESC LIMIT 1
  ) own ORDER BY e.number DESC`;

export async function listResults(ctx: Ctx, { id, cursor, limit }: PageAbout) {
  const query = resultsOf(id, limit + 1, readCursor(cursor, offsetCursor));
  return toPage(
    await selectRows<Result & { number: number }>(ctx, query),
    limit,
    ({ number }) => number,
    ({ number: _number, ...result }): Result => result,
  );
}
