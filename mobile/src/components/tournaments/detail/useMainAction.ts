import type { Tournament } from '@bwalo/core/api/tournamentShapes';
import { MIN_TEAMS } from '@bwalo/core/rules/drawFormat';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { toMs } from '@bwalo/core/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useMe } from '@/hooks/api/me';
import { usePaymentSheet } from '@/hooks/api/payments';
import { useEnterTournament, useFees } from '@/hooks/api/tournaments';
import { useNow } from '@/hooks/useNow';
import type { ButtonProps } from '@/shared/Button';
import { awaitsResult, involves, takesEntries, teamOfPlayer } from '../reading';
import type { ShowSheet } from './openSheet';

/** The one thing that the viewer most likely came to do. */
export function useMainAction(tournament: Tournament, show: ShowSheet): ButtonProps | undefined {
  const { id, status, canManage, teams, maxTeams, matches } = tournament;
  const navigation = useNavigation();
  const now = useNow();
  const pay = usePaymentSheet();
  const myTeam = teamOfPlayer(tournament, useMe().id);
  const offline = useEnterTournament().disabledReason;
  const toPay = useFees({ id }).data?.items.find(({ actions }) => actions.includes('pay'));
  const waiting = status === 'running' ? matches.filter(awaitsResult) : [];

  if (canManage && status === 'open') {
    return {
      label: 'Make the draw',
      icon: 'tournament',
      disabledReason: teams.length < MIN_TEAMS ? `A draw needs ${MIN_TEAMS} teams.` : offline,
      onPress: () => navigation.navigate('TournamentDraw', { id }),
    };
  }
  const [next] = waiting;
  if (canManage && next) {
    return {
      label: 'Enter next result',
      icon: 'scoreboard-outline',
      disabledReason: offline,
      onPress: () => show({ kind: 'result', id: next.id }),
    };
  }
  const { matchId, reported } =
    waiting.find((one) => involves(one, myTeam?.id) && toMs(one.start) <= now) ?? {};
  if (matchId) {
    return {
      label: reported ? 'Review your score' : 'Report your score',
      onPress: () => navigation.navigate('MatchDetail', { id: matchId }),
    };
  }
  if (toPay) {
    return {
      label: `${toPay.kind === 'refund' ? 'Refund' : 'Pay'} ${formatKwacha(toPay.amountMwk)}`,
      disabledReason: offline,
      onPress: () => pay(toPay.id),
    };
  }
  if (status !== 'open' || myTeam) return undefined;
  const whenFull = teams.length >= maxTeams ? 'This tournament is full.' : offline;
  return {
    label: 'Enter',
    disabledReason: takesEntries(tournament, now) ? whenFull : 'Entries have closed.',
    onPress: () => show({ kind: 'enter' }),
  };
}
