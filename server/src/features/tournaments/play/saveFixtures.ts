import { isDeepStrictEqual } from 'node:util';
import { remindersAhead } from '@bwalo/core/rules/fixtures';
import { toMs } from '@bwalo/core/rules/time';
import { Any } from 'typeorm';
import { insertRows, newId, updateRow } from '../../../db/query';
import type { Tx } from '../../../runtime/context';
import { Fixture, Tournament } from '../entities';
import type { LockedTournament } from '../lockTournament';
import { tellOfFixtures, tellOfWinners } from '../news';
import { holdCourts } from '../schedule/courts';
import { advance } from './advance';
import { dropMatches, moveMatches, openMatches } from './matchRows';

export const withChanges = (fixtures: Fixture[], changed: Fixture[]) =>
  fixtures.map((fixture) => changed.find(({ id }) => id === fixture.id) ?? fixture);

/** Stores the fixtures that differ, and brings their matches, reminders and players up to date. */
async function writeChanges(tx: Tx, locked: LockedTournament, fixtures: Fixture[]) {
  const stored = new Map(locked.fixtures.map((fixture) => [fixture.id, { ...fixture }]));
  const differsIn =
    (...fields: (keyof Fixture)[]) =>
    (fixture: Fixture) => {
      const was = stored.get(fixture.id);
      return !!was && fields.some((field) => !isDeepStrictEqual(was[field], fixture[field]));
    };
  const hasNewTeams = differsIn('teamAId', 'teamBId');

  const next = fixtures.map((fixture): Fixture => {
    const isPlayable = fixture.teamAId && fixture.teamBId && !fixture.isWalkover;
    const keptMatchId = hasNewTeams(fixture) ? null : fixture.matchId;
    const hasNewStart = !stored.has(fixture.id) || differsIn('start')(fixture);
    const remindAt = remindersAhead(fixture.start, tx.now)[0]?.at ?? null;
    return {
      ...fixture,
      matchId: isPlayable ? (keptMatchId ?? newId()) : null,
      ...(hasNewStart && { remindAt, textedIds: [] }),
      ...(fixture.winnerTeamId && { remindAt: null }),
    };
  });

  const changed = next.filter((fixture) => !isDeepStrictEqual(fixture, stored.get(fixture.id)));
  const keptIds = new Set(next.filter((one) => !changed.includes(one)).map(({ id }) => id));
  // Two statements however many rows change, as all do in a draw or a delay.
  await tx.db.delete(Fixture, { id: Any([...stored.keys()].filter((id) => !keptIds.has(id))) });
  await insertRows(tx, Fixture, changed);

  const withMatchNotIn = (others: Fixture[]) => (fixture: Fixture) =>
    !others.some(({ matchId }) => matchId === fixture.matchId);
  const moved = changed.filter(differsIn('start', 'courtName'));
  await dropMatches(tx, locked.fixtures.filter(withMatchNotIn(next)));
  await openMatches(tx, locked, changed.filter(withMatchNotIn(locked.fixtures)));
  await moveMatches(tx, locked, moved);
  await tellOfFixtures(tx, locked, moved, 'Your match has moved');
  const paired = changed.filter((fixture) => fixture.matchId && hasNewTeams(fixture));
  await tellOfFixtures(tx, locked, paired, 'Your next match is set');
  return next;
}

/** Makes these the tournament's fixtures, with all that follows from them. Gives them as stored. */
export async function saveFixtures(tx: Tx, locked: LockedTournament, given: Fixture[]) {
  const { tournament } = locked;
  const { fixtures, groups, winnerTeamId } = advance(locked.teams, given);
  const saved = await writeChanges(tx, locked, fixtures);
  const hasNewWinners = !!winnerTeamId && winnerTeamId !== tournament.winnerTeamId;
  const starts = fixtures.map(({ start }) => toMs(start));
  await updateRow(tx, Tournament, tournament, {
    groups,
    winnerTeamId,
    matchCount: fixtures.length,
    playedCount: fixtures.filter((fixture) => fixture.winnerTeamId).length,
    ...(fixtures.length > 0
      ? { status: winnerTeamId ? 'finished' : 'running', startsAt: new Date(Math.min(...starts)) }
      : { status: 'open' }),
  });
  if (hasNewWinners) {
    await holdCourts(tx, tournament, []);
    await tellOfWinners(tx, locked);
  }
  return saved;
}
