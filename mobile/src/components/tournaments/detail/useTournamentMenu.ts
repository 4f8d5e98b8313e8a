import type { Tournament } from '@bwalo/core/api/tournamentShapes';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '@/hooks/api/me';
import { useCancelTournament, useUndoDraw } from '@/hooks/api/tournaments';
import { useNow } from '@/hooks/useNow';
import { useConfirm } from '@/shared/Confirm';
import type { MenuItem } from '@/shared/MenuSheet';
import { takesEntries, teamOfPlayer } from '../reading';
import type { ShowSheet } from './openSheet';

const UNDO = {
  title: 'Take back the draw?',
  message: 'Its schedule and reminders go, and the courts are freed. Every team stays entered.',
  action: 'Take it back',
  isDestructive: true,
};

const CANCEL = {
  title: 'Cancel this tournament?',
  message:
    "Everyone is told. Unpaid fees are waived, and paid ones are owed back. This can't be undone.",
  action: 'Cancel tournament',
  cancel: 'Keep it',
  isDestructive: true,
};

/** What an organiser can do with the tournament as a whole. */
export function useTournamentMenu(tournament: Tournament, show: ShowSheet): MenuItem[] {
  const { id, status, teams, maxTeams, matches } = tournament;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const cancel = useCancelTournament();
  const undoDraw = useUndoDraw();
  const isEntered = !!teamOfPlayer(tournament, useMe().id);
  const hasRoom = takesEntries(tournament, useNow()) && teams.length < maxTeams;
  if (!tournament.canManage) return [];

  const isRunning = status === 'running';
  const isUnderWay = isRunning || status === 'open';
  const canUndo = isRunning && !matches.some((one) => one.winnerTeamId ?? one.reported);
  const items: (MenuItem | false)[] = [
    {
      icon: 'cash-multiple',
      label: 'Entry fees',
      detail: 'See who has paid',
      onPress: () => navigation.navigate('EntryFees', { id }),
    },
    isRunning && {
      icon: 'clock-plus-outline',
      label: 'Delay remaining matches',
      detail: 'For rain, or when play runs late',
      onPress: () => show({ kind: 'delay' }),
    },
    hasRoom &&
      !isEntered && {
        icon: 'account-multiple-plus-outline',
        label: 'Enter with a partner',
        onPress: () => show({ kind: 'enter' }),
      },
    isUnderWay && {
      icon: 'pencil-outline',
      label: 'Edit tournament',
      onPress: () => navigation.navigate('TournamentForm', { editing: tournament }),
    },
    canUndo && {
      icon: 'undo',
      label: 'Take back the draw',
      detail: 'To change the teams or the format',
      onPress: async () =>
        (await confirm(UNDO)) && undoDraw.run({ id }, { done: 'Draw taken back' }),
    },
    isUnderWay && {
      icon: 'cancel',
      label: 'Cancel tournament',
      isDestructive: true,
      onPress: async () =>
        (await confirm(CANCEL)) && cancel.run({ id }, { done: 'Tournament cancelled' }),
    },
  ];
  return items.filter((item) => item !== false);
}
