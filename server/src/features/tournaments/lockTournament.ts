import { lock } from '../../db/query';
import type { Ctx, PlayerCtx, PlayerTx, Tx } from '../../runtime/context';
import { refreshPlayers, refreshWatchers } from '../../runtime/live';
import { conflict, forbidden, notFound } from '../../runtime/refusal';
import { Club } from '../clubs/Club';
import { Fixture, Team, Tournament } from './entities';

export interface Entries {
  tournament: Tournament;
  club: Club;
  /** In order of entry, without those that withdrew before the draw. */
  teams: Team[];
}

export interface LockedTournament extends Entries {
  /** By number. */
  fixtures: Fixture[];
}

export async function readEntries({ db }: Ctx, id: string): Promise<Entries> {
  const tournament = await db.findOneBy(Tournament, { id });
  if (!tournament) throw notFound('tournament');
  const club = await db.findOneByOrFail(Club, { id: tournament.clubId });
  const where = { tournamentId: id, hasWithdrawn: false };
  return { tournament, club, teams: await db.find(Team, { where, order: { id: 'ASC' } }) };
}

export const playersOf = (teams: Team[]) =>
  teams.flatMap(({ player1Id, player2Id }) => [player1Id, player2Id]);

/** Locks a tournament to change it. Its players, organisers and spectators refetch it on commit. */
export async function lockTournament(tx: Tx, id: string): Promise<LockedTournament> {
  await lock(tx, id);
  const entries = await readEntries(tx, id);
  const { tournament, club, teams } = entries;
  // The rows too, which keeps the reminder job off them.
  const fixtures = await tx.db.find(Fixture, {
    where: { tournamentId: id },
    order: { number: 'ASC' },
    lock: { mode: 'pessimistic_write' },
  });
  const everyone = [tournament.organiserId, ...club.adminIds, ...playersOf(teams)];
  refreshPlayers(tx, everyone, ['Tournaments']);
  refreshWatchers(tx, id, ['Tournaments']);
  return { ...entries, fixtures };
}

export const isOrganiser = ({ me }: PlayerCtx, { tournament, club }: Entries): boolean =>
  me.id === tournament.organiserId || club.adminIds.includes(me.id);

export function requireOrganiser(ctx: PlayerCtx, entries: Entries): void {
  if (!isOrganiser(ctx, entries)) throw forbidden("Only this tournament's organiser can do that.");
}

const STATUS_OBSTACLES: Record<Tournament['status'], string> = {
  open: "The draw hasn't been made yet.",
  running: 'The draw has already been made.',
  finished: 'This tournament has finished.',
  cancelled: 'This tournament was cancelled.',
};

export function requireStatus({ status }: Tournament, ...allowed: Tournament['status'][]): void {
  if (!allowed.includes(status)) throw conflict(STATUS_OBSTACLES[status]);
}

/** Locks a tournament that the player organises and that is in one of these states. */
export async function lockToOrganise(tx: PlayerTx, id: string, ...allowed: Tournament['status'][]) {
  const locked = await lockTournament(tx, id);
  requireOrganiser(tx, locked);
  requireStatus(locked.tournament, ...allowed);
  return locked;
}

export async function lockFixtureToOrganise(tx: PlayerTx, id: string) {
  const seen = await tx.db.findOneBy(Fixture, { id });
  const locked = seen && (await lockToOrganise(tx, seen.tournamentId, 'running', 'finished'));
  const fixture = locked?.fixtures.find((one) => one.id === id);
  if (!locked || !fixture) throw notFound('match');
  return { locked, fixture };
}
