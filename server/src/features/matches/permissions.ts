import type { ErrorCode } from '@bwalo/core/api/errors';
import type { MatchAction, MatchSummary } from '@bwalo/core/api/matches';
import { obstacleToJoining } from '@bwalo/core/rules/openSeats';
import type { Viewer } from '../../runtime/context';

export interface Standing {
  match: MatchSummary;
  me: Viewer;
  hasVouched: boolean;
}

type Obstacle = [code: ErrorCode, message: string] | undefined;

const ownSeat = ({ match, me }: Standing) => match.players.find(({ userId }) => userId === me.id);

function toChange({ match }: Standing): Obstacle {
  if (match.status === 'cancelled') return ['conflict', 'This match was cancelled.'];
  if (match.tournamentId) return ['conflict', 'This match is run from its tournament.'];
}

function toEdit(standing: Standing): Obstacle {
  const isOrganiser = standing.match.organiserId === standing.me.id;
  return isOrganiser ? toChange(standing) : ['forbidden', 'Only the organiser can do that.'];
}

function toCancel(standing: Standing): Obstacle {
  const isConfirmed = standing.match.status === 'confirmed';
  return (
    toEdit(standing) ??
    (isConfirmed ? ['conflict', "A confirmed match can't be cancelled."] : undefined)
  );
}

function toLeave(standing: Standing): Obstacle {
  const { match, me, hasVouched } = standing;
  if (!ownSeat(standing)) return ['forbidden', "You aren't in this match."];
  if (match.organiserId === me.id)
    return ['conflict', 'You organised this match. Cancel it instead.'];
  const hasPaid = match.shares.some(
    ({ payerId, status }) => payerId === me.id && status === 'paid',
  );
  const isBound = match.status !== 'scheduled' && (hasVouched || hasPaid);
  return (
    toChange(standing) ??
    (isBound ? ['conflict', "You can't leave a match that you played."] : undefined)
  );
}

function toAccept(standing: Standing): Obstacle {
  const isGuest = ownSeat(standing)?.rating === null;
  return isGuest ? toChange(standing) : ['forbidden', 'No seat is waiting for you in this match.'];
}

/** What stops the viewer from doing each thing. The app's buttons and the server's checks read it. */
export const OBSTACLES: Record<MatchAction, (standing: Standing) => Obstacle> = {
  edit: toEdit,
  cancel: toCancel,
  leave: toLeave,
  accept: toAccept,
  join: ({ match, me }) => obstacleToJoining(match, me),
};

export const matchActions = (standing: Standing): MatchAction[] =>
  (Object.keys(OBSTACLES) as MatchAction[]).filter((action) => !OBSTACLES[action](standing));
