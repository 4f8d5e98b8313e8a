import { randomInt } from 'node:crypto';
import type { Need } from '@bwalo/core/api/activity';
import { DAY, later } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { insertRows, newId, selectRows, updateRow } from '../../../db/query';
import type { Ctx, PlayerCtx, PlayerTx } from '../../../runtime/context';
import { conflict } from '../../../runtime/refusal';
import { lockDiaries } from '../../bookings/courtTime';
import { type Fixture, Team, Tournament } from '../entities';
import { lockToOrganise, playersOf } from '../lockTournament';
import { tell, tellOfFixtures } from '../news';
import { saveFixtures } from '../play/saveFixtures';
import { holdCourts } from '../schedule/courts';
import { getTournament } from '../views';
import { planDraw, type Settings } from './planning';

const UNPLAYED = { matchId: null, winnerTeamId: null, sets: null, isWalkover: false };

/** By combined rating, then by who entered first. */
async function inOrderOfSeed(ctx: Ctx, teams: Team[]): Promise<Team[]> {
  const ranked = await selectRows<{ id: string }>(
    ctx,
    sql`SELECT e.id FROM tournament_teams e WHERE e.id = ANY(${teams.map(({ id }) => id)}::uuid[])
        ORDER BY (SELECT sum(rating) FROM users WHERE id IN (e.player1_id, e.player2_id)) DESC, e.id`,
  );
  return ranked.flatMap(({ id }) => teams.filter((team) => team.id === id));
}

export async function makeDraw(tx: PlayerTx, settings: Settings) {
  const { id, groupCount, advancePerGroup, matchMinutes } = settings;
  const locked = await lockToOrganise(tx, id, 'open');
  const { tournament } = locked;
  await lockDiaries(tx, [tournament.clubId]);
  const seeded = await inOrderOfSeed(tx, locked.teams);
  const plan = await planDraw(tx, { ...locked, teams: seeded }, settings);

  const teams = seeded.map((team, index) => ({
    ...team,
    seed: index + 1,
    lot: randomInt(2 ** 31),
    groupName: plan.groups.find(({ teamIds }) => teamIds.includes(team.id))?.name ?? null,
  }));
  await tx.db.delete(Team, { tournamentId: id, hasWithdrawn: false });
  await insertRows(tx, Team, teams);
  await updateRow(tx, Tournament, tournament, {
    matchMinutes,
    advancePerGroup: groupCount * advancePerGroup > 1 ? advancePerGroup : 0,
    isTimeSet: true,
  });

  const fixtures = plan.matches.map((match): Fixture => ({
    ...match,
    ...UNPLAYED,
    id: newId(),
    tournamentId: id,
    remindAt: null,
    textedIds: [],
  }));
  await holdCourts(tx, tournament, fixtures);
  await saveFixtures(tx, { ...locked, teams }, fixtures);
  await tellOfFixtures(tx, locked, fixtures, 'The draw is out');
  return getTournament(tx, { id });
}

export async function undoDraw(tx: PlayerTx, { id }: { id: string }) {
  const locked = await lockToOrganise(tx, id, 'running');
  const { tournament, teams } = locked;
  if (tournament.playedCount > 0)
    throw conflict("A draw can't be taken back once it has a result.");
  await holdCourts(tx, tournament, []);
  await saveFixtures(tx, locked, []);
  const undrawn = { seed: null, lot: null, groupName: null, hasRetired: false };
  await tx.db.update(Team, { tournamentId: id }, undrawn);
  const notice = { actor: tx.me, title: 'took back the draw', alert: true };
  await tell(tx, playersOf(teams), tournament, notice);
  return getTournament(tx, { id });
}

/** An organiser's tournaments that start within a day, or have started, and have no draw. */
export async function drawsToMake(ctx: PlayerCtx): Promise<Need[]> {
  const due = await selectRows<{ id: string; name: string }>(
    ctx,
    sql`SELECT id, name FROM tournaments WHERE organiser_id = ${ctx.me.id} AND status = 'open'
          AND starts_at < ${later(ctx.now, DAY)} ORDER BY created_at DESC LIMIT 3`,
  );
  return due.map(({ id, name }) => ({
    action: 'review',
    personName: name,
    title: 'Make the draw',
    detail: name,
    link: { type: 'tournament', id },
  }));
}
