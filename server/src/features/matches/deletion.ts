import { formatDayTime } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { MoreThan } from 'typeorm';
import { lock, selectRows, updateRow } from '../../db/query';
import type { Ctx, PlayerTx } from '../../runtime/context';
import { revealGuest } from '../payments/bills/guests';
import { callOffMatch } from './edit';
import { GuestNumber, Match, Seat } from './entities';
import { lockMatch } from './lockMatch';
import { freeOwnSeat } from './seating';

/** Deletion cancels a booking, which would leave its refunds with nobody to pay them. */
export async function paidBookingsOf(ctx: Ctx, { id }: { id: string }): Promise<string[]> {
  const paid = await selectRows<{ start: Date }>(
    ctx,
    sql`SELECT start FROM matches m WHERE organiser_id = ${id} AND booking_id IS NOT NULL
          AND start > ${ctx.now} AND EXISTS (
            SELECT FROM shares WHERE subject_id = m.id AND kind = 'share' AND price_mwk > 0
              AND settled_by IN ('wallet', 'cash'))
        ORDER BY start`,
  );
  return paid.map(
    ({ start }) =>
      `Players have paid you for your booking on ${formatDayTime(start)}. Play it, or cancel it and refund them, first.`,
  );
}

async function leaveForGood(tx: PlayerTx, matchId: string): Promise<void> {
  const locked = await lockMatch(tx, matchId);
  const { match, seats } = locked;
  if (match.status === 'cancelled' || match.tournamentId) return;
  if (match.organiserId === tx.me.id) {
    // The others keep a court that they may have paid for, unless it is booked in this name.
    if (match.bookingId || seats.length === 1) return callOffMatch(tx, locked);
    await updateRow(tx, Match, match, { isOpen: false });
  }
  await freeOwnSeat(tx, locked);
}

export async function leaveAllMatches(tx: PlayerTx): Promise<void> {
  const { id: userId, phone } = tx.me;
  const ahead = { userId, isActive: true, start: MoreThan(tx.now) };
  for (const { matchId } of await tx.db.find(Seat, { where: ahead, order: { matchId: 'ASC' } })) {
    await leaveForGood(tx, matchId);
  }
  const byNumber = { guestPhone: phone };
  for (const seat of await tx.db.find(Seat, { where: byNumber, order: { matchId: 'ASC' } })) {
    await lock(tx, seat.matchId);
    if (seat.userId === userId) await revealGuest(tx, seat.matchId, String(seat.seat));
  }
  await tx.db.update(Seat, { ...byNumber, userId }, { guestName: null });
  await tx.db.update(Seat, byNumber, { guestPhone: null });
  await tx.db.delete(GuestNumber, [{ userId }, { phone }]);
}
