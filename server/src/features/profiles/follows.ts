import type { FollowEntry, PageAbout } from '@bwalo/core/api/profiles';
import sql, { empty, type Sql } from 'sql-template-tag';
import { pageLimit, readCursor, timeCursor, toPage } from '../../db/page';
import { selectRows } from '../../db/query';
import type { PlayerCtx, PlayerTx } from '../../runtime/context';
import { refreshPlayers } from '../../runtime/live';
import { Activity } from '../activity/Activity';
import { notify } from '../activity/notify';
import { blockedWith } from '../players/directory';

/** Which column of `follows` is the player or club in question, and which is listed. */
const ENDS = {
  followers: { own: sql`f.target_id`, other: sql`f.follower_id` },
  following: { own: sql`f.follower_id`, other: sql`f.target_id` },
};
type Direction = keyof typeof ENDS;

const followsOf = (direction: Direction, id: Sql | string) => sql`follows f
  WHERE ${ENDS[direction].own} = ${id}
    AND ${ENDS[direction].other} NOT IN (SELECT id FROM users WHERE suspended_at IS NOT NULL)`;

export const countOf = (direction: Direction, id: Sql) =>
  sql`(SELECT count(*) FROM ${followsOf(direction, id)})`;

export const isFollowedBy = (viewerId: string, id: Sql) =>
  sql`EXISTS (SELECT FROM follows WHERE follower_id = ${viewerId} AND target_id = ${id})`;

export const listFollows = (direction: Direction) => async (ctx: PlayerCtx, page: PageAbout) => {
  const { other } = ENDS[direction];
  const last = readCursor(page.cursor, timeCursor);
  const rows = await selectRows<FollowEntry & { since: Date }>(
    ctx,
    sql`SELECT listed.*, named.*, ${isFollowedBy(ctx.me.id, sql`listed.id`)} AS "isFollowed" FROM (
          SELECT ${other} AS id, f.created_at AS since FROM ${followsOf(direction, page.id)}
            AND ${other} <> ALL(${blockedWith(ctx.me.id)})
            ${last ? sql`AND (f.created_at, ${other}) < (${last[0]}, ${last[1]})` : empty}
          ORDER BY since DESC, id DESC ${pageLimit(page.limit)}
        ) listed, LATERAL (
          SELECT name, city, rating FROM users WHERE id = listed.id
          UNION ALL SELECT name, city, NULL FROM clubs WHERE id = listed.id LIMIT 1
        ) named ORDER BY since DESC, id DESC`,
  );
  return toPage(
    rows,
    page.limit,
    ({ since, id }) => [since, id],
    ({ since: _since, ...entry }): FollowEntry => entry,
  );
};

/** Tells a player once, however often the same person unfollows and follows again. */
export async function announceFollower(tx: PlayerTx, { id }: { id: string }): Promise<void> {
  refreshPlayers(tx, [id], ['Players']);
  if (await tx.db.existsBy(Activity, { userId: id, actorId: tx.me.id, kind: 'follow' })) return;
  await notify(tx, [id], {
    kind: 'follow',
    actor: tx.me,
    title: 'started following you',
    detail: 'See their profile',
    link: { type: 'player', id: tx.me.id },
  });
}
