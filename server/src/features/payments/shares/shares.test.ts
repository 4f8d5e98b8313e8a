import { activityRoutes } from '@bwalo/core/api/activity';
import { matchRoutes } from '@bwalo/core/api/matches';
import { paymentRoutes } from '@bwalo/core/api/payments';
import { playerRoutes } from '@bwalo/core/api/players';
import { DAY, HOUR, later, morningAfter } from '@bwalo/core/rules/time';
import { describe, expect, test } from 'vitest';
import { owedShare } from '#test/owedShare';
import { server } from '#test/serverPerFile';

test('20 requests at once send one prompt, and the money reaches the payee once', async () => {
  const { request, read, payer, payee, id } = await owedShare();
  await Promise.all(Array.from({ length: 20 }, (_, index) => request(index % 2 ? payer : payee)));
  await server.settle();
  expect(await request()).toMatchObject({ status: 'paid', payout: 'in_wallet' });
  expect(await server.movementsOf(payer)).toEqual(['collect 5000 paid']);
  expect(await server.movementsOf(payee)).toEqual(['payout 5000 paid']);

  const { steps } = await payee.call(paymentRoutes.receipt, { id });
  expect(steps.map(({ step }) => step)).toEqual(['requested', 'paid', 'paid_out']);
  expect((await payer.call(paymentRoutes.history, {})).items).toEqual([await read()]);
});

test('only the payer sees why it failed and from which wallet, and both can retry', async () => {
  const { request, read, payer, payee } = await owedShare('normal', { costMwk: 10_026 });
  await request();
  await server.settle();
  expect(await read(payer)).toMatchObject({
    status: 'failed',
    failure: expect.stringContaining('Top it up'),
    actions: ['pay'],
  });
  expect((await read(payee)).actions).toContain('request');
  const seenByPayee = JSON.stringify([
    await read(payee),
    await payee.call(activityRoutes.list, {}),
  ]);
  expect(seenByPayee).not.toMatch(/Top it up|\+265/);
});

test("a stranger can't read or touch a share, and the payer can't settle it by saying so", async () => {
  const { id, match, payer, read } = await owedShare();
  const stranger = await server.newPlayer();
  for (const action of ['get', 'receipt', 'request', 'remind', 'cash', 'waive', 'undo']) {
    await expect(stranger.call(paymentRoutes[action], { id })).rejects.toMatchObject({
      status: 404,
    });
  }
  for (const action of ['remind', 'cash', 'waive', 'undo']) {
    await expect(payer.call(paymentRoutes[action], { id })).rejects.toMatchObject({ status: 403 });
  }
  expect((await stranger.call(matchRoutes.get, { id: match.id })).shares).toEqual([]);
  expect(await read()).toMatchObject({ status: 'pending' });
});

test.each(['cash', 'waive'])(
  'money that lands after "%s" goes back to the payer',
  async (action) => {
    const { request, payer, payee, id } = await owedShare('waiting');
    await request();
    await payee.call(paymentRoutes[action], { id });
    expect(await payee.call(paymentRoutes.undo, { id })).toMatchObject({ status: 'requested' });
    await payee.call(paymentRoutes[action], { id });

    await server.money.setBehaviour(payer.phone, 'normal');
    await server.settle();
    expect(await server.movementsOf(payer)).toEqual(['collect 5000 paid', 'payout 5000 paid']);
    expect(await server.movementsOf(payee)).toEqual([]);
    expect((await payer.call(activityRoutes.list, {})).items[0].kind).toBe('returned');
  },
);

describe('who may send a prompt', () => {
  test('only the payer chooses another wallet', async () => {
    const { payer, payee, id } = await owedShare();
    const wallet = server.newPhone();
    await expect(payee.call(paymentRoutes.request, { id, wallet })).rejects.toMatchObject({
      status: 403,
    });
    await payer.call(paymentRoutes.request, { id, wallet });
    await server.settle();
    expect(await server.movementsOf({ phone: wallet })).toEqual(['collect 5000 paid']);
  });

  test('above MWK 100,000, only the signed-in payer', async () => {
    const { request, payer, payUrl } = await owedShare('waiting', { costMwk: 200_002 });
    await fetch(payUrl, { method: 'POST', body: new URLSearchParams({ phone: payer.phone }) });
    expect(await request()).toMatchObject({ status: 'pending' });
    expect(await request(payer)).toMatchObject({ status: 'requested' });
  });

  test('three unpaid prompts a day from the payee, and ten tries by the payer', async () => {
    const { request, payer, payee } = await owedShare('decline');
    for (const [by, allowed] of [
      [payee, 3],
      [payer, 10],
    ]) {
      for (let tries = 0; tries < allowed; tries++) await request(by).then(server.settle);
      await expect(request(by)).rejects.toMatchObject({ status: 429 });
    }
    expect(await server.movementsOf(payer)).toHaveLength(13);
    await server.advance(DAY);
    expect(await request()).toMatchObject({ status: 'requested' });
  });

  test('20 unpaid prompts a day in all, and a refusal spares the rest of the match', async () => {
    const organiser = await server.newPlayer();
    let result;
    for (let count = 0; count < 7; count++) {
      const [, ...others] = await server.newFour();
      for (const { phone } of others) await server.money.setBehaviour(phone, 'decline');
      result = await organiser.call(matchRoutes.requestPayment, {
        id: (await server.newMatch(organiser, others)).id,
      });
    }
    expect(result).toMatchObject({
      asked: 2,
      refusals: [expect.stringContaining('Mphatso: One player sends 20')],
    });
    expect(result.match.shares.map(({ status }) => status)).toEqual([
      'paid',
      'requested',
      'requested',
      'pending',
    ]);
  });

  test('not someone who is blocked', async () => {
    const { request, payer, payee } = await owedShare();
    await payer.call(playerRoutes.block, { id: payee.id });
    await expect(request()).rejects.toMatchObject({ status: 403 });
  });
});

describe('reminders', () => {
  const reminders = async ({ phone }) =>
    (await server.sms.sent(phone)).filter(({ text }) => text.includes('reminder'));
  const advanceTo = (instant) => server.advance(instant - server.clock.now());

  test('come the morning after and three days later, and never at night', async () => {
    const { payer, match, payUrl } = await owedShare();
    const morning = morningAfter(match.start);
    const counts = [];
    // At 85 hours the server has slept through the second one's morning, and wakes at night.
    for (const hours of [-1, 0, 71, 85, 96, 480]) {
      await advanceTo(later(morning, hours * HOUR));
      counts.push((await reminders(payer)).length);
    }
    expect(counts).toEqual([0, 1, 1, 1, 2, 2]);
    expect((await reminders(payer))[0].text).toContain(payUrl);
    expect((await payer.call(activityRoutes.list, {})).items.map(({ kind }) => kind)).toEqual([
      'reminder',
      'reminder',
      'added',
    ]);
  });

  test('by hand work once a day, and one made at night is dropped if the share is paid by morning', async () => {
    await advanceTo(later(morningAfter(server.clock.now()), 14 * HOUR));
    const [paid, unpaid] = [await owedShare(), await owedShare()];
    for (const { payee, id } of [paid, unpaid]) await payee.call(paymentRoutes.remind, { id });
    await expect(paid.payee.call(paymentRoutes.remind, { id: paid.id })).rejects.toThrow(
      'once a day',
    );
    await paid.request(paid.payer).then(server.settle);
    expect(await reminders(unpaid.payer)).toHaveLength(0);

    await server.advance(10 * HOUR);
    expect(await reminders(unpaid.payer)).toHaveLength(1);
    expect(await reminders(paid.payer)).toHaveLength(0);
  });
});
