import type { Court as CourtView } from '@bwalo/core/api/bookings';
import type { clubAdminRoutes } from '@bwalo/core/api/clubAdmin';
import type { Input } from '@bwalo/core/api/route';
import { searchKey } from '@bwalo/core/rules/text';
import { formatDayTime } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { In } from 'typeorm';
import { insertRows, newId } from '../../../db/query';
import type { PlayerTx } from '../../../runtime/context';
import { badField, conflict, limitReached } from '../../../runtime/refusal';
import { Club } from '../../clubs/Club';
import { Match } from '../../matches/entities';
import { takesCourt } from '../courtTime';
import { Court } from '../entities';
import { requireCourt } from '../slots';
import { findBookings } from '../views';
import { getSetup, lockSetup } from './setup';

const COURTS_IN_A_CLUB = 20;

function checkName(name: string, others: CourtView[]): void {
  if (others.some((other) => searchKey(other.name) === searchKey(name))) {
    throw badField('name', 'The club already has a court of that name.');
  }
}

const bookingsAhead = (tx: PlayerTx, courtId: string) =>
  findBookings(
    tx,
    sql`b.court_id = ${courtId} AND ${takesCourt(tx, tx.now, null)} ORDER BY b.start`,
  );

export async function addCourt(
  tx: PlayerTx,
  { id, ...court }: Input<typeof clubAdminRoutes.addCourt>,
) {
  const { courts } = await lockSetup(tx, id);
  if (courts.length >= COURTS_IN_A_CLUB)
    throw limitReached(`A club has at most ${COURTS_IN_A_CLUB} courts.`);
  checkName(court.name, courts);
  await insertRows(tx, Court, [{ ...court, id: newId(), clubId: id, removedAt: null }]);
  return getSetup(tx, { id });
}

export async function editCourt(
  tx: PlayerTx,
  { id, ...court }: Input<typeof clubAdminRoutes.editCourt>,
) {
  const { club, name } = await requireCourt(tx, id);
  const { courts } = await lockSetup(tx, club.id);
  checkName(
    court.name,
    courts.filter((other) => other.id !== id),
  );
  await tx.db.update(Court, { id }, court);
  if (court.name !== name) {
    // Players look for the court by the name on their match.
    const matchIds = (await bookingsAhead(tx, id)).flatMap(({ matchId }) => matchId ?? []);
    await tx.db.update(Match, { id: In(matchIds) }, { courtName: court.name });
  }
  return getSetup(tx, club);
}

export async function removeCourt(tx: PlayerTx, { id }: { id: string }) {
  const { club, name } = await requireCourt(tx, id);
  const { courts } = await lockSetup(tx, club.id);
  const [next] = await bookingsAhead(tx, id);
  if (next) {
    throw conflict(
      `${name} is taken on ${formatDayTime(next.start)}. Cancel what is ahead on it first.`,
    );
  }
  await tx.db.update(Court, { id }, { removedAt: tx.now });
  if (courts.every((court) => court.id === id))
    await tx.db.update(Club, { id: club.id }, { bookable: false });
  return getSetup(tx, club);
}
