import { DELETED_PLAYER_NAME, plural } from './text';
import { type Instant, later, MINUTE, timeOf, toMs } from './time';

const REMINDER_MINUTES = [15, 10, 5];

/** With three reminders each, these stay under the 64 pending notifications that iOS keeps. */
export const MAX_REMINDED_MATCHES = 20;

/** This long after its start, a match with no score is taken to be over. */
export const OVERDUE_MINUTES = 180;

/** The reminders for a start time that are still to come. */
export const remindersAhead = (start: Instant, now: Instant) =>
  REMINDER_MINUTES.map((minutes) => ({ minutes, at: later(start, -minutes * MINUTE) })).filter(
    ({ at }) => toMs(at) > toMs(now),
  );

export const minutesUntil = (start: Instant, now: Instant): number =>
  Math.ceil((toMs(start) - toMs(now)) / MINUTE);

export const reminderTitle = (minutes: number): string =>
  `You're on in ${plural(minutes, 'minute')}`;

interface Staged {
  round: string;
  groupName: string | null;
}

export const stageName = ({ round, groupName }: Staged): string =>
  groupName ? `Group ${groupName}` : round;

/** "Semi-final · Court 2 · 18:00". */
export const describeFixture = (
  fixture: Staged & { courtName: string; start: Instant },
  formatStart: (start: Instant) => string = timeOf,
): string => `${stageName(fixture)} · ${fixture.courtName} · ${formatStart(fixture.start)}`;

const surname = (name: string) => (name === DELETED_PLAYER_NAME ? name : name.split(' ').at(-1));

/** "Banda / Mhango". */
export const teamName = (players: readonly { name: string }[]): string =>
  players.map(({ name }) => surname(name)).join(' / ');

/** What each player owes of a team's fee. The one who enters the team takes an odd kwacha. */
export const splitFee = (entryFeeMwk: number) => ({
  entrantMwk: Math.ceil(entryFeeMwk / 2),
  partnerMwk: Math.floor(entryFeeMwk / 2),
});
