import { DAYS_BOOKABLE_AHEAD } from '@bwalo/core/rules/slots';
import { addDays, atMalawiTime, dayOf, formatDay, formatInMalawi } from '@bwalo/core/rules/time';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { colours, radius, space } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import type { BoundField } from '@/shared/bound';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';

const TILE_WIDTH = 56;
const STEP = TILE_WIDTH + space.sm;

interface TileProps {
  day: string;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayTile({ day, isToday, isSelected, onPress }: TileProps) {
  const date = atMalawiTime(day);
  const lettering = {
    colour: isSelected ? 'onDark' : undefined,
    maxFontSizeMultiplier: 1.3,
  } as const;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDay(date)}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Text variant="caption" {...lettering}>
        {isToday ? 'Today' : formatInMalawi(date, 'EEE')}
      </Text>
      <Text variant="heading" {...lettering}>
        {formatInMalawi(date, 'd')}
      </Text>
      <Text variant="caption" {...lettering}>
        {formatInMalawi(date, 'MMM')}
      </Text>
    </Touchable>
  );
}

/** Every day that can be booked, as YYYY-MM-DD, and before them `daysBack` that have passed. */
export function DayStrip({
  value,
  onChange,
  daysBack = 0,
}: BoundField<string> & { daysBack?: number }) {
  const today = dayOf(useNow());
  const days = useMemo(
    () =>
      Array.from({ length: daysBack + 1 + DAYS_BOOKABLE_AHEAD }, (_, index) =>
        addDays(today, index - daysBack),
      ),
    [today, daysBack],
  );
  const list = useRef<FlatList<string>>(null);
  const chosen = days.indexOf(value);
  // Today leads the strip until the chosen day would be out of sight.
  const first = Math.max(0, chosen < daysBack ? chosen - 1 : Math.max(daysBack, chosen - 2));
  const showChosen = () => list.current?.scrollToOffset({ offset: first * STEP, animated: false });
  useEffect(() => list.current?.scrollToOffset({ offset: first * STEP }), [first]);

  return (
    <FlatList
      ref={list}
      horizontal
      data={days}
      extraData={value}
      keyExtractor={(day) => day}
      renderItem={({ item: day }) => (
        <DayTile
          day={day}
          isToday={day === today}
          isSelected={day === value}
          onPress={() => onChange(day)}
        />
      )}
      getItemLayout={(_, index) => ({ index, length: STEP, offset: index * STEP })}
      initialNumToRender={daysBack + 8}
      windowSize={5}
      onLayout={showChosen}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.days}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  days: { paddingLeft: space.lg, paddingRight: space.sm },
  tile: {
    width: TILE_WIDTH,
    marginRight: space.sm,
    paddingVertical: 6,
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  selected: { borderColor: colours.primary, backgroundColor: colours.primary },
});
