import { clampLevel } from './level';
import { otherTeam } from './score';
import type { Team } from './seats';

/** A rating moves faster for this many matches, while it finds its place. */
export const SETTLING_MATCHES = 10;
export const SETTLING_K = 0.25;
const SETTLED_K = 0.1;

interface RatedPlayer {
  team: Team;
  rating: number;
  ratingMatches: number;
}

/** How a match moved one player's rating, with all that is needed to work it out again. */
export interface RatingChange {
  before: number;
  after: number;
  hasWon: boolean;
  teamStrength: number;
  opponentStrength: number;
  k: number;
}

// Sums are of whole hundredths, so that equal teams are exactly equal.
const hundredths = (value: number) => Math.round(value * 100);

function strengthOf(players: readonly RatedPlayer[], side: Team): number {
  const team = players.filter((player) => player.team === side);
  return team.reduce((sum, { rating }) => sum + hundredths(rating), 0) / team.length / 100;
}

export const chanceOfWinning = (teamStrength: number, opponentStrength: number): number =>
  1 / (1 + 10 ** ((opponentStrength - teamStrength) / 2));

/** Rates one of a match's registered `players`, of whom each team needs one. */
export function ratePlayer(
  { team, rating, ratingMatches }: RatedPlayer,
  players: readonly RatedPlayer[],
  winner: Team,
): RatingChange {
  const teamStrength = strengthOf(players, team);
  const opponentStrength = strengthOf(players, otherTeam(team));
  const hasWon = team === winner;
  const k = ratingMatches < SETTLING_MATCHES ? SETTLING_K : SETTLED_K;
  const exact = hundredths(k) * (Number(hasWon) - chanceOfWinning(teamStrength, opponentStrength));
  const change = (Math.sign(exact) * Math.round(Math.abs(exact))) / 100;
  const after = clampLevel(rating + change);
  return { before: rating, after, hasWon, teamStrength, opponentStrength, k };
}

/** The rating with an earlier change taken back. Matches since then keep their effect. */
export const withoutChange = (
  rating: number,
  { before, after }: Pick<RatingChange, 'before' | 'after'>,
): number => clampLevel(rating - (after - before));

/** "+0.13", "−0.04" or "0.00". */
export function formatChange(change: number): string {
  const sign = ['−', '', '+'][Math.sign(hundredths(change)) + 1];
  return `${sign}${Math.abs(change).toFixed(2)}`;
}
