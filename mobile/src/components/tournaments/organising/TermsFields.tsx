import { MAX_TEAMS, MIN_TEAMS } from '@bwalo/core/rules/drawFormat';
import { splitFee } from '@bwalo/core/rules/fixtures';
import { formatKwacha, parseKwacha } from '@bwalo/core/rules/kwacha';
import { type Control, Controller, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { bound } from '@/shared/bound';
import { DayChips, TimeField } from '@/shared/DateTimeFields';
import { Stack } from '@/shared/Layout';
import { Section } from '@/shared/Section';
import { FormTextField, inputKinds } from '@/shared/TextField';
import type { tournamentFormSchema } from './tournamentDraft';

type Schema = typeof tournamentFormSchema;

/** What players agree to by entering, which is fixed once the draw is made. */
export function TermsFields({
  control,
}: {
  control: Control<z.input<Schema>, unknown, z.output<Schema>>;
}) {
  const fee = parseKwacha(useWatch({ control, name: 'entryFeeMwk' }));
  const feeHint =
    fee.ok && fee.value > 0
      ? `Each player pays ${formatKwacha(splitFee(fee.value).entrantMwk)}, by mobile money or in cash.`
      : 'Split between its two players. Enter 0 if it is free.';
  return (
    <>
      <Stack gap="sm">
        <Controller
          control={control}
          name="start"
          render={bound((field) => (
            <Section title="When" error={field.error}>
              <DayChips {...field} />
            </Section>
          ))}
        />
        <Controller
          control={control}
          name="startTime"
          render={bound((field) => (
            <TimeField
              label="Start time"
              hideLabel
              hint="Entries close then, or when you make the draw."
              {...field}
            />
          ))}
        />
      </Stack>
      <FormTextField
        control={control}
        name="maxTeams"
        label="Teams"
        hint={`How many pairs can enter, from ${MIN_TEAMS} to ${MAX_TEAMS}.`}
        icon="account-multiple-outline"
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="entryFeeMwk"
        label="Entry fee for a team"
        hint={feeHint}
        {...inputKinds.kwacha}
      />
    </>
  );
}
