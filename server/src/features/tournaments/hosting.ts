import type { Input } from '@bwalo/core/api/route';
import type { tournamentRoutes } from '@bwalo/core/api/tournaments';
import { DRAW_DEFAULTS } from '@bwalo/core/rules/drawFormat';
import { atMalawiTime, DAY, dayOf, formatDayTime, later, timeOf } from '@bwalo/core/rules/time';
import { MoreThan } from 'typeorm';
import { insertRows, newId, updateRow } from '../../db/query';
import type { Ctx, PlayerTx } from '../../runtime/context';
import { badField, limitReached } from '../../runtime/refusal';
import { releaseCourtTime } from '../bookings/courtTime';
import { requireClubAdmin } from '../clubs/directory';
import { cancelBill, reviseBill } from '../payments/bills/bills';
import { Fixture, Tournament } from './entities';
import { billOf } from './fees';
import { type LockedTournament, lockToOrganise, playersOf, requireStatus } from './lockTournament';
import { tell } from './news';
import { dropMatches } from './play/matchRows';
import { requireAhead } from './schedule/courts';
import { getTournament } from './views';

const TOURNAMENTS_A_DAY = 100;

/** With no time given, it starts in the morning; but one for today takes entries all day. */
function startOn(ctx: Ctx, day: string, time: string | undefined) {
  const isToday = day === dayOf(ctx.now);
  if (isToday && !time) return { startsAt: later(atMalawiTime(day), DAY - 1), isTimeSet: false };
  const startsAt = atMalawiTime(day, time ?? DRAW_DEFAULTS.dayStarts);
  requireAhead(ctx, isToday ? 'startTime' : 'start', startsAt);
  return { startsAt, isTimeSet: true };
}

export async function createTournament(tx: PlayerTx, input: Input<typeof tournamentRoutes.create>) {
  const { start, startTime, about = '', ...terms } = input;
  await requireClubAdmin(tx, input.clubId);
  const today = { organiserId: tx.me.id, createdAt: MoreThan(later(tx.now, -DAY)) };
  if ((await tx.db.countBy(Tournament, today)) >= TOURNAMENTS_A_DAY) {
    throw limitReached(`You can create ${TOURNAMENTS_A_DAY} tournaments a day.`);
  }
  const tournament: Tournament = {
    ...terms,
    ...startOn(tx, start, startTime),
    id: newId(),
    organiserId: tx.me.id,
    about,
    status: 'open',
    advancePerGroup: 0,
    matchMinutes: DRAW_DEFAULTS.matchMinutes,
    groups: [],
    matchCount: 0,
    playedCount: 0,
    winnerTeamId: null,
    createdAt: tx.now,
  };
  await insertRows(tx, Tournament, [tournament]);
  return getTournament(tx, tournament);
}

export async function editTournament(tx: PlayerTx, input: Input<typeof tournamentRoutes.edit>) {
  const { tournament, teams } = await lockToOrganise(tx, input.id, 'open', 'running');
  const before = { ...tournament };
  const [day, time] = [dayOf(before.startsAt), timeOf(before.startsAt)];
  const { start = day, startTime = before.isTimeSet ? time : undefined, ...fields } = input;
  const { entryFeeMwk, maxTeams, name } = { ...before, ...fields };
  const isMoved = start !== day || (startTime ?? time) !== time;
  const isRepriced = entryFeeMwk !== before.entryFeeMwk;

  if (isMoved || isRepriced || maxTeams !== before.maxTeams) requireStatus(before, 'open');
  if (maxTeams < teams.length) {
    throw badField('maxTeams', `${teams.length} teams have already entered.`);
  }
  const changes = { ...fields, ...(isMoved && startOn(tx, start, startTime)) };
  await updateRow(tx, Tournament, tournament, changes);
  if (isMoved || isRepriced || name !== before.name) {
    await reviseBill(tx, billOf(tournament, teams));
  }
  if (isMoved || isRepriced) {
    await tell(tx, playersOf(teams), tournament, {
      actor: tx.me,
      title: isMoved ? 'moved your tournament' : 'changed your entry fee',
      detail: `${name} · ${formatDayTime(tournament.startsAt)}`,
    });
  }
  return getTournament(tx, tournament);
}

/** Results that are in stay rated. Everything else is undone. */
export async function callOff(tx: PlayerTx, { tournament, teams, fixtures }: LockedTournament) {
  const { id, clubId } = tournament;
  const unplayed = fixtures.filter(({ winnerTeamId }) => !winnerTeamId);
  await updateRow(tx, Tournament, tournament, { status: 'cancelled' });
  await dropMatches(tx, unplayed);
  for (const fixture of unplayed) {
    await updateRow(tx, Fixture, fixture, { matchId: null, remindAt: null });
  }
  await releaseCourtTime(tx, { clubId, ownerId: id });
  await cancelBill(tx, id);
  const notice = { kind: 'cancelled', actor: tx.me, title: 'cancelled your tournament' } as const;
  await tell(tx, playersOf(teams), tournament, { ...notice, alert: true });
}

export async function cancelTournament(tx: PlayerTx, { id }: { id: string }) {
  const locked = await lockToOrganise(tx, id, 'open', 'running', 'cancelled');
  if (locked.tournament.status !== 'cancelled') await callOff(tx, locked);
  return getTournament(tx, { id });
}
