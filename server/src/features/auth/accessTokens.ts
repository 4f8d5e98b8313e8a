import { MINUTE } from '@bwalo/core/rules/time';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Config } from '../../config';

type Secret = Pick<Config, 'tokenSecret'>;

export const signAccessToken = ({ tokenSecret: key }: Secret, sub: string): string =>
  createSigner({ key, sub, algorithm: 'HS256', expiresIn: 15 * MINUTE })({});

const verifiers = new Map<string, (token: string) => { sub: string }>();

/** The id of the player that a genuine, unexpired token was given to. */
export function readAccessToken({ tokenSecret: key }: Secret, token: string): string | undefined {
  if (!verifiers.has(key)) verifiers.set(key, createVerifier({ key, algorithms: ['HS256'] }));
  try {
    return verifiers.get(key)?.(token).sub;
  } catch {
    return undefined;
  }
}
