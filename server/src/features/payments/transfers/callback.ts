import express, { type Request, type Response, type Router } from 'express';
import type { Services } from '../../../runtime/context';
import { Refusal } from '../../../runtime/refusal';
import { applyOutcome } from './applyOutcome';

export function serveCallbacks(router: Router, services: Services): void {
  const readRaw = express.raw({ type: () => true, limit: '100kb' });
  router.post(
    '/payments/callback',
    readRaw,
    services.finishBeforeStop(async (request: Request, response: Response) => {
      const body = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
      const { reference, outcome } = await services.mobileMoney
        .readCallback({ headers: request.headers, body })
        .catch(() => {
          throw new Refusal('unauthorized', "This callback isn't from the provider.");
        });
      await applyOutcome(services, reference, outcome);
      response.json({});
    }),
  );
}
