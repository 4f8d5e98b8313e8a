import { groupDigits } from '@bwalo/core/rules/text';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { Inline } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';

interface Stat {
  label: string;
  value: number | string;
  onPress?: () => unknown;
}

function Figure({ label, value, onPress }: Stat) {
  const content = (
    <>
      <Text variant="heading" colour={onPress && 'primary'} lines={1}>
        {typeof value === 'number' ? groupDigits(value) : value}
      </Text>
      <Text variant="caption" lines={1}>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.figure}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.figure}>{content}</View>
  );
}

/** A line of figures, each of which may open the list that it counts. */
export function Stats({ stats }: { stats: Stat[] }) {
  return (
    <Inline gap="none">
      {stats.map((stat) => (
        <Figure key={stat.label} {...stat} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
