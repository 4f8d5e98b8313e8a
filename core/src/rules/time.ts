import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { plural } from './text';

export type Instant = Date | string | number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const MALAWI_ZONE = 'Africa/Blantyre';
// Malawi keeps UTC+2 all year, so no zone database is needed on the phone.
const MALAWI_OFFSET = 2 * HOUR;

export const toMs = (instant: Instant): number => new Date(instant).getTime();
export const later = (instant: Instant, ms: number): Date => new Date(toMs(instant) + ms);

export const minutesBetween = (from: Instant, to: Instant): number =>
  (toMs(to) - toMs(from)) / MINUTE;

/** A date-fns pattern, read off a clock in Malawi whatever zone this machine is in. */
export const formatInMalawi = (instant: Instant, pattern: string): string =>
  format(new UTCDateMini(toMs(instant) + MALAWI_OFFSET), pattern);

/** The Malawi calendar day, as YYYY-MM-DD. */
export const dayOf = (instant: Instant): string =>
  later(instant, MALAWI_OFFSET).toISOString().slice(0, 10);

/** The Malawi time of day, as HH:mm. */
export const timeOf = (instant: Instant): string =>
  later(instant, MALAWI_OFFSET).toISOString().slice(11, 16);

export const atMalawiTime = (day: string, time = '00:00'): Date =>
  new Date(`${day}T${time}:00+02:00`);

export const addDays = (day: string, days: number): string =>
  dayOf(later(atMalawiTime(day), days * DAY));

export const formatDay = (instant: Instant): string => formatInMalawi(instant, 'EEE d MMM');

export const formatDayTime = (instant: Instant): string =>
  `${formatDay(instant)} · ${timeOf(instant)}`;

export const formatTimeSpan = (start: Instant, durationMin: number): string =>
  `${timeOf(start)}–${timeOf(later(start, durationMin * MINUTE))}`;

/** "today", "tomorrow", "yesterday" or "Thu 7 Jan". */
export function formatNearDay(instant: Instant, now: Instant): string {
  const daysAway = (Date.parse(dayOf(instant)) - Date.parse(dayOf(now))) / DAY;
  return ['yesterday', 'today', 'tomorrow'][daysAway + 1] ?? formatDay(instant);
}

export function formatAgo(instant: Instant, now: Instant): string {
  const elapsed = toMs(now) - toMs(instant);
  if (elapsed < MINUTE) return 'Just now';
  if (elapsed < HOUR) return `${Math.floor(elapsed / MINUTE)} min ago`;
  if (elapsed < DAY) return `${plural(Math.floor(elapsed / HOUR), 'hour')} ago`;
  return formatDay(instant);
}

const MORNING = '08:00';
const NIGHT = '20:00';

export const morningAfter = (instant: Instant): Date =>
  atMalawiTime(addDays(dayOf(instant), 1), MORNING);

/** The instant itself by day; at night, the coming morning. */
export function nextDaytime(instant: Date): Date {
  const time = timeOf(instant);
  if (time < MORNING) return atMalawiTime(dayOf(instant), MORNING);
  return time < NIGHT ? instant : morningAfter(instant);
}

/** The same weekday and time, in the first later week that is still ahead. */
export function sameTimeNextWeek(start: Instant, now: Instant): Date {
  const weeksPassed = Math.max(0, Math.floor((toMs(now) - toMs(start)) / (7 * DAY)));
  return later(start, (weeksPassed + 1) * 7 * DAY);
}
