import type { bookingRoutes, Court as CourtView, DaySlots } from '@bwalo/core/api/bookings';
import type { Club } from '@bwalo/core/api/clubs';
import type { Input } from '@bwalo/core/api/route';
import {
  inIso,
  lastBookableDay,
  overlap,
  slotsOn,
  type Span,
  type Timetable,
  USUAL_TIMETABLE,
} from '@bwalo/core/rules/slots';
import { atMalawiTime, DAY, later } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { selectRow } from '../../db/query';
import type { Ctx } from '../../runtime/context';
import { notFound } from '../../runtime/refusal';
import { clubJson } from '../clubs/directory';
import { takesCourt } from './courtTime';

/** The courts, oldest first, of the club that a query calls `c`. */
const courtsJson = sql`(
  SELECT coalesce(json_agg(court), '[]') FROM (
    SELECT id, name, price_per_hour_mwk AS "pricePerHourMwk" FROM courts
    WHERE club_id = c.id AND removed_at IS NULL ORDER BY id) court)`;

export async function listCourts(ctx: Ctx, { id }: { id: string }) {
  const courts = await selectRow<{ items: CourtView[] }>(
    ctx,
    sql`SELECT ${courtsJson} AS items FROM clubs c WHERE id = ${id}`,
  );
  if (!courts) throw notFound('club');
  return courts;
}

interface ClubHours {
  club: Club;
  timetable: Timetable | null;
}

export async function requireCourt(ctx: Ctx, id: string) {
  const court = await selectRow<CourtView & ClubHours>(
    ctx,
    sql`SELECT k.id, k.name, k.price_per_hour_mwk AS "pricePerHourMwk", ${clubJson} AS club, c.timetable
        FROM courts k JOIN clubs c ON c.id = k.club_id WHERE k.id = ${id} AND k.removed_at IS NULL`,
  );
  if (!court) throw notFound('court');
  return court;
}

export const slotsForSale = ({ club, timetable }: ClubHours, day: string) =>
  club.bookable ? slotsOn(timetable ?? USUAL_TIMETABLE, day) : [];

export async function listSlots(
  ctx: Ctx,
  { id, date }: Input<typeof bookingRoutes.slots>,
): Promise<DaySlots> {
  const midnight = atMalawiTime(date);
  const found = await selectRow<
    ClubHours & { courts: CourtView[]; taken: (Span<number> & { courtId: string })[] }
  >(
    ctx,
    sql`SELECT ${clubJson} AS club, c.timetable, ${courtsJson} AS courts, (
          SELECT coalesce(json_agg(span), '[]') FROM (
            SELECT k.id AS "courtId", date_part('epoch', b.start) * 1000 AS start,
              date_part('epoch', b."end") * 1000 AS "end"
            FROM courts k JOIN bookings b ON b.court_id = k.id
            WHERE k.club_id = c.id AND ${takesCourt(ctx, midnight, later(midnight, DAY))}) span
        ) AS taken FROM clubs c WHERE id = ${id}`,
  );
  if (!found) throw notFound('club');

  const { club, timetable, courts, taken } = found;
  const isOnSale = date <= lastBookableDay(ctx.now);
  const slots = slotsForSale(found, date).map((span) => ({ span, ...inIso(span) }));
  const items = courts.flatMap(({ id: courtId }) => {
    const takenHere = taken.filter((other) => other.courtId === courtId);
    return slots.map(({ span, start, end }) => ({
      courtId,
      start,
      end,
      available:
        isOnSale &&
        span.start > ctx.now.getTime() &&
        !takenHere.some((other) => overlap(span, other)),
    }));
  });
  return { club, slotMin: (timetable ?? USUAL_TIMETABLE).slotMin, courts, items };
}
