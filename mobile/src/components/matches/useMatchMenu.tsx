import type { Match } from '@bwalo/core/api/matches';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { isCancellable } from '@bwalo/core/rules/slots';
import { firstName } from '@bwalo/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import { describeDeadline } from '@/components/booking/bookingWords';
import { repeatDraftOf } from '@/components/matchForm/matchDraft';
import { useCancelMatch, useLeaveMatch } from '@/hooks/api/matches';
import { useMe } from '@/hooks/api/me';
import { useBlock } from '@/hooks/api/players';
import { useOpenLink } from '@/navigation/useOpenLink';
import { serverNow } from '@/services/serverClock';
import { useConfirm } from '@/shared/Confirm';
import type { MenuItem } from '@/shared/MenuSheet';
import { effectsOfRemoving, invitedPlayers } from './effectsOnMoney';
import { MoneyEffects } from './MoneyEffects';

export const organiserNameOf = (match: Match) =>
  match.players.find(({ userId }) => userId === match.organiserId)?.name ?? 'The organiser';

export function useLeave() {
  const me = useMe();
  const confirm = useConfirm();
  const leave = useLeaveMatch();
  const navigation = useNavigation();
  return async (match: Match, action: string) => {
    const [mine] = effectsOfRemoving(
      match,
      match.players.filter(({ userId }) => userId === me.id),
    );
    const refundMwk = mine?.outstanding.amountMwk ?? 0;
    const money =
      refundMwk > 0 ? `will owe you ${formatKwacha(refundMwk)} back` : 'you will owe nothing';
    const message = `${firstName(organiserNameOf(match))} will be told, and ${money}. Nobody else's share goes up.`;
    if (!(await confirm({ title: `${action}?`, message, action, isDestructive: true }))) return;
    if (await leave.run({ id: match.id }, { done: "You're out of the match" })) navigation.goBack();
  };
}

export function useMatchMenu(match: Match | undefined): MenuItem[] {
  const me = useMe();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const cancelMatch = useCancelMatch();
  const leave = useLeave();
  const block = useBlock();
  const openLink = useOpenLink();
  if (!match || match.tournamentId || !match.players.some(({ userId }) => userId === me.id))
    return [];

  const isBooked = !!match.bookingId;
  const hasDeadline = isBooked && !me.adminOfClubs.some(({ id }) => id === match.club.id);
  const cancel = async () => {
    const effects = match.costMwk > 0 ? effectsOfRemoving(match, invitedPlayers(match)) : [];
    const isSure = await confirm({
      title: 'Cancel this match?',
      message: `${isBooked ? 'Its court booking goes too. ' : ''}Everyone in it will be told. This can't be undone.`,
      content: effects.length > 0 && <MoneyEffects effects={effects} />,
      action: 'Cancel match',
      cancel: 'Keep it',
      isDestructive: true,
    });
    if (isSure) await cancelMatch.run({ id: match.id }, { done: 'Match cancelled' });
  };

  const cancelItem: MenuItem =
    hasDeadline && !isCancellable(match.start, serverNow())
      ? {
          icon: 'lock-clock',
          label: 'Ask the club to cancel',
          onPress: () => openLink({ type: 'club', id: match.club.id }),
        }
      : { icon: 'cancel', label: 'Cancel match', isDestructive: true, onPress: cancel };

  const playAgain = () => {
    const draft = repeatDraftOf(match, me.id, serverNow());
    if (!isBooked || !match.club.bookable) return navigation.navigate('MatchForm', { draft });
    navigation.navigate('BookCourt', {
      clubId: match.club.id,
      day: draft.day,
      lineup: draft.lineup,
    });
  };

  const organiser = { id: match.organiserId, name: organiserNameOf(match) };
  const leaveLabel = match.status === 'scheduled' ? 'Leave match' : 'Not my match';
  const items: (MenuItem | false)[] = [
    match.actions.includes('edit') && {
      icon: 'pencil-outline',
      label: 'Edit match',
      detail: isBooked ? 'Cost, players and teams' : 'Club, time, cost, players and teams',
      onPress: () => navigation.navigate('MatchForm', { editing: match }),
    },
    {
      icon: 'repeat',
      label: 'Play again',
      detail: isBooked ? 'The same club and players' : 'The same club, players, time and cost',
      onPress: playAgain,
    },
    match.actions.includes('cancel') &&
      (!hasDeadline || match.status === 'scheduled') && {
        ...cancelItem,
        detail: hasDeadline ? describeDeadline(match.start, serverNow()) : undefined,
      },
    match.actions.includes('leave') && {
      icon: 'exit-run',
      label: leaveLabel,
      isDestructive: true,
      onPress: () => leave(match, leaveLabel),
    },
    organiser.id !== me.id && {
      icon: 'account-cancel-outline',
      label: `Block ${firstName(organiser.name)}`,
      isDestructive: true,
      onPress: () => block(organiser),
    },
  ];
  return items.filter((item) => item !== false);
}
