import { randomBytes } from 'node:crypto';
import type { Tokens } from '@bwalo/core/api/auth';
import { MIN_LEVEL } from '@bwalo/core/rules/level';
import { DAY, HOUR, later } from '@bwalo/core/rules/time';
import { LessThan } from 'typeorm';
import { insertRows, newId, updateRow } from '../../db/query';
import type { DueJob, Tx } from '../../runtime/context';
import { User } from '../players/entities';
import { playerSignedOut, playerSignedUp } from '../players/hooks';
import { signAccessToken } from './accessTokens';
import { spendCode } from './codes';
import { OneTimeCode, SignIn } from './entities';
import { signedOut, suspended } from './identify';
import { keyedHash } from './keyedHash';

const REFRESH_TOKEN_LIFE = 90 * DAY;

const stored = (tx: Tx, refreshToken: string) => keyedHash(tx, 'stored', refreshToken);

const holding = (hash: string) => [{ tokenHash: hash }, { previousHash: hash }];

const tokensFor = (tx: Tx, playerId: string, refreshToken: string): Tokens => ({
  playerId,
  accessToken: signAccessToken(tx.config, playerId),
  refreshToken,
});

async function signUp(tx: Tx, phone: string): Promise<string> {
  const id = newId();
  await tx.db.insert(User, {
    id,
    phone,
    wallet: phone,
    name: '',
    searchName: '',
    rating: MIN_LEVEL,
    ratingMatches: 0,
    createdAt: tx.now,
  });
  await playerSignedUp.fire(tx, { id, phone });
  return id;
}

export async function verify(tx: Tx, input: { phone: string; code: string }): Promise<Tokens> {
  await spendCode(tx, input, null);
  const user = await tx.db.findOneBy(User, { phone: input.phone });
  if (user?.suspendedAt) throw suspended();
  const userId = user?.id ?? (await signUp(tx, input.phone));

  const refreshToken = randomBytes(32).toString('base64url');
  const expiresAt = later(tx.now, REFRESH_TOKEN_LIFE);
  await insertRows(tx, SignIn, [
    { id: newId(), userId, tokenHash: stored(tx, refreshToken), previousHash: null, expiresAt },
  ]);
  return tokensFor(tx, userId, refreshToken);
}

export async function refresh(tx: Tx, input: { refreshToken: string }): Promise<Tokens> {
  const presented = stored(tx, input.refreshToken);
  const signIn = await tx.db.findOne(SignIn, {
    where: holding(presented),
    lock: { mode: 'pessimistic_write' },
  });
  if (!signIn || signIn.expiresAt <= tx.now) throw signedOut();

  // Derived rather than drawn, so that a repeated refresh gets the same answer.
  const refreshToken = keyedHash(tx, 'next', input.refreshToken);
  await updateRow(tx, SignIn, signIn, {
    previousHash: presented,
    tokenHash: stored(tx, refreshToken),
    expiresAt: later(tx.now, REFRESH_TOKEN_LIFE),
  });
  return tokensFor(tx, signIn.userId, refreshToken);
}

export async function signOut(tx: Tx, { refreshToken }: { refreshToken: string }): Promise<void> {
  const signIn = await tx.db.findOneBy(SignIn, holding(stored(tx, refreshToken)));
  if (!signIn) return;
  await tx.db.delete(SignIn, signIn.id);
  await playerSignedOut.fire(tx, { id: signIn.userId });
}

export async function forgetSignIns(tx: Tx, player: { id: string; phone: string }): Promise<void> {
  await tx.db.delete(SignIn, { userId: player.id });
  await tx.db.delete(OneTimeCode, [{ phone: player.phone }, { walletOwnerId: player.id }]);
}

export const forgetExpired: DueJob = async ({ dataSource: { manager }, clock }) => {
  await manager.delete(OneTimeCode, { createdAt: LessThan(later(clock.now(), -HOUR)) });
  await manager.delete(SignIn, { expiresAt: LessThan(clock.now()) });
  return false;
};
