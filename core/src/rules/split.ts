export const MIN_COST_MWK = 100;
export const MAX_COST_MWK = 5_000_000;
export const SEATS_IN_A_MATCH = 4;

/** An open match divides by four, so that joining never changes anyone's price. */
export const splitWays = (playerCount: number, isOpen: boolean): number =>
  isOpen ? SEATS_IN_A_MATCH : playerCount;

/** The organiser paid the club, so they take the rounding remainder and any empty seat. */
export function splitCost(costMwk: number, ways: number, otherPlayers = ways - 1) {
  const eachMwk = Math.round(costMwk / ways);
  return { eachMwk, organiserMwk: costMwk - eachMwk * otherPlayers };
}
