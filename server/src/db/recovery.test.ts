import { matchRoutes } from '@bwalo/core/api/matches';
import { DAY, later } from '@bwalo/core/rules/time';
import { expect, test, vi } from 'vitest';
import { server } from '#test/serverPerFile';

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
