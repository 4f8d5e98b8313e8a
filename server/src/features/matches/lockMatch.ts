import sql from 'sql-template-tag';
import { lock, selectRow } from '../../db/query';
import type { Tx } from '../../runtime/context';
import { notFound } from '../../runtime/refusal';
import { Club } from '../clubs/Club';
import { Match, Seat } from './entities';

export interface LockedMatch {
  match: Match;
  clubName: string;
  /** Those who are in it now. */
  seats: Seat[];
}

export async function lockMatch(tx: Tx, id: string): Promise<LockedMatch> {
  // A result in a tournament changes the rest of it, so its matches share its lock.
  const owner = await selectRow<{ id: string | null }>(
    tx,
    sql`SELECT tournament_id AS id FROM matches WHERE id = ${id}`,
  );
  await lock(tx, owner?.id ?? id);
  const match = await tx.db.findOneBy(Match, { id });
  if (!match) throw notFound('match');
  const club = await tx.db.findOneByOrFail(Club, { id: match.clubId });
  const seats = await tx.db.find(Seat, {
    where: { matchId: id, isActive: true },
    order: { seat: 'ASC' },
  });
  return { match, clubName: club.name, seats };
}
