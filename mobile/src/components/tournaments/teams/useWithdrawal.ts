import type { Tournament, TournamentTeam } from '@bwalo/core/api/tournamentShapes';
import { teamName } from '@bwalo/core/rules/fixtures';
import { useMe } from '@/hooks/api/me';
import { useWithdrawTeam } from '@/hooks/api/tournaments';
import { useConfirm } from '@/shared/Confirm';
import { teamOfPlayer } from '../reading';

const BEFORE_THE_DRAW = {
  action: 'Withdraw',
  message: 'Both players lose their place. Any fee that they have paid is owed back to them.',
  done: 'Team withdrawn',
};

const AFTER_THE_DRAW = {
  action: 'Retire',
  message: "Every match they have left becomes a walkover, and their fee isn't refunded.",
  done: 'Team retired',
};

/** How the viewer takes a team out of the tournament, if they may. */
export function useWithdrawal(tournament: Tournament, team: TournamentTeam | undefined) {
  const { status, canManage } = tournament;
  const confirm = useConfirm();
  const { run } = useWithdrawTeam();
  const isOwn = teamOfPlayer(tournament, useMe().id) === team;
  const isAllowed = status === 'open' ? canManage || isOwn : status === 'running' && canManage;
  if (!team || team.hasRetired || !isAllowed) return undefined;

  const { done, ...question } = status === 'open' ? BEFORE_THE_DRAW : AFTER_THE_DRAW;
  const title = `${question.action} ${teamName(team.players)}?`;
  return {
    label: question.action,
    onPress: async () =>
      (await confirm({ ...question, title, isDestructive: true })) &&
      run({ id: team.id }, { done }),
  };
}
