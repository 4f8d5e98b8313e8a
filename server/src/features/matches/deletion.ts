import { IsNull, MoreThan, Not } from 'typeorm';
import { updateRow } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { revealGuest } from '../payments/bills/guests';
import { callOffMatch } from './edit';
import { GuestNumber, Match, Seat } from './entities';
import { lockMatch } from './lockMatch';
import { freeOwnSeat } from './seating';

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
  const userId = tx.me.id;
  const ahead = { userId, isActive: true, start: MoreThan(tx.now) };
  for (const { matchId } of await tx.db.find(Seat, { where: ahead, order: { matchId: 'ASC' } })) {
    await leaveForGood(tx, matchId);
  }
  const asGuest = { userId, guestPhone: Not(IsNull()) };
  for (const { matchId, seat } of await tx.db.findBy(Seat, asGuest)) {
    await revealGuest(tx, matchId, String(seat));
  }
  await tx.db.update(Seat, asGuest, { guestName: null, guestPhone: null });
  await tx.db.delete(GuestNumber, { userId });
}
