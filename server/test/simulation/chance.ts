import seedrandom from 'seedrandom';

export function createChance(seed: string) {
  const random = seedrandom(seed);
  const below = (limit: number) => Math.floor(random() * limit);
  return {
    below,
    odds: (probability: number) => random() < probability,
    pick: <T>(items: readonly T[]) => items[below(items.length)],
  };
}
