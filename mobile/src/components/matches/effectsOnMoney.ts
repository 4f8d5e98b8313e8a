import type { Invitee, MatchPlayer, MatchSummary } from '@bwalo/core/api/matches';
import { findSeats } from '@bwalo/core/rules/seats';
import { paidSoFarMwk, planShares, type ShareKind } from '@bwalo/core/rules/shares';
import { splitCost, splitWays } from '@bwalo/core/rules/split';

/** Where one person stands once a change is made, by the same rule that the server applies. */
export interface MoneyEffect {
  name: string;
  priceMwk: number;
  paidMwk: number;
  outstanding: { kind: ShareKind; amountMwk: number };
  isOrganiser?: boolean;
  isChanged: boolean;
}

function effectOn(
  match: MatchSummary,
  name: string,
  seat: number | undefined,
  priceMwk: number,
): MoneyEffect {
  const shares = match.shares.filter(({ debtor }) => debtor === String(seat));
  const { outstanding, add, reprice, drop } = planShares(shares, priceMwk);
  return {
    name,
    priceMwk,
    outstanding,
    paidMwk: paidSoFarMwk(shares),
    isChanged: !!add || !!reprice || drop.length > 0,
  };
}

export const invitedPlayers = (match: MatchSummary) =>
  match.players.filter(({ userId }) => userId !== match.organiserId);

export const effectsOfRemoving = (match: MatchSummary, players: MatchPlayer[]): MoneyEffect[] =>
  players.map(({ name, seat }) => effectOn(match, name, seat, 0));

export function effectsOfEdit(
  match: MatchSummary,
  next: { costMwk: number; isOpen: boolean; players: Invitee[] },
  lineup: ({ name: string } | null)[],
): MoneyEffect[] {
  const { costMwk, isOpen, players } = next;
  const { eachMwk, organiserMwk } = splitCost(
    costMwk,
    splitWays(players.length + 1, isOpen),
    players.length,
  );
  const invited = invitedPlayers(match);
  const kept = findSeats(invited, players);
  return [
    ...match.players
      .filter((player) => !invited.includes(player))
      .map(({ name, seat }) => ({
        ...effectOn(match, name, seat, organiserMwk),
        isOrganiser: true,
      })),
    ...lineup
      .filter((pick) => pick !== null)
      .map(({ name }, index) => effectOn(match, name, kept[index]?.seat, eachMwk)),
    ...effectsOfRemoving(
      match,
      invited.filter((player) => !kept.includes(player)),
    ),
  ];
}
