import type { Court } from '@bwalo/core/api/bookings';
import { blockNote } from '@bwalo/core/api/clubAdmin';
import { inIso, type Span } from '@bwalo/core/rules/slots';
import { formatDayTime, timeOf } from '@bwalo/core/rules/time';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { useBlockSlot } from '@/hooks/api/clubAdmin';
import { useZodForm } from '@/hooks/useZodForm';
import { bound } from '@/shared/bound';
import { Button } from '@/shared/Button';
import { ChoiceChips } from '@/shared/Chip';
import { Section } from '@/shared/Section';
import { Sheet } from '@/shared/Sheet';
import { FormTextField } from '@/shared/TextField';

const blockForm = z.object({ end: z.number(), note: blockNote });

interface Props {
  court: Court;
  slot: Span<number>;
  /** The times until which the court is free. */
  ends: number[];
  onClose: () => void;
}

function BlockForm({ court, slot, ends, onClose }: Props) {
  const { control, submit, showError } = useZodForm(blockForm, { end: slot.end, note: '' });
  const { run, ...blocking } = useBlockSlot();
  const block = submit(async ({ end, note }) => {
    const time = { courtId: court.id, ...inIso({ start: slot.start, end }) };
    if (await run({ ...time, note }, { done: 'Slot blocked', onError: showError })) onClose();
  });
  return (
    <>
      <Controller
        control={control}
        name="end"
        render={bound(({ error, ...field }) => (
          <Section title={`From ${formatDayTime(slot.start)} until`} error={error}>
            <ChoiceChips
              options={ends.map((end) => ({ value: end, label: timeOf(end) }))}
              {...field}
            />
          </Section>
        ))}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Booked by phone"
        hint="Optional. Only your club's admins see it."
      />
      <Button label="Block slot" icon="lock-outline" onPress={block} {...blocking} />
    </>
  );
}

export function BlockSheet(props: Props) {
  return (
    <Sheet title={`Block ${props.court.name}`} onClose={props.onClose}>
      <BlockForm {...props} />
    </Sheet>
  );
}
