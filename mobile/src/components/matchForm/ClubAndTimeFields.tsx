import type { Club } from '@bwalo/core/api/clubs';
import { groupDigits } from '@bwalo/core/rules/text';
import { Controller } from 'react-hook-form';
import { ClubField } from '@/components/clubs/ClubField';
import { useMatchHabits } from '@/hooks/api/matches';
import { useMe } from '@/hooks/api/me';
import { bound } from '@/shared/bound';
import { DayChips, TimeField } from '@/shared/DateTimeFields';
import { Section } from '@/shared/Section';
import { DurationChips } from './DurationChips';
import type { MatchForm } from './useMatchForm';

export function ClubAndTimeFields({ form, isNew }: { form: MatchForm; isNew: boolean }) {
  const { control } = form;
  const { dirtyFields, errors } = form.formState;
  const me = useMe();
  const habits = useMatchHabits({}).data?.matches;

  /** Brings the last cost and length at a club, unless the player has set their own. */
  function applyHabitsAt(club: Club) {
    const last = habits?.find((match) => match.club.id === club.id);
    if (!last || !isNew) return;
    if (!dirtyFields.cost) form.resetField('cost', { defaultValue: groupDigits(last.costMwk) });
    if (!dirtyFields.durationMin)
      form.resetField('durationMin', { defaultValue: last.durationMin });
  }

  return (
    <>
      <Controller
        control={control}
        name="club"
        render={bound((field) => (
          <ClubField
            label="Club"
            city={me.city}
            {...field}
            onChange={(club) => {
              field.onChange(club);
              applyHabitsAt(club);
            }}
          />
        ))}
      />
      <Section title="When" error={errors.day?.message ?? errors.durationMin?.message}>
        <Controller
          control={control}
          name="day"
          render={bound((field) => (
            <DayChips {...field} />
          ))}
        />
        <Controller
          control={control}
          name="time"
          render={bound((field) => (
            <TimeField label="Start time" hideLabel {...field} />
          ))}
        />
        <Controller
          control={control}
          name="durationMin"
          render={bound((field) => (
            <DurationChips {...field} />
          ))}
        />
      </Section>
    </>
  );
}
