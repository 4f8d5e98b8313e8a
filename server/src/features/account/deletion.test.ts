import { activityRoutes } from '@bwalo/core/api/activity';
import { authRoutes } from '@bwalo/core/api/auth';
import { matchRoutes } from '@bwalo/core/api/matches';
import { meRoutes } from '@bwalo/core/api/me';
import { paymentRoutes } from '@bwalo/core/api/payments';
import { playerRoutes } from '@bwalo/core/api/players';
import { postRoutes } from '@bwalo/core/api/posts';
import { DAY, later } from '@bwalo/core/rules/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { owedShare } from '#test/owedShare';
import { server } from '#test/serverPerFile';
import { openSocket } from '../../../../dev/server/openSocket';

const SQUARE = { owedToMeMwk: 0, iOweMwk: 0 };

test('deletion ends every token, waives both ways, frees future seats and leaves no name', async () => {
  const [leaver, friend] = await server.newFour();
  const past = await server.newMatch(leaver, [friend], {
    start: later(server.clock.now(), -DAY).toISOString(),
  });
  const future = await server.newMatch(friend, [leaver]);
  expect(await leaver.call(meRoutes.deletion, {})).toEqual({
    owedToMeMwk: 10_000,
    iOweMwk: 10_000,
    obstacles: [],
  });
  await leaver.call(meRoutes.remove, {});

  await expect(leaver.call(meRoutes.get, {})).rejects.toMatchObject({ status: 401 });
  await expect(server.anonymous(authRoutes.refresh, leaver.tokens)).rejects.toMatchObject({
    status: 401,
  });
  expect(await friend.call(paymentRoutes.balances, {})).toEqual(SQUARE);
  const namesIn = async ({ id }) =>
    (await friend.call(matchRoutes.get, { id })).players.map(({ name }) => name);
  expect(await namesIn(past)).toEqual(['Deleted player', friend.name]);
  expect(await namesIn(future)).toEqual([friend.name]);
  expect(JSON.stringify(await friend.call(activityRoutes.list, {}))).not.toContain('Thoko');

  const afresh = await server.newPlayer({ phone: leaver.phone });
  expect(afresh.id).not.toBe(leaver.id);
  expect((await afresh.call(matchRoutes.list, { when: 'past' })).items).toEqual([]);
});

test('it is refused while a transfer is open, or a refund is owed', async () => {
  const { request, payer, payee, match } = await owedShare('waiting');
  await request();
  for (const party of [payer, payee])
    await expect(party.call(meRoutes.remove, {})).rejects.toThrow('under way');

  await server.money.setBehaviour(payer.phone, 'normal');
  await server.settle();
  await payee.call(matchRoutes.cancel, { id: match.id });
  await expect(payee.call(meRoutes.remove, {})).rejects.toThrow('refund');
  await payer.call(meRoutes.remove, {});
  expect(await payee.call(meRoutes.deletion, {})).toEqual({ ...SQUARE, obstacles: [] });
});

test('those who paid keep their match and receipt when its organiser goes', async () => {
  const { request, read, payer, payee, match } = await owedShare();
  await request().then(server.settle);
  await payee.call(meRoutes.remove, {});
  expect(await read()).toMatchObject({ status: 'paid', payeeName: 'Deleted player' });
  expect(await payer.call(matchRoutes.leave, { id: match.id })).toMatchObject({
    status: 'scheduled',
  });
  expect(await payer.call(paymentRoutes.balances, {})).toEqual(SQUARE);
});

test('afterwards only transfers hold the number, and no table holds the name', async () => {
  const leaver = await server.newPlayer({ name: 'Tiyamike Zgambo' });
  const friend = await server.newPlayer();
  const past = { start: later(server.clock.now(), -DAY).toISOString() };
  const ask = async (organiser, other) => {
    const { shares } = await server.newMatch(organiser, [other], past);
    await organiser.call(paymentRoutes.request, { id: shares[1].id });
  };
  await ask(friend, leaver);
  await ask(friend, { name: 'Tiyamike', phone: leaver.phone });
  await ask(leaver, { name: 'Yami', phone: server.newPhone() });
  await server.settle();
  await leaver.call(meRoutes.remove, {});

  const tablesWith = async (text) => {
    const { rows } = await server.store.query(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND strpos(
         query_to_xml(format('SELECT t::text FROM %I.%I t', schemaname, tablename), true, true, '')::text, $1) > 0`,
      [text],
    );
    return rows.map(({ tablename }) => tablename);
  };
  expect(await tablesWith(leaver.phone)).toEqual(['transfers']);
  expect(await tablesWith('Tiyamike')).toEqual([]);
});

test('giving a free match a cost opens no debt for a deleted player', async () => {
  const [organiser, leaver, friend] = await server.newFour();
  const start = later(server.clock.now(), -DAY).toISOString();
  const { id } = await server.newMatch(organiser, [leaver, friend], { start, costMwk: 0 });
  await leaver.call(meRoutes.remove, {});
  await organiser.call(matchRoutes.edit, { id, costMwk: 9000 });
  expect(await organiser.call(paymentRoutes.balances, {})).toMatchObject({ owedToMeMwk: 3000 });
});

test('four players who all owe each other can delete at the same moment', async () => {
  const four = await server.newFour();
  for (const organiser of four) {
    for (const other of four.filter((one) => one !== organiser)) {
      for (const costMwk of [0, 1000]) await server.newMatch(organiser, [other], { costMwk });
    }
  }
  const answers = await Promise.all(four.map((player) => player.call(meRoutes.remove, {})));
  expect(answers).toEqual([{}, {}, {}, {}]);
});

test("a follower's open app hears that a deleted player's posts have gone", async () => {
  const [author, reader] = await server.newFour();
  await author.call(postRoutes.create, { text: 'Good game', photoUrls: [] });
  await reader.call(playerRoutes.follow, { type: 'user', id: author.id });
  const socket = await openSocket(server.url, reader.tokens.accessToken);
  onTestFinished(() => void socket.close());
  const heard = [];
  socket.on('changed', (topics) => heard.push(...topics));
  await author.call(meRoutes.remove, {});
  await vi.waitFor(() => expect(heard).toContain('Posts'), { timeout: 20_000 });
});
