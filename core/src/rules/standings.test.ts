import { expect, test } from 'vitest';
import { bestAcrossGroups, groupTable } from './standings';

/** "ab 6-3 6-4" is a's win over b, and "ab" is their match still to come. */
function meeting(line) {
  const [[teamAId, teamBId], ...scores] = line.split(' ');
  const sets = scores.map((set) => set.split('-').map(Number)).map(([a, b]) => ({ a, b }));
  return { teamAId, teamBId, sets, winnerTeamId: sets.length > 0 ? teamAId : null };
}

// Later letters hold the better lots.
const teams = (ids) => [...ids].map((id, index) => ({ id, lot: 9 - index }));

const order = (ids, ...lines) =>
  groupTable(teams(ids), lines.map(meeting))
    .map(({ teamId, tieBreak }) => (tieBreak ? `${teamId}:${tieBreak}` : teamId))
    .join(' ');

test('a row counts matches, wins, sets and games', () => {
  const [first] = groupTable(teams('abc'), ['ba 6-3 4-6 6-2', 'bc 3-3 6-0', 'ac'].map(meeting));
  expect(first).toMatchObject({ played: 2, wins: 2, setDifference: 2, gameDifference: 11 });
});

test('two level teams are parted by their match, whatever their games', () => {
  const rest = ['ac 6-0 6-0', 'ad 6-0 6-0', 'cb 6-0 6-0', 'bd 7-6 7-6', 'dc 7-6 7-6'];
  expect(order('abcd', 'ba 7-6 7-6', ...rest)).toBe(
    'b:their_match a:their_match d:their_match c:their_match',
  );
});

test.each([
  ['sets', ['ab 6-0 0-6 6-0', 'bc 7-6 7-6', 'ca 6-0 0-6 6-0'], 'b:sets a:sets c:sets'],
  ['games', ['ab 6-4 6-4', 'bc 6-3 6-3', 'ca 6-0 6-0'], 'c:games b:games a:games'],
  [
    'games, then the match of two who are still level',
    ['ba 6-3 6-3', 'ac 6-2 6-2', 'cb 6-4 6-4'],
    'b:their_match a:their_match c:games',
  ],
  ['the recorded lot', ['ab 6-4 6-4', 'bc 6-4 6-4', 'ca 6-4 6-4'], 'c:lot b:lot a:lot'],
])('three level teams are parted by %s, among themselves', (_, theirs, expected) => {
  const againstTheFourth = ['ad 6-0 6-0', 'bd 7-6 0-6 7-6', 'cd 7-6 0-6 7-6'];
  expect(order('abcd', ...theirs, ...againstTheFourth)).toBe(`${expected} d`);
});

test('no lot is used while a match is still to come', () => {
  expect(order('abc', 'ab', 'bc', 'ca')).toBe('a b c');
});

test('winners of groups of different sizes are compared for each match played', () => {
  const lines = ['ax 6-4 6-4', 'ay 6-4 6-4', 'az 6-4 6-4', 'bv 6-3 6-4', 'bw 6-4 6-4'];
  expect(bestAcrossGroups(teams('ab'), lines.map(meeting))).toBe('b');
});
