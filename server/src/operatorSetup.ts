import { pathToFileURL } from 'node:url';
import { readSettings } from './config';
import type { Dependencies } from './services';

type Gateways = Pick<Dependencies, 'sms' | 'mobileMoney'>;

const OPERATIONS = {
  sms: ['send'],
  mobileMoney: ['collect', 'payOut', 'check', 'readCallback'],
};

async function loadGateways(path: string): Promise<Gateways> {
  const exported = (await import(pathToFileURL(path).href)) as Gateways &
    Record<string, Record<string, unknown> | undefined>;
  const missing = Object.entries(OPERATIONS).flatMap(([gateway, operations]) =>
    operations
      .filter((operation) => typeof exported[gateway]?.[operation] !== 'function')
      .map((operation) => `${gateway}.${operation}`),
  );
  if (missing.length > 0) throw new Error(`GATEWAYS_MODULE: doesn't export ${missing.join(', ')}`);
  return { sms: exported.sms, mobileMoney: exported.mobileMoney };
}

/** The operator's settings and adapters, with the real clock. */
export async function readOperatorSetup(): Promise<Dependencies> {
  const { config, gatewaysModule } = readSettings(process.env);
  return { config, clock: { now: () => new Date() }, ...(await loadGateways(gatewaysModule)) };
}

export function exitWith(error: unknown): never {
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
  for (const cause of causes) console.error(cause instanceof Error ? cause.message : cause);
  process.exit(1);
}
