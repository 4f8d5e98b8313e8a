import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createScratchDatabase } from '../../dev/server/database';

/** The phone tests talk to the real dev server, with its demo data, on a database of their own. */
export default async function startServer() {
  const database = await createScratchDatabase();
  const probe = createServer().listen(0);
  const { port } = probe.address();
  await once(probe.close(), 'close');

  const server = spawn(process.execPath, ['--import=tsx', 'dev/server/main.ts'], {
    env: { ...process.env, DATABASE_URL: database.url, PORT: port },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await new Promise((resolve, reject) => {
    server.stdout.on('data', (printed) => printed.includes('Dev console') && resolve());
    server.on('exit', () => reject(new Error('The dev server stopped')));
  });
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${port}` });
  globalThis.stopServer = async () => {
    server.kill();
    await once(server, 'exit');
    await database.drop();
  };
}
