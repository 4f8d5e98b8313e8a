import type { Booking } from '@bwalo/core/api/bookings';
import { HOLD_MINUTES } from '@bwalo/core/rules/slots';
import { formatInMalawi } from '@bwalo/core/rules/time';
import { StyleSheet, View } from 'react-native';
import { colours, radius } from '@/constants/theme';
import { FeatureCard } from '@/shared/Card';
import { Icon } from '@/shared/Icon';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { formatCountdown, formatHours, formatPrice } from './bookingWords';
import { useSecondsLeft } from './useSecondsLeft';

export function HoldCard({ hold }: { hold: Booking }) {
  const secondsLeft = useSecondsLeft(hold);
  const isHeld = secondsLeft > 0;
  return (
    <FeatureCard>
      <Stack gap="none">
        <Text colour="onDark">{formatInMalawi(hold.start, 'EEEE d MMMM')}</Text>
        <Text variant="display" colour="onDark">
          {formatHours(hold)}
        </Text>
        <Text colour="onDark">
          {hold.courtName} · {formatPrice(hold.priceMwk)}
          {hold.priceMwk > 0 && ' at the club'}
        </Text>
      </Stack>
      <View style={styles.track}>
        <View style={[styles.timeLeft, { flex: secondsLeft / (HOLD_MINUTES * 60) }]} />
      </View>
      <Inline>
        <Icon name={isHeld ? 'timer-sand' : 'timer-off-outline'} size={20} colour="ball" />
        <Stack grow>
          <Text variant="strong" colour="onDark" aria-live="polite">
            {isHeld ? 'Held for you' : 'Your hold has ended'}
          </Text>
        </Stack>
        {isHeld && (
          <Text variant="title" colour="onDark" role="timer" style={styles.digits}>
            {formatCountdown(secondsLeft)}
          </Text>
        )}
      </Inline>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colours.onDarkFaint,
  },
  timeLeft: { borderRadius: radius.round, backgroundColor: colours.ball },
  digits: { fontVariant: ['tabular-nums'] },
});
