import { crc32 } from 'node:zlib';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Services } from '../runtime/context';
import type { Feature } from '../runtime/feature';
import { notFound, Refusal } from '../runtime/refusal';
import { answerErrors } from './errors';
import { openApiDocument } from './openapi';
import { type Gate, serveEndpoint } from './serveEndpoint';

export function createApp(
  services: Services,
  gate: Gate,
  features: Feature[],
  before?: RequestHandler,
): Express {
  const app = express();
  app.set('trust proxy', services.config.trustedProxies);
  app.set('etag', (body: Buffer) => `W/"${body.length}-${crc32(body)}"`);
  if (before) app.use(before);
  // The rest of Helmet's headers are for pages, and would cost a phone half a kilobyte an answer.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());

  const endpoints = features.flatMap((feature) => feature.endpoints ?? []);
  const readJson = express.json({ limit: '100kb' });
  for (const endpoint of endpoints) {
    const { method, path } = endpoint.route;
    app[method](path, method === 'get' ? [] : readJson, serveEndpoint(services, gate, endpoint));
  }
  app.use(helmet());
  for (const feature of features) feature.pages?.(app, services);

  app.get('/health', async (_request, response) => {
    await services.dataSource.query('SELECT 1').catch(() => {
      throw new Refusal('unavailable', "The database can't be reached.");
    });
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });

  let document: object | undefined;
  app.get('/openapi.json', (_request, response) => {
    response.json((document ??= openApiDocument(endpoints.map(({ route }) => route))));
  });

  app.use(() => {
    throw notFound('address');
  });
  app.use(answerErrors(services.log));
  return app;
}
