import type { Input } from '@bwalo/core/api/route';
import type { tournamentRoutes } from '@bwalo/core/api/tournaments';
import type { Tournament, TournamentSummary } from '@bwalo/core/api/tournamentShapes';
import { DAY, later, MALAWI_ZONE } from '@bwalo/core/rules/time';
import sql, { empty, type Sql } from 'sql-template-tag';
import { type JsonText, pageLimit, readCursor, timeCursor, toPage } from '../../db/page';
import { isoTime, selectRow, selectRows } from '../../db/query';
import type { PlayerCtx } from '../../runtime/context';
import { notFound } from '../../runtime/refusal';
import { clubJson } from '../clubs/directory';

/** What every view says of the tournament that a query calls `t`, at the club `c`. */
const basicColumns = sql`t.id, t.name, t.status, ${clubJson} AS club,
  to_char(t.starts_at AT TIME ZONE ${MALAWI_ZONE}, 'YYYY-MM-DD') AS start,
  CASE WHEN t.is_time_set
    THEN to_char(t.starts_at AT TIME ZONE ${MALAWI_ZONE}, 'HH24:MI') END AS "startTime",
  ${isoTime(sql`t.starts_at`)} AS "entriesCloseAt",
  t.entry_fee_mwk AS "entryFeeMwk", t.max_teams AS "maxTeams"`;

const playerJson = (id: Sql) =>
  sql`(SELECT row_to_json(one) FROM (SELECT id, name, rating FROM users WHERE id = ${id}) one)`;

/** The two players of the team that a query calls `e`. */
const playersJson = sql`array_to_json(ARRAY[
  ${playerJson(sql`e.player1_id`)}, ${playerJson(sql`e.player2_id`)}])`;

export const playersOfTeamJson = (teamId: Sql) =>
  sql`(SELECT ${playersJson} FROM tournament_teams e WHERE e.id = ${teamId})`;

const teamsJson = sql`array_to_json(ARRAY(SELECT team FROM (
  SELECT e.id, e.seed, e.has_retired AS "hasRetired", ${playersJson} AS players
  FROM tournament_teams e WHERE e.tournament_id = t.id AND NOT e.has_withdrawn
  ORDER BY e.seed, e.id) team))`;

const matchesJson = sql`array_to_json(ARRAY(SELECT fixture FROM (
  SELECT f.id, f.number, f.round, f.group_name AS "groupName", f.bracket,
    f.team_a_id AS "teamAId", f.team_b_id AS "teamBId", f.court_name AS "courtName",
    ${isoTime(sql`f.start`)} AS start, f.match_id AS "matchId",
    f.winner_team_id AS "winnerTeamId", f.sets, f.is_walkover AS "isWalkover",
    CASE WHEN f.winner_team_id IS NULL THEN (
      SELECT m.score || jsonb_build_object('isDisputed', m.status = 'disputed')
      FROM matches m WHERE m.id = f.match_id) END AS reported
  FROM tournament_matches f WHERE f.tournament_id = t.id ORDER BY f.start, f.number) fixture))`;

export async function getTournament(ctx: PlayerCtx, { id }: { id: string }) {
  const row = await selectRow<{ json: JsonText<Tournament> }>(
    ctx,
    sql`SELECT row_to_json(whole)::text AS json FROM (
          SELECT ${basicColumns}, t.about, ${playerJson(sql`t.organiser_id`)} AS organiser,
            ${ctx.me.id} = ANY(c.admin_ids || t.organiser_id) AS "canManage",
            t.advance_per_group AS "advancePerGroup", t.match_minutes AS "matchMinutes",
            t.winner_team_id AS "winnerTeamId", t.groups,
            ${teamsJson} AS teams, ${matchesJson} AS matches
          FROM tournaments t JOIN clubs c ON c.id = t.club_id WHERE t.id = ${id}) whole`,
  );
  if (!row) throw notFound('tournament');
  return row.json;
}

export async function listTournaments(ctx: PlayerCtx, input: Input<typeof tournamentRoutes.list>) {
  const { status, clubId, limit } = input;
  const last = readCursor(input.cursor, timeCursor);
  const [onward, order] = status === 'open' ? [sql`>`, sql`ASC`] : [sql`<`, sql`DESC`];
  const rows = await selectRows<TournamentSummary>(
    ctx,
    sql`SELECT ${basicColumns}, t.match_count AS "matchCount", t.played_count AS "playedCount",
          entered.*, ${playersOfTeamJson(sql`t.winner_team_id`)} AS winners
        FROM (
          SELECT * FROM tournaments
          WHERE ${status ? sql`status = ${status}` : sql`status <> 'cancelled'`}
            ${status === 'open' ? sql`AND starts_at > ${later(ctx.now, -DAY)}` : empty}
            ${clubId ? sql`AND club_id = ${clubId}` : empty}
            ${last ? sql`AND (starts_at, id) ${onward} (${last[0]}, ${last[1]})` : empty}
          ORDER BY starts_at ${order}, id ${order} ${pageLimit(limit)}
        ) t JOIN clubs c ON c.id = t.club_id, LATERAL (
          SELECT count(*) AS "teamCount",
            coalesce(bool_or(${ctx.me.id} IN (player1_id, player2_id)), false) AS "isEntered"
          FROM tournament_teams WHERE tournament_id = t.id AND NOT has_withdrawn) entered
        ORDER BY t.starts_at ${order}, t.id ${order}`,
  );
  return toPage(
    rows,
    limit,
    (row) => [row.entriesCloseAt, row.id],
    (row) => row,
  );
}
