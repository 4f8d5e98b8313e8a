import { type Team, TEAMS } from './seats';
import { plural } from './text';
import { DAY, HOUR, type Instant, MINUTE, toMs } from './time';

export const TIME_TO_CONFIRM = 72 * HOUR;

/** What decides who may enter a match's score and answer it. */
export interface Scoring {
  status: string;
  start: Instant;
  score: { enteredBy: string; enteredAt: string } | null;
  players: { userId: string | null; team: Team; isGuest: boolean }[];
}

export type ScoreAction = 'enter' | 'confirm' | 'reject';
type Obstacle = [code: 'forbidden' | 'conflict', message: string] | undefined;
type Check = (match: Scoring, viewerId: string, now: Instant) => Obstacle;

/** In milliseconds. At zero the score has expired. */
export const timeLeftToConfirm = ({ enteredAt }: { enteredAt: string }, now: Instant): number =>
  Math.max(0, toMs(enteredAt) + TIME_TO_CONFIRM - toMs(now));

export function formatTimeLeft(ms: number): string {
  if (ms >= 2 * DAY) return `${Math.round(ms / DAY)} days left`;
  if (ms >= HOUR) return `${plural(Math.floor(ms / HOUR), 'hour')} left`;
  return `${Math.ceil(ms / MINUTE)} min left`;
}

const seatOf = ({ players }: Scoring, id: string) => players.find(({ userId }) => userId === id);

const toTakePart: Check = (match, viewerId) => {
  const seat = seatOf(match, viewerId);
  if (!seat) return ['forbidden', "You aren't in this match."];
  // A score names who entered it, which would tell the others whose number the guest's is.
  if (seat.isGuest) return ['forbidden', 'Accept your place in this match first.'];
  if (match.status === 'cancelled') return ['conflict', 'This match was cancelled.'];
};

const ALREADY_CONFIRMED: Obstacle = ['conflict', 'The score of this match is already confirmed.'];

const toEnter: Check = ({ status, start, players }, _viewerId, now) => {
  if (status === 'confirmed') return ALREADY_CONFIRMED;
  if (toMs(start) > toMs(now)) return ['conflict', 'A score can be entered once the match starts.'];
  if (!TEAMS.every((side) => players.some(({ team, isGuest }) => team === side && !isGuest))) {
    return ['conflict', 'Each team needs a player who is on Bwalo, to agree the score.'];
  }
};

const toReject: Check = ({ status, score }, _viewerId, now) => {
  if (!score) return ['conflict', 'This match has no score yet.'];
  if (status === 'confirmed') return ALREADY_CONFIRMED;
  if (timeLeftToConfirm(score, now) === 0) {
    return ['conflict', 'This score had no answer in 72 hours. Enter it again.'];
  }
};

const toConfirm: Check = (match, viewerId, now) => {
  if (match.score && seatOf(match, match.score.enteredBy)?.team === seatOf(match, viewerId)?.team) {
    return ['forbidden', 'Someone in the other team must confirm this score.'];
  }
  if (match.status === 'disputed') return ['conflict', 'This score is disputed. Enter it again.'];
  // The second opponent to confirm only agrees with the first.
  return match.status === 'confirmed' ? undefined : toReject(match, viewerId, now);
};

const CHECKS = { enter: toEnter, confirm: toConfirm, reject: toReject };

/** What stops the viewer, if anything. The app's buttons and the server's checks both read it. */
export const obstacleTo = (action: ScoreAction, ...situation: Parameters<Check>): Obstacle =>
  toTakePart(...situation) ?? CHECKS[action](...situation);
