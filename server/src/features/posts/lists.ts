import type { Post, postRoutes } from '@bwalo/core/api/posts';
import type { Input, PageQuery } from '@bwalo/core/api/route';
import sql, { type Sql } from 'sql-template-tag';
import {
  type JsonText,
  pageAsJson,
  pageLimit,
  readCursor,
  timeCursor,
  toPage,
} from '../../db/page';
import { isoTime, selectRows } from '../../db/query';
import type { PlayerCtx } from '../../runtime/context';
import { photoUrlsSql } from '../media/files';
import { blockBetween } from '../players/directory';

/** Reading this many index entries in a row costs less than looking one source up. */
const SKIMMED_PER_SOURCE = 10;

const NEWEST_FIRST = sql`ORDER BY created_at DESC, id DESC`;
const SUSPENDED = sql`(SELECT id FROM users WHERE suspended_at IS NOT NULL)`;

function pastCursor(cursor: string | undefined): Sql {
  const last = readCursor(cursor, timeCursor);
  return last ? sql`(created_at, id) < (${last[0]}, ${last[1]})` : sql`true`;
}

/** `chosen` gives the ids of one more post than a page holds. */
async function pageOfPosts(ctx: PlayerCtx, chosen: Sql, limit: number) {
  const rows = await selectRows<{ json: JsonText<Post> }>(
    ctx,
    sql`SELECT json_build_object(
          'id', p.id,
          'source', CASE WHEN source_id = author_id
            THEN (SELECT json_build_object('type', 'user', 'id', id, 'name', name) FROM users WHERE id = source_id)
            ELSE (SELECT json_build_object('type', 'club', 'id', id, 'name', name) FROM clubs WHERE id = source_id)
          END,
          'text', text,
          'photoUrls', ${photoUrlsSql(ctx, sql`photo_names`)},
          'createdAt', ${isoTime(sql`created_at`)}
        )::text AS json FROM posts p WHERE id = ANY(ARRAY(${chosen})) ${NEWEST_FIRST}`,
  );
  const cursorAfter = ({ json }: { json: string }) => {
    const { createdAt, id } = JSON.parse(json) as Post;
    return [createdAt, id];
  };
  return pageAsJson(toPage(rows, limit, cursorAfter, ({ json }) => json));
}

/**
 * Someone who follows hundreds finds a full page by skimming the country's newest posts. If that
 * falls short, each source is looked up, and only those that posted last are read any further.
 */
export function listFeed(ctx: PlayerCtx, { cursor, limit }: PageQuery) {
  const isPast = pastCursor(cursor);
  const wanted = sql`(SELECT ${limit + 1}::int)`;
  const newestOf = (source: Sql, count: Sql) => sql`LATERAL (
    SELECT id, created_at FROM posts WHERE source_id = ${source} AND ${isPast} ${NEWEST_FIRST} LIMIT ${count}) post`;
  // A block ends follows both ways, so it needs no test here. IS TRUE keeps the IN from becoming a join.
  return pageOfPosts(
    ctx,
    sql`WITH sources AS (
          SELECT target_id AS source FROM follows
          WHERE follower_id = ${ctx.me.id} AND target_id NOT IN ${SUSPENDED}
          UNION SELECT id FROM clubs WHERE admin_ids @> ARRAY[${ctx.me.id}::uuid]
          UNION SELECT ${ctx.me.id}
        ), skimmed AS (
          SELECT id FROM (
            SELECT id, created_at, source_id FROM posts WHERE ${isPast} ${NEWEST_FIRST}
            LIMIT (SELECT count(*) * ${SKIMMED_PER_SOURCE} FROM sources)
          ) newest WHERE (source_id IN (TABLE sources)) IS TRUE ${NEWEST_FIRST} LIMIT ${wanted}
        ), latest_sources AS (
          SELECT source FROM sources, ${newestOf(sql`source`, sql`1`)}
          WHERE (SELECT count(*) FROM skimmed) < ${wanted} ${NEWEST_FIRST} LIMIT ${wanted}
        )
        TABLE skimmed UNION (
          SELECT id FROM latest_sources, ${newestOf(sql`source`, wanted)} ${NEWEST_FIRST} LIMIT ${wanted})`,
    limit,
  );
}

export const listPostsBy = (ctx: PlayerCtx, { sourceId, ...page }: Input<typeof postRoutes.by>) =>
  pageOfPosts(
    ctx,
    sql`SELECT id FROM posts WHERE source_id = ${sourceId} AND ${pastCursor(page.cursor)}
          AND ${sourceId}::uuid NOT IN ${SUSPENDED} AND NOT ${blockBetween(sourceId, ctx.me.id)}
        ${NEWEST_FIRST} ${pageLimit(page.limit)}`,
    page.limit,
  );
