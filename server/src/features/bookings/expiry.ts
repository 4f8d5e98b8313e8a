import sql from 'sql-template-tag';
import { selectRows } from '../../db/query';
import { type DueJob, inTransaction, readContext } from '../../runtime/context';
import { refreshPlayers } from '../../runtime/live';
import { cancelWhere, lockDiaries } from './courtTime';

const BATCH = 50;

/** A hold stops counting the moment it expires. This only has open apps show the freed slot. */
export const clearExpiredHolds: DueJob = async (services) => {
  const ctx = readContext(services);
  const expired = await selectRows<{ id: string; userId: string; clubId: string }>(
    ctx,
    sql`SELECT b.id, b.user_id AS "userId", k.club_id AS "clubId"
        FROM bookings b JOIN courts k ON k.id = b.court_id
        WHERE b.status = 'held' AND b.hold_expires <= ${ctx.now} LIMIT ${BATCH}`,
  );
  for (const { id, userId, clubId } of expired) {
    await inTransaction(services, async (tx) => {
      await lockDiaries(tx, [clubId]);
      await cancelWhere(tx, sql`id = ${id} AND status = 'held'`);
      refreshPlayers(tx, [userId], ['Bookings']);
    });
  }
  return expired.length === BATCH;
};
