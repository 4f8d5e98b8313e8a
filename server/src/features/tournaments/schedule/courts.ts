import { DAY, later, MINUTE, toMs } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { selectRows } from '../../../db/query';
import type { Ctx, Tx } from '../../../runtime/context';
import { badField, conflict } from '../../../runtime/refusal';
import {
  blockCourtTime,
  type CourtTime,
  releaseCourtTime,
  takenCourtTime,
} from '../../bookings/courtTime';
import { listCourts } from '../../bookings/slots';
import type { Fixture, Tournament } from '../entities';
import type { Taken, Venue } from './timetable';

export function requireAhead({ now }: Ctx, field: string, start: Date): void {
  if (start <= now) throw badField(field, 'That time has passed.');
  if (start > later(now, 366 * DAY)) throw badField(field, 'Choose a time within a year.');
}

export async function courtsOnRecord(ctx: Ctx, { clubId }: Tournament): Promise<Venue[]> {
  const { items } = await listCourts(ctx, { id: clubId });
  return items.map(({ id, name }) => ({ courtId: id, courtName: name }));
}

/** Bookings and blocks at the club, and other tournaments' matches on courts that aren't on record. */
export async function takenByOthers(ctx: Ctx, { id, clubId }: Tournament, from: Date) {
  const booked = await takenCourtTime(ctx, clubId, from);
  const unrecorded = await selectRows<Taken>(
    ctx,
    sql`SELECT NULL AS "courtId", f.court_name AS "courtName", f.start,
          f.start + t.match_minutes * interval '1 minute' AS "end"
        FROM tournaments t JOIN tournament_matches f ON f.tournament_id = t.id
        WHERE t.club_id = ${clubId} AND t.id <> ${id} AND t.status = 'running'
          AND f.court_id IS NULL AND f.winner_team_id IS NULL`,
  );
  return booked
    .filter(({ ownerId }) => ownerId !== id)
    .map((time): Taken => ({ ...time, courtName: '' }))
    .concat(unrecorded);
}

/** Matches that follow one another on a court, as one stretch each. */
function stretchesOf(fixtures: Fixture[], matchMinutes: number): CourtTime[] {
  const stretches: CourtTime[] = [];
  for (const { courtId, start } of fixtures.toSorted((a, b) => toMs(a.start) - toMs(b.start))) {
    if (!courtId) continue;
    const end = later(start, matchMinutes * MINUTE);
    const before = stretches.findLast((stretch) => stretch.courtId === courtId);
    if (before && before.end >= start) before.end = end;
    else stretches.push({ courtId, start, end });
  }
  return stretches;
}

/** Keeps the courts from being booked while the matches that are left are on them. */
export async function holdCourts(tx: Tx, tournament: Tournament, fixtures: Fixture[]) {
  const owner = { clubId: tournament.clubId, ownerId: tournament.id, note: tournament.name };
  const toPlay = fixtures.filter(({ winnerTeamId }) => !winnerTeamId);
  await releaseCourtTime(tx, owner);
  const clashes = await blockCourtTime(tx, owner, stretchesOf(toPlay, tournament.matchMinutes));
  if (clashes.length > 0) {
    throw conflict('A court has just been booked. Try again.');
  }
}
