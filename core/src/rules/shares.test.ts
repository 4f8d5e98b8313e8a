import fc from 'fast-check';
import { expect, test } from 'vitest';
import { totalMwk } from './kwacha';
import { isUnpaid, paidSoFarMwk, planShares } from './shares';
import { splitCost } from './split';

test.each([
  [20_000, 4, 5_000, 5_000],
  [20_001, 4, 5_000, 5_001],
  [20_002, 4, 5_001, 4_999],
  [20_000, 3, 6_667, 6_666],
])('%i among %i is %i each and %i for the organiser', (cost, players, eachMwk, organiserMwk) => {
  expect(splitCost(cost, players)).toEqual({ eachMwk, organiserMwk });
});

test('shares always add up to the cost, and none is negative', () => {
  const cost = fc.integer({ min: 100, max: 5_000_000 });
  fc.assert(
    fc.property(cost, fc.integer({ min: 1, max: 4 }), fc.nat(3), (costMwk, ways, empty) => {
      const others = Math.max(0, ways - 1 - empty);
      const { eachMwk, organiserMwk } = splitCost(costMwk, ways, others);
      expect(eachMwk * others + organiserMwk).toBe(costMwk);
      expect(Math.min(eachMwk, organiserMwk)).toBeGreaterThan(0);
    }),
    { numRuns: 2000 },
  );
});

test('a plan leaves the debtor bearing exactly the price, and planning again changes nothing', () => {
  const anyShare = fc.record({
    kind: fc.constantFrom('share', 'refund'),
    amountMwk: fc.integer({ min: 1, max: 9 }),
    status: fc.constantFrom('pending', 'requested', 'failed', 'paid'),
    settledBy: fc.constant(null),
  });
  fc.assert(
    fc.property(fc.array(anyShare, { maxLength: 5 }), fc.nat(12), (shares, priceMwk) => {
      const { add, reprice, drop } = planShares(shares, priceMwk);
      expect(['paid', 'requested']).not.toContain(reprice?.share.status);
      const after = shares
        .filter((share) => !drop.includes(share))
        .map((share) =>
          share === reprice?.share ? { ...share, amountMwk: reprice.amountMwk } : share,
        )
        .concat(add ? [{ ...add, status: 'pending', settledBy: null }] : []);

      const unpaid = (kind) =>
        totalMwk(after.filter((share) => share.kind === kind && isUnpaid(share)));
      expect(paidSoFarMwk(shares) + unpaid('share') - unpaid('refund')).toBe(priceMwk);
      expect(unpaid('share') * unpaid('refund')).toBe(0);
      expect(planShares(after, priceMwk)).toMatchObject({
        add: undefined,
        reprice: undefined,
        drop: [],
      });
    }),
    { numRuns: 3000 },
  );
});
