import { meRoutes } from '@bwalo/core/api/me';
import { rankingRoutes } from '@bwalo/core/api/rankings';
import { scoreRoutes } from '@bwalo/core/api/scores';
import { AGE_BANDS } from '@bwalo/core/rules/rankings';
import { atMalawiTime, dayOf } from '@bwalo/core/rules/time';
import { expect, test } from 'vitest';
import { ops } from '#test/ops';
import { confirmedMatch, scoredMatch } from '#test/playedMatch';
import { expectTrueRankings } from '#test/rankings';
import { server } from '#test/serverPerFile';

// Mid-year, so that no test meets a real New Year.
const YEAR = Number(dayOf(server.clock.now()).slice(0, 4)) + 1;
await server.advance(atMalawiTime(`${YEAR}-07-01`) - server.clock.now());

async function veteran(profile) {
  const player = await server.newPlayer(profile);
  await server.store.query('UPDATE users SET rating_matches = 20 WHERE id = $1', [player.id]);
  return player;
}

const namesIn = async (viewer, filter) =>
  (await expectTrueRankings(server, viewer, filter)).map(({ name }) => name).sort();

test('a player is listed after the fifth confirmed match, and not before', async () => {
  const four = await server.newFour();
  for (let played = 0; played < 4; played++) await confirmedMatch(server, four);
  const fifth = await scoredMatch(server, four);
  expect(await namesIn(four[0])).toEqual([]);
  await four[2].call(scoreRoutes.confirm, fifth);
  expect(await namesIn(four[0])).toHaveLength(4);
});

test('equal ratings share a position', async () => {
  const [viewer] = await Promise.all(
    [4, 5, 4, 3].map((level) => veteran({ level, city: 'Dedza' })),
  );
  const listed = await expectTrueRankings(server, viewer, { city: 'Dedza' });
  expect(listed.map(({ position }) => position)).toEqual([1, 2, 2, 4]);
});

test('age bands meet at 18, 35 and 50, and move on at New Year', async () => {
  const [viewer] = await Promise.all(
    [17, 18, 34, 35, 49, 50].map((age) =>
      veteran({ name: `${age}`, birthYear: YEAR - age, city: 'Zomba' }),
    ),
  );
  const bands = () =>
    Promise.all(
      AGE_BANDS.map(async (ageBand) => (await namesIn(viewer, { city: 'Zomba', ageBand })).join()),
    );
  expect(await bands()).toEqual(['17', '18,34', '35,49', '50']);
  const nextYear = await server.clock.visit(atMalawiTime(`${YEAR + 1}-01-01`, '00:01'), bands);
  expect(nextYear).toEqual(['', '17,18', '34,35', '49,50']);
});

test('a blank filter is no filter, and a wrong one names the choices', async () => {
  const { call } = await server.newPlayer();
  const blank = await call(rankingRoutes.list, { city: '', gender: '', ageBand: '' });
  expect(blank).toEqual(await call(rankingRoutes.list, {}));
  await expect(call(rankingRoutes.list, { ageBand: 'old' })).rejects.toThrow('18-34');
});

test('every ranking is exact straight after a confirmation, edit, suspension or deletion', async () => {
  const profileOf = (n) => ({
    name: `Player ${n}`,
    level: 3 + (n % 3) * 0.05,
    city: n % 4 ? 'Blantyre' : 'Mzuzu',
    gender: n % 2 ? 'male' : 'female',
    birthYear: YEAR - 20 - n,
    side: 'both',
  });
  const crowd = await Promise.all(Array.from({ length: 24 }, (_, n) => veteran(profileOf(n))));
  const filters = [undefined, 'Blantyre', 'Mzuzu'].flatMap((city) => [
    { city },
    { city, gender: 'male' },
    { city, ageBand: '18-34' },
    { city, gender: 'female', ageBand: '35-49' },
  ]);
  const checkAll = (viewer) =>
    Promise.all(filters.map((filter) => expectTrueRankings(server, viewer, filter)));

  // These boards are counted for the first time while the confirmations commit.
  const fours = [0, 4, 8, 12, 16].map((from) => crowd.slice(from, from + 4));
  const answers = await Promise.all(fours.map((four) => scoredMatch(server, four)));
  await Promise.all([
    ...fours.map((four, index) => four[2].call(scoreRoutes.confirm, answers[index])),
    ...filters.map((filter) => crowd[0].call(rankingRoutes.list, filter)),
  ]);
  await checkAll(crowd[0]);

  await crowd[1].call(meRoutes.saveProfile, profileOf(20));
  await checkAll(crowd[1]);
  await ops('suspend', crowd[3].id);
  await crowd[5].call(meRoutes.remove, {});
  await checkAll(crowd[7]);
  expect(await namesIn(crowd[7])).not.toContain('Player 3');
  await ops('reinstate', crowd[3].id);
  await checkAll(crowd[3]);
}, 60_000);
