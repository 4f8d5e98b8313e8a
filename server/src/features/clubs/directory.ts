import type { Club as ClubView, clubRoutes } from '@bwalo/core/api/clubs';
import type { Input } from '@bwalo/core/api/route';
import { searchKey } from '@bwalo/core/rules/text';
import { DAY, later } from '@bwalo/core/rules/time';
import sql, { empty } from 'sql-template-tag';
import { MoreThan } from 'typeorm';
import { offsetCursor, pageLimit, readCursor, toPage } from '../../db/page';
import { insertIfNew, matchesWords, newId, selectRows } from '../../db/query';
import type { PlayerCtx, PlayerTx } from '../../runtime/context';
import { forbidden, limitReached, notFound } from '../../runtime/refusal';
import { Club } from './Club';

const CLUBS_ADDED_A_DAY = 10;

export const toClubView = ({ id, name, city, bookable }: ClubView): ClubView => ({
  id,
  name,
  city,
  bookable,
});

/** The same view, of the club that a query calls `c`. */
export const clubJson = sql`json_build_object(
  'id', c.id, 'name', c.name, 'city', c.city, 'bookable', c.bookable)`;

export async function listClubs(ctx: PlayerCtx, input: Input<typeof clubRoutes.list>) {
  const offset = readCursor(input.cursor, offsetCursor) ?? 0;
  const rows = await selectRows<ClubView>(
    ctx,
    sql`SELECT id, name, city, bookable FROM clubs
        WHERE ${matchesWords(sql`search_name`, input.q ?? '')} ${input.only ? sql`AND bookable` : empty}
        ORDER BY city = ${ctx.me.city} DESC, search_name, id
        OFFSET ${offset} ${pageLimit(input.limit)}`,
  );
  return toPage(rows, input.limit, () => offset + input.limit, toClubView);
}

export async function addClub(tx: PlayerTx, { name, city }: Input<typeof clubRoutes.add>) {
  const today = MoreThan(later(tx.now, -DAY));
  if ((await tx.db.countBy(Club, { addedById: tx.me.id, createdAt: today })) >= CLUBS_ADDED_A_DAY) {
    throw limitReached(`You can add ${CLUBS_ADDED_A_DAY} clubs a day.`);
  }
  const identity = { city, searchName: searchKey(name) };
  await insertIfNew(tx, Club, {
    ...identity,
    id: newId(),
    name,
    lat: null,
    lng: null,
    about: '',
    bookable: false,
    timetable: null,
    adminIds: [],
    addedById: tx.me.id,
    createdAt: tx.now,
  });
  return toClubView(await tx.db.findOneByOrFail(Club, identity));
}

export async function requireClubAdmin(ctx: PlayerCtx, id: string): Promise<Club> {
  const club = await ctx.db.findOneBy(Club, { id });
  if (!club) throw notFound('club');
  if (!club.adminIds.includes(ctx.me.id)) throw forbidden("Only this club's admins can do that.");
  return club;
}
