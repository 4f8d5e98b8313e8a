import type { RequestHandler } from 'express';
import {
  type Ctx,
  inTransaction,
  readContext,
  type Services,
  type Viewer,
} from '../runtime/context';
import { Refusal } from '../runtime/refusal';
import type { Endpoint } from './endpoint';
import type { FloodLimits } from './floodLimit';
import { answerOnce } from './idempotency';
import { sendJson } from './sendJson';

/** What stands between a caller and the features, over HTTP and sockets alike. */
export interface Gate extends FloodLimits {
  identify: (accessToken: string) => Promise<Viewer>;
}

export function serveEndpoint(
  services: Services,
  gate: Gate,
  { route, serve, readBody }: Endpoint,
): RequestHandler {
  async function admit(authorization = '', address = ''): Promise<Viewer | undefined> {
    if (route.access === 'public') {
      // Refresh tokens can't be guessed, and a whole network's phones refresh from one address.
      if ('phone' in route.input.shape) await gate.countSignIn(address);
      return undefined;
    }
    const me = await gate.identify(authorization.replace(/^Bearer /i, ''));
    await gate.countPlayer(me.id);
    if (route.access === 'player' && !me.city) {
      throw new Refusal('profile_required', 'Set up your profile first.');
    }
    return me;
  }

  return services.finishBeforeStop(async (request, response) => {
    const me = await admit(request.headers.authorization, request.ip);
    const isRead = route.method === 'get';
    const sent: unknown = isRead
      ? request.query
      : ((await readBody?.(request, response, services)) ?? request.body);
    if (Array.isArray(sent)) throw new Refusal('bad_input', 'The body must be a JSON object.');
    const input = route.input.parse(Object.assign({}, sent, request.params));
    const answerIn = (context: Ctx) => serve(Object.assign(context, { me }), input);

    const key = request.get('Idempotency-Key');
    const keyed = me && key && { userId: me.id, key, request: [route.method, route.path, input] };
    const write = () =>
      keyed ? answerOnce(services, keyed, answerIn) : inTransaction(services, answerIn);
    const answer = await (isRead ? answerIn(readContext(services)) : write());
    response
      .setHeader('Cache-Control', isRead ? 'private, no-cache' : 'no-store')
      .setHeader('Server-Time', services.clock.now().getTime());
    sendJson(request, response, answer);
  });
}
