import { id } from '@bwalo/core/api/fields';
import type { findRoutes, Overlap } from '@bwalo/core/api/find';
import type { Input } from '@bwalo/core/api/route';
import { lastAdultBirthYear, LONGEST_WINDOW } from '@bwalo/core/rules/freeTime';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { type JsonText, pageAsJson, pageLimit, readCursor, toPage } from '../../db/page';
import { isoTime, selectRows } from '../../db/query';
import type { PlayerCtx } from '../../runtime/context';
import { blockedWith, playerColumns } from '../players/directory';

const lengthCursor = z.tuple([z.int().min(0).max(LONGEST_WINDOW), id]);
const asInterval = (ms: number) => sql`${ms} * interval '1 millisecond'`;

/** True if the viewer may know when the user `u` is free. */
export const showsAvailability = ({ me, now }: PlayerCtx) =>
  sql`(u.birth_year <= ${lastAdultBirthYear(now)}
    OR EXISTS (SELECT FROM follows WHERE follower_id = u.id AND target_id = ${me.id}))`;

export async function listOverlaps(ctx: PlayerCtx, input: Input<typeof findRoutes.overlaps>) {
  const { me, now } = ctx;
  const last = readCursor(input.cursor, lengthCursor);
  // Sorted before any player is read, so that only a page of players is.
  const longestFirst = sql`
    SELECT theirs.id, theirs.user_id, shared.* FROM availabilities mine, LATERAL (
      SELECT id, user_id, starts_at, ends_at FROM availabilities
      WHERE city = mine.city AND user_id <> ALL(${blockedWith(me.id)} || mine.user_id)
        AND starts_at > mine.starts_at - ${asInterval(LONGEST_WINDOW)} AND starts_at < mine.ends_at
        AND ends_at > greatest(mine.starts_at, ${now}) OFFSET 0
    ) theirs, LATERAL (
      SELECT greatest(mine.starts_at, theirs.starts_at) AS starts_at,
        least(mine.ends_at, theirs.ends_at) AS ends_at
    ) ends, LATERAL (SELECT ends.*, ends.ends_at - ends.starts_at AS length) shared
    WHERE mine.id = ${input.id} AND mine.user_id = ${me.id} AND mine.ends_at > ${now}
      ${last ? sql`AND (length, theirs.id) < (${asInterval(last[0])}, ${last[1]})` : empty}
    ORDER BY length DESC, theirs.id DESC OFFSET 0`;

  const rows = await selectRows<{ id: string; lengthMs: number; json: JsonText<Overlap> }>(
    ctx,
    sql`SELECT found.id, extract(epoch FROM length) * 1000 AS "lengthMs", json_build_object(
          'id', found.id, 'player', player,
          'from', ${isoTime(sql`starts_at`)}, 'to', ${isoTime(sql`ends_at`)})::text AS json
        FROM (${longestFirst}) found, LATERAL (
          SELECT ${playerColumns(me.id)} FROM users u WHERE u.id = found.user_id
            AND u.city IS NOT NULL AND u.suspended_at IS NULL AND ${showsAvailability(ctx)} OFFSET 0
        ) player ORDER BY length DESC, found.id DESC ${pageLimit(input.limit)}`,
  );
  return pageAsJson(
    toPage(
      rows,
      input.limit,
      (row) => [row.lengthMs, row.id],
      ({ json }) => json,
    ),
  );
}
