import type { Booking } from '@bwalo/core/api/bookings';
import { useReleaseHold } from '@/hooks/api/bookings';
import { Button } from '@/shared/Button';
import { Inline, Stack } from '@/shared/Layout';
import { Pill } from '@/shared/Pill';
import { Text } from '@/shared/Text';
import { formatCountdown, formatDayAndHours } from './bookingWords';
import { useSecondsLeft } from './useSecondsLeft';

/** The way back to a slot that the player still holds. */
export function HoldBar({ hold, onContinue }: { hold: Booking; onContinue: () => void }) {
  const secondsLeft = useSecondsLeft(hold);
  const { run, ...releasing } = useReleaseHold();
  return (
    <>
      <Inline>
        <Stack gap="none" grow>
          <Text variant="strong">{formatDayAndHours(hold)}</Text>
          <Text variant="caption" lines={1}>
            {hold.courtName} · {hold.club.name}
          </Text>
        </Stack>
        <Pill
          tone="waiting"
          icon="timer-sand"
          label={secondsLeft > 0 ? `Held ${formatCountdown(secondsLeft)}` : 'Ended'}
        />
      </Inline>
      <Inline>
        <Button
          small
          variant="outlined"
          label="Release"
          onPress={() => run({ id: hold.id }, { done: 'Slot released' })}
          {...releasing}
        />
        <Button small grow label="Continue" onPress={onContinue} />
      </Inline>
    </>
  );
}
