import { User } from '@bwalo/server/features/players/entities';
import getPort from 'get-port';
import { type DevServer, startDevServer } from '../devServer';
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
  return world;
}

/** On a server of its own, so that nobody meets the data half made. */
export async function addDemoDataOnce(settings: { databaseUrl: string; publicUrl: string }) {
  const server = await startDevServer({ ...settings, port: await getPort() });
  if (!(await server.services.dataSource.manager.exists(User))) {
    console.log('Adding made-up demo data…');
    await addDemoData(server);
  }
  await server.stop();
}
