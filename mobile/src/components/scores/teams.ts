import type { MatchPlayer, MatchSummary } from '@bwalo/core/api/matches';
import type { Scoring } from '@bwalo/core/rules/scoring';
import type { Team } from '@bwalo/core/rules/seats';
import { firstName } from '@bwalo/core/rules/text';

export const playerIn = (match: MatchSummary, id: string) =>
  match.players.find(({ userId }) => userId === id);

export const shortNameOf = ({ userId, name }: MatchPlayer, myId: string) =>
  userId === myId ? 'You' : firstName(name);

/** The viewer, their partner, then the other team. For someone who isn't playing, team A first. */
export function playersInOrder(match: MatchSummary, myId: string): MatchPlayer[] {
  const firstTeam = playerIn(match, myId)?.team ?? 'A';
  const nearness = ({ userId, team }: MatchPlayer) =>
    Number(team === firstTeam) + Number(userId === myId);
  return [...match.players].sort((a, b) => nearness(b) - nearness(a));
}

/** "You & Kondwani". */
export function teamNamesOf(match: MatchSummary, myId: string): Record<Team, string> {
  const nameOf = (side: Team) =>
    playersInOrder(match, myId)
      .filter(({ team }) => team === side)
      .map((player) => shortNameOf(player, myId))
      .join(' & ');
  return { A: nameOf('A'), B: nameOf('B') };
}

export const scoringOf = (match: MatchSummary): Scoring => ({
  ...match,
  players: match.players.map((player) => ({ ...player, isGuest: player.rating === null })),
});
