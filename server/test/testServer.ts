import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { clubRoutes } from '@bwalo/core/api/clubs';
import { matchRoutes } from '@bwalo/core/api/matches';
import type { Request } from '@bwalo/core/api/route';
import { DAY, later, SECOND } from '@bwalo/core/rules/time';
import getPort from 'get-port';
import { type Account, createClient, type Profile, signUp } from '../../dev/server/client';
import { createScratchDatabase } from '../../dev/server/database';
import { lineup } from '../../dev/server/demo/matches';
import { startDevServer } from '../../dev/server/devServer';

const FOUR_NAMES = ['Thoko Banda', 'Kondwani Mhango', 'Chisomo Phiri', 'Mphatso Kalua'];

/** The dev server on a new database, with short ways to set a scene. */
export async function startTestServer() {
  const database = await createScratchDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'bwalo-media-'));
  const server = await startDevServer({
    databaseUrl: database.url,
    mediaDir,
    port: await getPort(),
  });

  const cleanUp = () => Promise.all([database.drop(), rm(mediaDir, { recursive: true })]);

  let numbersUsed = 0;
  const newPhone = () => `+265995${String(++numbersUsed).padStart(6, '0')}`;
  const newPlayer = (profile: Partial<Profile> = {}) =>
    signUp(server, { name: 'Test Player', phone: newPhone(), ...profile });
  const newClub = (by: Account, name = 'Area 43 Padel') =>
    by.call(clubRoutes.add, { name, city: 'Lilongwe' });

  return {
    ...server,
    anonymous: createClient(server.url),
    newPhone,
    newPlayer,
    newClub,
    newFour: () =>
      Promise.all(FOUR_NAMES.map((name) => newPlayer({ name }))) as Promise<
        [Account, Account, Account, Account]
      >,
    /** Tomorrow's MWK 20,000 match. `others` is a partner, then opponents: accounts or guests. */
    newMatch: async (
      organiser: Account,
      others: Parameters<typeof lineup>[0],
      details: Partial<Request<typeof matchRoutes.create>> = {},
    ) =>
      organiser.call(matchRoutes.create, {
        clubId: (await newClub(organiser)).id,
        start: later(server.clock.now(), DAY).toISOString(),
        durationMin: 90,
        costMwk: 20_000,
        players: lineup(others),
        ...details,
      }),
    /** Lets open prompts end and their payouts go. */
    settle: () => server.advance(5 * SECOND),
    /** The stand-in's own record for one wallet, as "collect 5000 paid". */
    movementsOf: async ({ phone }: { phone: string }) =>
      (await server.money.record())
        .filter((movement) => movement.phone === phone)
        .map(({ kind, amountMwk, state }) => `${kind} ${amountMwk} ${state}`),
    stopServing: server.stop,
    cleanUp,
    stop: () => server.stop().then(cleanUp),
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
