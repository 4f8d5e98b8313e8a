import { type Ref, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colours, fonts, space, typeScale } from '@/constants/theme';
import { FieldFrame, type FieldProps, fieldStyles } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends FieldProps, TextInputProps {
  prefix?: string;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  prefix,
  icon,
  style,
  onBlur,
  ...input
}: Props) {
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, hideLabel, hint, error }}>
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focused, !!error && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} />}
        {!!prefix && (
          <Text variant="lead" colour="muted" style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colours.outline}
          maxFontSizeMultiplier={1.6}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
      </View>
    </FieldFrame>
  );
}

interface FormProps<Values extends FieldValues, Result> extends Props {
  control: Control<Values, unknown, Result>;
  name: Path<Values>;
}

/** A text field that a form owns. */
export function FormTextField<Values extends FieldValues, Result>({
  control,
  name,
  onChangeText,
  ...props
}: FormProps<Values, Result>) {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...{ value, onBlur, ref }}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  prefix: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fonts.medium,
    fontSize: typeScale.lead.fontSize,
    color: colours.text,
    // The frame shows focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
  large: { fontFamily: fonts.bold, fontSize: typeScale.title.fontSize },
  code: { letterSpacing: 8, textAlign: 'center' },
});

/** The keypad, autofill and look of each kind of input. */
export const inputKinds = {
  kwacha: { prefix: 'MWK', inputMode: 'numeric', selectTextOnFocus: true, style: styles.large },
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '0991 23 45 67', icon: 'cellphone' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: {
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    placeholder: '••••••',
    style: [styles.large, styles.code],
  },
} satisfies Record<string, Partial<Props>>;
