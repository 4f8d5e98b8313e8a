import { hash } from 'node:crypto';
import { DAY, later } from '@bwalo/core/rules/time';
import { LessThan } from 'typeorm';
import { insertRows } from '../db/query';
import { type DueJob, inTransaction, type Services, type Tx } from '../runtime/context';
import { badField, Refusal } from '../runtime/refusal';
import { IdempotencyKey } from './IdempotencyKey';

const KEY_LIFE = 30 * DAY;
const MAX_KEY_LENGTH = 200;

/**
 * Runs a write once for a key. The key is stored last, with the answer, so a first request pays
 * for one statement. A repeat waits on that row, is rolled back, and gets the stored answer.
 */
export async function answerOnce(
  services: Services,
  { userId, key, request }: { userId: string; key: string; request: unknown },
  write: (tx: Tx) => Promise<string>,
): Promise<string> {
  if (key.length > MAX_KEY_LENGTH) {
    throw badField('Idempotency-Key', `A key has at most ${MAX_KEY_LENGTH} characters.`);
  }
  const requestHash = hash('sha256', JSON.stringify(request), 'base64url');
  const run = { isCommitted: false };
  try {
    return await inTransaction(services, async (tx) => {
      tx.afterCommit(() => (run.isCommitted = true));
      const answer = await write(tx);
      const expiresAt = later(tx.now, KEY_LIFE);
      await insertRows(tx, IdempotencyKey, [{ userId, key, requestHash, answer, expiresAt }]);
      return answer;
    });
  } catch (error) {
    // The stored key is this request's own, and mustn't hide what failed after the commit.
    if (run.isCommitted) throw error;
    const first = await services.dataSource.manager.findOneBy(IdempotencyKey, { userId, key });
    if (!first) throw error;
    if (first.requestHash === requestHash) return first.answer;
    throw new Refusal('key_reused', 'That key was used for a different request.');
  }
}

export const forgetOldKeys: DueJob = async ({ dataSource, clock }) => {
  await dataSource.manager.delete(IdempotencyKey, { expiresAt: LessThan(clock.now()) });
  return false;
};
