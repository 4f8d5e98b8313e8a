import type { Team } from './seats';

export const MAX_SETS = 5;
export const MAX_GAMES = 30;

export interface SetScore {
  a: number;
  b: number;
}

/** Where a set keeps each team's games. */
export const GAMES_OF = { A: 'a', B: 'b' } as const;

export const otherTeam = (team: Team): Team => (team === 'A' ? 'B' : 'A');

export const tookSet = (set: SetScore, team: Team): boolean =>
  set[GAMES_OF[team]] > set[GAMES_OF[otherTeam(team)]];

/** A level set counts for neither team. */
export const setsWon = (sets: readonly SetScore[], team: Team): number =>
  sets.filter((set) => tookSet(set, team)).length;

export function winnerOf(sets: readonly SetScore[]): Team | undefined {
  const lead = setsWon(sets, 'A') - setsWon(sets, 'B');
  if (lead === 0) return undefined;
  return lead > 0 ? 'A' : 'B';
}

/** "6–3, 2–6", with this team's games first. */
export const formatSets = (sets: readonly SetScore[], team: Team = 'A'): string =>
  sets.map((set) => `${set[GAMES_OF[team]]}–${set[GAMES_OF[otherTeam(team)]]}`).join(', ');

/** A set played out to six, or a match tie-break played out to ten. */
export function isUsualSet({ a, b }: SetScore): boolean {
  const [most, margin] = [Math.max(a, b), Math.abs(a - b)];
  if (most === 6 || most === 10) return margin >= 2;
  if (most === 7) return margin === 1 || margin === 2;
  return most > 10 && margin === 2;
}
