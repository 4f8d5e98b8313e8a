import type { matchRoutes } from '@bwalo/core/api/matches';
import type { Input } from '@bwalo/core/api/route';
import { levelRangeAround } from '@bwalo/core/rules/level';
import { splitCost, splitWays } from '@bwalo/core/rules/split';
import { DAY, later } from '@bwalo/core/rules/time';
import { IsNull, MoreThan } from 'typeorm';
import { insertIfNew, insertRows, newId } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { conflict, limitReached } from '../../runtime/refusal';
import { openBill } from '../payments/bills/bills';
import { ADDED, announce } from './announce';
import { billOf, ORGANISERS_SEAT } from './bill';
import { checkLevels, checkStart, nameOfClub } from './checks';
import { Match, Seat } from './entities';
import { asPlayer, requireInvitees, seatIn, toOccupant, withoutDoubles } from './invitees';
import { getMatch } from './views';

const MATCHES_A_DAY = 50;

export async function createMatch(
  tx: PlayerTx,
  input: Input<typeof matchRoutes.create>,
  booking?: { id: string; courtName: string },
) {
  const { me, now } = tx;
  const { clubId, durationMin, costMwk, players, isOpen = false } = input;
  const range = levelRangeAround(me.rating);
  const match: Match = {
    id: input.id ?? newId(),
    organiserId: me.id,
    clubId,
    start: new Date(input.start),
    durationMin,
    costMwk,
    eachMwk: splitCost(costMwk, splitWays(players.length + 1, isOpen)).eachMwk,
    isOpen,
    levelMin: input.levelMin ?? range.levelMin,
    levelMax: input.levelMax ?? range.levelMax,
    status: 'scheduled',
    score: null,
    bookingId: booking?.id ?? null,
    courtName: booking?.courtName ?? null,
    tournamentId: null,
    createdAt: now,
  };
  checkStart(tx, match.start);
  checkLevels(match);
  const clubName = await nameOfClub(tx, clubId);
  const addedToday = {
    organiserId: me.id,
    createdAt: MoreThan(later(now, -DAY)),
    tournamentId: IsNull(),
  };
  if ((await tx.db.countBy(Match, addedToday)) >= MATCHES_A_DAY) {
    throw limitReached(`You can add ${MATCHES_A_DAY} matches a day.`);
  }
  await requireInvitees(tx, players);

  const seats = [seatIn(match, ORGANISERS_SEAT, asPlayer(me.id, 'A'), true)];
  for (const invitee of players)
    seats.push(seatIn(match, seats.length, await toOccupant(tx, invitee)));
  const created = { match, clubName, seats: withoutDoubles(seats) };

  if (!(await insertIfNew(tx, Match, match))) throw conflict('That match is already saved.');
  await insertRows(tx, Seat, created.seats);
  await openBill(tx, billOf(created));
  await announce(tx, created, ADDED);
  return getMatch(tx, match);
}
