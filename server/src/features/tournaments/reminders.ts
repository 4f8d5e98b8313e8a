import type { Input } from '@bwalo/core/api/route';
import type { tournamentRoutes } from '@bwalo/core/api/tournaments';
import type { OwnFixture } from '@bwalo/core/api/tournamentShapes';
import {
  describeFixture,
  MAX_REMINDED_MATCHES,
  minutesUntil,
  OVERDUE_MINUTES,
  remindersAhead,
  reminderTitle,
  stageName,
} from '@bwalo/core/rules/fixtures';
import { later, MINUTE, timeOf } from '@bwalo/core/rules/time';
import sql from 'sql-template-tag';
import { columnsOf, isoTime, selectRows, updateRow } from '../../db/query';
import {
  type DueJob,
  inTransaction,
  type PlayerCtx,
  type PlayerTx,
  type Tx,
} from '../../runtime/context';
import { queueText } from '../texts/outbox';
import { Fixture, PhoneReminders } from './entities';
import { tell } from './news';
import { playersOfTeamJson } from './views';

const BATCH = 50;

/** True if this player's phone holds reminders for the present start of the fixture called `f`. */
const hasHeard = (userId: unknown) => sql`EXISTS (SELECT FROM phone_reminders
  WHERE user_id = ${userId} AND starts ->> f.id::text = ${isoTime(sql`f.start`)})`;

export const listOwnFixtures = async ({ me, ...ctx }: PlayerCtx) => ({
  items: await selectRows<OwnFixture>(
    ctx,
    sql`SELECT f.id, f.round, f.group_name AS "groupName", f.court_name AS "courtName",
          ${isoTime(sql`f.start`)} AS start, t.id AS "tournamentId", t.name AS "tournamentName",
          ${playersOfTeamJson(sql`CASE own.id WHEN f.team_a_id THEN f.team_b_id ELSE f.team_a_id END`)}
            AS opponents, ${hasHeard(me.id)} AS "isAcknowledged"
        FROM tournament_teams own
        JOIN tournaments t ON t.id = own.tournament_id AND t.status = 'running'
        JOIN tournament_matches f ON f.tournament_id = t.id AND own.id IN (f.team_a_id, f.team_b_id)
        WHERE ${me.id} IN (own.player1_id, own.player2_id) AND NOT own.has_retired
          AND f.winner_team_id IS NULL AND f.start > ${later(ctx.now, -OVERDUE_MINUTES * MINUTE)}
          AND (SELECT score FROM matches WHERE id = f.match_id) IS NULL
        ORDER BY f.start, f.id LIMIT ${MAX_REMINDED_MATCHES}`,
  ),
});

export async function acknowledgeReminders(
  tx: PlayerTx,
  { scheduled }: Input<typeof tournamentRoutes.acknowledge>,
): Promise<void> {
  const starts = Object.fromEntries(scheduled.map(({ id, start }) => [id, start]));
  await tx.db.upsert(PhoneReminders, { userId: tx.me.id, starts }, ['userId']);
}

export async function forgetPhoneReminders(tx: Tx, { id }: { id: string }): Promise<void> {
  await tx.db.delete(PhoneReminders, { userId: id });
}

async function remindPlayers(tx: Tx, fixture: Fixture & { name: string }): Promise<void> {
  const { id, tournamentId, name, start, courtName, textedIds } = fixture;
  // A reminder that the server was too late for is skipped.
  if (start <= tx.now) return updateRow(tx, Fixture, fixture, { remindAt: null });

  const players = await selectRows<{ id: string; phone: string; hasHeard: boolean }>(
    tx,
    sql`SELECT u.id, u.phone, ${hasHeard(sql`u.id`)} AS "hasHeard" FROM tournament_matches f
        JOIN tournament_teams e ON e.id IN (f.team_a_id, f.team_b_id) AND NOT e.has_retired
        JOIN users u ON u.id IN (e.player1_id, e.player2_id) AND u.phone IS NOT NULL
        WHERE f.id = ${id}`,
  );
  const title = reminderTitle(minutesUntil(start, tx.now));
  const detail = `${describeFixture(fixture)} · ${name}`;
  const playerIds = players.map((player) => player.id);
  const notice = { kind: 'reminder', title, detail, alert: true } as const;
  await tell(tx, playerIds, { id: tournamentId, name }, notice);

  const toText = players.filter((player) => !player.hasHeard && !textedIds.includes(player.id));
  const body = `Bwalo: ${title}. ${stageName(fixture)} on ${courtName} at ${timeOf(start)}, ${name}.`;
  await Promise.all(toText.map(({ phone }) => queueText(tx, { phone, body })));
  await updateRow(tx, Fixture, fixture, {
    remindAt: remindersAhead(start, tx.now)[0]?.at ?? null,
    textedIds: [...textedIds, ...toText.map((player) => player.id)],
  });
}

export const sendDueMatchReminders: DueJob = (services) =>
  inTransaction(services, async (tx) => {
    const due = await selectRows<Fixture & { name: string }>(
      tx,
      sql`SELECT ${columnsOf(tx, Fixture, 'f')}, t.name
          FROM tournament_matches f JOIN tournaments t ON t.id = f.tournament_id
          WHERE f.remind_at <= ${tx.now} ORDER BY f.remind_at LIMIT ${BATCH}
          FOR UPDATE OF f SKIP LOCKED`,
    );
    for (const fixture of due) await remindPlayers(tx, fixture);
    return due.length === BATCH;
  });
