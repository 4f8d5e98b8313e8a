import type { Court } from '@bwalo/core/api/bookings';
import type { DiaryEntry } from '@bwalo/core/api/clubAdmin';
import type { Span } from '@bwalo/core/rules/slots';
import { firstName } from '@bwalo/core/rules/text';
import { timeOf } from '@bwalo/core/rules/time';
import { StyleSheet, View } from 'react-native';
import { colours, space, tones, TOUCH_TARGET } from '@/constants/theme';
import { Icon } from '@/shared/Icon';
import { Inline } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';
import { ENTRY_LOOKS } from './diaryDay';

interface CellProps {
  court: Court;
  place: { top: number; height: number };
  onPress: () => void;
}

export function EntryCell({ court, entry, place, onPress }: CellProps & { entry: DiaryEntry }) {
  const { label, icon, tone } = ENTRY_LOOKS[entry.kind];
  const lettering = { maxFontSizeMultiplier: 1.15, style: { color: tones[tone].ink } };
  const isTall = place.height > 2 * TOUCH_TARGET;
  return (
    <Touchable
      aria-label={[`${court.name} at ${timeOf(entry.start)}`, label, entry.label]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[styles.cell, styles.entry, place, { backgroundColor: tones[tone].fill }]}
    >
      <Text variant="label" lines={isTall ? 3 : 1} {...lettering}>
        {entry.userId && !isTall ? firstName(entry.label) : entry.label}
      </Text>
      <Inline gap="none" style={styles.status}>
        <Icon name={icon} size={12} tone={tone} />
        <Text variant="caption" lines={1} {...lettering}>
          {label}
        </Text>
      </Inline>
    </Touchable>
  );
}

export function FreeCell({
  court,
  slot,
  isOver,
  place,
  onPress,
}: CellProps & { slot: Span; isOver: boolean }) {
  if (isOver) return <View style={[styles.cell, styles.over, place]} />;
  return (
    <Touchable
      aria-label={`Block ${court.name} at ${timeOf(slot.start)}`}
      onPress={onPress}
      style={[styles.cell, styles.free, place]}
    >
      <Icon name="plus" size={16} colour="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', left: 0, right: 0, overflow: 'hidden', borderRadius: space.sm },
  entry: { padding: 6 },
  status: { columnGap: 2 },
  free: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.line,
  },
  over: { backgroundColor: colours.background },
});
