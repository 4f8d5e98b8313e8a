import { activityRoutes } from '@bwalo/core/api/activity';
import { clubRoutes } from '@bwalo/core/api/clubs';
import { findRoutes } from '@bwalo/core/api/find';
import { matchRoutes } from '@bwalo/core/api/matches';
import { meRoutes } from '@bwalo/core/api/me';
import { paymentRoutes } from '@bwalo/core/api/payments';
import { playerRoutes } from '@bwalo/core/api/players';
import { CITIES } from '@bwalo/core/rules/cities';
import { HOUR, later } from '@bwalo/core/rules/time';
import { expect, test } from 'vitest';
import { outcome } from '#test/bookableClub';
import { server, shareOf } from '#test/serverPerFile';
import { startServerProcess } from '#test/serverProcess';
import { User } from '../players/entities';

const unusedCities = [...CITIES];

/** A city that no other test uses, with an organiser at 3.00. */
async function scene() {
  const city = unusedCities.pop();
  const local = (profile = {}) => server.newPlayer({ city, ...profile });
  const organiser = await local();
  const club = await organiser.call(clubRoutes.add, { name: 'Boma Padel', city });
  const open = (details = {}, others = []) =>
    server.newMatch(organiser, others, { clubId: club.id, isOpen: true, ...details });
  return { city, local, organiser, open };
}

const inHours = (hours) => later(server.clock.now(), hours * HOUR).toISOString();
const join = (player, { id }) => player.call(matchRoutes.join, { id });
const leave = (player, { id }) => player.call(matchRoutes.leave, { id });
const listedFor = async (player, query = {}) =>
  (await player.call(findRoutes.openMatches, query)).items.map(({ id }) => id);
const ledger = async (organiser, { id }) =>
  (await organiser.call(matchRoutes.get, { id })).shares
    .filter(({ settledBy }) => settledBy !== 'void')
    .map(({ debtor, kind, amountMwk, status }) => `${debtor} ${kind} ${amountMwk} ${status}`)
    .sort();

test("the list has a city's coming matches with a free seat whose range touches the viewer's", async () => {
  const { city, local, organiser, open } = await scene();
  const viewer = await local({ level: 3.3 });
  const above = await open({ levelMin: 3.8, levelMax: 5, start: inHours(7) });
  const below = await open({ levelMin: 1, levelMax: 2.8, start: inHours(6) });
  const around = await open({ start: inHours(5) }, [{ name: 'Yami', phone: '0881000099' }]);
  const mine = await open({ start: inHours(8) }, [viewer]);
  await open({ levelMin: 3.81, levelMax: 5 });
  await open({ levelMin: 1, levelMax: 2.79 });
  await open({ isOpen: false });
  await open({ start: inHours(-1) });
  await open({}, [{ name: 'One' }, { name: 'Two' }, { name: 'Three' }]);
  await organiser.call(matchRoutes.cancel, { id: (await open()).id });

  expect(await listedFor(viewer)).toEqual([around.id, below.id, above.id, mine.id]);
  const { items } = await viewer.call(findRoutes.openMatches, { only: 'joinable' });
  expect(items).toMatchObject([
    { id: around.id, levelMin: 2.5, levelMax: 3.5, eachMwk: 5000, shares: [] },
  ]);
  expect(JSON.stringify(items)).not.toContain('881000099');

  const visitor = await server.newPlayer({ level: 3.3 });
  expect(await listedFor(visitor)).toEqual([]);
  expect(await listedFor(visitor, { city })).toHaveLength(4);
});

test('pages of matches with one start neither skip nor repeat', async () => {
  const { organiser, open } = await scene();
  const start = inHours(5);
  const ids = [await open({ start }), await open({ start }), await open({ start })];
  const first = await organiser.call(findRoutes.openMatches, { limit: 2 });
  const rest = await organiser.call(findRoutes.openMatches, { cursor: first.nextCursor });
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(ids.map(({ id }) => id));
  expect(rest.nextCursor).toBeNull();
});

test('both ends of the range can join, and a hundredth outside is told why not', async () => {
  const { local, organiser, open } = await scene();
  const match = await open();
  for (const level of [2.49, 3.51]) {
    await expect(join(await local({ level }), match)).rejects.toMatchObject({
      status: 403,
      message: `This match is for levels 2.5–3.5, and yours is ${level}.`,
    });
  }
  await join(await local({ level: 2.5 }), match);
  const joined = await join(await local({ level: 3.5, name: 'Aisha Sidik' }), match);
  expect(joined.players.map(({ team }) => team)).toEqual(['A', 'A', 'B']);
  const [latest] = (await organiser.call(activityRoutes.list, {})).items;
  expect(latest.title).toBe('Aisha joined your match');
});

test('joining makes the share, leaving undoes it, and rejoining makes one again', async () => {
  const { local, organiser, open } = await scene();
  const [match, player] = [await open(), await local()];
  const seated = ['0 share 15000 paid', '1 share 5000 pending'];
  await join(player, match);
  expect(await ledger(organiser, match)).toEqual(seated);
  await expect(join(player, match)).rejects.toThrow("You're already in this match.");

  await leave(player, match);
  expect(await ledger(organiser, match)).toEqual(['0 share 20000 paid']);
  expect(await player.call(paymentRoutes.balances, {})).toMatchObject({ iOweMwk: 0 });

  await join(player, match);
  expect(await ledger(organiser, match)).toEqual(seated);
});

test("someone who paid and left is owed a refund, and doesn't pay twice on rejoining", async () => {
  const { local, organiser, open } = await scene();
  const [match, player] = [await open(), await local()];
  await player.call(paymentRoutes.request, shareOf(await join(player, match), player));
  await server.settle();
  await leave(player, match);
  expect(await ledger(organiser, match)).toContain('1 refund 5000 pending');

  await join(player, match);
  expect(await ledger(organiser, match)).toEqual(['0 share 15000 paid', '1 share 5000 paid']);
});

test('closing splits the cost among those in it, and opening divides by four again', async () => {
  const { local, organiser, open } = await scene();
  const [match, latecomer] = [await open(), await local()];
  await join(await local(), match);
  await organiser.call(matchRoutes.edit, { id: match.id, isOpen: false });
  expect(await ledger(organiser, match)).toEqual(['0 share 10000 paid', '1 share 10000 pending']);
  await expect(join(latecomer, match)).rejects.toThrow("This match isn't open.");

  await organiser.call(matchRoutes.edit, { id: match.id, isOpen: true });
  expect(await ledger(organiser, match)).toEqual(['0 share 15000 paid', '1 share 5000 pending']);
  expect(await listedFor(latecomer)).toEqual([match.id]);
});

test('a match that has started or was cancelled takes nobody', async () => {
  const { local, organiser, open } = await scene();
  const player = await local();
  await expect(join(player, await open({ start: inHours(-0.1) }))).rejects.toThrow('has started');
  const cancelled = await organiser.call(matchRoutes.cancel, { id: (await open()).id });
  await expect(join(player, cancelled)).rejects.toThrow('was cancelled');
});

test('a block with anyone in a match hides and shuts it, unless they sit as a guest', async () => {
  const { local, organiser, open } = await scene();
  const [viewer, blocker] = [await local(), await local()];
  const named = await open({}, [blocker]);
  const asGuest = await open({}, [{ name: 'A friend', phone: blocker.phone }]);
  await blocker.call(playerRoutes.block, { id: viewer.id });
  expect(await listedFor(viewer)).toEqual([asGuest.id]);
  await expect(join(viewer, named)).rejects.toThrow("You can't join this match.");

  await viewer.call(playerRoutes.block, { id: organiser.id });
  expect(await listedFor(viewer)).toEqual([]);
  await expect(join(viewer, asGuest)).rejects.toThrow("You can't join this match.");
});

test.each([
  ['deleted', (organiser) => organiser.call(meRoutes.remove, {})],
  [
    'suspended',
    ({ id }) => server.services.dataSource.manager.update(User, id, { suspendedAt: new Date() }),
  ],
])('nobody finds or joins the match of a %s organiser', async (_, end) => {
  const { local, organiser, open } = await scene();
  const [match, viewer] = [await open({}, [await local()]), await local()];
  await end(organiser);
  expect(await listedFor(viewer)).toEqual([]);
  await expect(join(viewer, match)).rejects.toMatchObject({ status: 403 });
});

test('joining and leaving over and over is stopped', async () => {
  const { local, open } = await scene();
  const [match, player] = [await open({ costMwk: 0 }), await local()];
  for (let turn = 0; turn < 10; turn += 1) await leave(player, await join(player, match));
  await expect(join(player, match)).rejects.toMatchObject({ status: 429 });
});

test('50 joins at once on one seat, across two server processes, have one winner', async () => {
  const { local, organiser, open } = await scene();
  const match = await open({}, [await local(), await local()]);
  const { databaseUrl } = server.services.config;
  const processes = await Promise.all([databaseUrl, databaseUrl].map(startServerProcess));
  const rivals = [];
  while (rivals.length < 50) rivals.push(await local());

  const outcomes = await Promise.all(
    rivals.map((rival, turn) =>
      outcome(processes[turn % 2].as(rival)(matchRoutes.join, { id: match.id })),
    ),
  );
  expect(outcomes.toSorted()).toEqual([...Array(49).fill('409 Match is full'), 'ok']);
  const { players } = await organiser.call(matchRoutes.get, { id: match.id });
  expect(players.slice(3)).toMatchObject([{ userId: rivals[outcomes.indexOf('ok')].id }]);
  expect(await ledger(organiser, match)).toEqual([
    '0 share 5000 paid',
    ...[1, 2, 3].map((seat) => `${seat} share 5000 pending`),
  ]);
}, 180_000);
