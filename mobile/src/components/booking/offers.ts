import type { Booking, DaySlots, Slot } from '@bwalo/core/api/bookings';
import { inMs, LONGEST_BOOKING_MIN, overlap } from '@bwalo/core/rules/slots';
import { toMs } from '@bwalo/core/rules/time';

/** Slots in a row on one court, as long as the player wants to play. */
export interface Offer extends Slot {
  isHeld: boolean;
}

const USUAL_MATCH_MIN = 90;

export const lengthsOf = (slotMin: number) =>
  Array.from(
    { length: Math.floor(LONGEST_BOOKING_MIN / slotMin) },
    (_, index) => (index + 1) * slotMin,
  );

/** The wanted length if the club's slots add up to it, and otherwise one slot. */
export const fitLength = (slotMin: number, wanted = USUAL_MATCH_MIN) =>
  wanted % slotMin === 0 ? wanted : slotMin;

/** Every start that is still ahead. What the player holds is theirs to choose again. */
export function offersOf(
  { items, slotMin }: DaySlots,
  minutes: number,
  now: number,
  hold?: Booking | null,
) {
  const isMine = (slot: Slot) => hold?.courtId === slot.courtId && overlap(inMs(hold), inMs(slot));
  const count = minutes / slotMin;
  return items.flatMap(({ courtId, start }, index): Offer[] => {
    const run = items.slice(index, index + count);
    const last = run[count - 1];
    if (last?.courtId !== courtId || toMs(start) <= now) return [];
    const available = run.every((slot) => slot.available || isMine(slot));
    const isHeld = hold?.courtId === courtId && hold.start === start && hold.end === last.end;
    return [{ courtId, start, end: last.end, available, isHeld }];
  });
}
