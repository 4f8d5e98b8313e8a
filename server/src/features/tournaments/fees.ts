import { splitFee } from '@bwalo/core/rules/fixtures';
import sql from 'sql-template-tag';
import { In } from 'typeorm';
import type { PlayerCtx, PlayerTx, Tx } from '../../runtime/context';
import { Refusal } from '../../runtime/refusal';
import { type Bill, openBill, reviseBill } from '../payments/bills/bills';
import { Share } from '../payments/Share';
import { requestBill } from '../payments/shares/requesting';
import { selectShares, toShareView } from '../payments/shares/views';
import type { Team, Tournament } from './entities';
import { type Entries, lockTournament, playersOf, requireOrganiser } from './lockTournament';

/** A debt goes with the player, not the team, so what they paid counts if they enter again. */
export function billOf(tournament: Tournament, teams: Team[]): Bill {
  const { entrantMwk, partnerMwk } = splitFee(tournament.entryFeeMwk);
  const debt = (userId: string, priceMwk: number) => ({ debtor: userId, userId, priceMwk });
  return {
    subject: { type: 'tournament', id: tournament.id },
    description: `Entry fee · ${tournament.name}`,
    payeeId: tournament.organiserId,
    chaseAfter: tournament.startsAt,
    debts: teams.flatMap((team) => [
      debt(team.player1Id, entrantMwk),
      debt(team.player2Id, partnerMwk),
    ]),
  };
}

export async function chargeTeam(tx: Tx, { tournament, teams }: Entries, team: Team) {
  const theirs = { subjectId: tournament.id, debtor: In(playersOf([team])) };
  const earlier = await tx.db.findBy(Share, theirs);
  if (earlier.some(({ status }) => status === 'requested')) {
    throw new Refusal(
      'payment_open',
      'A refund of the last entry is under way. Try again shortly.',
    );
  }
  await (earlier.length > 0
    ? reviseBill(tx, billOf(tournament, [...teams, team]))
    : openBill(tx, billOf(tournament, [team])));
}

export async function listFees(ctx: PlayerCtx, { id }: { id: string }) {
  const myId = ctx.me.id;
  const shares = await selectShares(
    ctx,
    sql`WHERE s.subject_id = ${id} AND (${myId} IN (s.payer_id, s.payee_id)
          OR EXISTS (SELECT FROM tournaments t JOIN clubs c ON c.id = t.club_id
                     WHERE t.id = ${id} AND ${myId} = ANY(c.admin_ids))
          OR s.debtor IN (SELECT unnest(ARRAY[player1_id, player2_id])::text FROM tournament_teams
                          WHERE tournament_id = ${id} AND NOT has_withdrawn
                            AND ${myId} IN (player1_id, player2_id)))
        ORDER BY s.id`,
  );
  return { items: shares.map((share) => toShareView(ctx, share)) };
}

export async function requestFees(tx: PlayerTx, { id }: { id: string }) {
  requireOrganiser(tx, await lockTournament(tx, id));
  return requestBill(tx, id);
}
