import type { ErrorBody } from '@bwalo/core/api/errors';
import { meRoutes } from '@bwalo/core/api/me';
import { type Output, type Request, type Route, toHttp } from '@bwalo/core/api/route';
import { sendCode } from '@bwalo/server/features/auth/codes';
import { verify } from '@bwalo/server/features/auth/signIn';
import { inTransaction } from '@bwalo/server/runtime/context';
import axios from 'axios';
import type { DevServer } from './devServer';

/**
 * Calls the API as the app does. A refusal is thrown with its status, code and fields, and an
 * answer that doesn't fit the route's declaration is thrown too.
 */
export const createClient =
  (baseURL: string, accessToken?: string) =>
  async <R extends Route>(route: R, input: Request<R>, idempotencyKey?: string) => {
    const { status, data } = await axios.request<unknown>({
      ...toHttp(route, input),
      baseURL,
      proxy: false,
      validateStatus: null,
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        'Idempotency-Key': idempotencyKey,
      },
    });
    if (status !== 200)
      throw Object.assign(new Error((data as ErrorBody).message), data, { status });
    route.output.parse(data);
    return data as Output<R>;
  };

export type Profile = Partial<Request<typeof meRoutes.saveProfile>> & {
  name: string;
  phone: string;
};

/** Signs a number in and sets up its profile. */
export async function signUp(server: DevServer, { phone, ...profile }: Profile) {
  // Through the services, so that many sign-ups don't use up this address's allowance.
  await inTransaction(server.services, (tx) => sendCode(tx, phone, null));
  const texts = await server.sms.sent(phone);
  const code = texts.flatMap(({ text }) => /^\d{6}/.exec(text) ?? [])[0] ?? '';
  const tokens = await inTransaction(server.services, (tx) => verify(tx, { phone, code }));
  const call = createClient(server.url, tokens.accessToken);
  const { id, name } = await call(meRoutes.saveProfile, {
    birthYear: 1994,
    gender: 'female',
    city: 'Lilongwe',
    side: 'both',
    level: 3,
    ...profile,
  });
  return { id, name, phone, tokens, call };
}
export type Account = Awaited<ReturnType<typeof signUp>>;
