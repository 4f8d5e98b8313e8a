import { formatRating, MAX_LEVEL, MIN_LEVEL } from '@bwalo/core/rules/level';
import { formatLevelRange, type LevelRange } from '@bwalo/core/rules/openSeats';
import { StyleSheet, View } from 'react-native';
import { colours, radius } from '@/constants/theme';
import { useMe } from '@/hooks/api/me';
import { Inline } from '@/shared/Layout';
import { Text } from '@/shared/Text';

const lengthOf = (levels: number) => `${(levels / (MAX_LEVEL - MIN_LEVEL)) * 100}%` as const;

/** A range on the scale of levels, with a dot where the viewer stands. */
export function LevelRangeBar({ range }: { range: LevelRange }) {
  const { rating } = useMe();
  const ends = {
    left: lengthOf(range.levelMin - MIN_LEVEL),
    right: lengthOf(MAX_LEVEL - range.levelMax),
  };
  return (
    <Inline
      accessible
      role="img"
      aria-label={`Levels ${formatLevelRange(range)}. Yours is ${formatRating(rating)}.`}
      align="flex-start"
    >
      <Text variant="caption">{MIN_LEVEL}</Text>
      <View style={styles.scale}>
        <View style={styles.track} />
        <View style={[styles.track, styles.range, ends]} />
        <View style={[styles.marker, { left: lengthOf(rating - MIN_LEVEL) }]}>
          <View style={styles.dot} />
          <Text variant="label" colour="deep">{`You ${formatRating(rating)}`}</Text>
        </View>
      </View>
      <Text variant="caption">{MAX_LEVEL}</Text>
    </Inline>
  );
}

const MARKER_WIDTH = 96;

const styles = StyleSheet.create({
  scale: { flex: 1 },
  track: {
    position: 'absolute',
    top: 5,
    left: 0,
    right: 0,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colours.line,
  },
  range: { minWidth: 4, backgroundColor: colours.court },
  marker: { width: MARKER_WIDTH, marginLeft: -MARKER_WIDTH / 2, alignItems: 'center' },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colours.card,
    backgroundColor: colours.deep,
  },
});
