import type { MatchPlayer, MatchSummary } from '@bwalo/core/api/matches';
import type { Scoring } from '@bwalo/core/rules/scoring';
import type { Team } from '@bwalo/core/rules/seats';
import { firstName } from '@bwalo/core/rules/text';

export const playerIn = (match: MatchSummary, id: string) =>
  match.players.find(({ userId }) => userId === id);

export const shortNameOf = ({ userId, name }: MatchPlayer, myId: string) =>
  userId === myId ? 'You' : firstName(name);

/** "You & Kondwani", with the viewer named first. */
export function teamNamesOf(match: MatchSummary, myId: string): Record<Team, string> {
  const nameOf = (side: Team) =>
    match.players
      .filter(({ team }) => team === side)
      .sort((a, b) => Number(b.userId === myId) - Number(a.userId === myId))
      .map((player) => shortNameOf(player, myId))
      .join(' & ');
  return { A: nameOf('A'), B: nameOf('B') };
}

export const scoringOf = (match: MatchSummary): Scoring => ({
  ...match,
  players: match.players.map((player) => ({ ...player, isGuest: player.rating === null })),
});
