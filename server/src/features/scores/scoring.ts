import type { Input } from '@bwalo/core/api/route';
import type { scoreRoutes } from '@bwalo/core/api/scores';
import { obstacleTo, type ScoreAction } from '@bwalo/core/rules/scoring';
import sql from 'sql-template-tag';
import { selectRows, updateRow } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { conflict, Refusal } from '../../runtime/refusal';
import { announce, refreshMatch } from '../matches/announce';
import { Match, Seat } from '../matches/entities';
import { type LockedMatch, lockMatch } from '../matches/lockMatch';
import { getMatch } from '../matches/views';
import { beforeScoreChanges, scoreChanged } from './hooks';
import { newScore, settleResult } from './results';

type Answer = Input<typeof scoreRoutes.confirm>;

async function lockToScore(tx: PlayerTx, action: ScoreAction, matchId: string) {
  const locked = await lockMatch(tx, matchId);
  const players = locked.seats.map((seat) => ({ ...seat, isGuest: !!seat.guestName }));
  const obstacle = obstacleTo(action, { ...locked.match, players }, tx.me.id, tx.now);
  if (obstacle) throw new Refusal(...obstacle);
  await beforeScoreChanges.fire(tx, locked);
  return locked;
}

function requireCurrentScore({ match: { score } }: LockedMatch, scoreId: string) {
  if (score?.id !== scoreId) throw conflict('The score has been changed. Check the new one.');
  return score;
}

const vouch = (tx: PlayerTx, matchId: string) =>
  tx.db.update(Seat, { matchId, userId: tx.me.id, isActive: true }, { hasVouched: true });

/** The notice replaces any earlier one about this score, so entering it again can't flood anyone. */
async function tellPlayers(tx: PlayerTx, locked: LockedMatch, title: string): Promise<void> {
  // A player who is deleting their account holds their notices while they wait for this match.
  await selectRows(
    tx,
    sql`DELETE FROM activities WHERE id = ANY(ARRAY(
          SELECT id FROM activities WHERE user_id = ANY(${locked.seats.map(({ userId }) => userId)}::uuid[])
            AND kind = 'score' AND link_id = ${locked.match.id} FOR UPDATE SKIP LOCKED))`,
  );
  await announce(tx, locked, { kind: 'score', title });
  refreshMatch(tx, locked);
}

export async function enterScore(tx: PlayerTx, { id, sets }: Input<typeof scoreRoutes.enter>) {
  const locked = await lockToScore(tx, 'enter', id);
  const title = locked.match.score ? 'entered the score again' : 'entered the score';
  const score = newScore(tx, sets);
  await updateRow(tx, Match, locked.match, { status: 'pending_confirmation', score });
  await vouch(tx, id);
  await tellPlayers(tx, locked, title);
  await scoreChanged.fire(tx, locked);
  return getMatch(tx, { id });
}

export async function confirmScore(tx: PlayerTx, { id, scoreId }: Answer) {
  const locked = await lockToScore(tx, 'confirm', id);
  const score = requireCurrentScore(locked, scoreId);
  await vouch(tx, id);
  if (locked.match.status !== 'confirmed') {
    await settleResult(tx, locked, score);
    await scoreChanged.fire(tx, locked);
  }
  return getMatch(tx, { id });
}

export async function rejectScore(tx: PlayerTx, { id, scoreId }: Answer) {
  const locked = await lockToScore(tx, 'reject', id);
  requireCurrentScore(locked, scoreId);
  if (locked.match.status !== 'disputed') {
    await updateRow(tx, Match, locked.match, { status: 'disputed' });
    await tellPlayers(tx, locked, 'disputed the score');
    await scoreChanged.fire(tx, locked);
  }
  return getMatch(tx, { id });
}
