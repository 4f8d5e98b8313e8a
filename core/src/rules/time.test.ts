import { expect, test, vi } from 'vitest';
import {
  atMalawiTime,
  dayOf,
  formatDayTime,
  morningAfter,
  nextDaytime,
  sameTimeNextWeek,
} from './time';

test.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a match at 00:30 keeps its day in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const start = atMalawiTime('2027-01-07', '00:30');
    expect(start.toISOString()).toBe('2027-01-06T22:30:00.000Z');
    expect(dayOf(start)).toBe('2027-01-07');
    expect(formatDayTime(start)).toBe('Thu 7 Jan · 00:30');
    expect(formatDayTime(morningAfter(start))).toBe('Fri 8 Jan · 08:00');
  },
);

test.each([
  ['07:59', 'Thu 7 Jan · 08:00'],
  ['19:59', 'Thu 7 Jan · 19:59'],
  ['20:00', 'Fri 8 Jan · 08:00'],
])('a reminder due at %s goes on %s', (time, sent) => {
  expect(formatDayTime(nextDaytime(atMalawiTime('2027-01-07', time)))).toBe(sent);
});

test.each([
  ['2027-01-04', 'Tue 12 Jan · 18:00'],
  ['2027-01-07', 'Tue 12 Jan · 18:00'],
  ['2027-01-21', 'Tue 26 Jan · 18:00'],
])("on %s, Tuesday 5 January's match repeats on %s", (today, repeat) => {
  expect(
    formatDayTime(sameTimeNextWeek(atMalawiTime('2027-01-05', '18:00'), atMalawiTime(today))),
  ).toBe(repeat);
});
