import type { Fixture, Tournament, TournamentSummary } from '@bwalo/core/api/tournamentShapes';
import { teamName } from '@bwalo/core/rules/fixtures';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { atMalawiTime, formatDay, toMs } from '@bwalo/core/rules/time';

type Basics = Tournament | TournamentSummary;

export const whenOf = ({ start, startTime }: Basics): string =>
  [formatDay(atMalawiTime(start)), startTime].filter(Boolean).join(' · ');

export const feeOf = ({ entryFeeMwk }: Basics): string =>
  entryFeeMwk > 0 ? `${formatKwacha(entryFeeMwk)} a team` : 'Free entry';

export const takesEntries = ({ status, entriesCloseAt }: Basics, now: number): boolean =>
  status === 'open' && toMs(entriesCloseAt) > now;

export const teamById = ({ teams }: Tournament, id: string | null) =>
  teams.find((team) => team.id === id);

export const teamOfPlayer = ({ teams }: Tournament, playerId: string) =>
  teams.find(({ players }) => players.some(({ id }) => id === playerId));

export const nameOfTeam = (tournament: Tournament, id: string | null): string =>
  teamName(teamById(tournament, id)?.players ?? []);

export const involves = ({ teamAId, teamBId }: Fixture, teamId: string | undefined): boolean =>
  teamAId === teamId || teamBId === teamId;

export const awaitsResult = ({ teamAId, teamBId, winnerTeamId }: Fixture): boolean =>
  !!teamAId && !!teamBId && !winnerTeamId;

/** Its time has come, and every earlier match on its court has a score. */
export const isOnCourt = ({ status, matches }: Tournament, fixture: Fixture, now: number) =>
  status === 'running' &&
  toMs(fixture.start) <= now &&
  fixture ===
    matches.find(
      (one) => one.courtName === fixture.courtName && awaitsResult(one) && !one.reported,
    );

const ordinal = (place: number) => `${place}${['st', 'nd', 'rd'][place - 1] ?? 'th'}`;

/** A match's two sides, each named by its team or else by where that team will come from. */
export function sidesOf(tournament: Tournament, fixture: Fixture) {
  return (['a', 'b'] as const).map((side, index) => {
    const team = teamById(tournament, side === 'a' ? fixture.teamAId : fixture.teamBId);
    const source = fixture.bracket?.sources[index];
    if (team || !source) return { side, team, name: teamName(team?.players ?? []) };
    const name =
      'winnerOf' in source
        ? `Winner of match ${source.winnerOf}`
        : `${ordinal(source.place)} in Group ${source.groupName}`;
    return { side, team, name };
  });
}

export const versus = (tournament: Tournament, fixture: Fixture): string =>
  sidesOf(tournament, fixture)
    .map(({ name }) => name)
    .join(' v ');

export interface FixtureProps {
  tournament: Tournament;
  fixture: Fixture;
}
