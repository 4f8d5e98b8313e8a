import { fork } from 'node:child_process';
import { once } from 'node:events';
import getPort from 'get-port';
import { onTestFinished } from 'vitest';
import { createClient } from '../../dev/server/client';

/** The dev server as a process of its own, on a database that another may be using too. */
export async function startServerProcess(databaseUrl: string) {
  const port = await getPort();
  const entry = new URL('serverProcessEntry.ts', import.meta.url);
  const child = fork(entry, [databaseUrl, String(port)], { execArgv: ['--import=tsx'] });
  const exited = once(child, 'exit');
  const kill = async () => {
    child.kill('SIGKILL');
    await exited;
  };
  onTestFinished(kill);
  await once(child, 'message');

  const url = `http://127.0.0.1:${port}`;
  return { url, kill, as: ({ tokens }) => createClient(url, tokens.accessToken) };
}
