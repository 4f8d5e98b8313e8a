import type { Booking as BookingView } from '@bwalo/core/api/bookings';
import type { Club } from '@bwalo/core/api/clubs';
import { inIso } from '@bwalo/core/rules/slots';
import sql, { type Sql } from 'sql-template-tag';
import { columnsOf, selectRows } from '../../db/query';
import type { Ctx, PlayerCtx } from '../../runtime/context';
import { forbidden, notFound } from '../../runtime/refusal';
import { clubJson } from '../clubs/directory';
import { Booking } from './entities';

interface PlacedBooking extends Booking {
  club: Club;
  courtName: string;
}

export interface FoundBooking extends PlacedBooking {
  viewerIsAdmin: boolean;
}

export const findBookings = (ctx: PlayerCtx, condition: Sql) =>
  selectRows<FoundBooking>(
    ctx,
    sql`SELECT ${columnsOf(ctx, Booking, 'b')}, ${clubJson} AS club, k.name AS "courtName",
          ${ctx.me.id} = ANY(c.admin_ids) AS "viewerIsAdmin"
        FROM bookings b JOIN courts k ON k.id = b.court_id JOIN clubs c ON c.id = k.club_id
        WHERE ${condition}`,
  );

/** A booking that is the viewer's own, or at a club that they run. */
export async function requireBooking(ctx: PlayerCtx, id: string): Promise<FoundBooking> {
  const [booking] = await findBookings(ctx, sql`b.id = ${id}`);
  if (!booking) throw notFound('booking');
  if (booking.userId !== ctx.me.id && !booking.viewerIsAdmin)
    throw forbidden("This isn't your booking.");
  return booking;
}

export const statusNow = ({ now }: Ctx, { status, holdExpires }: Booking) =>
  status === 'held' && holdExpires && holdExpires <= now ? 'cancelled' : status;

export function toBookingView(ctx: Ctx, booking: PlacedBooking): BookingView {
  const { id, matchId, club, courtId, courtName, priceMwk } = booking;
  return {
    ...{ id, matchId, club, courtId, courtName, priceMwk },
    ...inIso(booking),
    status: statusNow(ctx, booking),
    holdExpires: booking.holdExpires?.toISOString() ?? null,
  };
}

export const getBooking = async (ctx: PlayerCtx, { id }: { id: string }) =>
  toBookingView(ctx, await requireBooking(ctx, id));
