import type { postRoutes } from '@bwalo/core/api/posts';
import type { Output } from '@bwalo/core/api/route';
import { lastAdultBirthYear } from '@bwalo/core/rules/freeTime';
import sql, { type Sql } from 'sql-template-tag';
import { selectRow } from '../../db/query';
import type { PlayerCtx } from '../../runtime/context';
import { clubJson } from '../clubs/directory';
import { blockBetween, playerColumns } from '../players/directory';

/** Those who posted lately come first, then the newest. Nobody under 18 is shown to strangers. */
export async function getSuggestions(ctx: PlayerCtx) {
  const { id, city } = ctx.me;
  const isNew = (source: Sql) =>
    sql`${source} NOT IN (SELECT target_id FROM follows WHERE follower_id = ${id})`;
  const found = await selectRow<Output<typeof postRoutes.suggestions>>(
    ctx,
    sql`SELECT to_json(ARRAY(
          SELECT to_json(player) FROM (
            SELECT ${playerColumns(id)} FROM (
              SELECT id, max(created_at) AS posted_at FROM (
                (SELECT source_id AS id, created_at FROM posts ORDER BY created_at DESC LIMIT 60)
                UNION ALL (SELECT id, NULL FROM users WHERE city = ${city} ORDER BY id DESC LIMIT 20)
              ) seen GROUP BY id
            ) candidate, LATERAL (SELECT * FROM users WHERE id = candidate.id LIMIT 1) u
            WHERE u.city = ${city} AND u.id <> ${id} AND u.suspended_at IS NULL
              AND u.birth_year <= ${lastAdultBirthYear(ctx.now)}
              AND ${isNew(sql`u.id`)} AND NOT ${blockBetween(sql`u.id`, id)}
            ORDER BY posted_at DESC NULLS LAST, u.id DESC LIMIT 5
          ) player
        )) AS players, to_json(ARRAY(
          SELECT ${clubJson} FROM clubs c
          WHERE city = ${city} AND ${id} <> ALL(admin_ids) AND ${isNew(sql`c.id`)}
          ORDER BY (SELECT max(created_at) FROM posts WHERE source_id = c.id) DESC NULLS LAST, c.id
          LIMIT 3
        )) AS clubs`,
  );
  return found ?? { players: [], clubs: [] };
}
