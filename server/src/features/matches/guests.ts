import type { Need } from '@bwalo/core/api/activity';
import { firstName } from '@bwalo/core/rules/text';
import { DAY, formatDayTime, later } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { IsNull } from 'typeorm';
import { lock, selectRows } from '../../db/query';
import type { PlayerCtx, PlayerTx, Tx } from '../../runtime/context';
import { linkGuest, revealGuest } from '../payments/bills/guests';
import type { Share } from '../payments/Share';
import { refreshMatch } from './announce';
import { Seat } from './entities';
import { type LockedMatch, lockMatch } from './lockMatch';
import { getMatch, lockMatchTo } from './views';

/** A new player finds the matches that were recorded against their number. */
export async function claimGuestSeats(tx: Tx, player: { id: string; phone: string }) {
  const waiting = { guestPhone: player.phone, userId: IsNull() };
  const seats = await tx.db.find(Seat, { where: waiting, order: { matchId: 'ASC' } });
  for (const { matchId, seat } of seats) {
    await lock(tx, matchId);
    const { affected } = await tx.db.update(
      Seat,
      { ...waiting, matchId, seat },
      { userId: player.id },
    );
    if (affected) await linkGuest(tx, matchId, String(seat), player.id);
  }
}

async function reveal(tx: Tx, locked: LockedMatch, seat: number): Promise<void> {
  await tx.db.update(Seat, { matchId: locked.match.id, seat }, { guestName: null });
  await revealGuest(tx, locked.match.id, String(seat));
  refreshMatch(tx, locked);
}

export async function acceptSeat(tx: PlayerTx, { id }: { id: string }) {
  const locked = await lockMatchTo(tx, 'accept', id);
  for (const { seat, userId } of locked.seats)
    if (userId === tx.me.id) await reveal(tx, locked, seat);
  return getMatch(tx, { id });
}

export async function revealPayingGuest(tx: Tx, share: Share): Promise<void> {
  await reveal(tx, await lockMatch(tx, share.subjectId), Number(share.debtor));
}

export async function seatsToAccept(ctx: PlayerCtx): Promise<Need[]> {
  const rows = await selectRows<{ id: string; start: Date; club: string; organiser: string }>(
    ctx,
    sql`SELECT m.id, m.start, c.name AS club, u.name AS organiser
        FROM seats s JOIN matches m ON m.id = s.match_id
          JOIN clubs c ON c.id = m.club_id JOIN users u ON u.id = m.organiser_id
        WHERE s.user_id = ${ctx.me.id} AND s.is_active AND s.start > ${later(ctx.now, -30 * DAY)}
          AND s.guest_name IS NOT NULL AND m.status <> 'cancelled'
        ORDER BY s.start DESC LIMIT 3`,
  );
  return rows.map(({ id, start, club, organiser }) => ({
    action: 'review',
    personName: organiser,
    title: `${firstName(organiser)} added you to a match`,
    detail: `${formatDayTime(start)} · ${club}`,
    link: { type: 'match', id },
  }));
}
