import fc from 'fast-check';
import { expect, test } from 'vitest';
import { courtInput } from '../api/clubAdmin';
import { costMwk } from '../api/fields';
import {
  fillsSlots,
  isCancellable,
  LONGEST_BOOKING_MIN,
  minutesIn,
  overlap,
  priceFor,
  SLOT_LENGTHS,
  slotsOn,
  spanOn,
  WEEKDAYS,
} from './slots';
import { addDays, atMalawiTime, DAY, dayOf, formatInMalawi, later, MINUTE, timeOf } from './time';

const anyDay = fc.nat(1500).map((days) => addDays('2027-01-01', days));
const anyTime = fc.nat(24 * 12 - 1).map((steps) => timeOf(steps * 5 * MINUTE));
const anyHours = fc.record({ opens: anyTime, closes: fc.oneof(anyTime, fc.constant('00:00')) });
const anySlotMin = fc.constantFrom(...SLOT_LENGTHS);
const everyDay = (slotMin, hours) => ({ slotMin, week: WEEKDAYS.map(() => hours) });

test('slots fill the opening hours without a gap or an overlap, and start on their own day', () => {
  fc.assert(
    fc.property(anyDay, anyHours, anySlotMin, (day, hours, slotMin) => {
      const open = spanOn(day, hours);
      const slots = slotsOn(everyDay(slotMin, hours), day);
      slots.forEach((slot, index) => {
        expect(slot.start).toBe(slots[index - 1]?.end ?? open.start);
        expect([dayOf(slot.start), minutesIn(slot)]).toEqual([day, slotMin]);
        expect(slot.end).toBeLessThanOrEqual(open.end);
        expect(slots.filter((other) => overlap(slot, other))).toEqual([slot]);
      });
      expect(minutesIn({ start: slots.at(-1)?.end ?? open.start, end: open.end })).toBeLessThan(
        slotMin,
      );
    }),
  );
});

test("a weekday's hours apply to that weekday in Malawi, and to no other", () => {
  fc.assert(
    fc.property(anyDay, fc.constantFrom(...WEEKDAYS), (day, openDay) => {
      const week = WEEKDAYS.map((name) =>
        name === openDay ? { opens: '00:00', closes: '00:00' } : null,
      );
      const isOpen = formatInMalawi(atMalawiTime(day), 'EEEE') === openDay;
      expect(slotsOn({ slotMin: 60, week }, day)).toHaveLength(isOpen ? 24 : 0);
    }),
  );
});

test.each([
  ['06:00', '07:30', true],
  ['18:00', '21:00', true],
  ['06:30', '08:00', false],
  ['06:00', '07:00', false],
  ['04:30', '06:00', false],
  ['21:00', '22:30', false],
  ['09:00', '07:30', false],
])('whether %s to %s fills 90-minute slots from 06:00 to 22:00: %s', (opens, closes, fills) => {
  const slots = slotsOn(everyDay(90, { opens: '06:00', closes: '22:00' }), '2027-01-07');
  expect(fillsSlots(spanOn('2027-01-07', { opens, closes }), slots)).toBe(fills);
});

test('every price that a club can set makes a cost that a match can have', () => {
  const prices = fc.oneof(fc.nat(400), fc.integer({ min: 1_249_900, max: 1_250_100 }));
  fc.assert(
    fc.property(prices, fc.constantFrom(...SLOT_LENGTHS, LONGEST_BOOKING_MIN), (price, minutes) => {
      fc.pre(courtInput.shape.pricePerHourMwk.safeParse(price).success);
      expect(costMwk.safeParse(priceFor(price, minutes)).success).toBe(true);
    }),
  );
});

test('cancellation ends exactly 24 hours before the start', () => {
  const start = atMalawiTime('2027-01-09', '18:00');
  expect([-1, 0, 1].map((ms) => isCancellable(start, later(start, ms - DAY)))).toEqual([
    true,
    true,
    false,
  ]);
});
