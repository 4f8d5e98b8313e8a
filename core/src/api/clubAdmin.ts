import { z } from 'zod';
import { formatKwacha } from '../rules/kwacha';
import { minutesOpen, SLOT_LENGTHS, WEEKDAYS } from '../rules/slots';
import { booking, clubDay, court, courtTime, courtTimeUpTo } from './bookings';
import { club, clubName } from './clubs';
import { byId, city, id, latitude, line, longitude, paragraphs } from './fields';
import { route } from './route';

// Between these, the shortest and the longest booking both cost what a match may cost.
const LOWEST_PRICE_MWK = 200;
const HIGHEST_PRICE_MWK = 1_250_000;

export const courtInput = z.object({
  name: line(30, "Enter the court's name."),
  pricePerHourMwk: z
    .int('Whole kwacha only, with no tambala.')
    .refine(
      (price) => price === 0 || (price >= LOWEST_PRICE_MWK && price <= HIGHEST_PRICE_MWK),
      `An hour costs 0, or from ${formatKwacha(LOWEST_PRICE_MWK)} to ${formatKwacha(HIGHEST_PRICE_MWK)}.`,
    ),
});

const timeOfDay = z.iso.time({ precision: -1, error: 'Give a time like 06:00.' });

export const timetable = z
  .object({
    slotMin: z.literal(SLOT_LENGTHS, 'A slot lasts 30, 60, 90 or 120 minutes.'),
    week: z
      .array(z.object({ opens: timeOfDay, closes: timeOfDay }).nullable())
      .length(WEEKDAYS.length, 'Give the hours of all seven days, Monday first.'),
  })
  .superRefine(({ slotMin, week }, context) =>
    WEEKDAYS.forEach((weekday, index) => {
      const hours = week[index];
      if (!hours || minutesOpen(hours) >= slotMin) return;
      const message = `${weekday} must close at least ${slotMin} minutes after it opens, and by midnight.`;
      context.addIssue({ code: 'custom', path: ['week', index], message });
    }),
  );

const pin = z.object({ lat: latitude, lng: longitude });

export const clubPageInput = z.object({
  name: clubName,
  city,
  about: paragraphs(500),
  pin: pin.nullable(),
});

const clubSetup = club.extend({
  about: z.string(),
  pin: pin.nullable(),
  timetable,
  courts: z.array(court),
});
export type ClubSetup = z.infer<typeof clubSetup>;

const diaryEntry = courtTime.extend({
  id,
  kind: z.enum(['booking', 'hold', 'block', 'tournament']),
  /** The booker's name, or a block's note. */
  label: z.string(),
  userId: id.nullable(),
  priceMwk: z.int(),
});
export type DiaryEntry = z.infer<typeof diaryEntry>;

export const blockNote = line(60);

export const clubAdminRoutes = {
  setup: route('get', '/clubs/:id/setup', {
    summary: "All that a club's admins can change",
    input: byId,
    output: clubSetup,
  }),
  edit: route('patch', '/clubs/:id', {
    summary: "Change a club's page, its hours or whether it takes bookings",
    input: clubPageInput.extend({ bookable: z.boolean(), timetable }).partial().extend({ id }),
    output: clubSetup,
  }),
  addCourt: route('post', '/clubs/:id/courts', {
    summary: 'Add a court',
    input: courtInput.extend({ id }),
    output: clubSetup,
  }),
  editCourt: route('put', '/courts/:id', {
    summary: 'Rename or reprice a court. Bookings keep their price',
    input: courtInput.extend({ id }),
    output: clubSetup,
  }),
  removeCourt: route('delete', '/courts/:id', {
    summary: 'Remove a court that has nothing booked ahead',
    input: byId,
    output: clubSetup,
  }),
  diary: route('get', '/clubs/:id/diary', {
    summary: "A day's bookings, holds and blocks on every court",
    input: clubDay,
    output: z.object({ items: z.array(diaryEntry) }),
  }),
  block: route('post', '/court-blocks', {
    summary: 'Keep court time from being booked',
    input: courtTimeUpTo(24 * 60).safeExtend({ note: blockNote.default('') }),
    output: booking,
  }),
};
