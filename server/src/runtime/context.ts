import type { ClientEvents, ServerEvents } from '@bwalo/core/api/live';
import type { City } from '@bwalo/core/rules/cities';
import type { Logger } from 'pino';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { DataSource, EntityManager } from 'typeorm';
import type { Config } from '../config';
import { isDeadlock } from '../db/errors';
import type { MobileMoneyGateway } from '../gateways/mobileMoney';
import type { SmsGateway } from '../gateways/sms';
import { Refusal } from './refusal';
import type { UnderWay } from './underWay';

export interface Clock {
  now(): Date;
}

/** The signed-in player, as read at the start of the request. */
export interface Viewer {
  id: string;
  name: string;
  phone: string;
  wallet: string;
  rating: number;
  city: City | null;
}

export type LiveServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, { me: Viewer }>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, { me: Viewer }>;

/** Handles one batch of rows that have fallen due, and says whether there may be more. */
export type DueJob = (services: Services) => Promise<boolean>;

export interface Services {
  config: Config;
  clock: Clock;
  sms: SmsGateway;
  mobileMoney: MobileMoneyGateway;
  dataSource: DataSource;
  log: Logger;
  io: LiveServer;
  /** Starts the due job of this name now, without waiting for it or for the timer. */
  wake: (job: string) => void;
  /** Wraps a handler, so that a server that is stopping keeps the database open for it. */
  finishBeforeStop: UnderWay['track'];
}

export interface Ctx extends Services {
  db: EntityManager;
  now: Date;
}

export interface Tx extends Ctx {
  afterCommit: (action: () => unknown) => void;
}

export type PlayerCtx = Ctx & { me: Viewer };
export type PlayerTx = Tx & { me: Viewer };

export const readContext = (services: Services): Ctx => ({
  ...services,
  db: services.dataSource.manager,
  now: services.clock.now(),
});

const MAX_TRIES = 3;

// Deleting an account locks across every feature, so no one order of locks rules deadlocks out.
async function commit<T>(services: Services, work: (tx: Tx) => Promise<T>) {
  for (let tries = 1; ; tries++) {
    const actions: (() => unknown)[] = [];
    const afterCommit = (action: () => unknown) => void actions.push(action);
    try {
      const result = await services.dataSource.transaction((db) =>
        work({ ...services, db, now: services.clock.now(), afterCommit }).catch(
          (error: unknown) => {
            if (error instanceof Refusal && error.keepsChanges) return error;
            throw error;
          },
        ),
      );
      return { result, actions };
    } catch (error) {
      if (tries === MAX_TRIES || !isDeadlock(error)) throw error;
    }
  }
}

/** Work that loses a deadlock runs again, so all that is outside the database goes in `afterCommit`. */
export async function inTransaction<T>(services: Services, work: (tx: Tx) => Promise<T>) {
  const { result, actions } = await commit(services, work);
  for (const action of actions) await action();
  if (result instanceof Refusal) throw result;
  return result;
}
