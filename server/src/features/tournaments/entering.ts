import type { Input } from '@bwalo/core/api/route';
import type { tournamentRoutes } from '@bwalo/core/api/tournaments';
import { DAY, formatDay, later } from '@bwalo/core/rules/time';
import { MoreThan } from 'typeorm';
import { insertRows, newId, updateRow } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { refreshPlayers } from '../../runtime/live';
import { badField, conflict, limitReached, notFound, Refusal } from '../../runtime/refusal';
import { cancelBill } from '../payments/bills/bills';
import { getPlayer, requireInvitable } from '../players/directory';
import { Team } from './entities';
import { chargeTeam } from './fees';
import {
  type Entries,
  isOrganiser,
  type LockedTournament,
  lockTournament,
  playersOf,
  requireOrganiser,
  requireStatus,
} from './lockTournament';
import { tell } from './news';
import { saveFixtures } from './play/saveFixtures';
import { getTournament } from './views';

const ENTRIES_A_DAY = 100;

async function checkEntry(tx: PlayerTx, { tournament, teams }: Entries, partnerId: string) {
  if (partnerId === tx.me.id) throw badField('partnerId', 'Choose someone else as your partner.');
  await requireInvitable(tx, [partnerId], 'partnerId');
  requireStatus(tournament, 'open');
  if (tournament.startsAt <= tx.now) throw conflict('Entries have closed.');

  const entered = playersOf(teams);
  if (entered.includes(tx.me.id)) throw conflict("You're already in a team in this tournament.");
  if (entered.includes(partnerId)) {
    const { name } = await getPlayer(tx, { id: partnerId });
    throw conflict(`${name} is already in a team. Choose another partner.`);
  }
  if (teams.length >= tournament.maxTeams) {
    throw new Refusal('tournament_full', 'This tournament is full: the last place has been taken.');
  }
  const today = { player1Id: tx.me.id, createdAt: MoreThan(later(tx.now, -DAY)) };
  if ((await tx.db.countBy(Team, today)) >= ENTRIES_A_DAY) {
    throw limitReached(`You can make ${ENTRIES_A_DAY} entries a day.`);
  }
}

export async function enterTeam(tx: PlayerTx, input: Input<typeof tournamentRoutes.enter>) {
  const locked = await lockTournament(tx, input.id);
  const { tournament } = locked;
  await checkEntry(tx, locked, input.partnerId);
  const team: Team = {
    id: newId(),
    tournamentId: tournament.id,
    player1Id: tx.me.id,
    player2Id: input.partnerId,
    seed: null,
    lot: null,
    groupName: null,
    hasWithdrawn: false,
    hasRetired: false,
    createdAt: tx.now,
  };
  await insertRows(tx, Team, [team]);
  await chargeTeam(tx, locked, team);
  await tell(tx, [input.partnerId], tournament, {
    actor: tx.me,
    title: 'entered you as their partner',
    detail: `${tournament.name} · ${formatDay(tournament.startsAt)}`,
    alert: true,
  });
  refreshPlayers(tx, playersOf([team]), ['Tournaments']);
  return { id: team.id };
}

/** Before the draw the team goes and is refunded. After it, the team stays and gives walkovers. */
export async function takeTeamOut(tx: PlayerTx, locked: LockedTournament, team: Team) {
  const { tournament } = locked;
  const isDrawn = tournament.status === 'running';
  await updateRow(tx, Team, team, isDrawn ? { hasRetired: true } : { hasWithdrawn: true });
  await (isDrawn
    ? saveFixtures(tx, locked, locked.fixtures)
    : cancelBill(tx, tournament.id, playersOf([team])));
  const players = playersOf([team]);
  const isOwn = players.includes(tx.me.id);
  const concerned = isOwn ? [...players, tournament.organiserId] : players;
  const others = concerned.filter((id) => id !== tx.me.id);
  const title = `${isDrawn ? 'retired' : 'withdrew'} ${isOwn ? 'their' : 'your'} team`;
  await tell(tx, others, tournament, { actor: tx.me, title });
}

export async function withdrawTeam(tx: PlayerTx, { id }: { id: string }) {
  const seen = await tx.db.findOneBy(Team, { id });
  if (!seen) throw notFound('team');
  const locked = await lockTournament(tx, seen.tournamentId);
  if (!playersOf([seen]).includes(tx.me.id)) requireOrganiser(tx, locked);
  requireStatus(locked.tournament, 'open', 'running');
  if (locked.tournament.status === 'running' && !isOrganiser(tx, locked)) {
    throw conflict('The draw has been made. Ask the organiser to retire your team.');
  }
  const team = locked.teams.find((one) => one.id === id && !one.hasRetired);
  if (team) await takeTeamOut(tx, locked, team);
  return getTournament(tx, locked.tournament);
}
