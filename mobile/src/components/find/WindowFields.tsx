import type { Availability } from '@bwalo/core/api/find';
import { formatHours, lastAdultBirthYear, overlapOf } from '@bwalo/core/rules/freeTime';
import { type Control, useController } from 'react-hook-form';
import { useMe } from '@/hooks/api/me';
import { useNow } from '@/hooks/useNow';
import { Chip, ChipRow } from '@/shared/Chip';
import { CityField } from '@/shared/CityField';
import { DayChips, TimeField } from '@/shared/DateTimeFields';
import { Inline, Stack } from '@/shared/Layout';
import { Note } from '@/shared/Note';
import { Section } from '@/shared/Section';
import { PARTS_OF_A_DAY, spanOfDraft, type WindowDraft } from './windowDraft';

interface Props {
  control: Control<WindowDraft, unknown, Omit<Availability, 'id'>>;
  /** The player's other windows. */
  others: Availability[];
}

/** A fault shows at one end but any field can mend it, so each change checks both ends again. */
function useField<Name extends keyof WindowDraft>(control: Props['control'], name: Name) {
  const { field, fieldState } = useController({ control, name, rules: { deps: ['from', 'to'] } });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function WindowFields({ control, others }: Props) {
  const day = useField(control, 'day');
  const from = useField(control, 'from');
  const to = useField(control, 'to');
  const city = useField(control, 'city');
  const isMinor = (useMe().birthYear ?? 0) > lastAdultBirthYear(useNow());
  const span = spanOfDraft({ day: day.value, from: from.value, to: to.value });
  const replaced = others.filter((other) => overlapOf(other, span));
  return (
    <>
      <Section title="Day">
        <DayChips {...day} />
      </Section>
      <Section title="Time">
        <ChipRow>
          {PARTS_OF_A_DAY.map((part) => (
            <Chip
              key={part.label}
              label={part.label}
              isSelected={part.from === from.value && part.to === to.value}
              onPress={() => {
                from.onChange(part.from);
                to.onChange(part.to);
              }}
            />
          ))}
        </ChipRow>
      </Section>
      <Inline align="flex-start">
        <Stack grow>
          <TimeField label="From" {...from} />
        </Stack>
        <Stack grow>
          <TimeField label="Until" {...to} />
        </Stack>
      </Inline>
      <CityField {...city} />
      {replaced.length > 0 && (
        <Note
          tone="waiting"
          icon="swap-horizontal"
          text={`This replaces your ${replaced.map(formatHours).join(' and ')} that day.`}
        />
      )}
      <Note
        icon="eye-outline"
        text={
          isMinor
            ? "You're under 18, so only players you follow can see that you're free."
            : `Players in ${city.value} who are free at the same time will see you. So will anyone whose four you're in.`
        }
      />
    </>
  );
}
