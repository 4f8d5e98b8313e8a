import { StyleSheet, View } from 'react-native';
import { colours, radius } from '@/constants/theme';

/** How full something is, where there are too many parts for a `SegmentBar`. */
export function FillBar({ fraction, onDark }: { fraction: number; onDark?: boolean }) {
  const [ground, fill] = onDark
    ? [colours.onDarkFaint, colours.ball]
    : [colours.line, colours.primary];
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: ground }]}>
      <View style={[styles.bar, { backgroundColor: fill, width: `${fraction * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.round } });
