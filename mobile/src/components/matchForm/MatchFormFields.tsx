import type { Club } from '@bwalo/core/api/clubs';
import type { MatchSummary } from '@bwalo/core/api/matches';
import { parseKwacha } from '@bwalo/core/rules/kwacha';
import { groupDigits } from '@bwalo/core/rules/text';
import { atMalawiTime, toMs } from '@bwalo/core/rules/time';
import { Controller, useWatch } from 'react-hook-form';
import { ClubField } from '@/components/clubs/ClubField';
import { useMatchHabits } from '@/hooks/api/matches';
import { useMe } from '@/hooks/api/me';
import { useNow } from '@/hooks/useNow';
import { bound } from '@/shared/bound';
import { DayChips, TimeField } from '@/shared/DateTimeFields';
import { Section } from '@/shared/Section';
import { FormTextField, inputKinds } from '@/shared/TextField';
import { DurationChips } from './DurationChips';
import { LineupField } from './LineupField';
import { OpenSeatsField } from './OpenSeatsField';
import { SplitPreview } from './SplitPreview';
import type { MatchForm } from './useMatchForm';

export function MatchFormFields({ form, editing }: { form: MatchForm; editing?: MatchSummary }) {
  const { control } = form;
  const { dirtyFields, errors } = form.formState;
  const me = useMe();
  const habits = useMatchHabits({}).data?.matches;
  const now = useNow();
  const [typedCost, lineup, openTo, day, time] = useWatch({
    control,
    name: ['cost', 'lineup', 'openTo', 'day', 'time'],
  });
  const otherPlayers = lineup.filter(Boolean).length;
  const cost = parseKwacha(typedCost);

  /** Brings the last cost and length at a club, unless the player has set their own. */
  function applyHabitsAt(club: Club) {
    const last = habits?.find((match) => match.club.id === club.id);
    if (!last || editing) return;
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
      <Controller
        control={control}
        name="lineup"
        render={bound((field) => (
          <LineupField {...field} />
        ))}
      />
      <Controller
        control={control}
        name="openTo"
        render={bound((field) => (
          <OpenSeatsField
            {...field}
            emptySeats={lineup.length - otherPlayers}
            hasStarted={toMs(atMalawiTime(day, time)) <= now}
          />
        ))}
      />
      <FormTextField
        control={control}
        name="cost"
        label="Court cost"
        placeholder="0"
        {...inputKinds.kwacha}
      />
      {cost.ok && (
        <SplitPreview costMwk={cost.value} otherPlayers={otherPlayers} isOpen={!!openTo} />
      )}
    </>
  );
}
