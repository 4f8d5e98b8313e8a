import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { cancelDeadline, isCancellable, minutesIn, type Span } from '@bwalo/core/rules/slots';
import { formatDay, formatDayTime, formatTimeSpan, type Instant } from '@bwalo/core/rules/time';

export const formatHours = (span: Span) => formatTimeSpan(span.start, minutesIn(span));

export const formatDayAndHours = (span: Span) => `${formatDay(span.start)} · ${formatHours(span)}`;

export const formatPrice = (priceMwk: number) =>
  priceMwk === 0 ? 'No charge' : formatKwacha(priceMwk);

export const formatCountdown = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export const asLengthOption = <Minutes extends number>(minutes: Minutes) => ({
  value: minutes,
  label: `${minutes} min`,
});

export const describeDeadline = (start: Instant, now: Instant) =>
  `Free cancellation ${isCancellable(start, now) ? 'until' : 'ended'} ${formatDayTime(cancelDeadline(start))}`;

export const cancellationTerms = (start: Instant, now: Instant) =>
  isCancellable(start, now)
    ? describeDeadline(start, now)
    : 'With under 24 hours to go, only the club can cancel';
