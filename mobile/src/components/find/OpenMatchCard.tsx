import type { MatchSummary } from '@bwalo/core/api/matches';
import { formatLevelRange, isSeated, spotsLeft } from '@bwalo/core/rules/openSeats';
import { firstName, plural } from '@bwalo/core/rules/text';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { MatchHeadline } from '@/components/matches/MatchHeadline';
import { priceEach, whenOf } from '@/components/matches/matchMoney';
import { space } from '@/constants/theme';
import { useMe } from '@/hooks/api/me';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Button } from '@/shared/Button';
import { Card } from '@/shared/Card';
import { Inline, Stack } from '@/shared/Layout';
import { Pill } from '@/shared/Pill';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';
import { levelGap, useJoin } from './useJoin';

export function SpotsPill({ match }: { match: MatchSummary }) {
  const spots = spotsLeft(match);
  return <Pill tone={spots === 1 ? 'waiting' : 'brand'} label={`${plural(spots, 'spot')} left`} />;
}

export const OpenMatchCard = memo(function OpenMatchCard({ match }: { match: MatchSummary }) {
  const me = useMe();
  const open = useOpenLink();
  const openMatch = () => open({ type: 'match', id: match.id });
  const join = useJoin(match, openMatch);
  const isIn = isSeated(match, me.id);
  const obstacle = !isIn && levelGap(match, me.rating);
  const names = match.players.map(({ userId, name }) =>
    userId === me.id ? 'You' : firstName(name),
  );
  return (
    <Card role="group" aria-label={`Open match at ${match.club.name}, ${whenOf(match)}`}>
      <Touchable onPress={openMatch} style={styles.summary}>
        <MatchHeadline match={match} />
        <Inline wrap>
          <SpotsPill match={match} />
          <Pill tone="neutral" label={`Level ${formatLevelRange(match)}`} />
        </Inline>
      </Touchable>
      <Divider />
      <Inline gap="md">
        <Stack gap="none" grow>
          <Text variant="strong">{priceEach(match)}</Text>
          <Text variant="caption" lines={obstacle ? undefined : 1}>
            {obstacle || names.join(', ')}
          </Text>
        </Stack>
        {isIn ? <Pill tone="good" icon="check" label="You're in" /> : <Button small {...join} />}
      </Inline>
    </Card>
  );
});

const styles = StyleSheet.create({ summary: { gap: space.md } });
