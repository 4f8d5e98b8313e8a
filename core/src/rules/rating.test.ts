import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sets } from '../api/scores';
import { birthYearsOf } from './rankings';
import { chanceOfWinning, formatChange, ratePlayer } from './rating';
import { formatSets, isUsualSet, winnerOf } from './score';
import { formatTimeLeft, obstacleTo } from './scoring';
import { HOUR, later } from './time';

/** Everyone's new rating when team A wins. */
function afterWin(teamA, teamB, ratingMatches = 0) {
  const players = [
    ...teamA.map((rating) => ({ team: 'A', rating, ratingMatches })),
    ...teamB.map((rating) => ({ team: 'B', rating, ratingMatches })),
  ];
  return players.map((player) => ratePlayer(player, players, 'A').after);
}

const score = (...pairs) => pairs.map(([a, b]) => ({ a, b }));

describe('the rating', () => {
  test.each([
    [
      'equal new players, where half rounds away from zero',
      [3, 3],
      [3, 3],
      0,
      [3.13, 3.13, 2.87, 2.87],
    ],
    ['equal teams whose sums are inexact', [3.1, 3.2], [3.3, 3], 0, [3.23, 3.33, 3.17, 2.87]],
    ['favourites by one level', [4.5, 3.5], [3, 3], 0, [4.56, 3.56, 2.94, 2.94]],
    ['an upset by one level', [3, 3], [4.5, 3.5], 0, [3.19, 3.19, 4.31, 3.31]],
    ['a team with a guest', [3], [4, 6], 0, [3.23, 3.77, 5.77]],
    ['the tenth match', [3, 3], [3, 3], 9, [3.13, 3.13, 2.87, 2.87]],
    ['the eleventh match', [3, 3], [3, 3], 10, [3.05, 3.05, 2.95, 2.95]],
    ['the top of the scale', [6.95, 7], [7, 6.95], 0, [7, 7, 6.87, 6.82]],
    ['the bottom of the scale', [1.05, 1], [1, 1.05], 0, [1.18, 1.13, 1, 1]],
  ])('%s', (_, teamA, teamB, matches, expected) => {
    expect(afterWin(teamA, teamB, matches)).toEqual(expected);
  });

  test('K belongs to the player, not the team', () => {
    const players = [0, 30, 30].map((ratingMatches, index) => ({
      team: 'AAB'[index],
      rating: 3,
      ratingMatches,
    }));
    expect(players.map((player) => ratePlayer(player, players, 'A').after)).toEqual([
      3.13, 3.05, 2.95,
    ]);
  });

  test('two levels make a team ten times likelier to win', () => {
    expect(chanceOfWinning(5, 3)).toBeCloseTo(10 / 11);
  });

  test('a winner never falls, a loser never rises, and both stay on the scale in hundredths', () => {
    const level = fc.integer({ min: 100, max: 700 }).map((hundredths) => hundredths / 100);
    const team = fc.array(level, { minLength: 1, maxLength: 2 });
    fc.assert(
      fc.property(team, team, fc.nat(20), (teamA, teamB, matches) => {
        afterWin(teamA, teamB, matches).forEach((after, index) => {
          const gain = (after - [...teamA, ...teamB][index]) * (index < teamA.length ? 1 : -1);
          expect(gain).toBeGreaterThanOrEqual(0);
          expect(gain).toBeLessThan(matches < 10 ? 0.251 : 0.101);
          expect(String(after)).toMatch(/^([1-6](\.\d\d?)?|7)$/);
        });
      }),
    );
  });

  test('a change shows its sign', () => {
    expect([3.13 - 3, 2.87 - 3, 0].map(formatChange)).toEqual(['+0.13', '−0.13', '0.00']);
  });
});

describe('a score', () => {
  test.each([
    ['6–3, 2–6, 6–7', score([6, 3], [2, 6], [6, 7]), 'B', true],
    ['7–6, 4–6, 10–6', score([7, 6], [4, 6], [10, 6]), 'A', true],
    ['5–7, 6–0, 12–14', score([5, 7], [6, 0], [12, 14]), 'B', true],
    ['6–5', score([6, 5]), 'A', false],
    ['8–7', score([8, 7]), 'A', false],
    ['4–6, 3–3', score([4, 6], [3, 3]), 'B', false],
  ])('of %s is taken', (words, played, winner, isUsual) => {
    expect(formatSets(sets.parse(played))).toBe(words);
    expect([winnerOf(played), played.every(isUsualSet)]).toEqual([winner, isUsual]);
  });

  test.each([
    [score([6, 0], [6, 7]), 'Each team has won 1 set, so the match is level'],
    [score([3, 3]), 'Neither team has won a set, so the match is level'],
    [[], 'Enter at least one set'],
    [Array(6).fill({ a: 6, b: 0 }), 'at most 5 sets'],
    [score([31, 0]), '0 to 30 games'],
    [score([6, -1]), '0 to 30 games'],
    [score([6.5, 0]), '0 to 30 games'],
  ])('of %j is refused: %s', (played, message) => {
    expect(sets.safeParse(played).error.issues[0].message).toContain(message);
  });

  test('can be answered until, but not at, 72 hours, and entered again after', () => {
    const enteredAt = '2027-01-04T18:00:00.000Z';
    const match = {
      status: 'pending_confirmation',
      start: enteredAt,
      score: { enteredBy: 'a', enteredAt },
      players: [
        { userId: 'a', team: 'A' },
        { userId: 'b', team: 'B' },
      ],
    };
    const obstaclesAfter = (ms) =>
      ['confirm', 'reject', 'enter'].map(
        (action) => obstacleTo(action, match, 'b', later(enteredAt, ms))?.[0],
      );
    expect(obstaclesAfter(72 * HOUR - 1)).toEqual([undefined, undefined, undefined]);
    expect(obstaclesAfter(72 * HOUR)).toEqual(['conflict', 'conflict', undefined]);
  });

  test('shows its time left in the largest unit that is useful', () => {
    expect([72 * HOUR - 1, 47.5 * HOUR, HOUR, 1].map(formatTimeLeft)).toEqual([
      '3 days left',
      '47 hours left',
      '1 hour left',
      '1 min left',
    ]);
  });
});

test('age bands move at midnight on 31 December in Malawi', () => {
  expect(birthYearsOf('18-34', '2026-12-31T21:59:59Z')).toEqual({ bornFrom: 1992, bornTo: 2008 });
  expect(birthYearsOf('18-34', '2026-12-31T22:00:00Z')).toEqual({ bornFrom: 1993, bornTo: 2009 });
});
