import type { Score } from '../api/matches';

export const TIE_BREAKS = ['their_match', 'sets', 'games', 'lot'] as const;
export type TieBreak = (typeof TIE_BREAKS)[number];

interface Entrant {
  id: string;
  /** Drawn once, with the groups. The lower one wins a tie that nothing else breaks. */
  lot: number | null;
}

interface Meeting {
  teamAId: string | null;
  teamBId: string | null;
  winnerTeamId: string | null;
  sets: Score['sets'] | null;
}

interface Placing {
  team: Entrant;
  tieBreak: TieBreak | null;
}

function recordOf(teamId: string, meetings: Meeting[]) {
  const record = { teamId, played: 0, wins: 0, setDifference: 0, gameDifference: 0 };
  for (const { teamAId, teamBId, winnerTeamId, sets } of meetings) {
    if (!winnerTeamId || (teamAId !== teamId && teamBId !== teamId)) continue;
    record.played += 1;
    if (winnerTeamId === teamId) record.wins += 1;
    for (const { a, b } of sets ?? []) {
      const lead = teamAId === teamId ? a - b : b - a;
      record.setDifference += Math.sign(lead);
      record.gameDifference += lead;
    }
  }
  return record;
}

const among = (teams: Entrant[], meetings: Meeting[]) =>
  meetings.filter(({ teamAId, teamBId }) =>
    [teamAId, teamBId].every((teamId) => teams.some(({ id }) => id === teamId)),
  );

/** Teams that are level on a measure, highest first. */
const tiers = (teams: Entrant[], measure: (team: Entrant) => number): Entrant[][] =>
  [...new Set(teams.map(measure))]
    .sort((a, b) => b - a)
    .map((value) => teams.filter((team) => measure(team) === value));

const placed = (teams: Entrant[], tieBreak: TieBreak | null): Placing[] =>
  teams.map((team) => ({ team, tieBreak }));

function byTheirMatchOrLot(level: Entrant[], meetings: Meeting[]): Placing[] {
  const winnerId = level.length === 2 && among(level, meetings)[0]?.winnerTeamId;
  if (winnerId) {
    return placed(tiers(level, ({ id }) => Number(id === winnerId)).flat(), 'their_match');
  }
  const isOver = meetings.every(({ winnerTeamId }) => winnerTeamId);
  if (!isOver) return placed(level, null);
  return placed(tiers(level, ({ lot }) => -(lot ?? 0)).flat(), 'lot');
}

function breakTie(level: Entrant[], meetings: Meeting[]): Placing[] {
  if (level.length === 1) return placed(level, null);
  if (level.length === 2) return byTheirMatchOrLot(level, meetings);
  const theirs = among(level, meetings);
  return tiers(level, ({ id }) => recordOf(id, theirs).setDifference).flatMap((onSets) =>
    onSets.length === 1
      ? placed(onSets, 'sets')
      : tiers(onSets, ({ id }) => recordOf(id, theirs).gameDifference).flatMap((onGames) =>
          onGames.length === 1 ? placed(onGames, 'games') : byTheirMatchOrLot(onGames, meetings),
        ),
  );
}

/** A group's table from all its matches, played or not. Teams that nothing parts yet keep their order. */
export const groupTable = (teams: Entrant[], meetings: Meeting[]) =>
  tiers(teams, ({ id }) => recordOf(id, meetings).wins)
    .flatMap((level) => breakTie(level, meetings))
    .map(({ team, tieBreak }) => ({ ...recordOf(team.id, meetings), tieBreak }));

/** The best of teams that never met, by wins, sets and games for each match played, then by lot. */
export function bestAcrossGroups(leaders: Entrant[], meetings: Meeting[]): string | undefined {
  let best = leaders;
  for (const measure of ['wins', 'setDifference', 'gameDifference'] as const) {
    const perMatch = ({ id }: Entrant) => {
      const record = recordOf(id, meetings);
      return record[measure] / record.played;
    };
    best = tiers(best, perMatch)[0] ?? [];
  }
  return byTheirMatchOrLot(best, meetings)[0]?.team.id;
}
