import { DAY, later } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { IsNull, LessThan, MoreThan, Not } from 'typeorm';
import { insertRows, newId, selectRows } from '../../db/query';
import { type Ctx, type DueJob, readContext, type Tx } from '../../runtime/context';
import { LEASE, withProviderTimeout } from '../../runtime/timeout';
import { Text } from './Text';

const BATCH = 20;
const MAX_TRIES = 5;

type NewText = Pick<Text, 'phone' | 'body'> &
  Partial<Pick<Text, 'causedById' | 'aboutId' | 'sendAt'>>;

/** The text goes out once the transaction has committed, at `sendAt` if that is given. */
export async function queueText(tx: Tx, text: NewText): Promise<void> {
  const defaults = { causedById: null, aboutId: null, sendAt: tx.now };
  await insertRows(tx, Text, [{ id: newId(), tries: 0, createdAt: tx.now, ...defaults, ...text }]);
  tx.afterCommit(() => tx.wake('texts'));
}

export async function withdrawTexts(tx: Tx, aboutId: string): Promise<void> {
  await tx.db.update(Text, { aboutId, sendAt: Not(IsNull()) }, { sendAt: null });
}

/** Drops the texts to a player and in their name, sent or not. */
export async function forgetTexts(tx: Tx, { id, phone }: { id: string; phone: string }) {
  await tx.db.delete(Text, [{ phone }, { causedById: id }]);
}

export const textsCausedToday = (ctx: Ctx, causedById: string, phone?: string): Promise<number> =>
  ctx.db.countBy(Text, {
    causedById,
    createdAt: MoreThan(later(ctx.now, -DAY)),
    ...(phone && { phone }),
  });

export const sendDueTexts: DueJob = async (services) => {
  const ctx = readContext(services);
  const claimed = await selectRows<Pick<Text, 'id' | 'phone' | 'body'>>(
    ctx,
    sql`WITH due AS (
          SELECT id FROM texts WHERE send_at <= ${ctx.now}
          ORDER BY send_at LIMIT ${BATCH} FOR UPDATE SKIP LOCKED
        ), claimed AS (
          UPDATE texts t SET tries = tries + 1, send_at =
            CASE WHEN tries + 1 < ${MAX_TRIES} THEN ${later(ctx.now, LEASE)}::timestamptz END
          FROM due WHERE t.id = due.id RETURNING t.id, phone, body
        ) SELECT * FROM claimed`,
  );
  await Promise.all(
    claimed.map(({ id, phone, body }) =>
      withProviderTimeout(ctx.sms.send({ to: phone, text: body })).then(
        () => ctx.db.update(Text, { id }, { sendAt: null }),
        (err: unknown) => ctx.log.warn({ err }, 'A text was not sent'),
      ),
    ),
  );
  return claimed.length === BATCH;
};

export const forgetOldTexts: DueJob = async ({ dataSource, clock }) => {
  const createdAt = LessThan(later(clock.now(), -DAY));
  await dataSource.manager.delete(Text, { createdAt, sendAt: IsNull() });
  return false;
};
