import { matchRoutes } from '@bwalo/core/api/matches';
import { meRoutes } from '@bwalo/core/api/me';
import { DAY, later } from '@bwalo/core/rules/time';
import { expect, test, vi } from 'vitest';
import { server } from '#test/serverPerFile';

async function matchInput(player) {
  const start = later(server.clock.now(), DAY).toISOString();
  return {
    clubId: (await server.newClub(player)).id,
    start,
    durationMin: 60,
    costMwk: 0,
    players: [],
  };
}

test('a repeated key gives the first answer and does nothing, even at the same moment', async () => {
  const [player, other] = await server.newFour();
  const input = await matchInput(player);
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => player.call(matchRoutes.create, input, 'key')),
  );
  expect(answers).toEqual(Array(8).fill(answers[0]));
  expect((await player.call(matchRoutes.list, {})).items).toHaveLength(1);

  await expect(
    player.call(matchRoutes.create, { ...input, costMwk: 100 }, 'key'),
  ).rejects.toMatchObject({ status: 409 });
  expect((await other.call(matchRoutes.create, input, 'key')).id).not.toBe(answers[0].id);
});

test('a key does not hide that a code was never sent', async () => {
  const player = await server.newPlayer();
  vi.spyOn(server.services.log, 'error').mockReturnValueOnce();
  vi.spyOn(server.services.sms, 'send').mockRejectedValueOnce(new Error('No credit'));
  await expect(
    player.call(meRoutes.sendWalletCode, { phone: server.newPhone() }, 'key'),
  ).rejects.toThrow("couldn't send");
});

test.each([
  ['/matches?cursor=&limit=', 200],
  ['/matches?limit=101', 400],
  ['/matches?limit=0', 400],
  ['/rankings?ageBand=50+', 200],
])('%s gets %i', async (path, status) => {
  const { tokens } = await server.newPlayer();
  const headers = { authorization: `Bearer ${tokens.accessToken}` };
  expect((await fetch(server.url + path, { headers })).status).toBe(status);
});

test.each([
  ['{"phone":', 400],
  ['[]', 400],
  [JSON.stringify({ phone: 'x'.repeat(110_000) }), 413],
])('an unreadable body gets the one error shape (%#)', async (body, status) => {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(`${server.url}/auth/otp`, { method: 'POST', headers, body });
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ code: expect.any(String), message: expect.any(String) });
});

test('one player gets 600 requests a minute', async () => {
  const player = await server.newPlayer();
  for (let made = 1; made < 600; made++) await player.call(meRoutes.get, {});
  await expect(player.call(meRoutes.get, {})).rejects.toThrow('600 requests');
});

test('the OpenAPI document follows from the route declarations', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(paths['/matches'].post.requestBody.content['application/json'].schema.required).toContain(
    'costMwk',
  );
  expect(paths['/shares/{id}'].get.parameters).toMatchObject([{ in: 'path', name: 'id' }]);
});

test('the migrations make exactly the schema that the entities describe', async () => {
  // TypeORM's schema reader sends queries side by side on one client, which pg warns of.
  vi.spyOn(process, 'emitWarning').mockReturnValueOnce();
  const { upQueries } = await server.services.dataSource.driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});
