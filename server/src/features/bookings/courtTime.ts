import type { Span } from '@bwalo/core/rules/slots';
import sql, { type Sql } from 'sql-template-tag';
import { insertIfNew, lock, newId, selectRows } from '../../db/query';
import type { Ctx, Tx } from '../../runtime/context';
import { refreshWatchers } from '../../runtime/live';
import { Booking } from './entities';

export interface CourtTime extends Span<Date> {
  courtId: string;
}

/**
 * Comes before any change to these clubs' courts or bookings, and after a match's or tournament's
 * lock. The constraint alone forbids overlap, but two players who swap slots would deadlock on it.
 */
export async function lockDiaries(tx: Tx, clubIds: string[]): Promise<void> {
  for (const clubId of [...new Set(clubIds)].sort()) {
    await lock(tx, `diary:${clubId}`);
    refreshWatchers(tx, clubId, ['Bookings']);
  }
}

/** True where the booking that a query calls `b` takes its court in a span. A null end is for ever. */
export const takesCourt = ({ now }: Ctx, start: Date, end: Date | null) => sql`
  b.status <> 'cancelled' AND tstzrange(b.start, b."end") && tstzrange(${start}, ${end})
  AND (b.status = 'confirmed' OR b.hold_expires > ${now})`;

/** Whatever is held, booked or blocked at a club from a time on, earliest first. */
export const takenCourtTime = (ctx: Ctx, clubId: string, from: Date) =>
  selectRows<CourtTime & { ownerId: string | null }>(
    ctx,
    sql`SELECT b.court_id AS "courtId", b.start, b."end", b.owner_id AS "ownerId"
        FROM courts k JOIN bookings b ON b.court_id = k.id
        WHERE k.club_id = ${clubId} AND ${takesCourt(ctx, from, null)} ORDER BY b.start`,
  );

export const cancelWhere = (tx: Tx, condition: Sql) =>
  selectRows(
    tx,
    sql`UPDATE bookings b SET status = 'cancelled' WHERE status <> 'cancelled' AND ${condition}`,
  );

/** Under the diary's lock, stores a hold or block unless its time is taken, and tells which happened. */
export async function claimCourt(tx: Tx, booking: Booking): Promise<boolean> {
  const { courtId, start, end } = booking;
  await cancelWhere(
    tx,
    sql`court_id = ${courtId} AND tstzrange(start, "end") && tstzrange(${start}, ${end})
        AND status = 'held' AND hold_expires <= ${tx.now}`,
  );
  return insertIfNew(tx, Booking, booking);
}

/** A block, unless `details` make it something else. */
export const newBooking = (
  { now }: Tx,
  { courtId, start, end }: Span & { courtId: string },
  details: Partial<Booking>,
): Booking => ({
  id: newId(),
  courtId,
  start: new Date(start),
  end: new Date(end),
  userId: null,
  status: 'confirmed',
  holdExpires: null,
  priceMwk: 0,
  matchId: null,
  ownerId: null,
  note: '',
  createdAt: now,
  ...details,
});

interface Owner {
  clubId: string;
  ownerId: string;
}

/** Blocks each of these that is free, and gives back those that are taken. `note` shows in the club's diary. */
export async function blockCourtTime<Time extends CourtTime>(
  tx: Tx,
  { clubId, ownerId, note }: Owner & { note: string },
  times: Time[],
): Promise<Time[]> {
  await lockDiaries(tx, [clubId]);
  const clashes: Time[] = [];
  for (const time of times) {
    if (!(await claimCourt(tx, newBooking(tx, time, { ownerId, note })))) clashes.push(time);
  }
  return clashes;
}

/** Frees all that was blocked for an owner. */
export async function releaseCourtTime(tx: Tx, { clubId, ownerId }: Owner): Promise<void> {
  await lockDiaries(tx, [clubId]);
  await tx.db.delete(Booking, { ownerId });
}
