import type { bookingRoutes } from '@bwalo/core/api/bookings';
import type { Input } from '@bwalo/core/api/route';
import { isCancellable } from '@bwalo/core/rules/slots';
import { formatDay, formatDayTime, timeOf, toMs } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { selectRows, updateRow } from '../../db/query';
import type { PlayerTx, Tx } from '../../runtime/context';
import { refreshPlayers } from '../../runtime/live';
import { conflict, Refusal } from '../../runtime/refusal';
import { notify } from '../activity/notify';
import { Club } from '../clubs/Club';
import { callOffMatch } from '../matches/edit';
import type { Match } from '../matches/entities';
import { lockMatch } from '../matches/lockMatch';
import { User } from '../players/entities';
import { queueText } from '../texts/outbox';
import { cancelWhere, lockDiaries } from './courtTime';
import { Booking } from './entities';
import { type FoundBooking, requireBooking, toBookingView } from './views';

const tooLate = () =>
  conflict("A booking can't be cancelled less than 24 hours before its start. Ask the club.");

async function tellBooker(tx: Tx, booking: FoundBooking, matchId: string, reason?: string) {
  const { userId, club, courtName, start } = booking;
  await notify(tx, [userId], {
    kind: 'cancelled',
    title: `${club.name} cancelled your booking`,
    detail: [formatDayTime(start), courtName, reason].filter(Boolean).join(' · '),
    link: { type: 'match', id: matchId },
    alert: true,
  });
  // Without data they would only find out at the gate.
  const phone = userId && start > tx.now && (await tx.db.findOneBy(User, { id: userId }))?.phone;
  const body = `Bwalo: ${club.name} cancelled your booking for ${formatDay(start)} at ${timeOf(start)}.`;
  if (phone) await queueText(tx, { phone, body });
}

export async function cancelBooking(
  tx: PlayerTx,
  { id, reason }: Input<typeof bookingRoutes.cancel>,
) {
  const { matchId, club } = await requireBooking(tx, id);
  const locked = matchId ? await lockMatch(tx, matchId) : null;
  await lockDiaries(tx, [club.id]);
  const booking = await requireBooking(tx, id);
  if (booking.status === 'cancelled') return toBookingView(tx, booking);
  if (booking.matchId !== matchId) throw conflict('This hold has just become a booking.');
  if (booking.ownerId)
    throw conflict('This time is kept for a tournament. Move its match to free it.');
  if (locked && !booking.viewerIsAdmin && !isCancellable(booking.start, tx.now)) throw tooLate();

  await updateRow(tx, Booking, booking, { status: 'cancelled' });
  refreshPlayers(tx, [booking.userId], ['Bookings']);
  // A match with a score was played, whatever the club does with its diary afterwards.
  if (locked && !locked.match.score) await callOffMatch(tx, locked);
  if (matchId && booking.userId !== tx.me.id) await tellBooker(tx, booking, matchId, reason);
  return toBookingView(tx, booking);
}

function checkUnmoved(match: Match, next: Match): void {
  const moved = {
    clubId: next.clubId !== match.clubId,
    start: toMs(next.start) !== toMs(match.start),
    durationMin: next.durationMin !== match.durationMin,
  };
  const [field] = Object.entries(moved).find(([, isMoved]) => isMoved) ?? [];
  const message = 'A booked match keeps its court and time. To move it, cancel it and book again.';
  if (field) throw new Refusal('conflict', message, { [field]: message });
}

/** Keeps a match on its booking, and cancels the two together. */
export async function followMatch(tx: Tx, { match, next }: { match: Match; next: Match }) {
  if (!match.bookingId) return;
  if (next.status !== 'cancelled') return checkUnmoved(match, next);

  const { adminIds } = await tx.db.findOneByOrFail(Club, { id: match.clubId });
  if (!adminIds.includes(match.organiserId) && !isCancellable(match.start, tx.now)) throw tooLate();
  await lockDiaries(tx, [match.clubId]);
  await cancelWhere(tx, sql`id = ${match.bookingId}`);
}

/** Gives the clubs back whatever a departing player holds or has booked ahead. */
export async function freeCourtsOf(tx: Tx, { id }: { id: string }): Promise<void> {
  const theirs = sql`b.user_id = ${id} AND (b.status = 'held' OR b.start > ${tx.now})`;
  const clubs = await selectRows<{ id: string }>(
    tx,
    sql`SELECT DISTINCT k.club_id AS id FROM bookings b JOIN courts k ON k.id = b.court_id WHERE ${theirs}`,
  );
  await lockDiaries(
    tx,
    clubs.map((club) => club.id),
  );
  await cancelWhere(tx, theirs);
}
