import { formatRating } from './level';
import { SEATS_IN_A_MATCH } from './split';

export interface LevelRange {
  levelMin: number;
  levelMax: number;
}

interface Seating {
  isOpen: boolean;
  status: string;
  players: readonly { userId: string | null }[];
}

export const isInRange = (rating: number, { levelMin, levelMax }: LevelRange): boolean =>
  rating >= levelMin && rating <= levelMax;

/** "3.0–4.0", with hundredths only where an end has them, so that no end is rounded. */
export function formatLevelRange({ levelMin, levelMax }: LevelRange): string {
  const ends = [levelMin, levelMax].map(formatRating);
  const isInTenths = ends.every((end) => end.endsWith('0'));
  return ends.map((end) => (isInTenths ? end.slice(0, -1) : end)).join('–');
}

export const spotsLeft = ({ isOpen, status, players }: Seating): number =>
  isOpen && status === 'scheduled' ? SEATS_IN_A_MATCH - players.length : 0;

export const isSeated = ({ players }: Pick<Seating, 'players'>, id: string): boolean =>
  players.some(({ userId }) => userId === id);

/** Why a player can't take a seat. The server refuses with it, and the app shows it beforehand. */
export function obstacleToJoining(
  match: Seating & LevelRange,
  me: { id: string; rating: number },
): [code: 'conflict' | 'forbidden' | 'match_full', message: string] | undefined {
  if (isSeated(match, me.id)) return ['conflict', "You're already in this match."];
  if (!match.isOpen) return ['forbidden', "This match isn't open."];
  if (match.status === 'cancelled') return ['conflict', 'This match was cancelled.'];
  if (match.status !== 'scheduled') return ['conflict', 'This match has started.'];
  if (spotsLeft(match) === 0) return ['match_full', 'Match is full'];
  if (!isInRange(me.rating, match)) {
    const levels = `levels ${formatLevelRange(match)}, and yours is ${formatRating(me.rating)}`;
    return ['forbidden', `This match is for ${levels}.`];
  }
}
