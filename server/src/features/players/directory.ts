import { id } from '@bwalo/core/api/fields';
import type { Player, playerRoutes } from '@bwalo/core/api/players';
import type { Input, PageQuery } from '@bwalo/core/api/route';
import sql, { empty, type Sql } from 'sql-template-tag';
import { nameCursor, pageLimit, readCursor, toPage } from '../../db/page';
import { matchesWords, selectRow, selectRows } from '../../db/query';
import type { Ctx, PlayerCtx } from '../../runtime/context';
import { badField, forbidden, notFound } from '../../runtime/refusal';

/** The columns of `Player`, for the user that a query calls `u`. */
export const playerColumns = (viewerId: string) => sql`u.id, u.name, u.rating, u.city,
  EXISTS (SELECT FROM follows WHERE follower_id = ${viewerId} AND target_id = u.id) AS "isFollowed"`;

/** True if either has blocked the other. */
export const blockBetween = (one: Sql | string, other: Sql | string) => sql`EXISTS (
  SELECT FROM blocks WHERE (blocker_id = ${one} AND blocked_id = ${other})
                        OR (blocker_id = ${other} AND blocked_id = ${one}))`;

/** Everyone on the other side of a block from a player, as an array that a list reads only once. */
export const blockedWith = (userId: string) => sql`ARRAY(
  SELECT blocked_id FROM blocks WHERE blocker_id = ${userId}
  UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${userId})`;

export const areBlocked = async (ctx: Ctx, one: string | null, other: string | null) =>
  !!one && !!other && !!(await selectRow(ctx, sql`SELECT 1 WHERE ${blockBetween(one, other)}`));

/** A page, by name, of the players `u` who meet a condition. */
export async function pageOfPlayers(ctx: PlayerCtx, condition: Sql, { cursor, limit }: PageQuery) {
  const after = readCursor(cursor, nameCursor);
  const rows = await selectRows<Player & { key: string }>(
    ctx,
    sql`SELECT ${playerColumns(ctx.me.id)}, u.search_name AS key FROM users u
        WHERE u.city IS NOT NULL AND ${condition}
          ${after ? sql`AND (u.search_name, u.id) > (${after[0]}, ${after[1]})` : empty}
        ORDER BY u.search_name, u.id ${pageLimit(limit)}`,
  );
  return toPage(
    rows,
    limit,
    (row) => [row.key, row.id],
    ({ key: _key, ...player }): Player => player,
  );
}

export async function searchPlayers(ctx: PlayerCtx, input: Input<typeof playerRoutes.search>) {
  const { q, cursor, limit } = input;
  if (!q) {
    const isFollowed = sql`u.id IN (SELECT target_id FROM follows WHERE follower_id = ${ctx.me.id})`;
    return pageOfPlayers(ctx, sql`u.suspended_at IS NULL AND ${isFollowed}`, input);
  }
  // Newest first: in name order, a search for Zikomo would read past everyone before Z.
  const before = readCursor(cursor, id);
  const rows = await selectRows<Player>(
    ctx,
    sql`SELECT ${playerColumns(ctx.me.id)} FROM users u
        WHERE ${matchesWords(sql`u.search_name`, q)} AND u.city IS NOT NULL AND u.suspended_at IS NULL
          AND u.id <> ALL(${blockedWith(ctx.me.id)}) ${before ? sql`AND u.id < ${before}` : empty}
        ORDER BY u.id DESC ${pageLimit(limit)}`,
  );
  return toPage(
    rows,
    limit,
    (player) => player.id,
    (player) => player,
  );
}

export async function getPlayer(ctx: PlayerCtx, { id }: { id: string }): Promise<Player> {
  const player = await selectRow<Player>(
    ctx,
    sql`SELECT ${playerColumns(ctx.me.id)} FROM users u WHERE u.id = ${id} AND u.city IS NOT NULL`,
  );
  if (!player) throw notFound('player');
  return player;
}

export interface Invitable extends Pick<Player, 'id' | 'name' | 'rating'> {
  isBlocked: boolean;
}

/** Those of these players who exist, as one JSON value for `checkInvitable`. */
export const invitablesJson = (ctx: PlayerCtx, userIds: string[]) => sql`(
  SELECT coalesce(json_agg(found), '[]') FROM (
    SELECT id, name, rating, ${blockBetween(sql`u.id`, ctx.me.id)} AS "isBlocked" FROM users u
    WHERE id = ANY(ARRAY(SELECT unnest(${userIds}::uuid[]))) AND city IS NOT NULL AND suspended_at IS NULL
  ) found)`;

export function checkInvitable(found: Invitable[], userIds: string[], field: string): void {
  if (found.length < new Set(userIds).size) throw badField(field, "We can't find that player.");
  const blocked = found.find((player) => player.isBlocked);
  if (blocked) throw forbidden(`You can't add ${blocked.name}.`);
}

/** Refuses unless the viewer may bring every one of these players into something. */
export async function requireInvitable(ctx: PlayerCtx, userIds: string[], field: string) {
  const row = await selectRow<{ found: Invitable[] }>(
    ctx,
    sql`SELECT ${invitablesJson(ctx, userIds)} AS found`,
  );
  checkInvitable(row?.found ?? [], userIds, field);
}
