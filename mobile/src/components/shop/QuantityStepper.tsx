import { StyleSheet } from 'react-native';
import { colours, radius, space, TOUCH_TARGET } from '@/constants/theme';
import type { BoundField } from '@/shared/bound';
import { Icon, type IconName } from '@/shared/Icon';
import { Inline } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';

export function QuantityStepper({ value, max, onChange }: BoundField<number> & { max: number }) {
  function stepButton(next: number, icon: IconName, label: string) {
    const isOutOfRange = next < 1 || next > max;
    return (
      <Touchable
        aria-label={label}
        disabled={isOutOfRange}
        onPress={() => onChange(next)}
        style={styles.step}
      >
        <Icon name={icon} colour={isOutOfRange ? 'line' : 'primary'} />
      </Touchable>
    );
  }
  return (
    <Inline gap="none" role="group" aria-label="Quantity" style={styles.frame}>
      {stepButton(value - 1, 'minus', 'One fewer')}
      <Text variant="heading" centred aria-live="polite" style={styles.count}>
        {value}
      </Text>
      {stepButton(value + 1, 'plus', 'One more')}
    </Inline>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderColor: colours.line, borderRadius: radius.control },
  step: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { minWidth: space.xl },
});
