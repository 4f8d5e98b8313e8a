import { paymentRoutes } from '@bwalo/core/api/payments';
import { MINUTE } from '@bwalo/core/rules/time';
import { expect, test, vi } from 'vitest';
import { startServerProcess } from '#test/serverProcess';
import { startTestServer } from '#test/testServer';
import { startDevServer } from '../../../../../dev/server/devServer';
import { openStandIns } from '../../../../../dev/server/standIns';

test('a server killed with SIGKILL in mid-payment settles the share once after a restart', async () => {
  const before = await startTestServer();
  const options = { databaseUrl: before.services.config.databaseUrl, port: 0 };
  const [payee, payer] = await before.newFour();
  const { id } = (await before.newMatch(payee, [payer])).shares[1];
  await before.money.setBehaviour(payer.phone, 'waiting');
  await before.stopServing();

  const provider = await openStandIns(options);
  const doomed = await startServerProcess(options.databaseUrl);
  await doomed.as(payee)(paymentRoutes.request, { id });
  await vi.waitUntil(async () => (await provider.money.record()).length === 1, {
    interval: 1,
    timeout: 20_000,
  });
  await doomed.kill();
  await provider.money.setBehaviour(payer.phone, 'no_callback');

  const after = await startDevServer(options);
  await after.advance(MINUTE);
  const { rows } = await provider.store.query('SELECT status, payout FROM shares WHERE id = $1', [
    id,
  ]);
  expect(rows).toEqual([{ status: 'paid', payout: 'in_wallet' }]);
  expect(await provider.money.record()).toMatchObject([
    { kind: 'collect', phone: payer.phone, amountMwk: 10_000, state: 'paid' },
    { kind: 'payout', phone: payee.phone, amountMwk: 10_000, state: 'paid' },
  ]);
  await Promise.all([after.stop(), provider.store.end()]);
  await before.cleanUp();
});
