import { teamWithRoom } from '@bwalo/core/rules/seats';
import { updateRow } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { reviseBill } from '../payments/bills/bills';
import { announce, refreshMatch } from './announce';
import { billOf } from './bill';
import { Match, Seat } from './entities';
import { asPlayer, seatIn } from './invitees';
import { checkWelcome, JOINED } from './joining';
import type { LockedMatch } from './lockMatch';
import { getMatch, lockMatchTo } from './views';

export async function joinMatch(tx: PlayerTx, { id }: { id: string }) {
  const locked = await lockMatchTo(tx, 'join', id);
  const { match, seats } = locked;
  await checkWelcome(tx, match);
  const team = teamWithRoom(seats) ?? 'B';
  const everSeated = await tx.db.findBy(Seat, { matchId: id });
  const number = everSeated.find(({ userId }) => userId === tx.me.id)?.seat ?? everSeated.length;
  const seat = seatIn(match, number, asPlayer(tx.me.id, team), true);
  await tx.db.upsert(Seat, seat, ['matchId', 'seat']);

  const joined = { ...locked, seats: [...seats, seat] };
  await reviseBill(tx, billOf(joined));
  await announce(tx, joined, JOINED);
  refreshMatch(tx, joined);
  return getMatch(tx, { id });
}

/** Takes the player out of a locked match. The organiser carries the empty seat. */
export async function freeOwnSeat(tx: PlayerTx, locked: LockedMatch): Promise<void> {
  const { match } = locked;
  const mine = { matchId: match.id, userId: tx.me.id };
  await tx.db.update(Seat, mine, { isActive: false, hasVouched: false });
  if (match.score && match.status !== 'confirmed') {
    await updateRow(tx, Match, match, { status: 'scheduled', score: null });
  }
  const seats = locked.seats.filter(({ userId }) => userId !== tx.me.id);
  await reviseBill(tx, billOf({ ...locked, seats }));

  const title = match.start > tx.now ? 'left your match' : "says this wasn't their match";
  const guestName = locked.seats.find(({ userId }) => userId === tx.me.id)?.guestName;
  const actor = guestName ? { id: null, name: guestName } : tx.me;
  await announce(tx, locked, { kind: 'changed', title, actor });
  refreshMatch(tx, locked);
}

export async function leaveMatch(tx: PlayerTx, { id }: { id: string }) {
  await freeOwnSeat(tx, await lockMatchTo(tx, 'leave', id));
  return getMatch(tx, { id });
}
