import { id, level } from '@bwalo/core/api/fields';
import type { RankedPlayer, rankingRoutes } from '@bwalo/core/api/rankings';
import type { Input } from '@bwalo/core/api/route';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { pageLimit, readCursor, toPage } from '../../db/page';
import type { PlayerCtx } from '../../runtime/context';
import { boardFor, isCounted, isOnBoard, selectWithBoard } from './boards';

type Unplaced = Omit<RankedPlayer, 'position'>;

interface Slice {
  rows: Unplaced[];
  me: Unplaced | null;
  total: number;
  aboveMe: number;
  /** How many players are rated above the page's first, and how many the same as them. */
  aboveFirst: number;
  levelWithFirst: number;
}

const rankCursor = z.tuple([level, z.int32(), id]);

const COLUMNS = sql`id AS "userId", name, city, rating, rating_matches AS "matchCount"`;

// Only the first row's tie can have begun on an earlier page. Any lower rating starts on this one.
function positionIn({ rows, aboveFirst, levelWithFirst }: Slice, rating: number): number {
  const top = rows[0]?.rating ?? rating;
  if (rating === top) return aboveFirst + 1;
  const between = rows.filter((row) => row.rating < top && row.rating > rating).length;
  return aboveFirst + levelWithFirst + between + 1;
}

export async function listRankings(ctx: PlayerCtx, input: Input<typeof rankingRoutes.list>) {
  const board = boardFor(input, ctx.now);
  const after = readCursor(input.cursor, rankCursor);
  const slice = await selectWithBoard<Slice>(
    ctx,
    board,
    sql`WITH page AS (
          SELECT ${COLUMNS} FROM users WHERE ${isOnBoard(board)}
            ${after ? sql`AND (rating, rating_matches, id) < (${after[0]}, ${after[1]}, ${after[2]})` : empty}
          ORDER BY rating DESC, rating_matches DESC, id DESC ${pageLimit(input.limit)}
        ), me AS (SELECT ${COLUMNS} FROM users WHERE id = ${ctx.me.id} AND ${isOnBoard(board)}),
        first AS (SELECT (max(rating) * 100)::int FROM page)
        SELECT (SELECT coalesce(json_agg(page), '[]') FROM page) AS rows,
          (SELECT to_json(me) FROM me) AS me, coalesce(sum(players), 0) AS total,
          coalesce(sum(players) FILTER (WHERE hundredths > (SELECT (rating * 100)::int FROM me)), 0) AS "aboveMe",
          coalesce(sum(players) FILTER (WHERE hundredths > (TABLE first)), 0) AS "aboveFirst",
          coalesce(sum(players) FILTER (WHERE hundredths = (TABLE first)), 0) AS "levelWithFirst"
        FROM ranking_tallies WHERE board_id = ${board.id} HAVING ${isCounted(board)}`,
  );
  if (!slice) throw new Error(`The board ${board.id} wasn't counted`);
  return {
    ...toPage(
      slice.rows,
      input.limit,
      ({ rating, matchCount, userId }) => [rating, matchCount, userId],
      (row) => ({ position: positionIn(slice, row.rating), ...row }),
    ),
    total: slice.total,
    me: slice.me && { position: slice.aboveMe + 1, ...slice.me },
  };
}
