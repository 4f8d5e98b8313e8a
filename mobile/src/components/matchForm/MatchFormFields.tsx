import type { MatchSummary } from '@bwalo/core/api/matches';
import { parseKwacha } from '@bwalo/core/rules/kwacha';
import { atMalawiTime, toMs } from '@bwalo/core/rules/time';
import { Controller, useWatch } from 'react-hook-form';
import { whenOf } from '@/components/matches/matchMoney';
import { useNow } from '@/hooks/useNow';
import { bound } from '@/shared/bound';
import { Note } from '@/shared/Note';
import { FormTextField, inputKinds } from '@/shared/TextField';
import { ClubAndTimeFields } from './ClubAndTimeFields';
import { LineupField } from './LineupField';
import { OpenSeatsField } from './OpenSeatsField';
import { SplitPreview } from './SplitPreview';
import type { MatchForm } from './useMatchForm';

export function MatchFormFields({ form, editing }: { form: MatchForm; editing?: MatchSummary }) {
  const { control } = form;
  const now = useNow();
  const [typedCost, lineup, openTo, day, time] = useWatch({
    control,
    name: ['cost', 'lineup', 'openTo', 'day', 'time'],
  });
  const otherPlayers = lineup.filter(Boolean).length;
  const cost = parseKwacha(typedCost);

  return (
    <>
      {editing?.bookingId ? (
        <Note
          icon="lock-outline"
          title={whenOf(editing)}
          text="A booked match keeps its court and time."
        />
      ) : (
        <ClubAndTimeFields form={form} isNew={!editing} />
      )}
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
