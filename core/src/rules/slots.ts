import {
  addDays,
  atMalawiTime,
  DAY,
  dayOf,
  HOUR,
  type Instant,
  later,
  MINUTE,
  minutesBetween,
  toMs,
} from './time';

export const HOLD_MINUTES = 10;
export const LONGEST_BOOKING_MIN = 240;
export const DAYS_BOOKABLE_AHEAD = 90;
export const SLOT_LENGTHS = [30, 60, 90, 120] as const;
export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;

/** Malawi times as HH:mm. To close at 00:00 is to close at the end of the day. */
export interface Hours {
  opens: string;
  closes: string;
}

export interface Timetable {
  slotMin: (typeof SLOT_LENGTHS)[number];
  /** In the order of `WEEKDAYS`, with null for a closed day. */
  week: (Hours | null)[];
}

/** From its start up to, but not including, its end. */
export interface Span<At extends Instant = Instant> {
  start: At;
  end: At;
}

export const USUAL_HOURS: Hours = { opens: '06:00', closes: '22:00' };
export const USUAL_TIMETABLE: Timetable = { slotMin: 60, week: WEEKDAYS.map(() => USUAL_HOURS) };

export const minutesIn = ({ start, end }: Span): number => minutesBetween(start, end);

export const overlap = (one: Span<number>, other: Span<number>): boolean =>
  one.start < other.end && other.start < one.end;

export const inMs = ({ start, end }: Span): Span<number> => ({
  start: toMs(start),
  end: toMs(end),
});

export const inIso = ({ start, end }: Span): Span<string> => ({
  start: new Date(start).toISOString(),
  end: new Date(end).toISOString(),
});

export const spanOn = (day: string, { opens, closes }: Hours): Span<number> => ({
  start: toMs(atMalawiTime(day, opens)),
  end: toMs(atMalawiTime(day, closes)) + (closes === '00:00' ? DAY : 0),
});

export const minutesOpen = (hours: Hours): number => minutesIn(spanOn('2000-01-01', hours));

/** Slots run back to back from opening time. What is left before closing isn't sold. */
export function slotsOn({ slotMin, week }: Timetable, day: string): Span<number>[] {
  const hours = week[(new Date(day).getUTCDay() + 6) % 7];
  if (!hours) return [];
  const open = spanOn(day, hours);
  const length = slotMin * MINUTE;
  return Array.from({ length: Math.floor((open.end - open.start) / length) }, (_, index) => ({
    start: open.start + index * length,
    end: open.start + (index + 1) * length,
  }));
}

/** True if a span is one of a day's slots, or several in a row. */
export const fillsSlots = (span: Span<number>, slots: Span<number>[]): boolean =>
  span.start < span.end &&
  slots.some(({ start }) => start === span.start) &&
  slots.some(({ end }) => end === span.end);

export const lastBookableDay = (now: Instant): string => addDays(dayOf(now), DAYS_BOOKABLE_AHEAD);

export const priceFor = (pricePerHourMwk: number, minutes: number): number =>
  Math.round((pricePerHourMwk * minutes) / 60);

export const cancelDeadline = (start: Instant): Date => later(start, -24 * HOUR);

export const isCancellable = (start: Instant, now: Instant): boolean =>
  toMs(now) <= toMs(cancelDeadline(start));
