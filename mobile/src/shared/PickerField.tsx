import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FieldFrame, type FieldProps, fieldStyles } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  icon: IconName;
  value: string | null | undefined;
  placeholder?: string;
  /** The sheet or dialog that a tap opens. */
  picker: (close: () => void) => ReactNode;
}

export function PickerField({ icon, value, placeholder = 'Choose', picker, ...field }: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}: ${value ?? placeholder}`}
        onPress={() => setOpen(true)}
        style={[fieldStyles.box, !!field.error && fieldStyles.invalid]}
      >
        <Icon name={icon} />
        <Text variant="lead" colour={value ? 'text' : 'muted'} lines={1} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" colour="text" />
      </Touchable>
      {isOpen && picker(() => setOpen(false))}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
