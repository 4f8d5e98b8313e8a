import { plural } from './text';
import { type Instant, MINUTE, toMs } from './time';

export const MIN_TEAMS = 3;
export const MAX_TEAMS = 64;
export const MAX_ADVANCING = 8;
const MIN_GROUP_SIZE = 2;
const MAX_GROUP_SIZE = 16;

export const DRAW_DEFAULTS = {
  dayStarts: '08:00',
  dayEnds: '22:00',
  matchMinutes: 45,
  courtCount: 2,
};

/** No groups means knockout only, and none advancing means groups only. */
export interface DrawFormat {
  groupCount: number;
  advancePerGroup: number;
}

/** Why this many teams can't play in a format, with the field at fault. */
export function formatFault(
  teamCount: number,
  { groupCount, advancePerGroup }: DrawFormat,
): [field: keyof DrawFormat, message: string] | undefined {
  if (groupCount === 0) return undefined;
  const smallest = Math.floor(teamCount / groupCount);
  if (smallest < MIN_GROUP_SIZE) {
    return ['groupCount', `${teamCount} teams are too few for ${plural(groupCount, 'group')}.`];
  }
  if (teamCount / groupCount > MAX_GROUP_SIZE) {
    return ['groupCount', `A group holds at most ${MAX_GROUP_SIZE} teams. Use more groups.`];
  }
  if (advancePerGroup > smallest) {
    return ['advancePerGroup', `The smallest group has only ${smallest} teams.`];
  }
}

const QUARTER_HOUR = 15 * MINUTE;

/** The planned start or, once that has passed, a round time that leaves room for every reminder. */
export function firstMatchTime(planned: Instant, now: Instant): Date {
  const soon = (Math.ceil(toMs(now) / QUARTER_HOUR) + 1) * QUARTER_HOUR;
  return new Date(toMs(planned) > toMs(now) ? planned : soon);
}

/** `depth` counts the rounds that follow: the final's is 0. */
export const knockoutRoundName = (depth: number): string =>
  ['Final', 'Semi-final', 'Quarter-final'][depth] ?? `Round of ${2 ** (depth + 1)}`;
