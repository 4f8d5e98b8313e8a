import type { bookingRoutes } from '@bwalo/core/api/bookings';
import type { Input } from '@bwalo/core/api/route';
import {
  DAYS_BOOKABLE_AHEAD,
  fillsSlots,
  HOLD_MINUTES,
  inMs,
  lastBookableDay,
  minutesIn,
  priceFor,
} from '@bwalo/core/rules/slots';
import { DAY, dayOf, later, MINUTE, toMs } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { lock, selectRow, updateRow } from '../../db/query';
import type { PlayerCtx, PlayerTx } from '../../runtime/context';
import { conflict, forbidden, limitReached, Refusal } from '../../runtime/refusal';
import { createMatch } from '../matches/create';
import { cancelWhere, claimCourt, lockDiaries, newBooking } from './courtTime';
import { Booking } from './entities';
import { requireCourt, slotsForSale } from './slots';
import { findBookings, requireBooking, statusNow, toBookingView } from './views';

// Nothing is paid up front, so these are all that stops one player from taking a whole club.
const HOLDS_A_DAY = 60;
const BOOKINGS_AHEAD = 20;

type Wanted = Input<typeof bookingRoutes.hold>;

export const slotUnavailable = (why?: string) =>
  new Refusal('slot_unavailable', why ? `Slot unavailable. ${why}` : 'Slot unavailable');

/** It may have run out. */
const lastHold = async (ctx: PlayerCtx) =>
  (await findBookings(ctx, sql`b.user_id = ${ctx.me.id} AND b.status = 'held'`))[0];

export async function getOwnHold(ctx: PlayerCtx) {
  const hold = await lastHold(ctx);
  return { hold: hold && statusNow(ctx, hold) === 'held' ? toBookingView(ctx, hold) : null };
}

async function checkLimits(tx: PlayerTx): Promise<void> {
  const { today = 0, ahead = 0 } =
    (await selectRow<{ today: number; ahead: number }>(
      tx,
      sql`SELECT count(*) FILTER (WHERE created_at > ${later(tx.now, -DAY)}) AS today,
            count(*) FILTER (WHERE status = 'confirmed' AND start > ${tx.now}) AS ahead
          FROM bookings WHERE user_id = ${tx.me.id}
            AND created_at > ${later(tx.now, -(DAYS_BOOKABLE_AHEAD + 1) * DAY)}`,
    )) ?? {};
  if (today >= HOLDS_A_DAY) throw limitReached(`You can hold ${HOLDS_A_DAY} slots a day.`);
  if (ahead >= BOOKINGS_AHEAD) throw limitReached(`You can have ${BOOKINGS_AHEAD} bookings ahead.`);
}

async function requireOnSale(tx: PlayerTx, wanted: Wanted) {
  const court = await requireCourt(tx, wanted.courtId);
  const day = dayOf(wanted.start);
  if (!court.club.bookable) throw slotUnavailable("This club isn't taking bookings.");
  if (new Date(wanted.start) <= tx.now) throw slotUnavailable('That time has passed.');
  if (day > lastBookableDay(tx.now)) {
    throw slotUnavailable(`Courts can be booked ${DAYS_BOOKABLE_AHEAD} days ahead.`);
  }
  if (!fillsSlots(inMs(wanted), slotsForSale(court, day))) {
    throw slotUnavailable("That isn't one of the club's times.");
  }
  return court;
}

const isFor = (hold: Booking, { courtId, start, end }: Wanted) =>
  hold.courtId === courtId && toMs(hold.start) === toMs(start) && toMs(hold.end) === toMs(end);

export async function holdSlot(tx: PlayerTx, wanted: Wanted) {
  const { club } = await requireCourt(tx, wanted.courtId);
  await lock(tx, `holds:${tx.me.id}`);
  const previous = await lastHold(tx);
  // A second tap gets the same hold, and no more time.
  if (previous && statusNow(tx, previous) === 'held' && isFor(previous, wanted)) {
    return toBookingView(tx, previous);
  }
  await checkLimits(tx);

  await lockDiaries(tx, [club.id, previous?.club.id ?? club.id]);
  const court = await requireOnSale(tx, wanted);
  const hold = newBooking(tx, wanted, {
    userId: tx.me.id,
    status: 'held',
    holdExpires: later(tx.now, HOLD_MINUTES * MINUTE),
    priceMwk: priceFor(court.pricePerHourMwk, minutesIn(wanted)),
  });
  // A refusal rolls this back, so a player who loses the new slot keeps the old one.
  if (previous) await cancelWhere(tx, sql`id = ${previous.id} AND status = 'held'`);
  if (!(await claimCourt(tx, hold))) throw slotUnavailable();
  return toBookingView(tx, { ...hold, club, courtName: court.name });
}

export async function confirmBooking(tx: PlayerTx, input: Input<typeof bookingRoutes.confirm>) {
  const { id, players = [], ...options } = input;
  const { userId, club } = await requireBooking(tx, id);
  if (userId !== tx.me.id) throw forbidden('Only the player who holds a slot can confirm it.');

  await lockDiaries(tx, [club.id]);
  const booking = await requireBooking(tx, id);
  const status = statusNow(tx, booking);
  if (status === 'confirmed') return toBookingView(tx, booking);
  if (booking.matchId) throw conflict('This booking was cancelled.');
  if (status === 'cancelled') throw slotUnavailable('Your hold has ended.');

  const match = await createMatch(
    tx,
    {
      ...options,
      players,
      clubId: club.id,
      start: booking.start.toISOString(),
      durationMin: minutesIn(booking),
      costMwk: booking.priceMwk,
    },
    booking,
  );
  await updateRow(tx, Booking, booking, {
    status: 'confirmed',
    holdExpires: null,
    matchId: match.id,
  });
  return toBookingView(tx, booking);
}
