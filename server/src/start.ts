import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SECOND } from '@bwalo/core/rules/time';
import type { RequestHandler } from 'express';
import pTimeout from 'p-timeout';
import { features } from './features';
import { identify } from './features/auth/identify';
import { createApp } from './http/app';
import { createFloodLimits } from './http/floodLimit';
import { acceptSockets } from './http/sockets';
import { createDueWork } from './runtime/dueWork';
import { type Dependencies, openServices } from './services';

const SHUTDOWN_GRACE = 5 * SECOND;

interface ServerOptions extends Dependencies {
  /** Sees each request before the API does. */
  middleware?: RequestHandler;
}

export async function startServer({ middleware, ...dependencies }: ServerOptions) {
  const { services, underWay, close } = await openServices(dependencies);
  const { config, io, dataSource } = services;

  const jobs = new Map(features.flatMap((feature) => Object.entries(feature.dueJobs ?? {})));
  const dueWork = createDueWork(services, jobs);
  services.wake = dueWork.wake;

  const gate = {
    ...createFloodLimits(dataSource),
    identify: (accessToken: string) => identify(services, accessToken),
  };
  const server = createServer(createApp(services, gate, features, middleware));
  io.attach(server);
  acceptSockets(services, gate, features);
  await once(server.listen(config.port, config.host), 'listening');
  const timer = setInterval(dueWork.wakeAll, SECOND);

  return {
    services,
    port: (server.address() as AddressInfo).port,
    /** Does all that has fallen due, and all that follows from it at once. */
    runDueWork: (): Promise<void> => {
      dueWork.wakeAll();
      return dueWork.idle();
    },
    stop: async (): Promise<void> => {
      clearInterval(timer);
      const cutOff = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE);
      await Promise.all([io.close(), dueWork.stop()]);
      clearTimeout(cutOff);
      await pTimeout(underWay.idle(), { milliseconds: SHUTDOWN_GRACE, message: false });
      await close();
    },
  };
}
