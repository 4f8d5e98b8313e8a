import { randomBytes } from 'node:crypto';
import type { Config } from '@bwalo/server/config';
import { createMovableClock } from './clock';
import { createMobileMoneyStandIn } from './mobileMoney';
import { createSmsStandIn } from './sms';
import { keptSetting, openStandInStore } from './store';

export interface DevOptions extends Partial<Config> {
  databaseUrl: string;
  port: number;
  onText?: Parameters<typeof createSmsStandIn>[1];
}

/** Everything that an operator would supply, made up for this machine. */
export async function openStandIns({ onText, ...overrides }: DevOptions) {
  const store = await openStandInStore(overrides.databaseUrl);
  const tokenSecret = await keptSetting(store, 'tokenSecret', randomBytes(32).toString('hex'));
  const config: Config = {
    tokenSecret,
    host: '127.0.0.1',
    publicUrl: `http://127.0.0.1:${overrides.port}`,
    mediaDir: '.data/dev-media',
    trustedProxies: 0,
    logLevel: 'error',
    ...overrides,
  };
  const clock = await createMovableClock(store);
  const sms = createSmsStandIn(store, onText);
  const money = createMobileMoneyStandIn(store, clock, tokenSecret);
  return { config, clock, sms, money, mobileMoney: money.gateway, store };
}
