import type { Source } from '@bwalo/core/api/tournamentShapes';
import { type DrawFormat, knockoutRoundName } from '@bwalo/core/rules/drawFormat';
import { helpers, ordering } from 'brackets-manager';
import type { Fixture } from '../entities';
import { inBracketOrder, placeQualifiers } from './seeding';

export type Pairing = Pick<
  Fixture,
  'number' | 'round' | 'groupName' | 'bracket' | 'teamAId' | 'teamBId'
>;

interface DrawnGroup {
  name: string;
  teamIds: string[];
}

/** A team's id, where its team will come from, or null for a bye. */
type Side = string | Source | null;

/** A to Z, then AA onwards. */
const groupNameAt = (index: number) =>
  (index < 26 ? '' : 'A') + String.fromCharCode(65 + (index % 26));

function snakeIntoGroups(seededIds: string[], groupCount: number): DrawnGroup[] {
  const snaked = ordering['groups.seed_optimized'](seededIds, groupCount);
  return helpers
    .makeGroups(snaked, groupCount)
    .map((teamIds, index) => ({ name: groupNameAt(index), teamIds }));
}

/** Round by round across the groups, which gives each team a rest while others play. */
const groupPairings = (groups: DrawnGroup[]): Pairing[] =>
  groups
    .flatMap(({ name, teamIds }) =>
      helpers
        .makeRoundRobinMatches(teamIds)
        .flatMap((pairs, round) => pairs.map((pair) => ({ name, round, pair }))),
    )
    .sort((a, b) => a.round - b.round)
    .map(({ name, round, pair: [teamAId, teamBId] }, index) => ({
      number: index + 1,
      round: `Group round ${round + 1}`,
      groupName: name,
      bracket: null,
      teamAId,
      teamBId,
    }));

function knockoutPairings(sides: Side[], firstNumber: number): Pairing[] {
  if (sides.length < 2) return [];
  const depth = Math.log2(sides.length) - 1;
  const round: Pairing[] = [];
  const winners = helpers.makePairs(sides).map(([a, b], slot): Side => {
    if (!a || !b) return a ?? b;
    const number = firstNumber + round.length;
    const sources = [a, b].map((side) => (typeof side === 'string' ? null : side));
    round.push({
      number,
      round: knockoutRoundName(depth),
      groupName: null,
      bracket: { depth, slot, sources },
      teamAId: typeof a === 'string' ? a : null,
      teamBId: typeof b === 'string' ? b : null,
    });
    return { winnerOf: number };
  });
  return [...round, ...knockoutPairings(winners, firstNumber + round.length)];
}

/** Who plays whom, from teams in order of seed. A match comes after all that feed it. */
export function pairTeams(seededIds: string[], { groupCount, advancePerGroup }: DrawFormat) {
  if (groupCount === 0) {
    return { groups: [], pairings: knockoutPairings(inBracketOrder(seededIds), 1) };
  }
  const groups = snakeIntoGroups(seededIds, groupCount);
  const inGroups = groupPairings(groups);
  const groupNames = groups.map(({ name }) => name);
  const hasKnockout = groupCount * advancePerGroup > 1;
  const qualifiers = hasKnockout ? placeQualifiers(groupNames, advancePerGroup) : [];
  return { groups, pairings: [...inGroups, ...knockoutPairings(qualifiers, inGroups.length + 1)] };
}

/** Whether the result of one match helps to decide who plays in another. */
export const feeds = (feeder: Pairing, fed: Pairing): boolean =>
  !!fed.bracket?.sources.some(
    (source) =>
      source &&
      ('winnerOf' in source
        ? source.winnerOf === feeder.number
        : source.groupName === feeder.groupName),
  );
