import { searchKey } from './text';

export const TEAMS = ['A', 'B'] as const;
export type Team = (typeof TEAMS)[number];
export const TEAM_SIZE = 2;

/** A seat as its match's organiser knows it: a guest has no `userId`. */
interface KnownSeat {
  seat: number;
  userId: string | null;
  name: string;
  guestPhone: string | null;
}

interface NamedPlayer {
  seat?: number;
  userId?: string;
  guest?: { name: string; phone?: string };
}

/** Ways to recognise someone in an edited line-up, surest first. */
const LIKENESSES: ((seat: KnownSeat, player: NamedPlayer) => boolean)[] = [
  (seat, { userId }) => seat.userId === userId,
  (seat, { guest }) => !!guest?.phone && seat.guestPhone === guest.phone,
  (seat, player) => !!player.guest && !seat.userId && seat.seat === player.seat,
  (seat, { guest }) =>
    !!guest &&
    !seat.userId &&
    !(guest.phone && seat.guestPhone) &&
    searchKey(seat.name) === searchKey(guest.name),
];

/** Pairs each player with the seat they already have, so that an edit keeps their money theirs. */
export function findSeats<S extends KnownSeat>(
  seats: readonly S[],
  players: readonly NamedPlayer[],
): (S | undefined)[] {
  const found: (S | undefined)[] = players.map(() => undefined);
  for (const isAlike of LIKENESSES) {
    players.forEach((player, index) => {
      found[index] ??= seats.find((seat) => !found.includes(seat) && isAlike(seat, player));
    });
  }
  return found;
}

/** The preferred team if it has room, else the other one, else nothing. */
export const teamWithRoom = (players: readonly { team: Team }[], preferred: Team = 'A') =>
  [preferred, ...TEAMS].find(
    (team) => players.filter((player) => player.team === team).length < TEAM_SIZE,
  );
