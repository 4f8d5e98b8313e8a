import type { Invitee } from '@bwalo/core/api/matches';
import { DAY, later } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { MoreThan } from 'typeorm';
import { insertIfNew, lock, selectRow } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { badField, limitReached } from '../../runtime/refusal';
import { blockBetween } from '../players/directory';
import { GuestNumber, type Match, type Seat } from './entities';

const NEW_GUEST_NUMBERS_A_DAY = 20;

type Occupant = Pick<Seat, 'userId' | 'guestName' | 'guestPhone' | 'team'>;

export const seatIn = (
  match: Match,
  seat: number,
  occupant: Occupant,
  hasVouched = false,
): Seat => ({
  ...occupant,
  matchId: match.id,
  start: match.start,
  seat,
  isActive: true,
  hasVouched,
});

export const asPlayer = (userId: string, team: Seat['team']): Occupant => ({
  userId,
  team,
  guestName: null,
  guestPhone: null,
});

async function countGuestNumber(tx: PlayerTx, phone: string): Promise<void> {
  const userId = tx.me.id;
  await lock(tx, `limits:${userId}`);
  if (!(await insertIfNew(tx, GuestNumber, { userId, phone, createdAt: tx.now }))) return;
  const today = await tx.db.countBy(GuestNumber, {
    userId,
    createdAt: MoreThan(later(tx.now, -DAY)),
  });
  if (today > NEW_GUEST_NUMBERS_A_DAY) {
    throw limitReached(`You can add ${NEW_GUEST_NUMBERS_A_DAY} new guest numbers a day.`);
  }
}

/** Nothing in the answer may depend on what this finds, or it would reveal whose number it is. */
async function ownerOf(tx: PlayerTx, phone: string): Promise<string | null> {
  const owner = await selectRow<{ id: string }>(
    tx,
    sql`SELECT id FROM users u WHERE phone = ${phone} AND NOT ${blockBetween(sql`u.id`, tx.me.id)}`,
  );
  return owner?.id ?? null;
}

export async function toOccupant(
  tx: PlayerTx,
  { userId, guest, team }: Invitee,
): Promise<Occupant> {
  if (userId === tx.me.id || guest?.phone === tx.me.phone) {
    throw badField('players', "You're already in the match, as its organiser.");
  }
  if (guest?.phone) await countGuestNumber(tx, guest.phone);
  return {
    team,
    userId: guest?.phone ? await ownerOf(tx, guest.phone) : (userId ?? null),
    guestName: guest?.name ?? null,
    guestPhone: guest?.phone ?? null,
  };
}

export const userIdsIn = (invitees: Invitee[]) => invitees.flatMap(({ userId }) => userId ?? []);

/** A guest whose number belongs to someone who already has a seat stays a plain guest. */
export const withoutDoubles = (seats: Seat[]): Seat[] =>
  seats.map((seat) =>
    seat.guestName && seats.some((other) => !other.guestName && other.userId === seat.userId)
      ? { ...seat, userId: null }
      : seat,
  );
