import { ADULT_AGE, birthYearAt } from './age';
import { DAY, type Instant, MINUTE, minutesBetween, timeOf, toMs } from './time';

export interface Span {
  from: Instant;
  to: Instant;
}

const SHORTEST_WINDOW = 30 * MINUTE;
export const LONGEST_WINDOW = DAY;
const DAYS_AHEAD = 30;

export const minutesIn = ({ from, to }: Span): number => Math.ceil(minutesBetween(from, to));

/** The time that all these spans share. Spans that only touch share none. */
export function overlapOf(...spans: [Span, ...Span[]]): { from: number; to: number } | undefined {
  const from = Math.max(...spans.map((span) => toMs(span.from)));
  const to = Math.min(...spans.map((span) => toMs(span.to)));
  return from < to ? { from, to } : undefined;
}

/** What is wrong with a window that a player wants to post, and at which end. */
export function faultInWindow(
  { from, to }: Span,
  now: Instant,
): [end: keyof Span, message: string] | undefined {
  const length = toMs(to) - toMs(from);
  if (length <= 0) return ['to', 'The end must come after the start.'];
  if (length < SHORTEST_WINDOW) return ['to', 'Leave at least 30 minutes for a game.'];
  if (length > LONGEST_WINDOW) return ['to', 'Post one day at a time.'];
  if (toMs(to) <= toMs(now)) return ['to', 'That time has passed.'];
  if (toMs(from) > toMs(now) + DAYS_AHEAD * DAY) {
    return ['from', `You can post a time up to ${DAYS_AHEAD} days ahead.`];
  }
}

export const lastAdultBirthYear = (now: Instant): number => birthYearAt(ADULT_AGE, now);

export const formatHours = ({ from, to }: Span): string => `${timeOf(from)}–${timeOf(to)}`;

/** "45 min", "2 h" or "1 h 30 min". */
export function formatLength(span: Span): string {
  const total = minutesIn(span);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
