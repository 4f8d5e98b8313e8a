import { id as anId, level } from '@bwalo/core/api/fields';
import type { Player } from '@bwalo/core/api/players';
import type { ClubPage, PageAbout } from '@bwalo/core/api/profiles';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { readCursor, toPage } from '../../db/page';
import { selectRow, selectRows } from '../../db/query';
import type { PlayerCtx } from '../../runtime/context';
import { notFound } from '../../runtime/refusal';
import { playerColumns } from '../players/directory';
import { countOf, isFollowedBy } from './follows';
import { jsonList } from './profile';

const ratingCursor = z.tuple([level, anId]);

const homePlayers = (clubId: string) =>
  sql`users u WHERE u.club_id = ${clubId} AND u.city IS NOT NULL AND u.suspended_at IS NULL`;

const bestPlayers = ({ me }: PlayerCtx, players: Sql, limit: Sql | number) =>
  sql`SELECT ${playerColumns(me.id)} FROM ${players} ORDER BY u.rating DESC, u.id DESC LIMIT ${limit}`;

export async function getClubPage(ctx: PlayerCtx, { id }: { id: string }): Promise<ClubPage> {
  const page = await selectRow<ClubPage>(
    ctx,
    sql`SELECT id, name, city, bookable, about,
          CASE WHEN lat IS NOT NULL THEN json_build_object('lat', lat, 'lng', lng) END AS pin,
          (SELECT count(*) FROM ${homePlayers(id)}) AS "playerCount",
          ${countOf('followers', sql`c.id`)} AS "followerCount",
          ${isFollowedBy(ctx.me.id, sql`c.id`)} AS "isFollowed",
          ${jsonList(bestPlayers(ctx, homePlayers(id), sql`3`))} AS "topPlayers"
        FROM clubs c WHERE id = ${id}`,
  );
  if (!page) throw notFound('club');
  return page;
}

export async function listClubPlayers(ctx: PlayerCtx, { id, cursor, limit }: PageAbout) {
  const last = readCursor(cursor, ratingCursor);
  const onward = last ? sql`AND (u.rating, u.id) < (${last[0]}, ${last[1]})` : empty;
  return toPage(
    await selectRows<Player>(ctx, bestPlayers(ctx, sql`${homePlayers(id)} ${onward}`, limit + 1)),
    limit,
    (player) => [player.rating, player.id],
    (player) => player,
  );
}
