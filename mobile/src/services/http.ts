import { authRoutes, type Tokens } from '@bwalo/core/api/auth';
import type { ErrorBody, ErrorCode } from '@bwalo/core/api/errors';
import { type Route, toHttp } from '@bwalo/core/api/route';
import { SECOND } from '@bwalo/core/rules/time';
import { type AxiosRequestConfig, create } from 'axios';
import type { Device } from './Device';
import { noteServerTime } from './serverClock';

export interface ApiError extends Omit<ErrorBody, 'code'> {
  code: ErrorCode | 'offline';
}
export type Answer<T = unknown> =
  { data: T; error?: undefined } | { data?: undefined; error: ApiError };

/** A route and its input, in a form that can be stored. */
export interface Call extends Pick<Route, 'method' | 'path'> {
  input: object;
  idempotencyKey?: string;
}

const NO_CONNECTION: ApiError = {
  code: 'offline',
  message: "Can't connect. Check your data or Wi-Fi, then try again.",
};

/** The request may or may not have been carried out, and the same one is worth sending again. */
export const isPassing = ({ code }: ApiError) =>
  ['offline', 'internal', 'unavailable'].includes(code);

interface HttpEvents {
  onReach: (isOnline: boolean) => void;
  onTokens: (tokens: Tokens | null) => void;
}

export function createHttp(baseURL: string, storage: Device['tokenStorage'], events: HttpEvents) {
  const client = create({ baseURL, timeout: 20 * SECOND, validateStatus: null });
  let tokens: Tokens | null = null;
  let refreshing: Promise<Answer> | undefined;

  async function keepTokens(next: Tokens | null): Promise<void> {
    tokens = next;
    await (next ? storage.write(JSON.stringify(next)) : storage.clear());
    events.onTokens(next);
  }

  async function attempt<T>(config: AxiosRequestConfig): Promise<Answer<T>> {
    const headers = { ...config.headers, Authorization: tokens && `Bearer ${tokens.accessToken}` };
    const response = await client.request<unknown>({ ...config, headers }).catch(() => null);
    const body = typeof response?.data === 'object' ? response.data : null;
    // A proxy's error page, or a network's "buy a bundle" page, isn't an answer from Bwalo.
    const isOurs = !!response && !!body && (response.status === 200 || 'code' in body);
    events.onReach(isOurs);
    if (!isOurs) return { error: NO_CONNECTION };
    noteServerTime(Number(response.headers['server-time']));
    return response.status === 200 ? { data: body as T } : { error: body as ErrorBody };
  }

  async function exchangeRefreshToken(): Promise<Answer> {
    const used = tokens;
    const answer = await attempt<Tokens>(
      toHttp(authRoutes.refresh, { refreshToken: used?.refreshToken }),
    );
    const isDecided = !answer.error || answer.error.code === 'unauthorized';
    if (isDecided && tokens === used) await keepTokens(answer.data ?? null);
    return answer;
  }

  const refresh = () =>
    (refreshing ??= exchangeRefreshToken().finally(() => (refreshing = undefined)));

  async function request<T>(config: AxiosRequestConfig): Promise<Answer<T>> {
    const used = tokens;
    const answer = await attempt<T>(config);
    if (answer.error?.code !== 'unauthorized' || !used || tokens?.playerId !== used.playerId)
      return answer;
    const { error } = tokens === used ? await refresh() : { error: undefined };
    return error ? { error } : attempt<T>(config);
  }

  return {
    baseURL,
    keepTokens,
    refresh,
    request,
    currentTokens: () => tokens,
    send: <T>({ input, idempotencyKey, ...route }: Call) =>
      request<T>({ ...toHttp(route, input), headers: { 'Idempotency-Key': idempotencyKey } }),
    restoreTokens: async () => {
      // Android can lose the key that the tokens were sealed with; the player then signs in again.
      const stored = await storage.read().catch(() => null);
      events.onTokens((tokens = stored ? (JSON.parse(stored) as Tokens) : null));
    },
  };
}
export type Http = ReturnType<typeof createHttp>;
