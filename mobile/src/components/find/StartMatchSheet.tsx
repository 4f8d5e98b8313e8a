import type { Player } from '@bwalo/core/api/players';
import { minutesIn, type Span } from '@bwalo/core/rules/freeTime';
import { dayOf, MINUTE, timeOf, toMs } from '@bwalo/core/rules/time';
import { useNavigation } from '@react-navigation/native';
import { EMPTY_LINEUP } from '@/components/matchForm/matchDraft';
import { serverNow } from '@/services/serverClock';
import { MenuSheet } from '@/shared/MenuSheet';

const HALF_HOUR = 30 * MINUTE;

/** The start of a shared free time, or the next half hour if it has begun. */
function slotIn({ from, to }: Span) {
  const start = Math.max(toMs(from), Math.ceil(serverNow() / HALF_HOUR) * HALF_HOUR);
  const durationMin = minutesIn({ from: start, to }) < 90 ? 60 : 90;
  return { day: dayOf(start), time: timeOf(start), durationMin };
}

interface Props {
  title: string;
  players: Player[];
  /** When they are all free. */
  during?: Span;
  /** The chat that is to get the match's card. */
  groupId?: string;
  onClose: () => void;
}

/** Leads to Book court or Add match, with these players in their seats. */
export function StartMatchSheet({ players, during, groupId, ...sheet }: Props) {
  const navigation = useNavigation();
  const chosen = players.map(({ id, name }) => ({ userId: id, name }));
  const lineup = EMPTY_LINEUP.map((_, seat) => chosen[seat] ?? null);
  return (
    <MenuSheet
      {...sheet}
      items={[
        {
          icon: 'calendar-clock-outline',
          label: 'Book court',
          detail: 'Choose a free slot at a club',
          onPress: () =>
            navigation.navigate('BookCourt', {
              lineup,
              groupId,
              day: during && slotIn(during).day,
            }),
        },
        {
          icon: 'plus',
          label: 'Add match',
          detail: 'You have a court already',
          onPress: () =>
            navigation.navigate('MatchForm', {
              draft: { lineup, groupId, ...(during && slotIn(during)) },
            }),
        },
      ]}
    />
  );
}
