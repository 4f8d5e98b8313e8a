import { matchRoutes } from '@bwalo/core/api/matches';
import { paymentRoutes } from '@bwalo/core/api/payments';
import { DAY, later } from '@bwalo/core/rules/time';
import axios from 'axios';
import { expect, test } from 'vitest';
import { server } from '#test/serverPerFile';
import { CAST } from '../../../../dev/server/demo/cast';

const inDays = (days) => later(server.clock.now(), days * DAY).toISOString();

test("saving splits the cost, marks the organiser's share paid and sends no prompt", async () => {
  const [organiser, ...others] = await server.newFour();
  const match = await server.newMatch(organiser, others, { costMwk: 20_002 });
  expect(match.shares.map(({ amountMwk, status }) => `${amountMwk} ${status}`)).toEqual([
    '4999 paid',
    '5001 pending',
    '5001 pending',
    '5001 pending',
  ]);
  expect(await organiser.call(paymentRoutes.balances, {})).toEqual({
    owedToMeMwk: 15_003,
    iOweMwk: 0,
  });
  expect(await others[0].call(paymentRoutes.balances, {})).toEqual({
    owedToMeMwk: 0,
    iOweMwk: 5_001,
  });
  expect(await organiser.call(matchRoutes.get, { id: match.id })).toEqual(match);
  await server.settle();
  expect(await server.movementsOf(others[0])).toEqual([]);
});

test('a free match has no shares, and a past one reads played', async () => {
  const [organiser, ...others] = await server.newFour();
  const match = await server.newMatch(organiser, others, { costMwk: 0, start: inDays(-29) });
  expect(match).toMatchObject({ shares: [], status: 'played' });
});

test('bad input names its field', async () => {
  const [organiser, friend] = await server.newFour();
  const seated = (team, userId = friend.id) => ({ userId, team });
  const faults = [
    { costMwk: 99 },
    { costMwk: 5_000_001 },
    { costMwk: 20.5 },
    { costMwk: '20000' },
    { durationMin: 0 },
    { start: inDays(-31) },
    { start: '2027-01-07T18:00' },
    { clubId: friend.id },
    { levelMin: 6 },
    { players: [seated('B'), seated('B')] },
    { players: [seated('B', organiser.id)] },
    { players: [seated('B', crypto.randomUUID())] },
    { players: [seated('A'), { guest: { name: 'Yami' }, team: 'A' }] },
  ];
  for (const fault of faults) {
    const fields = { [Object.keys(fault)[0]]: expect.any(String) };
    await expect(server.newMatch(organiser, [], fault)).rejects.toMatchObject({
      status: 400,
      fields,
    });
  }
});

test('pages keep matches that start together, and a player adds 50 a day', async () => {
  const player = await server.newPlayer();
  const start = inDays(2);
  for (let count = 0; count < 50; count++) await server.newMatch(player, [], { start });
  await expect(server.newMatch(player, [])).rejects.toThrow('50 matches a day');

  const first = await player.call(matchRoutes.list, { limit: 30 });
  const second = await player.call(matchRoutes.list, { limit: 30, cursor: first.nextCursor });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(50);
  expect(second.nextCursor).toBeNull();
});

test("Play's first page is at most 6 kB on the wire, even with 60 different players", async () => {
  const organiser = await server.newPlayer();
  const names = Object.values(CAST).flatMap(({ name }) => name.split(' '));
  for (let day = 1; day <= 21; day++) {
    const named = (seat) => ({
      name: `${names[(day * 3 + seat) % 32]} ${names[day]}`,
      level: 2 + day / 7 + seat / 9,
    });
    const others = await Promise.all([0, 1, 2].map((seat) => server.newPlayer(named(seat))));
    await server.newMatch(organiser, others, { start: inDays(day), costMwk: 19_000 + day * 500 });
  }
  const { data } = await axios.get(`${server.url}/matches?when=upcoming`, {
    headers: { Authorization: `Bearer ${organiser.tokens.accessToken}`, 'Accept-Encoding': 'gzip' },
    responseType: 'arraybuffer',
    decompress: false,
    proxy: false,
  });
  expect(data.byteLength).toBeLessThanOrEqual(6000);
});
