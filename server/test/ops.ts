import { Console } from 'node:console';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { vi } from 'vitest';
import { runOps } from '../src/opsProgram';
import { server } from './serverPerFile';

/** Runs an operator's command against this file's database, and gives what it printed. */
export async function ops(...args: string[]): Promise<string> {
  const printed = new PassThrough();
  vi.stubGlobal('console', new Console(printed));
  await runOps(args, async () => server.services).finally(() => vi.unstubAllGlobals());
  return text(printed.end());
}
