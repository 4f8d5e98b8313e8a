import type { Input } from '@bwalo/core/api/route';
import type { tournamentRoutes } from '@bwalo/core/api/tournaments';
import {
  DRAW_DEFAULTS,
  firstMatchTime,
  formatFault,
  MIN_TEAMS,
} from '@bwalo/core/rules/drawFormat';
import { atMalawiTime, dayOf, later, MINUTE, timeOf, toMs } from '@bwalo/core/rules/time';
import type { Ctx, PlayerCtx } from '../../../runtime/context';
import { badField, conflict } from '../../../runtime/refusal';
import type { Tournament } from '../entities';
import { type Entries, readEntries, requireOrganiser } from '../lockTournament';
import { courtsOnRecord, requireAhead, takenByOthers } from '../schedule/courts';
import { clash, createTimetable, type Venue } from '../schedule/timetable';
import { pairTeams } from './pairings';

export type Settings = Input<typeof tournamentRoutes.draw>;

async function chooseCourts(ctx: Ctx, tournament: Tournament, { courtIds, courtCount }: Settings) {
  const all = await courtsOnRecord(ctx, tournament);
  const chosen = all.filter(({ courtId }) => courtIds?.some((id) => id === courtId) ?? true);
  if (chosen.length < new Set(courtIds).size) {
    throw badField('courtIds', "One of those courts isn't this club's.");
  }
  const numbered = (_: unknown, at: number): Venue => ({
    courtId: null,
    courtName: `Court ${at + 1}`,
  });
  return chosen.length > 0 ? chosen : Array.from({ length: courtCount }, numbered);
}

function chooseStart(ctx: Ctx, { startsAt, isTimeSet }: Tournament, { firstStart }: Settings) {
  if (firstStart) {
    requireAhead(ctx, 'firstStart', new Date(firstStart));
    return new Date(firstStart);
  }
  const planned = isTimeSet ? startsAt : atMalawiTime(dayOf(startsAt), DRAW_DEFAULTS.dayStarts);
  return firstMatchTime(planned, ctx.now);
}

/** Play starts before the usual hour only if the organiser has asked for that. */
function playingHours({ startsAt }: Tournament, { firstStart, dayEnds }: Settings) {
  const asked = timeOf(firstStart ?? startsAt);
  const { dayStarts } = DRAW_DEFAULTS;
  return { from: asked < dayStarts ? asked : dayStarts, until: dayEnds };
}

/** Pairs and schedules teams that are in order of seed. */
export async function planDraw(ctx: Ctx, { tournament, teams }: Entries, settings: Settings) {
  if (teams.length < MIN_TEAMS) throw conflict(`A draw needs at least ${MIN_TEAMS} teams.`);
  const fault = formatFault(teams.length, settings);
  if (fault) throw badField(...fault);
  const courts = await chooseCourts(ctx, tournament, settings);
  const from = chooseStart(ctx, tournament, settings);
  const taken = await takenByOthers(ctx, tournament, from);
  const matchMs = settings.matchMinutes * MINUTE;
  const place = createTimetable({ taken, matchMs, hours: playingHours(tournament, settings) });

  const teamIds = teams.map(({ id }) => id);
  const { groups, pairings } = pairTeams(teamIds, settings);
  const matches = pairings.map((pairing) => ({ ...pairing, ...place(pairing, from, courts) }));
  const starts = matches.map(({ start }) => toMs(start));
  const finish = later(Math.max(...starts), matchMs);
  const avoidsBookings = courts.some((court) =>
    taken.some((time) => clash(time, { ...court, start: from, end: finish })),
  );
  return { groups, matches, start: new Date(Math.min(...starts)), finish, avoidsBookings };
}

export async function previewDraw(ctx: PlayerCtx, settings: Settings) {
  const entries = await readEntries(ctx, settings.id);
  requireOrganiser(ctx, entries);
  const { matches, start, finish, avoidsBookings } = await planDraw(ctx, entries, settings);
  const times = { start: start.toISOString(), finish: finish.toISOString() };
  return { matchCount: matches.length, ...times, avoidsBookings };
}
