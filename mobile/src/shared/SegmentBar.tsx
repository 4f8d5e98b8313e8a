import { StyleSheet, View } from 'react-native';
import { type Colour, colours, radius } from '@/constants/theme';
import { Inline } from './Layout';

export function SegmentBar({
  total,
  filled,
  colour = 'good',
}: {
  total: number;
  filled: number;
  colour?: Colour;
}) {
  return (
    <Inline gap="xs" aria-hidden>
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: colours[index < filled ? colour : 'line'] }]}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 6, borderRadius: radius.round } });
