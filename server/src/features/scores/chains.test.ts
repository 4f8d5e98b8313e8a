import { scoreRoutes } from '@bwalo/core/api/scores';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { confirmedMatch, scoredMatch, setsOf } from '#test/playedMatch';
import { expectTrueRankings } from '#test/rankings';
import { server } from '#test/serverPerFile';
import { inTransaction } from '../../runtime/context';
import { lockMatch } from '../matches/lockMatch';
import { User } from '../players/entities';
import { RatingEvent } from './RatingEvent';
import { clearResult, settleResult } from './results';

const db = server.services.dataSource.manager;

/** What a tournament's organiser does: a new result, or with no score a walkover. */
const correct = (id, score) =>
  inTransaction(server.services, async (tx) => {
    const locked = await lockMatch(tx, id);
    if (!score) return clearResult(tx, locked, 'cancelled');
    return settleResult(tx, locked, { ...locked.match.score, sets: setsOf(score) });
  });

async function expectUnbrokenChain({ id }, startingLevel) {
  const events = await db.find(RatingEvent, { where: { userId: id }, order: { number: 'ASC' } });
  const { rating, ratingMatches } = await db.findOneByOrFail(User, { id });
  const results = events.filter(({ kind }) => kind === 'result');
  expect(events.map(({ number }) => number)).toEqual(events.map((_, index) => index + 1));
  expect([...events.map(({ before }) => before), rating]).toEqual([
    startingLevel,
    ...events.map(({ after }) => after),
  ]);
  expect(ratingMatches).toBe(results.length);
  expect(events.at(-1)?.wins ?? 0).toBe(results.filter(({ hasWon }) => hasWon).length);
  return events;
}

test('a correction undoes a result by new events, unless the winner is the same', async () => {
  const four = await server.newFour();
  const { id } = await confirmedMatch(server, four);
  const story = async () =>
    (await expectUnbrokenChain(four[0], 3)).map(({ kind, after }) => `${kind} ${after}`);
  await correct(id, '6-0 6-0');
  expect(await story()).toEqual(['result 3.13']);
  await correct(id, '0-6 0-6');
  expect(await story()).toEqual(['undone 3.13', 'correction 3', 'result 2.87']);
  await correct(id, null);
  expect((await story()).slice(2)).toEqual(['undone 2.87', 'correction 3']);
});

test("matches that share players, confirmed at once, lose no update and don't deadlock", async () => {
  const six = [...(await server.newFour()), await server.newPlayer(), await server.newPlayer()];
  const lineups = Array.from({ length: 24 }, (_, n) =>
    [0, 1, 2, 3].map((seat) => six[(n + (n < 12 ? seat : 3 - seat)) % 6]),
  );
  const answers = await Promise.all(lineups.map((players) => scoredMatch(server, players)));
  await expectTrueRankings(server, six[0]);
  await Promise.all(answers.map((answer, n) => lineups[n][2].call(scoreRoutes.confirm, answer)));
  for (const player of six) expect(await expectUnbrokenChain(player, 3)).toHaveLength(16);
  await expectTrueRankings(server, six[0]);
});

test("each player's events form an unbroken chain that ends at their rating", async () => {
  const levels = fc.array(fc.constantFrom(1, 1.05, 3, 3.5, 6.95, 7), {
    minLength: 5,
    maxLength: 5,
  });
  const match = fc.record({
    seats: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 3, maxLength: 4 }),
    score: fc.constantFrom('6-3', '3-6'),
    correction: fc.constantFrom(undefined, undefined, '6-0', '0-6', null),
  });
  await fc.assert(
    fc.asyncProperty(levels, fc.array(match, { minLength: 4 }), async (starts, matches) => {
      const players = await Promise.all(starts.map((level) => server.newPlayer({ level })));
      await Promise.all(
        matches.map(async ({ seats, score, correction }) => {
          const lineup = seats.map((seat) => players[seat]);
          const { id } = await confirmedMatch(server, lineup, score);
          if (correction !== undefined) await correct(id, correction);
        }),
      );
      for (const [index, player] of players.entries()) {
        const events = await expectUnbrokenChain(player, starts[index]);
        const counted = matches.filter(
          (one) => one.seats.includes(index) && one.correction !== null,
        );
        expect(events.filter(({ kind }) => kind === 'result')).toHaveLength(counted.length);
      }
      await expectTrueRankings(server, players[0]);
    }),
    { numRuns: 10 },
  );
}, 120_000);
