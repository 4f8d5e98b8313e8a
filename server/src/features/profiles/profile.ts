import { CHART_POINTS, type Profile } from '@bwalo/core/api/profiles';
import sql, { type Sql } from 'sql-template-tag';
import type { JsonText } from '../../db/page';
import type { PlayerCtx } from '../../runtime/context';
import { notFound } from '../../runtime/refusal';
import { clubJson } from '../clubs/directory';
import { playerColumns } from '../players/directory';
import { boardFor, isCounted, positionOn, selectWithBoard } from '../rankings/boards';
import { latestEvent } from '../scores/rating';
import { countOf } from './follows';
import { pointsOf, resultsOf } from './history';

export const jsonList = (rows: Sql) => sql`array_to_json(ARRAY(SELECT item FROM (${rows}) item))`;

const RECENT_POINTS = pointsOf(sql`u.id`, sql`number > latest.number - ${CHART_POINTS}`);
const RECENT_RESULTS = resultsOf(sql`u.id`, sql`3`);

export async function getProfile(ctx: PlayerCtx, { id }: { id: string }) {
  const national = boardFor({}, ctx.now);
  const row = await selectWithBoard<{ json: JsonText<Profile> | null }>(
    ctx,
    national,
    sql`SELECT (SELECT row_to_json(profile)::text FROM (
          SELECT ${playerColumns(ctx.me.id)}, u.side,
            (SELECT ${clubJson} FROM clubs c WHERE c.id = u.club_id) AS club,
            u.rating_matches AS "matchCount", coalesce(latest.wins, 0) AS "winCount",
            ${positionOn(national)} AS "nationalPosition",
            ${countOf('followers', sql`u.id`)} AS "followerCount",
            ${countOf('following', sql`u.id`)} AS "followingCount",
            EXISTS (SELECT FROM blocks WHERE blocker_id = ${ctx.me.id} AND blocked_id = u.id) AS "isBlocked",
            ${jsonList(RECENT_POINTS)} AS history,
            coalesce(latest.number, 0) > ${CHART_POINTS} AS "hasOlderHistory",
            ${jsonList(RECENT_RESULTS)} AS "recentResults"
          FROM users u LEFT JOIN ${latestEvent} ON true
          WHERE u.id = ${id} AND u.city IS NOT NULL AND u.suspended_at IS NULL
        ) profile) AS json WHERE ${isCounted(national)}`,
  );
  if (!row?.json) throw notFound('player');
  return row.json;
}
