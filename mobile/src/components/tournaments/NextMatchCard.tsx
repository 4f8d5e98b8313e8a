import type { OwnFixture } from '@bwalo/core/api/tournamentShapes';
import {
  describeFixture,
  minutesUntil,
  OVERDUE_MINUTES,
  reminderTitle,
} from '@bwalo/core/rules/fixtures';
import { formatNearDay, SECOND } from '@bwalo/core/rules/time';
import { useNow } from '@/hooks/useNow';
import { FeatureCard } from '@/shared/Card';
import { Icon } from '@/shared/Icon';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';

const COUNTDOWN_MINUTES = 60;

interface Props {
  fixture: Pick<OwnFixture, 'round' | 'groupName' | 'courtName' | 'start'>;
  remark: string;
  onPress: () => void;
}

function headline(start: string, now: number): string {
  const minutes = minutesUntil(start, now);
  if (minutes < -OVERDUE_MINUTES) return 'Your match needs a score';
  if (minutes <= 0) return "You're on now";
  if (minutes <= COUNTDOWN_MINUTES) return reminderTitle(minutes);
  return `Your next match is ${formatNearDay(start, now)}`;
}

export function NextMatchCard({ fixture, remark, onPress }: Props) {
  const now = useNow(5 * SECOND);
  return (
    <Touchable onPress={onPress}>
      <FeatureCard>
        <Inline gap="md">
          <Icon name="bell-ring-outline" size={28} colour="ball" />
          <Stack gap="none" grow>
            <Text variant="heading" colour="onDark">
              {headline(fixture.start, now)}
            </Text>
            <Text colour="onDark">{describeFixture(fixture)}</Text>
            <Text variant="caption" colour="onDarkMuted" lines={1}>
              {remark}
            </Text>
          </Stack>
        </Inline>
      </FeatureCard>
    </Touchable>
  );
}
