import { afterAll } from 'vitest';
import { startTestServer } from './testServer';

export { shareOf } from '../../dev/server/demo/matches';

/** Vitest loads modules afresh for each test file, so each file gets a server of its own. */
export const server = await startTestServer();
afterAll(server.stop);
