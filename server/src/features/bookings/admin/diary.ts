import type { clubAdminRoutes, DiaryEntry } from '@bwalo/core/api/clubAdmin';
import type { Input } from '@bwalo/core/api/route';
import { atMalawiTime, DAY, later } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { isoTime, selectRows } from '../../../db/query';
import type { PlayerCtx, PlayerTx } from '../../../runtime/context';
import { badField } from '../../../runtime/refusal';
import { requireClubAdmin } from '../../clubs/directory';
import { claimCourt, lockDiaries, newBooking, takesCourt } from '../courtTime';
import { slotUnavailable } from '../holding';
import { requireCourt } from '../slots';
import { toBookingView } from '../views';

export async function getDiary(ctx: PlayerCtx, { id, date }: Input<typeof clubAdminRoutes.diary>) {
  await requireClubAdmin(ctx, id);
  const midnight = atMalawiTime(date);
  const items = await selectRows<DiaryEntry>(
    ctx,
    sql`SELECT b.id, b.court_id AS "courtId", b.user_id AS "userId", b.price_mwk AS "priceMwk",
          ${isoTime(sql`b.start`)} AS start, ${isoTime(sql`b."end"`)} AS "end",
          coalesce((SELECT name FROM users WHERE id = b.user_id), b.note) AS label,
          CASE WHEN b.owner_id IS NOT NULL THEN 'tournament' WHEN b.user_id IS NULL THEN 'block'
            WHEN b.status = 'held' THEN 'hold' ELSE 'booking' END AS kind
        FROM courts k JOIN bookings b ON b.court_id = k.id
        WHERE k.club_id = ${id} AND ${takesCourt(ctx, midnight, later(midnight, DAY))}
        ORDER BY b.start, k.id`,
  );
  return { items };
}

export async function blockSlot(
  tx: PlayerTx,
  { note, ...time }: Input<typeof clubAdminRoutes.block>,
) {
  const { club, name } = await requireCourt(tx, time.courtId);
  await requireClubAdmin(tx, club.id);
  const block = newBooking(tx, time, { note });
  if (block.end <= tx.now) throw badField('end', 'That time has passed.');
  if (block.start > later(tx.now, 366 * DAY))
    throw badField('start', 'A block can be at most a year ahead.');

  await lockDiaries(tx, [club.id]);
  if (!(await claimCourt(tx, block))) throw slotUnavailable();
  return toBookingView(tx, { ...block, club, courtName: name });
}
