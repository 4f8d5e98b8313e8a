import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colours, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  /** It opens a list to choose from, and shows a caret. */
  opensMenu?: boolean;
  onPress: () => unknown;
}

export function Chip({ label, isSelected = false, opensMenu, onPress }: ChipProps) {
  const colour = isSelected ? 'onDark' : 'text';
  return (
    <Touchable
      {...(!opensMenu && { role: 'radio', 'aria-checked': isSelected })}
      aria-label={label}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, opensMenu && styles.withCaret]}
    >
      <Text variant={isSelected ? 'strong' : 'body'} colour={colour} lines={1}>
        {label}
      </Text>
      {opensMenu && <Icon name="menu-down" size={20} colour={colour} />}
    </Touchable>
  );
}

/** Chips in a line that scrolls out to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** More chips, after the options. */
  children?: ReactNode;
}

export function ChoiceChips<Value>({ options, value, onChange, children }: ChoiceProps<Value>) {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  selected: { borderColor: colours.primary, backgroundColor: colours.primary },
  withCaret: { paddingRight: space.xs },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  row: { gap: space.sm, paddingHorizontal: space.lg },
});
