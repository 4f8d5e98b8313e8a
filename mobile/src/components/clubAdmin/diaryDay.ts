import type { Court } from '@bwalo/core/api/bookings';
import type { DiaryEntry } from '@bwalo/core/api/clubAdmin';
import { inMs, overlap, type Span } from '@bwalo/core/rules/slots';
import type { Tone } from '@/constants/theme';
import type { IconName } from '@/shared/Icon';

export interface DiaryDay {
  courts: Court[];
  slots: Span<number>[];
  entries: DiaryEntry[];
}

export const ENTRY_LOOKS: Record<
  DiaryEntry['kind'],
  { label: string; icon: IconName; tone: Tone }
> = {
  booking: { label: 'Booked', icon: 'check', tone: 'good' },
  hold: { label: 'Held', icon: 'timer-sand', tone: 'waiting' },
  block: { label: 'Blocked', icon: 'lock-outline', tone: 'neutral' },
  tournament: { label: 'Event', icon: 'trophy-outline', tone: 'brand' },
};

export const entriesOn = (court: Court, { entries }: DiaryDay) =>
  entries.filter(({ courtId }) => courtId === court.id);

export function freeSlotsOn(court: Court, day: DiaryDay) {
  const taken = entriesOn(court, day).map(inMs);
  return day.slots.filter((slot) => !taken.some((other) => overlap(slot, other)));
}

/** A free slot, and those that follow it without a break. */
export function runFrom(first: Span<number>, free: Span<number>[]) {
  const run = [first];
  for (const slot of free) if (slot.start === run.at(-1)?.end) run.push(slot);
  return run;
}

/**
 * Every time at which something starts or ends. Each gap between two is one row of the grid, so
 * a short block can still be tapped, and a booking made under older hours still has its place.
 */
export function rowEdges({ slots, entries }: DiaryDay): number[] {
  const edges = [...slots, ...entries.map(inMs)].flatMap(({ start, end }) => [start, end]);
  return [...new Set(edges)].sort((a, b) => a - b);
}
