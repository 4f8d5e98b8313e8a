import { formatFault, MAX_ADVANCING } from '@bwalo/core/rules/drawFormat';
import { atMalawiTime, later, MINUTE, timeOf } from '@bwalo/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advance } from '../play/advance';
import { createTimetable } from '../schedule/timetable';
import { pairTeams } from './pairings';
import { placeQualifiers } from './seeding';

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const seeds = (count) => range(1, count).map(String);
const everyPair = (items) => items.flatMap((one, at) => items.slice(at + 1).map((b) => [one, b]));
const teamsIn = ({ teamAId, teamBId }) => [teamAId, teamBId];

const SIZES = range(3, 64);
const KNOCKOUT = { groupCount: 0, advancePerGroup: 0 };
const MORNING = atMalawiTime('2027-01-09', '08:00');

test('eight seeds meet 1–8, 4–5, 2–7 and 3–6', () => {
  const quarterFinals = pairTeams(seeds(8), KNOCKOUT).pairings.slice(0, 4);
  expect(quarterFinals.map((match) => teamsIn(match).join('–')).join(' ')).toBe('1–8 4–5 2–7 3–6');
});

test('seeds are snaked into groups', () => {
  const { groups } = pairTeams(seeds(12), { groupCount: 3, advancePerGroup: 2 });
  expect(groups.map(({ teamIds }) => teamIds.join())).toEqual(['1,6,7,12', '2,5,8,11', '3,4,9,10']);
});

test.each(SIZES)('a knockout of %i gives its byes to the top seeds', (size) => {
  const { pairings } = pairTeams(seeds(size), KNOCKOUT);
  const rounds = Math.ceil(Math.log2(size));
  const playing = pairings.filter(({ bracket }) => bracket.depth === rounds - 1).flatMap(teamsIn);
  expect(pairings).toHaveLength(size - 1);
  expect(seeds(size).filter((seed) => !playing.includes(seed))).toEqual(seeds(2 ** rounds - size));
});

test.each(range(2, MAX_ADVANCING))(
  "with %i going on, byes go by place and a group's teams meet as late as they can",
  (advancing) => {
    for (const groupCount of range(1, Math.floor(64 / advancing))) {
      const lines = placeQualifiers(seeds(groupCount), advancing);
      const placed = lines.flatMap((one, line) => (one ? { ...one, line } : []));
      const places = (hasBye) =>
        placed.filter(({ line }) => !lines[line ^ 1] === hasBye).map(({ place }) => place);
      expect(Math.max(...places(true))).toBeLessThanOrEqual(Math.min(...places(false)));

      for (const top of [2, advancing]) {
        const sectionSize = lines.length / 2 ** Math.ceil(Math.log2(top));
        const sections = placed
          .filter(({ place }) => place <= top)
          .map(({ groupName, line }) => `${groupName} in ${Math.floor(line / sectionSize)}`);
        expect(new Set(sections).size).toBe(groupCount * top);
      }
    }
  },
);

const conditions = fc.record({
  courtCount: fc.integer({ min: 1, max: 6 }),
  matchMs: fc.constantFrom(20 * MINUTE, 45 * MINUTE, 90 * MINUTE),
  taken: fc.array(
    fc
      .tuple(fc.integer({ min: 1, max: 3 }), fc.nat(2000), fc.nat(180))
      .map(([court, at, long]) => ({
        courtId: String(court),
        start: later(MORNING, at * MINUTE),
        end: later(MORNING, (at + long + 1) * MINUTE),
      })),
  ),
  outcomes: fc.array(fc.tuple(fc.boolean(), fc.nat(4)), { minLength: 7, maxLength: 23 }),
});

function playOut(size, format, { courtCount, matchMs, taken, outcomes }) {
  const { groups, pairings } = pairTeams(seeds(size), format);
  const teams = seeds(size).map((id, seed) => {
    const groupName = groups.find(({ teamIds }) => teamIds.includes(id))?.name;
    return { id, seed, lot: seed, groupName };
  });
  const courts = seeds(courtCount).map((courtId) => ({ courtId, courtName: courtId }));
  const place = createTimetable({ taken, matchMs, hours: { from: '08:00', until: '22:00' } });
  const scheduled = pairings.map((pairing) => ({ ...pairing, ...place(pairing, MORNING, courts) }));

  const isReady = (match) => match.teamAId && match.teamBId && !match.winnerTeamId;
  function play(match) {
    const [aWins, games] = outcomes[match.number % outcomes.length];
    const sets = [aWins ? { a: 6, b: games } : { a: games, b: 6 }];
    const winnerTeamId = aWins ? match.teamAId : match.teamBId;
    return { ...match, sets, winnerTeamId, end: later(match.start, matchMs) };
  }
  let state = advance(teams, scheduled);
  while (state.fixtures.some(isReady)) {
    expect(state.winnerTeamId).toBeNull();
    const played = state.fixtures.map((match) => (isReady(match) ? play(match) : match));
    state = advance(teams, played);
  }
  return { ...state, drawn: groups };
}

function checkTournament(size, format, given) {
  const { fixtures, groups, drawn, winnerTeamId } = playOut(size, format, given);
  const knockout = fixtures.filter(({ bracket }) => bracket);
  const asKeys = (pairs) => pairs.map((pair) => pair.toSorted().join()).sort();
  expect(asKeys(fixtures.filter(({ groupName }) => groupName).map(teamsIn))).toEqual(
    asKeys(drawn.flatMap(({ teamIds }) => everyPair(teamIds))),
  );

  const sharesATeam = ([a, b]) => teamsIn(a).some((id) => id && teamsIn(b).includes(id));
  const pairs = everyPair([...fixtures, ...given.taken]).filter(([first]) => first.number);
  const atOnce = pairs.filter(([a, b]) => a.start < b.end && b.start < a.end);
  expect(atOnce.filter(([a, b]) => a.courtId === b.courtId || sharesATeam([a, b]))).toEqual([]);

  const groupOf = (id) => drawn.find(({ teamIds }) => teamIds.includes(id))?.name;
  const decides = ([a, b]) => sharesATeam([a, b]) || teamsIn(b).map(groupOf).includes(a.groupName);
  expect(pairs.filter(([a, b]) => b.bracket && a.end > b.start).filter(decides)).toEqual([]);
  const isByDay = ({ start, end }) => timeOf(start) >= '08:00' && timeOf(end) <= '22:00';
  expect(fixtures.every(isByDay)).toBe(true);

  const goingOn = groups.flatMap(({ table }) => table.slice(0, format.advancePerGroup || 1));
  const contenders = format.groupCount ? goingOn.map(({ teamId }) => teamId) : seeds(size);
  const hasLost = (id) =>
    knockout.some((match) => teamsIn(match).includes(id) && match.winnerTeamId !== id);
  expect(contenders).toContain(winnerTeamId);
  if (knockout.length > 0) expect(contenders.filter((id) => !hasLost(id))).toEqual([winnerTeamId]);
}

test.each(SIZES)(
  '%i teams: pairs in a group meet once, nothing clashes or comes early, and one team wins',
  (size) => {
    const withKnockout = fc
      .record({
        groupCount: fc.integer({ min: 1, max: Math.floor(size / 2) }),
        advancePerGroup: fc.integer({ min: 1, max: 4 }),
      })
      .filter((format) => !formatFault(size, format));
    fc.assert(
      fc.property(withKnockout, conditions, (format, given) => {
        checkTournament(size, format, given);
        checkTournament(size, { ...format, advancePerGroup: 0 }, given);
        checkTournament(size, KNOCKOUT, given);
      }),
      { numRuns: 3 },
    );
  },
);
