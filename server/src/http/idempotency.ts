import { hash } from 'node:crypto';
import { DAY, later } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { LessThan } from 'typeorm';
import { selectRow } from '../db/query';
import type { DueJob, PlayerTx } from '../runtime/context';
import { badField, Refusal } from '../runtime/refusal';
import { IdempotencyKey } from './IdempotencyKey';

const KEY_LIFE = 30 * DAY;
const MAX_KEY_LENGTH = 200;

/** Runs a write once for a key. A concurrent repeat waits on the first one's uncommitted row. */
export async function answerOnce(
  tx: PlayerTx,
  key: string,
  request: unknown,
  write: () => Promise<string>,
): Promise<string> {
  if (key.length > MAX_KEY_LENGTH) {
    throw badField('Idempotency-Key', `A key has at most ${MAX_KEY_LENGTH} characters.`);
  }
  const owned = { userId: tx.me.id, key };
  const requestHash = hash('sha256', JSON.stringify(request), 'base64url');
  const isFirst = await selectRow(
    tx,
    sql`INSERT INTO idempotency_keys AS k (user_id, key, request_hash, expires_at)
        VALUES (${tx.me.id}, ${key}, ${requestHash}, ${later(tx.now, KEY_LIFE)})
        ON CONFLICT (user_id, key) DO UPDATE
          SET request_hash = excluded.request_hash, expires_at = excluded.expires_at
          WHERE k.answer IS NULL OR k.expires_at <= ${tx.now}
        RETURNING 1`,
  );
  if (isFirst) {
    const answer = await write();
    await tx.db.update(IdempotencyKey, owned, { answer });
    return answer;
  }
  const first = await tx.db.findOneBy(IdempotencyKey, { ...owned, requestHash });
  if (!first?.answer) throw new Refusal('key_reused', 'That key was used for a different request.');
  return first.answer;
}

export const forgetOldKeys: DueJob = async ({ dataSource, clock }) => {
  await dataSource.manager.delete(IdempotencyKey, { expiresAt: LessThan(clock.now()) });
  return false;
};
