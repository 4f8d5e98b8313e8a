import type { Input, Output, Route } from '@bwalo/core/api/route';
import type { Request, Response } from 'express';
import type { JsonText } from '../db/page';
import type { Ctx, Services, Tx, Viewer } from '../runtime/context';

/** A read gets the pool, a write gets its own transaction, and only signed-in routes get `me`. */
type ContextOf<R extends Route> = (R['method'] extends 'get' ? Ctx : Tx) &
  (R['access'] extends 'public' ? unknown : { me: Viewer });

interface EndpointOptions {
  /** Reads a body that isn't JSON, after sign-in is checked and before the transaction starts. */
  readBody?: (request: Request, response: Response, services: Services) => Promise<object>;
}

export interface Endpoint extends EndpointOptions {
  route: Route;
  serve: (context: Ctx, input: unknown) => Promise<string>;
}

/** Binds a declared route to the one service function that answers it. */
export function endpoint<R extends Route>(
  route: R,
  service: (
    context: ContextOf<R>,
    input: Input<R>,
  ) => Promise<Output<R> extends Record<string, never> ? void : Output<R> | JsonText<Output<R>>>,
  options?: EndpointOptions,
): Endpoint {
  return {
    ...options,
    route,
    serve: async (context, input) => {
      const answer = await service(context as ContextOf<R>, input as Input<R>);
      return typeof answer === 'string' ? answer : JSON.stringify(answer ?? {});
    },
  };
}
