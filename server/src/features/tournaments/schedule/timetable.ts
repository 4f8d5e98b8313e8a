import { DRAW_DEFAULTS } from '@bwalo/core/rules/drawFormat';
import { inMs, overlap } from '@bwalo/core/rules/slots';
import { addDays, atMalawiTime, dayOf, timeOf, toMs } from '@bwalo/core/rules/time';
import { feeds, type Pairing } from '../draw/pairings';
import type { Fixture } from '../entities';

export type Venue = Pick<Fixture, 'courtId' | 'courtName'>;
type Slot = Venue & { start: Date };

/** A time for which someone else has a court. */
export type Taken = Slot & { end: Date };

interface Conditions {
  matchMs: number;
  taken: Taken[];
  /** A match that wouldn't fit between these times of day waits for the morning. */
  hours?: { from: string; until: string };
}

const isSameCourt = (one: Venue, other: Venue): boolean =>
  one.courtId && other.courtId ? one.courtId === other.courtId : one.courtName === other.courtName;

export const clash = (one: Taken, other: Taken): boolean =>
  isSameCourt(one, other) && overlap(inMs(one), inMs(other));

const morningOf = (day: string) => toMs(atMalawiTime(day, DRAW_DEFAULTS.dayStarts));

const shareATeam = (one: Pairing, other: Pairing) =>
  [one.teamAId, one.teamBId].some((id) => id && (id === other.teamAId || id === other.teamBId));

/** Gives matches their courts and times, one by one, so that nothing clashes. */
export function createTimetable({ matchMs, taken, hours }: Conditions) {
  const placed: (Pairing & Taken)[] = [];

  function withinPlayingHours(time: number): number {
    if (!hours) return time;
    const day = dayOf(time);
    if (timeOf(time) < hours.from) return morningOf(day);
    const fits = time + matchMs <= toMs(atMalawiTime(day, hours.until));
    return fits ? time : morningOf(addDays(day, 1));
  }

  function firstGap(from: number, obstacles: Taken[]): number {
    let time = from;
    for (const { start, end } of obstacles.sort((a, b) => a.start.getTime() - b.start.getTime())) {
      if (start.getTime() < time + matchMs && end.getTime() > time) time = end.getTime();
    }
    const playable = withinPlayingHours(time);
    return playable === time ? time : firstGap(playable, obstacles);
  }

  /** The earliest slot from a time on. Matches that feed this one must be placed before it. */
  return function place(match: Pairing, notBefore: Date, courts: Venue[]): Slot {
    const feeders = placed.filter((other) => feeds(other, match));
    const ready = Math.max(toMs(notBefore), ...feeders.map(({ end }) => toMs(end)));
    const ofItsTeams = placed.filter((other) => shareATeam(match, other));
    const slot = courts
      .map(({ courtId, courtName }): Slot => {
        const court = { courtId, courtName };
        const onCourt = [...taken, ...placed].filter((other) => isSameCourt(court, other));
        return { ...court, start: new Date(firstGap(ready, [...onCourt, ...ofItsTeams])) };
      })
      .reduce((best, next) => (next.start < best.start ? next : best));
    placed.push({ ...match, ...slot, end: new Date(toMs(slot.start) + matchMs) });
    return slot;
  };
}
