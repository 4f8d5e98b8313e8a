import type { Score } from '@bwalo/core/api/matches';
import { type SetScore, winnerOf } from '@bwalo/core/rules/score';
import { newId, updateRow } from '../../db/query';
import type { PlayerTx, Tx } from '../../runtime/context';
import { refreshMatch } from '../matches/announce';
import { Match } from '../matches/entities';
import type { LockedMatch } from '../matches/lockMatch';
import { rateMatch, unrateMatch } from './rating';

export const newScore = ({ me, now }: PlayerTx, sets: SetScore[]): Score => ({
  id: newId(),
  sets,
  enteredBy: me.id,
  enteredAt: now.toISOString(),
});

/**
 * Makes a score the locked match's confirmed result, and rates it. The caller checks who may.
 * A correction that changes the winner first undoes the old rating; one that doesn't leaves it.
 */
export async function settleResult(tx: Tx, locked: LockedMatch, score: Score): Promise<void> {
  const { match } = locked;
  const ratedWinner = match.status === 'confirmed' && winnerOf(match.score?.sets ?? []);
  const winner = winnerOf(score.sets);
  if (!winner) throw new Error('A result needs a winner');
  await updateRow(tx, Match, match, { status: 'confirmed', score });
  if (winner !== ratedWinner) {
    if (ratedWinner) await unrateMatch(tx, locked);
    await rateMatch(tx, locked, winner);
  }
  refreshMatch(tx, locked);
}

/** Leaves a locked match with no score and no effect on ratings, as a walkover needs. */
export async function clearResult(
  tx: Tx,
  locked: LockedMatch,
  status: 'scheduled' | 'cancelled',
): Promise<void> {
  await unrateMatch(tx, locked);
  await updateRow(tx, Match, locked.match, { status, score: null });
  refreshMatch(tx, locked);
}
