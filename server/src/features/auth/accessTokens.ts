import { webcrypto } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Config } from '../../config';

type Secret = Pick<Config, 'tokenSecret'>;

const signingKeys = new LRUCache<string, Promise<webcrypto.CryptoKey>>({
  max: 10,
  memoMethod: (secret) =>
    webcrypto.subtle.importKey(
      'raw',
      Buffer.from(secret),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    ),
});

// Checking a signature costs more than most queries, and a phone sends one token for 15 minutes.
const checked = new LRUCache<string, { sub?: string; exp?: number }>({ max: 20_000 });

export const signAccessToken = async ({ tokenSecret }: Secret, userId: string): Promise<string> =>
  new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setIssuedAt()
    .setExpirationTime('15m')
    .sign(await signingKeys.memo(tokenSecret));

/** The id of the player that a genuine, unexpired token was given to. */
export async function readAccessToken({ tokenSecret }: Secret, token: string) {
  const cacheKey = `${token} ${tokenSecret}`;
  let claims = checked.get(cacheKey);
  if (!claims) {
    const key = await signingKeys.memo(tokenSecret);
    claims = (await jwtVerify(token, key, { algorithms: ['HS256'] }).catch(() => null))?.payload;
    checked.set(cacheKey, claims);
  }
  return claims?.exp && claims.exp * 1000 > Date.now() ? claims.sub : undefined;
}
