import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { FeatureCard } from '@/shared/Card';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { type DiaryDay, freeSlotsOn } from './diaryDay';

export function DayTotals(day: DiaryDay) {
  const isNarrow = useIsNarrow();
  const bookings = day.entries.filter(({ kind }) => kind === 'booking');
  const slotCount = day.slots.length * day.courts.length;
  const takenCount = slotCount - day.courts.flatMap((court) => freeSlotsOn(court, day)).length;
  const totals = {
    'Due at the desk': formatKwacha(bookings.reduce((sum, { priceMwk }) => sum + priceMwk, 0)),
    Bookings: bookings.length,
    'In use': `${Math.round((100 * takenCount) / (slotCount || 1))}%`,
  };
  return (
    <FeatureCard>
      <Inline wrap justify="space-between">
        {Object.entries(totals).map(([label, value]) => (
          <Stack key={label} gap="none">
            <Text variant="caption" colour="onDark">
              {label}
            </Text>
            <Text variant={isNarrow ? 'heading' : 'title'} colour="onDark">
              {value}
            </Text>
          </Stack>
        ))}
      </Inline>
    </FeatureCard>
  );
}
