import type { Availability as AvailabilityView, findRoutes } from '@bwalo/core/api/find';
import type { Input } from '@bwalo/core/api/route';
import { faultInWindow } from '@bwalo/core/rules/freeTime';
import sql from 'sql-template-tag';
import { LessThan, LessThanOrEqual, MoreThan } from 'typeorm';
import { insertIfNew, isoTime, lock, newId, selectRows } from '../../db/query';
import type { PlayerCtx, PlayerTx, Tx } from '../../runtime/context';
import { refreshPlayers } from '../../runtime/live';
import { badField, conflict, limitReached } from '../../runtime/refusal';
import { Availability } from './Availability';

const WINDOWS_AT_ONCE = 14;

export const listWindows = async (ctx: PlayerCtx) => ({
  items: await selectRows<AvailabilityView>(
    ctx,
    sql`SELECT id, city, ${isoTime(sql`starts_at`)} AS "from", ${isoTime(sql`ends_at`)} AS "to"
        FROM availabilities WHERE user_id = ${ctx.me.id} AND ends_at > ${ctx.now} ORDER BY starts_at`,
  ),
});

export async function postWindow(tx: PlayerTx, input: Input<typeof findRoutes.postWindow>) {
  const fault = faultInWindow(input, tx.now);
  if (fault) throw badField(...fault);
  const { id = newId(), city = tx.me.city } = input;
  if (!city) throw badField('city', 'Choose a city or town from the list.');
  const userId = tx.me.id;
  const [from, to] = [new Date(input.from), new Date(input.to)];

  await lock(tx, `availability:${userId}`);
  await tx.db.delete(Availability, [
    { userId, id },
    { userId, from: LessThan(to), to: MoreThan(from) },
    { userId, to: LessThanOrEqual(tx.now) },
  ]);
  if ((await tx.db.countBy(Availability, { userId })) >= WINDOWS_AT_ONCE) {
    throw limitReached(`You can have ${WINDOWS_AT_ONCE} times posted. Withdraw one first.`);
  }
  if (!(await insertIfNew(tx, Availability, { id, userId, city, from, to }))) {
    throw conflict('That time was posted by someone else.');
  }
  refreshPlayers(tx, [userId], ['Availability']);
  return { id, city, from: from.toISOString(), to: to.toISOString() };
}

/** A window that has gone already counts as withdrawn, since the request may have waited offline. */
export async function withdrawWindow(tx: PlayerTx, { id }: { id: string }): Promise<void> {
  await tx.db.delete(Availability, { id, userId: tx.me.id });
  refreshPlayers(tx, [tx.me.id], ['Availability']);
}

export async function forgetWindows(tx: Tx, { id }: { id: string }): Promise<void> {
  await tx.db.delete(Availability, { userId: id });
}
