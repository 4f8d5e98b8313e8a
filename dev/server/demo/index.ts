import { activityRoutes } from '@bwalo/core/api/activity';
import { HOUR, later } from '@bwalo/core/rules/time';
import { User } from '@bwalo/server/features/players/entities';
import getPort from 'get-port';
import { type DevServer, startDevServer } from '../devServer';
import { keptSetting } from '../standIns/store';
import { addBookings } from './bookings';
import { addChats } from './chats';
import { addListings } from './listings';
import { addMatches } from './matches';
import { addOpenGames } from './openGames';
import { addPosts } from './posts';
import { addResults } from './results';
import { addTournaments } from './tournaments';
import { createWorld, type DemoWorld } from './world';

const FEATURES = [
  addResults,
  addMatches,
  addPosts,
  addChats,
  addBookings,
  addOpenGames,
  addTournaments,
  addListings,
];

/** Fills an empty database by using the API as players would. */
export async function addDemoData(server: DevServer): Promise<DemoWorld> {
  const world = await createWorld(server);
  for (const add of FEATURES) await add(world);
  await server.runDueWork();
  const upTo = later(server.clock.now(), -HOUR).toISOString();
  for (const { call } of Object.values(world.people)) await call(activityRoutes.markRead, { upTo });
  return world;
}

/** On a server of its own, so that nobody meets the data half made. */
export async function addDemoDataOnce(settings: { databaseUrl: string; publicUrl: string }) {
  const server = await startDevServer({ ...settings, port: await getPort() });
  const { dataSource } = server.services;
  const initial = (await dataSource.manager.exists(User)) ? 'done' : 'wanted';
  if ((await keptSetting(server.store, 'demoData', initial)) === 'wanted') {
    console.log('Adding made-up demo data…');
    // Anything here was left by an earlier try that was interrupted.
    const tables = dataSource.entityMetadatas.map(({ tableName }) => tableName);
    await server.store.query(`TRUNCATE ${tables.join()}, dev.money, dev.sms, dev.wallets`);
    await addDemoData(server);
    await server.store.query("UPDATE dev.settings SET value = 'done' WHERE name = 'demoData'");
  }
  await server.stop();
}
