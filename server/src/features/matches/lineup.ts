import type { Invitee } from '@bwalo/core/api/matches';
import { findSeats } from '@bwalo/core/rules/seats';
import type { PlayerTx } from '../../runtime/context';
import { conflict } from '../../runtime/refusal';
import { requireInvitable } from '../players/directory';
import { ORGANISERS_SEAT } from './bill';
import { Seat } from './entities';
import { seatIn, toOccupant, userIdsIn, withoutDoubles } from './invitees';
import type { LockedMatch } from './lockMatch';

const asOrganiserKnowsIt = (row: Seat) => ({
  row,
  seat: row.seat,
  userId: row.guestName ? null : row.userId,
  name: row.guestName ?? '',
  guestPhone: row.guestPhone,
});

const teamSheet = (seats: Seat[]) =>
  seats
    .map(({ seat, team }) => `${seat}${team}`)
    .sort()
    .join();

/** Seats these invitees beside the organiser. Anyone who was ever in the match keeps their seat. */
export async function changeLineup(tx: PlayerTx, locked: LockedMatch, invitees: Invitee[]) {
  const { match } = locked;
  const everSeated = await tx.db.find(Seat, {
    where: { matchId: match.id },
    order: { isActive: 'DESC', seat: 'ASC' },
  });
  const others = everSeated.filter(({ seat }) => seat !== ORGANISERS_SEAT);
  const found = findSeats(others.map(asOrganiserKnowsIt), invitees);
  const newcomers = invitees.filter((_, index) => !found[index]?.row.isActive);
  await requireInvitable(tx, userIdsIn(newcomers), 'players');

  const lineup = everSeated.filter(({ seat }) => seat === ORGANISERS_SEAT);
  let nextSeat = everSeated.length;
  for (const [index, invitee] of invitees.entries()) {
    const old = found[index]?.row;
    if (old?.isActive && (!old.guestName || old.guestPhone === (invitee.guest?.phone ?? null))) {
      const guestName = old.guestName && (invitee.guest?.name ?? old.guestName);
      lineup.push({ ...old, team: invitee.team, guestName });
    } else {
      lineup.push(seatIn(match, old?.seat ?? nextSeat++, await toOccupant(tx, invitee)));
    }
  }
  if (match.score && teamSheet(lineup) !== teamSheet(locked.seats)) {
    throw conflict('Players and teams are locked once a score is entered.');
  }

  const seats = withoutDoubles(lineup);
  await tx.db.update(Seat, { matchId: match.id }, { isActive: false, hasVouched: false });
  await tx.db.upsert(Seat, seats, ['matchId', 'seat']);
  return seats;
}
