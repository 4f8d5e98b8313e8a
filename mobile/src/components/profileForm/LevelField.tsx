import {
  clampLevel,
  describeLevel,
  MAX_LEVEL,
  MIN_LEVEL,
  parseLevel,
} from '@bwalo/core/rules/level';
import { StyleSheet, View } from 'react-native';
import { typeScale } from '@/constants/theme';
import type { BoundField } from '@/shared/bound';
import { Card } from '@/shared/Card';
import { IconButton } from '@/shared/IconButton';
import { Inline, Stack } from '@/shared/Layout';
import { Section } from '@/shared/Section';
import { SegmentBar } from '@/shared/SegmentBar';
import { Text } from '@/shared/Text';
import { TextField } from '@/shared/TextField';

export function LevelField({ value, onChange, error }: BoundField<string>) {
  const parsed = parseLevel(value);
  const level = parsed.ok ? parsed.value : MIN_LEVEL;
  const { name, meaning } = describeLevel(level);
  const step = (by: number) => () =>
    onChange(clampLevel(Math.round(level * 2) / 2 + by).toFixed(1));
  return (
    <Section title="Your level" error={error}>
      <Card>
        <Inline justify="center" gap="md">
          <IconButton
            icon="minus-circle-outline"
            label="Lower level"
            colour="primary"
            onPress={step(-0.5)}
          />
          <View style={styles.field}>
            <TextField
              label="Level"
              hideLabel
              inputMode="decimal"
              value={value}
              onChangeText={onChange}
              selectTextOnFocus
              style={styles.number}
            />
          </View>
          <IconButton
            icon="plus-circle-outline"
            label="Raise level"
            colour="primary"
            onPress={step(0.5)}
          />
        </Inline>
        <SegmentBar total={MAX_LEVEL} filled={Math.floor(level)} colour="primary" />
        <Stack gap="none" align="center" aria-live="polite">
          <Text variant="heading">{name}</Text>
          <Text colour="muted" centred>
            {meaning}
          </Text>
        </Stack>
      </Card>
      <Text variant="caption">
        A best guess is fine. After your first confirmed match, results move it.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { width: 104 },
  number: { ...typeScale.display, textAlign: 'center' },
});
