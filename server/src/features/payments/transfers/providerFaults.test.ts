import { activityRoutes } from '@bwalo/core/api/activity';
import { HOUR, MINUTE } from '@bwalo/core/rules/time';
import { afterEach, expect, test, vi } from 'vitest';
import { owedShare, report } from '#test/owedShare';
import { server } from '#test/serverPerFile';
import { applyOutcome } from './applyOutcome';

const { gateway } = server.money;
afterEach(() => vi.restoreAllMocks());

test.each(['no_callback', 'lost_reply'])('with %s, the share settles once', async (behaviour) => {
  const { request, read, payer } = await owedShare(behaviour);
  await request();
  await server.settle();
  expect(await read()).toMatchObject({ status: 'paid' });
  expect(await server.movementsOf(payer)).toEqual(['collect 5000 paid']);
});

test.each([
  [10 * MINUTE, 'requested'],
  [20 * MINUTE, 'failed'],
])('"not found" for %i ms leaves it %s, and a later success ends it paid', async (wait, status) => {
  const { request, read, payer } = await owedShare('no_callback');
  const check = vi.spyOn(gateway, 'check').mockResolvedValue({ state: 'not_found' });
  await request();
  await server.advance(wait);
  expect(await read()).toMatchObject({ status });
  await server.advance(23 * HOUR);

  check.mockRestore();
  await server.advance(HOUR);
  expect(await read()).toMatchObject({ status: 'paid' });
  expect(await server.movementsOf(payer)).toEqual(['collect 5000 paid']);
});

test('a slow PIN stays requested, with no Retry', async () => {
  const { request, read, payee } = await owedShare('waiting');
  await request();
  await server.advance(48 * HOUR);
  expect(await read()).toMatchObject({ status: 'requested', actions: [] });
  expect((await read(payee)).actions).not.toContain('request');
});

test('a callback that comes before `collect` returns still settles it', async () => {
  const { request, read } = await owedShare();
  vi.spyOn(gateway, 'collect').mockImplementation(async ({ reference }) => {
    await applyOutcome(server.services, reference, { state: 'paid' });
    return { state: 'pending' };
  });
  await request();
  expect(await read()).toMatchObject({ status: 'paid', payout: 'in_wallet' });
});

test("the first attempt's late failure doesn't fail the second, and its late money is used once", async () => {
  const { request, read, payer, payee } = await owedShare('waiting');
  const first = await request();
  await report(first.reference, { state: 'failed', reason: 'expired' });
  const second = await request();
  await report(first.reference, { state: 'failed', reason: 'declined' });
  expect(await read()).toMatchObject({ status: 'requested', reference: second.reference });

  await server.money.setBehaviour(payer.phone, 'normal');
  await server.settle();
  expect(await server.movementsOf(payer)).toEqual([
    'collect 5000 paid',
    'collect 5000 paid',
    'payout 5000 paid',
  ]);
  expect(await server.movementsOf(payee)).toEqual(['payout 5000 paid']);
});

test('a call that may not have gone out is repeated with the same reference', async () => {
  const { request } = await owedShare();
  const collect = vi.spyOn(gateway, 'collect').mockRejectedValueOnce(new Error('Timed out'));
  const { reference } = await request();
  await server.settle();
  expect(collect.mock.calls.map(([call]) => call.reference)).toEqual([reference, reference]);
  await server.settle();
});

test("a callback that isn't the provider's changes nothing", async () => {
  const { request, read } = await owedShare('waiting');
  const body = JSON.stringify({
    reference: (await request()).reference,
    outcome: { state: 'paid' },
  });
  expect((await fetch(`${server.url}/payments/callback`, { method: 'POST', body })).status).toBe(
    401,
  );
  expect(await read()).toMatchObject({ status: 'requested' });
});

test('a refused payout is replaced, and the payee is told that their wallet is the cause', async () => {
  const { request, read, payee } = await owedShare();
  vi.spyOn(gateway, 'payOut').mockResolvedValueOnce({ state: 'failed', reason: 'no_wallet' });
  await request().then(server.settle);
  expect(await read(payee)).toMatchObject({ status: 'paid', payout: 'on_its_way' });
  expect((await payee.call(activityRoutes.list, {})).items[0].detail).toContain(
    'no mobile money wallet',
  );
  await server.advance(2 * MINUTE);
  expect(await server.movementsOf(payee)).toEqual(['payout 5000 paid']);
});

test('an expired payout is never replaced', async () => {
  const { request } = await owedShare();
  const payOut = vi
    .spyOn(gateway, 'payOut')
    .mockResolvedValue({ state: 'failed', reason: 'expired' });
  await request().then(server.settle);
  await server.advance(48 * HOUR);
  expect(payOut).toHaveBeenCalledOnce();
});

test('a reversal stops an unsent payout and reopens the share', async () => {
  const { request, read, payee } = await owedShare();
  vi.spyOn(gateway, 'payOut').mockResolvedValueOnce({
    state: 'failed',
    reason: 'insufficient_funds',
  });
  const { reference } = await request();
  await server.settle();
  await report(reference, { state: 'reversed' });
  await report(reference, { state: 'paid' });
  await server.advance(HOUR);
  expect(await read()).toMatchObject({ status: 'pending' });
  expect(await server.movementsOf(payee)).toEqual([]);
});

test('a wrong amount is returned, and the share can be retried', async () => {
  const { request, read, payer } = await owedShare('waiting');
  await report((await request()).reference, { state: 'paid', amountMwk: 500 });
  expect(await read()).toMatchObject({ status: 'failed', actions: ['pay'] });
  expect((await server.movementsOf(payer)).at(-1)).toBe('payout 500 paid');
});
