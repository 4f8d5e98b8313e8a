import type { matchRoutes } from '@bwalo/core/api/matches';
import type { Input } from '@bwalo/core/api/route';
import { splitCost, splitWays } from '@bwalo/core/rules/split';
import { updateRow } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { badField, forbidden } from '../../runtime/refusal';
import { Club } from '../clubs/Club';
import { cancelBill, reviseBill } from '../payments/bills/bills';
import { requestBill } from '../payments/shares/requesting';
import { ADDED, announce, refreshMatch } from './announce';
import { billOf } from './bill';
import { checkLevels, checkStart, unknownClub } from './checks';
import { Match, Seat } from './entities';
import { beforeMatchChanges } from './hooks';
import { changeLineup } from './lineup';
import { type LockedMatch, lockMatch } from './lockMatch';
import { getMatch, lockMatchTo } from './views';

const without = (seats: Seat[], others: Seat[]) =>
  seats.filter(({ userId }) => !others.some((other) => other.userId === userId));

export async function editMatch(tx: PlayerTx, input: Input<typeof matchRoutes.edit>) {
  const { id, players, start, ...fields } = input;
  const before = await lockMatchTo(tx, 'edit', id);
  const match = { ...before.match, ...fields, start: new Date(start ?? before.match.start) };
  checkLevels(match);
  if (match.start.getTime() !== before.match.start.getTime()) checkStart(tx, match.start);
  if (match.score && match.start > tx.now) {
    throw badField('start', "This match has a score, so it can't move to the future.");
  }
  const club = await tx.db.findOneBy(Club, { id: match.clubId });
  if (!club) throw unknownClub();
  await beforeMatchChanges.fire(tx, { match: before.match, next: match });

  const seats = players ? await changeLineup(tx, before, players) : before.seats;
  match.eachMwk = splitCost(match.costMwk, splitWays(seats.length, match.isOpen)).eachMwk;
  await tx.db.update(Match, { id }, { ...fields, start: match.start, eachMwk: match.eachMwk });
  await tx.db.update(Seat, { matchId: id }, { start: match.start });
  const after = { match, clubName: club.name, seats };
  await reviseBill(tx, billOf(after));

  const added = without(seats, before.seats);
  const removed = without(before.seats, seats);
  await announce(tx, after, ADDED, added);
  await announce(
    tx,
    after,
    { kind: 'changed', title: 'changed your match' },
    without(seats, added),
  );
  await announce(tx, before, { kind: 'cancelled', title: 'took you out of a match' }, removed);
  refreshMatch(tx, after);
  return getMatch(tx, { id });
}

/** Cancels a locked match on the player's word, whoever they are. */
export async function callOffMatch(tx: PlayerTx, locked: LockedMatch): Promise<void> {
  await updateRow(tx, Match, locked.match, { status: 'cancelled', score: null });
  await cancelBill(tx, locked.match.id);
  await announce(tx, locked, { kind: 'cancelled', title: 'cancelled your match' });
  refreshMatch(tx, locked);
}

export async function cancelMatch(tx: PlayerTx, { id }: { id: string }) {
  const { match } = await lockMatch(tx, id);
  const isRepeat = match.status === 'cancelled' && match.organiserId === tx.me.id;
  if (!isRepeat) {
    const locked = await lockMatchTo(tx, 'cancel', id);
    await beforeMatchChanges.fire(tx, { match, next: { ...match, status: 'cancelled' } });
    await callOffMatch(tx, locked);
  }
  return getMatch(tx, { id });
}

export async function requestPayment(tx: PlayerTx, { id }: { id: string }) {
  const { seats } = await lockMatch(tx, id);
  if (!seats.some(({ userId }) => userId === tx.me.id))
    throw forbidden("You aren't in this match.");
  const result = await requestBill(tx, id);
  return { ...result, match: await getMatch(tx, { id }) };
}
