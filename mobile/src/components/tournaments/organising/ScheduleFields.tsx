import type { Court } from '@bwalo/core/api/bookings';
import { plural } from '@bwalo/core/rules/text';
import { RowCard } from '@/shared/Card';
import { ChoiceChips } from '@/shared/Chip';
import { DayChips, TimeField } from '@/shared/DateTimeFields';
import { Section } from '@/shared/Section';
import { SwitchRow } from '@/shared/SwitchRow';

const LENGTHS = [20, 30, 45, 60, 90].map((value) => ({ value, label: `${value} min` }));
const COURT_COUNTS = [1, 2, 3, 4, 5, 6].map((value) => ({ value, label: plural(value, 'court') }));

export interface ScheduleDraft {
  day: string;
  time: string;
  dayEnds: string;
  matchMinutes: number;
  courtIds: string[];
  /** Used where the club has no courts on record. */
  courtCount: number;
}

interface Props {
  courts: Court[];
  value: ScheduleDraft;
  onChange: (draft: ScheduleDraft) => void;
  errors: Record<string, string> | undefined;
}

export function ScheduleFields({ courts, value, onChange, errors }: Props) {
  const field = <Name extends keyof ScheduleDraft>(name: Name) => ({
    value: value[name],
    onChange: (next: ScheduleDraft[Name]) => onChange({ ...value, [name]: next }),
  });
  const setCourt = (id: string) => (isUsed: boolean) =>
    field('courtIds').onChange(
      isUsed ? [...value.courtIds, id] : value.courtIds.filter((other) => other !== id),
    );
  return (
    <>
      <Section title="Courts" error={errors?.courtIds}>
        {courts.length > 0 ? (
          <RowCard>
            {courts.map(({ id, name }) => (
              <SwitchRow
                key={id}
                label={name}
                value={value.courtIds.includes(id)}
                onChange={setCourt(id)}
              />
            ))}
          </RowCard>
        ) : (
          <ChoiceChips options={COURT_COUNTS} {...field('courtCount')} />
        )}
      </Section>
      <Section title="Time for each match">
        <ChoiceChips options={LENGTHS} {...field('matchMinutes')} />
      </Section>
      <Section title="First match">
        <DayChips {...field('day')} />
        <TimeField label="First match" hideLabel error={errors?.firstStart} {...field('time')} />
      </Section>
      <TimeField
        label="Play ends by"
        hint="Matches that don't fit go to the next morning."
        error={errors?.dayEnds}
        {...field('dayEnds')}
      />
    </>
  );
}
