import { clampLevel, formatRating, levelRangeAround } from '@bwalo/core/rules/level';
import type { LevelRange } from '@bwalo/core/rules/openSeats';
import { plural } from '@bwalo/core/rules/text';
import { StyleSheet } from 'react-native';
import { useMe } from '@/hooks/api/me';
import type { BoundField } from '@/shared/bound';
import { Card } from '@/shared/Card';
import { IconButton } from '@/shared/IconButton';
import { Inline, Stack } from '@/shared/Layout';
import { SwitchRow } from '@/shared/SwitchRow';
import { Text } from '@/shared/Text';
import { LevelRangeBar } from './LevelRangeBar';

const STEP = 0.25;

function LevelStepper({ label, value, onChange }: BoundField<number> & { label: string }) {
  const goTo = (steps: number) => () => onChange(clampLevel(steps * STEP));
  return (
    <Inline gap="none">
      <Stack grow>
        <Text>{label}</Text>
      </Stack>
      <IconButton
        icon="minus-circle-outline"
        label={`Lower the ${label.toLowerCase()}`}
        colour="primary"
        onPress={goTo(Math.ceil(value / STEP) - 1)}
      />
      <Text variant="heading" centred aria-live="polite" style={styles.level}>
        {formatRating(value)}
      </Text>
      <IconButton
        icon="plus-circle-outline"
        label={`Raise the ${label.toLowerCase()}`}
        colour="primary"
        onPress={goTo(Math.floor(value / STEP) + 1)}
      />
    </Inline>
  );
}

/** The value is the levels that may join, or null while the match is closed. */
interface Props extends BoundField<LevelRange | null> {
  emptySeats: number;
  hasStarted?: boolean;
}

function explain({ value, emptySeats, hasStarted }: Props): string {
  if (hasStarted) return 'Nobody can join after the start. Turn off to split among those in it.';
  if (emptySeats === 0) return 'The match is full. If someone leaves, their seat opens.';
  return value
    ? `You pay for ${plural(emptySeats, 'seat')} until players join.`
    : 'Let players at your level join.';
}

/** Shows nothing where there is no seat to open and none to close. */
export function OpenSeatsField(props: Props) {
  const { value, onChange, emptySeats, hasStarted } = props;
  const { rating } = useMe();
  if (!value && (emptySeats === 0 || hasStarted)) return null;
  return (
    <Card>
      <SwitchRow
        label="Open the empty seats"
        detail={explain(props)}
        value={!!value}
        onChange={(isOpen) => onChange(isOpen ? levelRangeAround(rating) : null)}
      />
      {value && !hasStarted && <LevelRangeField value={value} onChange={onChange} />}
    </Card>
  );
}

/** Each end pushes the other along, so the range is never upside down. */
function LevelRangeField({ value, onChange }: BoundField<LevelRange>) {
  const { levelMin, levelMax } = value;
  return (
    <Stack gap="none">
      <LevelRangeBar range={value} />
      <LevelStepper
        label="Lowest level"
        value={levelMin}
        onChange={(level) => onChange({ levelMin: level, levelMax: Math.max(level, levelMax) })}
      />
      <LevelStepper
        label="Highest level"
        value={levelMax}
        onChange={(level) => onChange({ levelMin: Math.min(level, levelMin), levelMax: level })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ level: { minWidth: 48 } });
