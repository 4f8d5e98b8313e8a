import type { matchRoutes } from '@bwalo/core/api/matches';
import type { Player } from '@bwalo/core/api/players';
import type { Input } from '@bwalo/core/api/route';
import sql, { empty } from 'sql-template-tag';
import { pageLimit, readCursor, timeCursor } from '../../db/page';
import { selectRows } from '../../db/query';
import type { PlayerCtx } from '../../runtime/context';
import { blockBetween, playerColumns } from '../players/directory';
import { pageOfMatches, selectMatches } from './views';

const UPCOMING = { fromNow: sql`>`, onward: sql`>`, order: sql`ASC` };
const PAST = { fromNow: sql`<=`, onward: sql`<`, order: sql`DESC` };

export function listMatches(ctx: PlayerCtx, input: Input<typeof matchRoutes.list>) {
  const { fromNow, onward, order } = input.when === 'upcoming' ? UPCOMING : PAST;
  const last = readCursor(input.cursor, timeCursor);
  return pageOfMatches(
    ctx,
    sql`SELECT match_id FROM seats
        WHERE user_id = ${ctx.me.id} AND is_active AND start ${fromNow} ${ctx.now}
          ${last ? sql`AND (start, match_id) ${onward} (${last[0]}, ${last[1]})` : empty}
        ORDER BY start ${order}, match_id ${order} ${pageLimit(input.limit)}`,
    input.limit,
  );
}

export async function getHabits(ctx: PlayerCtx) {
  const { id } = ctx.me;
  const matches = await selectMatches(
    ctx,
    sql`SELECT id FROM (
          SELECT DISTINCT ON (club_id) id, start FROM (
            SELECT id, club_id, start FROM matches
            WHERE organiser_id = ${id} AND tournament_id IS NULL ORDER BY created_at DESC LIMIT 30
          ) recent ORDER BY club_id, start DESC
        ) latest ORDER BY start DESC LIMIT 4`,
  );
  const partners = await selectRows<Player>(
    ctx,
    sql`SELECT ${playerColumns(id)} FROM (
          SELECT other.user_id, max(other.start) AS last_start FROM (
            SELECT match_id FROM seats WHERE user_id = ${id} AND is_active ORDER BY start DESC LIMIT 12
          ) mine JOIN seats other USING (match_id)
          WHERE other.is_active AND other.guest_name IS NULL AND other.user_id <> ${id} GROUP BY 1
        ) partner JOIN users u ON u.id = partner.user_id
        WHERE u.city IS NOT NULL AND NOT ${blockBetween(sql`u.id`, id)}
        ORDER BY last_start DESC, u.name LIMIT 8`,
  );
  return { matches, partners };
}
