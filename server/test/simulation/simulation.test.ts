import { expect, test } from 'vitest';
import { seedsFrom, simulate } from './simulate';

test.concurrent.for([0, 50, 100, 150])(
  'in 50 histories from seed %i, nobody pays twice and no kwacha goes missing',
  { timeout: 400_000 },
  async (first) => {
    const { faults, transfers, crashes } = await simulate(seedsFrom(first, 50));
    expect(faults).toEqual([]);
    expect(transfers).toBeGreaterThan(100);
    expect(crashes).toBeGreaterThan(20);
  },
);

test('the simulation fails without the one-open-collection guard', async () => {
  const { faults } = await simulate(seedsFrom(0, 12), 'DROP INDEX one_open_collection');
  expect(faults.join()).toContain('two prompts were open for one share');
});
