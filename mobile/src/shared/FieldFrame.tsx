import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colours, radius, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Inline gap="xs" align="flex-start" role="alert">
      <Icon name="alert-circle" size={16} colour="bad" />
      <Text variant="caption" colour="bad">
        {message}
      </Text>
    </Inline>
  );
}

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers alone, where a heading already names the field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="sm">
      {!hideLabel && <Text variant="heading">{label}</Text>}
      {children}
      {error ? <FieldError message={error} /> : !!hint && <Text variant="caption">{hint}</Text>}
    </Stack>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.primary, boxShadow: `0 0 0 1px ${colours.primary}` },
  invalid: { borderColor: colours.bad, boxShadow: `0 0 0 1px ${colours.bad}` },
});
