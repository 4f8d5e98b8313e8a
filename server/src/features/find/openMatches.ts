import type { findRoutes } from '@bwalo/core/api/find';
import type { Input } from '@bwalo/core/api/route';
import { levelRangeAround } from '@bwalo/core/rules/level';
import { SEATS_IN_A_MATCH } from '@bwalo/core/rules/split';
import sql, { empty } from 'sql-template-tag';
import { pageLimit, readCursor, timeCursor } from '../../db/page';
import type { PlayerCtx } from '../../runtime/context';
import { pageOfMatches } from '../matches/views';
import { blockedWith } from '../players/directory';

export function listOpenMatches(ctx: PlayerCtx, input: Input<typeof findRoutes.openMatches>) {
  const { me, now } = ctx;
  const { city = me.city, only, limit } = input;
  const last = readCursor(input.cursor, timeCursor);
  const { levelMin, levelMax } = only
    ? { levelMin: me.rating, levelMax: me.rating }
    : levelRangeAround(me.rating);
  // With `= ANY`, PostgreSQL gives up the index's order and sorts all of the city's matches.
  const isInCity = sql`array_position(ARRAY(SELECT id FROM clubs WHERE city = ${city}), club_id) IS NOT NULL`;
  // A blocked player who sits as a guest hides nothing, since that would tell who the guest is.
  const seatsAllowIt = sql`(
    SELECT count(*) < ${SEATS_IN_A_MATCH}
      AND bool_and(guest_name IS NOT NULL OR user_id <> ALL(${blockedWith(me.id)}))
      ${only ? sql`AND bool_and(user_id IS DISTINCT FROM ${me.id})` : empty}
    FROM seats WHERE match_id = m.id AND is_active)`;
  return pageOfMatches(
    ctx,
    sql`SELECT id FROM matches m
        WHERE is_open AND status = 'scheduled' AND start > ${now}
          ${last ? sql`AND (start, id) > (${last[0]}, ${last[1]})` : empty}
          AND ${isInCity} AND level_min <= ${levelMax} AND level_max >= ${levelMin} AND ${seatsAllowIt}
          AND (SELECT suspended_at IS NULL FROM users WHERE id = m.organiser_id)
        ORDER BY start, id ${pageLimit(limit)}`,
    limit,
  );
}
