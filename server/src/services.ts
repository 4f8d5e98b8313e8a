import type { Config } from './config';
import { createDataSource, migrate } from './db/dataSource';
import { features } from './features';
import type { MobileMoneyGateway } from './gateways/mobileMoney';
import type { SmsGateway } from './gateways/sms';
import { createLiveServer } from './http/sockets';
import type { Clock, Services } from './runtime/context';
import { createLog } from './runtime/log';
import { createUnderWay } from './runtime/underWay';

export interface Dependencies {
  config: Config;
  sms: SmsGateway;
  mobileMoney: MobileMoneyGateway;
  clock: Clock;
}

/** Connects, migrates and wires the features' hooks. Nothing listens, and no due work runs. */
export async function openServices({ config, sms, mobileMoney, clock }: Dependencies) {
  const log = createLog(config.logLevel);
  const dataSource = await createDataSource(config.databaseUrl, features).initialize();
  const { io, pool } = createLiveServer(config.databaseUrl, log);
  await migrate(dataSource);

  const wake = () => undefined;
  const underWay = createUnderWay();
  const services: Services = {
    config,
    sms,
    mobileMoney,
    clock,
    log,
    dataSource,
    io,
    wake,
    finishBeforeStop: underWay.track,
  };
  for (const wire of features.flatMap((feature) => feature.listeners ?? [])) wire(services);

  async function close() {
    await io.of('/').adapter.close();
    await Promise.all([pool.end(), dataSource.destroy()]);
  }
  return { services, underWay, close };
}
