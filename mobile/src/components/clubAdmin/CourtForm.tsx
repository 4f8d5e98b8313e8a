import type { Court } from '@bwalo/core/api/bookings';
import { type ClubSetup, courtInput } from '@bwalo/core/api/clubAdmin';
import { typed } from '@bwalo/core/api/fields';
import { formatKwacha, parseKwacha } from '@bwalo/core/rules/kwacha';
import { priceFor } from '@bwalo/core/rules/slots';
import { groupDigits } from '@bwalo/core/rules/text';
import { useWatch } from 'react-hook-form';
import { useAddCourt, useEditCourt, useRemoveCourt } from '@/hooks/api/clubAdmin';
import { useZodForm } from '@/hooks/useZodForm';
import { Button } from '@/shared/Button';
import { useConfirm } from '@/shared/Confirm';
import { Stack } from '@/shared/Layout';
import { FormTextField, inputKinds } from '@/shared/TextField';

const courtForm = courtInput.extend({
  pricePerHourMwk: typed(parseKwacha).pipe(courtInput.shape.pricePerHourMwk),
});

interface Props {
  club: ClubSetup;
  /** Undefined for a new one. */
  court: Court | undefined;
  onDone: () => void;
}

export function CourtForm({ club, court, onDone }: Props) {
  const like = court ?? club.courts.at(-1);
  const { control, submit, showError } = useZodForm(courtForm, {
    name: court?.name ?? `Court ${club.courts.length + 1}`,
    pricePerHourMwk: like ? groupDigits(like.pricePerHourMwk) : '',
  });
  const price = parseKwacha(useWatch({ control, name: 'pricePerHourMwk' }));
  const confirm = useConfirm();
  const add = useAddCourt();
  const edit = useEditCourt();
  const { run: runSave, ...saving } = court ? edit : add;
  const { run: runRemove, ...removing } = useRemoveCourt();
  const { slotMin } = club.timetable;

  const save = submit(async (fields) => {
    const { id } = court ?? club;
    if (await runSave({ id, ...fields }, { done: 'Court saved', onError: showError })) onDone();
  });

  async function remove({ id, name }: Court) {
    const isSure = await confirm({
      title: `Remove ${name}?`,
      message: 'Players can no longer book it. Matches that were played on it stay.',
      action: 'Remove',
      isDestructive: true,
    });
    if (isSure && (await runRemove({ id }, { done: 'Court removed' }))) onDone();
  }

  return (
    <>
      <FormTextField control={control} name="name" label="Court name" {...inputKinds.name} />
      <FormTextField
        control={control}
        name="pricePerHourMwk"
        label="Price for an hour"
        placeholder="0"
        hint={
          price.ok
            ? `A ${slotMin}-minute slot costs ${formatKwacha(priceFor(price.value, slotMin))}.`
            : undefined
        }
        {...inputKinds.kwacha}
      />
      <Stack gap="sm">
        <Button label="Save court" onPress={save} {...saving} />
        {court && (
          <Button
            small
            variant="text"
            label="Remove court"
            onPress={() => remove(court)}
            {...removing}
          />
        )}
      </Stack>
    </>
  );
}
