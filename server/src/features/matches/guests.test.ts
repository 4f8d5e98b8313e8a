import { activityRoutes } from '@bwalo/core/api/activity';
import { matchRoutes } from '@bwalo/core/api/matches';
import { paymentRoutes } from '@bwalo/core/api/payments';
import { playerRoutes } from '@bwalo/core/api/players';
import { expect, test } from 'vitest';
import { server } from '#test/serverPerFile';

test('a guest who signs up finds the match and share waiting', async () => {
  const organiser = await server.newPlayer();
  const phone = server.newPhone();
  const { id } = await server.newMatch(organiser, [{ name: 'Yami', phone }]);
  const yami = await server.newPlayer({ name: 'Yamikani Nkhoma', phone });
  expect((await yami.call(matchRoutes.list, {})).items).toMatchObject([{ id }]);
  expect(await yami.call(paymentRoutes.balances, {})).toMatchObject({ iOweMwk: 10_000 });

  await yami.call(matchRoutes.accept, { id });
  const { players, shares } = await organiser.call(matchRoutes.get, { id });
  expect(players[1]).toMatchObject({ userId: yami.id, name: 'Yamikani Nkhoma' });
  expect(shares[1]).toMatchObject({ payerId: yami.id });
});

test('typing a number never reveals whose it is, until its owner pays in the app', async () => {
  const [organiser, friend] = await server.newFour();
  const owner = await server.newPlayer({ name: 'Secret Owner' });
  const match = await server.newMatch(organiser, [{ name: 'Yami', phone: owner.phone }, friend]);
  const share = { id: match.shares[1].id };
  const allSeen = async () =>
    JSON.stringify([
      match,
      await organiser.call(matchRoutes.list, {}),
      await organiser.call(matchRoutes.habits, {}),
      await organiser.call(paymentRoutes.receipt, share),
      await organiser.call(paymentRoutes.people, { direction: 'owedToMe' }),
      await organiser.call(activityRoutes.list, {}),
    ]);
  expect(await allSeen()).not.toMatch(new RegExp(`Secret|${owner.id}`));
  expect(JSON.stringify(await friend.call(matchRoutes.get, { id: match.id }))).not.toContain(
    owner.phone,
  );

  await owner.call(paymentRoutes.request, share);
  expect(await allSeen()).toContain('Secret Owner');
});

test('a guest who disowns a match stays unnamed', async () => {
  const [organiser, owner] = await server.newFour();
  const { id } = await server.newMatch(organiser, [{ name: 'Yami', phone: owner.phone }]);
  await owner.call(matchRoutes.leave, { id });
  expect((await organiser.call(activityRoutes.list, {})).items).toMatchObject([
    { title: 'Yami left your match' },
  ]);
});

test('asking a guest texts the link once, and sends no prompt', async () => {
  const organiser = await server.newPlayer();
  const guest = { name: 'Yami', phone: server.newPhone() };
  const { id, payUrl } = (await server.newMatch(organiser, [guest])).shares[1];
  await organiser.call(paymentRoutes.request, { id });
  expect(await organiser.call(paymentRoutes.request, { id })).toMatchObject({ status: 'pending' });
  await server.settle();
  expect(await server.sms.sent(guest.phone)).toMatchObject([
    { text: expect.stringContaining(payUrl) },
  ]);
  expect(await server.movementsOf(guest)).toEqual([]);
});

test('correcting a mistyped number keeps the share and kills the old link', async () => {
  const organiser = await server.newPlayer();
  const { id, shares } = await server.newMatch(organiser, [
    { name: 'Yami', phone: server.newPhone() },
  ]);
  const players = [{ guest: { name: 'Yami', phone: server.newPhone() }, team: 'A', seat: 1 }];
  const edited = await organiser.call(matchRoutes.edit, { id, players });
  expect(edited.shares.map((share) => share.id)).toEqual(shares.map((share) => share.id));
  expect((await fetch(shares[1].payUrl)).status).toBe(404);
});

test('a block keeps out invitations by name and by number, without showing in the answer', async () => {
  const [pest, target] = await server.newFour();
  await target.call(playerRoutes.block, { id: pest.id });
  await expect(server.newMatch(pest, [target])).rejects.toMatchObject({ status: 403 });

  const { shares } = await server.newMatch(pest, [{ name: 'Friend', phone: target.phone }]);
  expect(await pest.call(paymentRoutes.request, { id: shares[1].id })).toHaveProperty('askedAt');
  await fetch(shares[1].payUrl, {
    method: 'POST',
    body: new URLSearchParams({ phone: target.phone }),
  });
  await server.settle();
  expect((await target.call(matchRoutes.list, {})).items).toEqual([]);
  expect(await server.sms.sent(target.phone)).toMatchObject([
    { text: expect.stringContaining('sign-in code') },
  ]);
  expect(await server.movementsOf(target)).toEqual([]);
});

test('a player adds 20 new guest numbers a day', async () => {
  const organiser = await server.newPlayer();
  const add = (phone = server.newPhone()) => server.newMatch(organiser, [{ name: 'Guest', phone }]);
  const regular = server.newPhone();
  await add(regular);
  for (let count = 1; count < 20; count++) await add();
  await expect(add()).rejects.toThrow('20 new guest numbers');
  expect((await add(regular)).players).toHaveLength(2);
});

test("changing a guest's number shows nobody the wallet that paid, which still gets the refund", async () => {
  const [organiser, other] = await server.newFour();
  const wallet = { phone: server.newPhone() };
  const { id, shares } = await server.newMatch(organiser, [{ name: 'Yami' }]);
  await fetch(shares[1].payUrl, { method: 'POST', body: new URLSearchParams(wallet) });
  await server.settle();
  const players = [{ guest: { name: 'Yami', phone: other.phone }, team: 'A', seat: 1 }];
  await organiser.call(matchRoutes.edit, { id, players });
  expect(JSON.stringify(await other.call(matchRoutes.get, { id }))).not.toContain(wallet.phone);

  const refund = (await organiser.call(matchRoutes.cancel, { id })).shares.at(-1);
  await organiser.call(paymentRoutes.request, { id: refund.id }).then(server.settle);
  expect(await server.movementsOf(wallet)).toEqual(['collect 10000 paid', 'payout 10000 paid']);
});
