import { helpers, ordering } from 'brackets-manager';

interface Qualifier {
  groupName: string;
  place: number;
}

/** Seeds down the first round's lines (1, 8, 4, 5, 2, 7, 3, 6), with null for a bye. */
export function inBracketOrder<Seed>(seeds: Seed[]): (Seed | null)[] {
  const size = helpers.getNearestPowerOfTwo(seeds.length);
  return ordering.inner_outer(helpers.setArraySize<Seed | null>(seeds, size, null));
}

/** The round, counted from 1, in which the teams on two lines would meet. */
const meetingRound = (line: number, other: number) => 32 - Math.clz32(line ^ other);

/** Every way to give a group one free line for each place, no two in a section, furthest apart first. */
function* spreads(
  freeByPlace: number[][],
  sectionOf: (line: number) => number,
  taken: number[] = [],
): Generator<number[]> {
  const free = freeByPlace[taken.length];
  if (!free) return void (yield taken);
  const closeness = (line: number) =>
    taken.reduce((sum, other) => sum + freeByPlace.length ** -meetingRound(line, other), 0);
  const choices = free
    .filter((line) => !taken.map(sectionOf).includes(sectionOf(line)))
    .sort((a, b) => closeness(a) - closeness(b));
  for (const line of choices) yield* spreads(freeByPlace, sectionOf, [...taken, line]);
}

/** Groups can take one line a section only while no section has more lines than there are groups. */
function canSpread(lines: number[], sectionSize: number, groupCount: number): boolean {
  const sections = lines.map((line) => Math.floor(line / sectionSize));
  return sections.every((one) => sections.filter((other) => other === one).length <= groupCount);
}

/**
 * Lines up those who go on from the groups. Winners take the top seeds' lines, runners-up the
 * next, and so on, and a group's teams go to different sections: halves, quarters or eighths.
 */
export function placeQualifiers(groupNames: string[], advancing: number): (Qualifier | null)[] {
  const seeds = Array.from({ length: groupNames.length * advancing }, (_, seed) => seed);
  const seedsByLine = inBracketOrder(seeds);
  const sectionSize = seedsByLine.length / helpers.getNearestPowerOfTwo(advancing);
  const sectionOf = (line: number) => Math.floor(line / sectionSize);
  const linesBySeed = seeds.map((seed) => seedsByLine.indexOf(seed));

  /** Each group's lines by place. It goes back on a choice that leaves a later group with none. */
  function spreadAll(freeByPlace: number[][], groupCount: number): number[][] | undefined {
    if (groupCount === 0) return [];
    const topTwoFit = canSpread(freeByPlace.slice(0, 2).flat(), seedsByLine.length / 2, groupCount);
    if (!topTwoFit || !canSpread(freeByPlace.flat(), sectionSize, groupCount)) return undefined;
    for (const lines of spreads(freeByPlace, sectionOf)) {
      const left = freeByPlace.map((free) => free.filter((line) => !lines.includes(line)));
      const others = spreadAll(left, groupCount - 1);
      if (others) return [lines, ...others];
    }
  }

  const linesByGroup = spreadAll(helpers.makeGroups(linesBySeed, advancing), groupNames.length);
  if (!linesByGroup) throw new Error("The groups' teams can't be kept apart");
  const placed: (Qualifier | null)[] = seedsByLine.map(() => null);
  for (const [index, groupName] of groupNames.entries()) {
    linesByGroup[index]?.forEach((line, rank) => (placed[line] = { groupName, place: rank + 1 }));
  }
  return placed;
}
