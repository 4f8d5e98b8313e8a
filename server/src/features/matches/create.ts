import type { Club } from '@bwalo/core/api/clubs';
import type { matchRoutes } from '@bwalo/core/api/matches';
import type { Input } from '@bwalo/core/api/route';
import { levelRangeAround } from '@bwalo/core/rules/level';
import { splitCost, splitWays } from '@bwalo/core/rules/split';
import { DAY, later } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { isDuplicate } from '../../db/errors';
import { insertRows, newId, selectRow } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { conflict, limitReached } from '../../runtime/refusal';
import { clubJson } from '../clubs/directory';
import { openBill } from '../payments/bills/bills';
import { checkInvitable, type Invitable, invitablesJson } from '../players/directory';
import { ADDED, announce } from './announce';
import { billOf, ORGANISERS_SEAT } from './bill';
import { checkLevels, checkStart, unknownClub } from './checks';
import { Match, Seat } from './entities';
import { matchRecordedFor } from './hooks';
import { asPlayer, seatIn, toOccupant, userIdsIn, withoutDoubles } from './invitees';
import { viewOfNewMatch } from './viewOfNewMatch';

const MATCHES_A_DAY = 50;

async function checkRecording(tx: PlayerTx, clubId: string, userIds: string[]) {
  const found = await selectRow<{ club: Club; invited: Invitable[]; addedToday: number }>(
    tx,
    sql`SELECT ${clubJson} AS club, ${invitablesJson(tx, userIds)} AS invited, (
          SELECT count(*) FROM matches WHERE organiser_id = ${tx.me.id}
            AND created_at > ${later(tx.now, -DAY)} AND tournament_id IS NULL
        ) AS "addedToday" FROM clubs c WHERE id = ${clubId}`,
  );
  if (!found) throw unknownClub();
  if (found.addedToday >= MATCHES_A_DAY)
    throw limitReached(`You can add ${MATCHES_A_DAY} matches a day.`);
  checkInvitable(found.invited, userIds, 'players');
  return found;
}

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
  const { club, invited } = await checkRecording(tx, clubId, userIdsIn(players));

  const seats = [seatIn(match, ORGANISERS_SEAT, asPlayer(me.id, 'A'), true)];
  for (const invitee of players)
    seats.push(seatIn(match, seats.length, await toOccupant(tx, invitee)));
  const created = { match, clubName: club.name, seats: withoutDoubles(seats) };

  const [shares] = await Promise.all([
    openBill(tx, billOf(created)),
    insertRows(tx, Match, [match]),
    insertRows(tx, Seat, created.seats),
    announce(tx, created, ADDED),
  ]).catch((error: unknown) => {
    throw isDuplicate(error) ? conflict('That match is already saved.') : error;
  });
  const { groupId } = input;
  if (groupId)
    await matchRecordedFor.fire(tx, { matchId: match.id, groupId, userIds: userIdsIn(players) });
  return viewOfNewMatch(tx, { ...created, club, shares, people: [me, ...invited] });
}
