import { Command } from 'commander';
import { features } from './features';
import { type Dependencies, openServices } from './services';

/** Runs one of the operator's commands. The database is opened only if the command needs it. */
export async function runOps(args: string[], setUp: () => Promise<Dependencies>): Promise<void> {
  let opened: Awaited<ReturnType<typeof openServices>> | undefined;
  const services = async () => (opened ??= await openServices(await setUp())).services;

  const program = new Command('ops').description("The operator's commands for Bwalo");
  for (const feature of features) feature.commands?.(program, services);
  try {
    await program.parseAsync(args, { from: 'user' });
  } finally {
    await opened?.close();
  }
}
