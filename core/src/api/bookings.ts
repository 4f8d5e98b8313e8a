import { z } from 'zod';
import { LONGEST_BOOKING_MIN, minutesIn } from '../rules/slots';
import { club } from './clubs';
import { byId, id, instant, line } from './fields';
import { matchRoutes } from './matches';
import { nothing, route } from './route';

export const court = z.object({ id, name: z.string(), pricePerHourMwk: z.int() });
export type Court = z.infer<typeof court>;

export const clubDay = z.object({
  id,
  date: z.iso.date('Give the day as YYYY-MM-DD.').startsWith('2', 'That date is out of range.'),
});

export const courtTime = z.object({ courtId: id, start: instant, end: instant });

/** Time on a court, of at most this many minutes. */
export const courtTimeUpTo = (longestMin: number) =>
  courtTime
    .refine((span) => minutesIn(span) > 0, {
      path: ['end'],
      error: 'The end must be after the start.',
    })
    .refine((span) => minutesIn(span) <= longestMin, {
      path: ['end'],
      error: `That is longer than ${longestMin / 60} hours.`,
    });

const slot = courtTime.extend({ available: z.boolean() });
export type Slot = z.infer<typeof slot>;

const daySlots = z.object({ club, slotMin: z.int(), courts: z.array(court), items: z.array(slot) });
export type DaySlots = z.infer<typeof daySlots>;

export const booking = courtTime.extend({
  id,
  /** A hold that has run out reads `cancelled`. */
  status: z.enum(['held', 'confirmed', 'cancelled']),
  matchId: id.nullable(),
  club,
  courtName: z.string(),
  /** Fixed when the hold is made, and paid at the club. */
  priceMwk: z.int(),
  holdExpires: instant.nullable(),
});
export type Booking = z.infer<typeof booking>;

export const bookingRoutes = {
  courts: route('get', '/clubs/:id/courts', {
    summary: "All of a club's courts",
    input: byId,
    output: z.object({ items: z.array(court) }),
  }),
  slots: route('get', '/clubs/:id/slots', {
    summary: "A whole day's slots on every court",
    input: clubDay,
    output: daySlots,
  }),
  hold: route('post', '/bookings', {
    summary:
      "Hold one slot or several in a row for ten minutes, in place of the player's last hold",
    input: courtTimeUpTo(LONGEST_BOOKING_MIN),
    output: booking,
  }),
  ownHold: route('get', '/me/hold', {
    summary: 'What the player is holding now',
    input: nothing,
    output: z.object({ hold: booking.nullable() }),
  }),
  get: route('get', '/bookings/:id', {
    summary: "One booking, for its booker or the club's admins",
    input: byId,
    output: booking,
  }),
  confirm: route('post', '/bookings/:id/confirm', {
    summary: 'Turn a hold into a booking and its match',
    input: matchRoutes.create.input
      .pick({ players: true, groupId: true, isOpen: true, levelMin: true, levelMax: true })
      .partial()
      .extend({ id }),
    output: booking,
  }),
  cancel: route('post', '/bookings/:id/cancel', {
    summary: 'Release a hold, lift a block, or cancel a booking with its match',
    input: z.object({ id, reason: line(140).optional() }),
    output: booking,
  }),
};
