import { isDeepStrictEqual } from 'node:util';
import type { Input } from '@bwalo/core/api/route';
import type { tournamentRoutes } from '@bwalo/core/api/tournaments';
import { type SetScore, winnerOf } from '@bwalo/core/rules/score';
import type { PlayerTx } from '../../../runtime/context';
import { badField, conflict } from '../../../runtime/refusal';
import { type LockedMatch, lockMatch } from '../../matches/lockMatch';
import { newScore, settleResult } from '../../scores/results';
import { feeds } from '../draw/pairings';
import type { Fixture } from '../entities';
import { type LockedTournament, lockFixtureToOrganise, lockTournament } from '../lockTournament';
import { getTournament } from '../views';
import { asWalkover } from './advance';
import { moveMatches } from './matchRows';
import { saveFixtures, withChanges } from './saveFixtures';

type Result = Input<typeof tournamentRoutes.result>;

const asPlayed = (fixture: Fixture, sets: SetScore[]): Fixture => ({
  ...fixture,
  sets,
  winnerTeamId: winnerOf(sets) === 'A' ? fixture.teamAId : fixture.teamBId,
  isWalkover: false,
});

function decide(fixture: Fixture, { sets, walkoverWinnerTeamId: winnerId }: Result): Fixture {
  const { teamAId, teamBId } = fixture;
  if (!sets === !winnerId) throw badField('sets', "Give either the sets or a walkover's winner.");
  if (!teamAId || !teamBId) throw conflict("This match's teams aren't known yet.");
  if (sets) return asPlayed(fixture, sets);
  if (winnerId !== teamAId && winnerId !== teamBId) {
    throw badField('walkoverWinnerTeamId', "That team isn't in this match.");
  }
  return asWalkover(fixture, winnerId);
}

/** Confirms and rates a played fixture's match. A score that its players gave stays theirs. */
async function settleMatch(tx: PlayerTx, tournament: LockedTournament, fixture: Fixture) {
  if (!fixture.matchId || !fixture.sets) return;
  // Played ahead of its time, it still belongs among its players' past matches.
  if (fixture.start > tx.now) await moveMatches(tx, tournament, [{ ...fixture, start: tx.now }]);
  const locked = await lockMatch(tx, fixture.matchId);
  const { score } = locked.match;
  const isAsReported = score && isDeepStrictEqual(score.sets, fixture.sets);
  await settleResult(tx, locked, isAsReported ? score : newScore(tx, fixture.sets));
}

export async function saveResult(tx: PlayerTx, result: Result) {
  const { locked, fixture } = await lockFixtureToOrganise(tx, result.id);
  const decided = decide(fixture, result);
  if (!isDeepStrictEqual(decided, { ...fixture })) {
    const dependant = locked.fixtures.find((other) => feeds(fixture, other) && other.winnerTeamId);
    if (dependant) {
      throw conflict(
        `This result can't be changed now: match ${dependant.number} depends on it and has been played.`,
      );
    }
    const saved = await saveFixtures(tx, locked, withChanges(locked.fixtures, [decided]));
    await settleMatch(tx, locked, saved.find(({ id }) => id === fixture.id) ?? decided);
  }
  return getTournament(tx, locked.tournament);
}

/** Spectators see a score as soon as a player reports it, and it counts once an opponent confirms. */
export async function followPlayersScore(tx: PlayerTx, { match }: LockedMatch): Promise<void> {
  if (!match.tournamentId) return;
  const locked = await lockTournament(tx, match.tournamentId);
  const fixture = locked.fixtures.find(({ matchId }) => matchId === match.id);
  if (!fixture || !match.score || match.status !== 'confirmed') return;
  const decided = asPlayed(fixture, match.score.sets);
  await saveFixtures(tx, locked, withChanges(locked.fixtures, [decided]));
}
