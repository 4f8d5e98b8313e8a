import { startServer } from '@bwalo/server/start';
import { Router } from 'express';
import { type DevOptions, openStandIns } from './standIns';

const CALLBACK_INTERVAL_MS = 200;

/** The real server, with the stand-ins handed in. */
export async function startDevServer(options: DevOptions) {
  const standIns = await openStandIns(options);
  const { clock, sms, money, store } = standIns;
  /** Routes added here come before the API's. */
  const router = Router();
  const server = await startServer({ ...standIns, middleware: router });
  const url = `http://127.0.0.1:${server.port}`;

  let callbacks = Promise.resolve();
  const sendCallbacks = () =>
    (callbacks = callbacks
      .then(() => money.sendCallbacks(`${url}/payments/callback`))
      .catch((err: unknown) =>
        server.services.log.warn({ err }, 'The stand-in sent no callbacks'),
      ));
  const timer = setInterval(() => void sendCallbacks(), CALLBACK_INTERVAL_MS);

  return {
    ...server,
    url,
    router,
    clock,
    sms,
    money,
    store,
    /** Moves the clock, and does the work that falls due. */
    advance: async (ms: number): Promise<void> => {
      await server.runDueWork();
      await clock.advance(ms);
      await sendCallbacks();
      await server.runDueWork();
    },
    stop: async (): Promise<void> => {
      clearInterval(timer);
      await callbacks;
      await server.stop();
      await store.end();
    },
  };
}
export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
