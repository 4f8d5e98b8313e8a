import { MAX_LEVEL, MIN_LEVEL } from '@bwalo/core/rules/level';
import { TEAMS } from '@bwalo/core/rules/seats';
import { insertRows } from '../../../db/query';
import type { Tx } from '../../../runtime/context';
import { refreshPlayers, refreshWatchers } from '../../../runtime/live';
import { Match, Seat } from '../../matches/entities';
import { asPlayer, seatIn } from '../../matches/invitees';
import { lockMatch } from '../../matches/lockMatch';
import { clearResult } from '../../scores/results';
import type { Fixture } from '../entities';
import { type Entries, playersOf } from '../lockTournament';

const withMatches = (fixtures: Fixture[]) =>
  fixtures.filter((fixture): fixture is Fixture & { matchId: string } => !!fixture.matchId);

/** Makes each fixture's ordinary match, which shows on Play and is scored and rated like any other. */
export async function openMatches(tx: Tx, { tournament, teams }: Entries, fixtures: Fixture[]) {
  const matches: Match[] = [];
  const seats: Seat[] = [];
  for (const { matchId, courtName, start, teamAId, teamBId } of withMatches(fixtures)) {
    const match: Match = {
      id: matchId,
      organiserId: tournament.organiserId,
      clubId: tournament.clubId,
      courtName,
      start,
      durationMin: tournament.matchMinutes,
      costMwk: 0,
      eachMwk: 0,
      isOpen: false,
      levelMin: MIN_LEVEL,
      levelMax: MAX_LEVEL,
      status: 'scheduled',
      score: null,
      bookingId: null,
      tournamentId: tournament.id,
      createdAt: tx.now,
    };
    const four = TEAMS.flatMap((side) => {
      const team = teams.filter(({ id }) => id === (side === 'A' ? teamAId : teamBId));
      return playersOf(team).map((userId) => asPlayer(userId, side));
    });
    matches.push(match);
    seats.push(...four.map((player, seat) => seatIn(match, seat, player, true)));
  }
  if (matches.length === 0) return;
  await Promise.all([insertRows(tx, Match, matches), insertRows(tx, Seat, seats)]);
  const userIds = seats.map(({ userId }) => userId);
  refreshPlayers(tx, userIds, ['Matches']);
}

export async function moveMatches(tx: Tx, { teams }: Entries, fixtures: Fixture[]): Promise<void> {
  for (const { matchId, start, courtName } of withMatches(fixtures)) {
    await tx.db.update(Match, { id: matchId }, { start, courtName });
    await tx.db.update(Seat, { matchId }, { start });
    refreshWatchers(tx, matchId, ['Matches']);
  }
  if (fixtures.length > 0) refreshPlayers(tx, playersOf(teams), ['Matches']);
}

/** Takes matches that won't be played off their players' lists, and undoes any rating. */
export async function dropMatches(tx: Tx, fixtures: Fixture[]): Promise<void> {
  for (const { matchId } of withMatches(fixtures)) {
    await clearResult(tx, await lockMatch(tx, matchId), 'cancelled');
    await tx.db.update(Seat, { matchId }, { isActive: false });
  }
}
