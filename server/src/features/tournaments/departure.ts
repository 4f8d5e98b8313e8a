import sql from 'sql-template-tag';
import { selectRows } from '../../db/query';
import type { Ctx, PlayerTx } from '../../runtime/context';
import { takeTeamOut } from './entering';
import { callOff } from './hosting';
import { lockTournament, playersOf } from './lockTournament';

const isUnfinished = sql`t.status IN ('open', 'running')`;

export async function feesHeldBy(ctx: Ctx, { id }: { id: string }): Promise<string[]> {
  const held = await selectRows<{ name: string }>(
    ctx,
    sql`SELECT name FROM tournaments t WHERE organiser_id = ${id} AND ${isUnfinished} AND EXISTS (
          SELECT FROM shares WHERE subject_id = t.id AND kind = 'share' AND price_mwk > 0
            AND settled_by IN ('wallet', 'cash'))`,
  );
  return held.map(({ name }) => `Players have paid you for ${name}. Finish or cancel it first.`);
}

/** Cancels the tournaments that a departing player organises, and takes their teams out of the rest. */
export async function leaveTournaments(tx: PlayerTx): Promise<void> {
  const myId = tx.me.id;
  const unfinished = await selectRows<{ id: string }>(
    tx,
    sql`SELECT id FROM tournaments t WHERE ${isUnfinished} AND (organiser_id = ${myId} OR id IN (
          SELECT tournament_id FROM tournament_teams WHERE ${myId} IN (player1_id, player2_id)))
        ORDER BY id`,
  );
  for (const { id } of unfinished) {
    const locked = await lockTournament(tx, id);
    const { status, organiserId } = locked.tournament;
    if (status !== 'open' && status !== 'running') continue;
    const team = locked.teams.find((one) => playersOf([one]).includes(myId) && !one.hasRetired);
    if (organiserId === myId) await callOff(tx, locked);
    else if (team) await takeTeamOut(tx, locked, team);
  }
}
