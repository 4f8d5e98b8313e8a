import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { matchRoutes } from '@bwalo/core/api/matches';
import { DAY, later } from '@bwalo/core/rules/time';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { server } from '#test/serverPerFile';
import { startTestServer } from '#test/testServer';
import { inTransaction } from '../runtime/context';
import { lock } from './query';

const untilAnswered = (call) => vi.waitFor(call, { timeout: 30_000, interval: 20 });

const cutConnections = () =>
  untilAnswered(() =>
    server.store.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                        WHERE datname = current_database() AND pid <> pg_backend_pid() AND usename = current_user`),
  );

test('with its connections cut under load, the server recovers and loses nothing that it acknowledged', async () => {
  const logged = vi.spyOn(server.services.log, 'error').mockReturnValue();
  const pairs = await Promise.all(
    Array.from({ length: 8 }, () => Promise.all([server.newPlayer(), server.newPlayer()])),
  );
  const { id: clubId } = await server.newClub(pairs[0][0]);
  const start = later(server.clock.now(), 9 * DAY).toISOString();

  const acknowledged = [];
  await Promise.all(
    pairs.map(async ([organiser, payer]) => {
      const input = {
        clubId,
        start,
        durationMin: 60,
        costMwk: 1000,
        players: [{ userId: payer.id, team: 'B' }],
      };
      for (let turn = 0; turn < 3; turn++) {
        const { id } = await untilAnswered(() =>
          organiser.call(matchRoutes.create, input, `match ${turn}`),
        );
        const cut = acknowledged.push(id) % 6 === 3 && cutConnections();
        await Promise.all([
          cut,
          untilAnswered(() => organiser.call(matchRoutes.requestPayment, { id }, `ask ${turn}`)),
        ]);
      }
    }),
  );
  expect(logged).toHaveBeenCalled();

  for (let round = 0; round < 3; round++) await untilAnswered(() => server.advance(60_000));
  const { rows } = await server.store.query(
    "SELECT subject_id, payout FROM shares WHERE debtor = '1' ORDER BY 1",
  );
  expect(rows).toEqual(acknowledged.sort().map((id) => ({ subject_id: id, payout: 'in_wallet' })));
  expect(await server.money.record()).toHaveLength(2 * acknowledged.length);
});

test('the loser of a deadlock runs again, and acts once after its commit', async () => {
  const held = new Set();
  const done = [];
  const lockBoth = (first, second) =>
    inTransaction(server.services, async (tx) => {
      tx.afterCommit(() => done.push(first));
      await lock(tx, first);
      await vi.waitUntil(() => held.add(first).size === 2, { timeout: 20_000 });
      await lock(tx, second);
    });
  await Promise.all([lockBoth('a', 'b'), lockBoth('b', 'a')]);
  expect(done.sort()).toEqual(['a', 'b']);
});

test('a stopping server finishes a request whose client has gone', async () => {
  const stopping = await startTestServer();
  const organiser = await stopping.newPlayer();
  const { id } = await stopping.newMatch(organiser, []);
  const holder = new pg.Client(stopping.services.config.databaseUrl);
  await holder.connect();
  await holder.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [id]);

  const headers = { authorization: `Bearer ${organiser.tokens.accessToken}` };
  const cancelling = request(`${stopping.url}/matches/${id}/cancel`, { method: 'POST', headers });
  cancelling.on('error', () => undefined).end();
  const waiters =
    'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
  await vi.waitUntil(async () => (await holder.query(waiters)).rowCount, { timeout: 20_000 });
  cancelling.destroy();
  const stopped = stopping.stopServing();
  await Promise.race([stopped, setTimeout(300)]);
  await holder.query('SELECT pg_advisory_unlock_all()');
  await stopped;

  expect((await holder.query('SELECT status FROM matches')).rows).toEqual([
    { status: 'cancelled' },
  ]);
  await holder.end();
  await stopping.cleanUp();
});
