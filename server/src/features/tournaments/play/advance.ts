import type { Source, TournamentGroup } from '@bwalo/core/api/tournamentShapes';
import { bestAcrossGroups, groupTable } from '@bwalo/core/rules/standings';
import type { Fixture, Team } from '../entities';

export function asWalkover(fixture: Fixture, winnerTeamId: string): Fixture {
  const set = winnerTeamId === fixture.teamAId ? { a: 6, b: 0 } : { a: 0, b: 6 };
  return { ...fixture, winnerTeamId, sets: [set, set], isWalkover: true };
}

/** Works out all that follows from the results so far: tables, who plays next, and the winners. */
export function advance(teams: Team[], given: Fixture[]) {
  const hasRetired = (teamId: string) =>
    teams.some((team) => team.id === teamId && team.hasRetired);
  function withForfeit(fixture: Fixture): Fixture {
    const { teamAId, teamBId, winnerTeamId } = fixture;
    if (!teamAId || !teamBId || winnerTeamId) return fixture;
    if (hasRetired(teamBId)) return asWalkover(fixture, teamAId);
    return hasRetired(teamAId) ? asWalkover(fixture, teamBId) : fixture;
  }

  const fixtures = given.filter(({ bracket }) => !bracket).map(withForfeit);
  const matchesOf = (name: string) => fixtures.filter(({ groupName }) => groupName === name);
  const bySeed = teams.toSorted((a, b) => (a.seed ?? 0) - (b.seed ?? 0));
  const groupNames = new Set(fixtures.flatMap(({ groupName }) => groupName ?? []));
  const groups = [...groupNames].map((name): TournamentGroup => {
    const members = bySeed.filter(({ groupName }) => groupName === name);
    return { name, table: groupTable(members, matchesOf(name)) };
  });

  function teamFrom(source: Source): string | null {
    if ('winnerOf' in source) {
      return fixtures.find(({ number }) => number === source.winnerOf)?.winnerTeamId ?? null;
    }
    if (matchesOf(source.groupName).some(({ winnerTeamId }) => !winnerTeamId)) return null;
    const table = groups.find(({ name }) => name === source.groupName)?.table;
    return table?.[source.place - 1]?.teamId ?? null;
  }
  for (const fixture of given) {
    if (!fixture.bracket) continue;
    const [fromA, fromB] = fixture.bracket.sources;
    const teamAId = fromA ? teamFrom(fromA) : fixture.teamAId;
    const teamBId = fromB ? teamFrom(fromB) : fixture.teamBId;
    fixtures.push(withForfeit({ ...fixture, teamAId, teamBId }));
  }

  const last = fixtures.at(-1);
  const isOver = !!last && fixtures.every(({ winnerTeamId }) => winnerTeamId);
  if (!isOver) return { fixtures, groups, winnerTeamId: null };
  const leaders = teams.filter(({ id }) => groups.some(({ table }) => table[0]?.teamId === id));
  const winnerTeamId = last.bracket ? last.winnerTeamId : bestAcrossGroups(leaders, fixtures);
  return { fixtures, groups, winnerTeamId: winnerTeamId ?? null };
}
