import type { MatchSummary } from '@bwalo/core/api/matches';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { spotsLeft } from '@bwalo/core/rules/openSeats';
import { plural } from '@bwalo/core/rules/text';
import { formatInMalawi } from '@bwalo/core/rules/time';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MatchHeadline } from '@/components/matches/MatchHeadline';
import { colours, radius, space } from '@/constants/theme';
import { useMatchCard } from '@/hooks/api/chat';
import { useMe } from '@/hooks/api/me';
import { useWatch } from '@/hooks/useWatch';
import { Inline, Stack } from '@/shared/Layout';
import { Pill, type PillProps } from '@/shared/Pill';
import { Text } from '@/shared/Text';

export const startOf = ({ start }: MatchSummary) => formatInMalawi(start, 'd MMM · HH:mm');

function standingOf(match: MatchSummary, viewerId: string): PillProps {
  if (match.status === 'cancelled') return { tone: 'neutral', icon: 'cancel', label: 'Cancelled' };
  if (match.status !== 'scheduled')
    return { tone: 'neutral', icon: 'flag-checkered', label: 'Played' };
  const spots = spotsLeft(match);
  if (spots > 0) return { icon: 'account-plus-outline', label: `${plural(spots, 'spot')} left` };
  return match.players.some(({ userId }) => userId === viewerId)
    ? { tone: 'good', icon: 'check', label: "You're in" }
    : { tone: 'neutral', icon: 'calendar-outline', label: 'Upcoming' };
}

/** A match as it stands now, not as it stood when it was shared. */
export function SharedMatch({ id }: { id: string }) {
  const me = useMe();
  const { data: match, error } = useMatchCard({ id });
  useWatch(id);
  return (
    <Stack gap="sm" justify="center" style={styles.card}>
      {match ? (
        <>
          <MatchHeadline match={match} detail={startOf(match)} />
          <Inline justify="space-between" wrap>
            <Pill {...standingOf(match, me.id)} />
            {match.eachMwk > 0 && match.status !== 'cancelled' && (
              <Text variant="caption">{`${formatKwacha(match.eachMwk)} each`}</Text>
            )}
          </Inline>
        </>
      ) : error ? (
        <Text colour="muted" centred>
          {error.code === 'offline' ? 'This match shows when you are online.' : error.message}
        </Text>
      ) : (
        <ActivityIndicator aria-label="Loading" color={colours.primary} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // As tall before it loads as after, so that the chat doesn't jump.
  card: {
    minHeight: 99,
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
});
