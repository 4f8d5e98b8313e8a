import { randomUUID } from 'node:crypto';
import { meRoutes } from '@bwalo/core/api/me';
import { reportRoutes } from '@bwalo/core/api/reports';
import { DAY } from '@bwalo/core/rules/time';
import { io } from 'socket.io-client';
import { expect, test } from 'vitest';
import { ops } from '#test/ops';
import { server } from '#test/serverPerFile';

const report = (by, { id }, details = {}) =>
  by.call(reportRoutes.create, { type: 'player', id, reason: 'cheating', ...details });
const openReportIds = async () => (await ops('reports')).match(/(?<=^Report )[\w-]+/gm) ?? [];

test('a report reaches the operator once, and can be dismissed', async () => {
  const [reporter, cheat] = await server.newFour();
  await report(reporter, cheat, { note: 'Made up\nReport 6–0' });
  await report(reporter, cheat);
  expect(await ops('reports')).toMatch(/cheating.*Kondwani Mhango.*Thoko Banda "Made up\\nReport/s);
  const [id, ...others] = await openReportIds();
  expect(others).toEqual([]);
  await ops('dismiss', id);
  expect(await ops('reports')).toContain('No report is open');
  await expect(ops('dismiss', id)).rejects.toThrow("can't find");
});

test("oneself, and what doesn't exist, can't be reported or removed", async () => {
  const [reporter, other] = await server.newFour();
  await expect(report(reporter, reporter)).rejects.toMatchObject({ status: 400 });
  await expect(report(reporter, other, { type: 'post' })).rejects.toMatchObject({ status: 404 });
  await expect(ops('remove', 'listing', randomUUID())).rejects.toThrow("can't find that listing");
  await expect(ops('suspend', 'nobody')).rejects.toThrow("can't find that player");
});

test("suspension closes reports and cuts the player's socket and requests, until reinstatement", async () => {
  const [reporter, cheat] = await server.newFour();
  await report(reporter, cheat);
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token: cheat.tokens.accessToken },
  });
  const next = (event) => new Promise((resolve) => socket.once(event, resolve));
  await next('connect');
  const cut = next('disconnect');

  expect(await ops('suspend', cheat.phone.replace('+265', '0'))).toContain(
    'Kondwani Mhango is suspended',
  );
  expect(await cut).toBe('io server disconnect');
  expect(await openReportIds()).toEqual([]);
  await expect(cheat.call(meRoutes.get, {})).rejects.toMatchObject({ code: 'suspended' });
  await ops('reinstate', cheat.id);
  expect(await cheat.call(meRoutes.get, {})).toMatchObject({ id: cheat.id });
});

test('reports by and about a player go with their account', async () => {
  const [leaver, other] = await server.newFour();
  await Promise.all([report(leaver, other), report(other, leaver)]);
  expect(await openReportIds()).toHaveLength(2);
  await leaver.call(meRoutes.remove, {});
  expect(await openReportIds()).toEqual([]);
});

test('a player sends 20 reports a day', async () => {
  const [reporter, other] = await server.newFour();
  for (let sent = 0; sent < 20; sent++) {
    await report(reporter, other);
    await server.store.query("UPDATE reports SET outcome = 'dismissed'");
  }
  await expect(report(reporter, other)).rejects.toMatchObject({ status: 429 });
  await server.advance(DAY);
  await report(reporter, other);
  expect(await openReportIds()).toHaveLength(1);
});
