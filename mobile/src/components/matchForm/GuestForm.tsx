import { personName, phone } from '@bwalo/core/api/fields';
import { formatPhone } from '@bwalo/core/rules/phone';
import { tidyLine } from '@bwalo/core/rules/text';
import { z } from 'zod';
import { useZodForm } from '@/hooks/useZodForm';
import { Button } from '@/shared/Button';
import { ScrollBody } from '@/shared/ScrollBody';
import { FormTextField, inputKinds } from '@/shared/TextField';
import type { Chosen } from './matchDraft';

const schema = z.object({
  name: personName,
  phone: z
    .string()
    .transform((text) => tidyLine(text) || undefined)
    .pipe(phone.optional()),
});

export function GuestForm({ guest, onPick }: { guest: Chosen; onPick: (guest: Chosen) => void }) {
  const form = useZodForm(schema, {
    name: guest.name,
    phone: guest.phone ? formatPhone(guest.phone) : '',
  });
  return (
    <ScrollBody>
      <FormTextField control={form.control} name="name" label="Guest's name" {...inputKinds.name} />
      <FormTextField
        control={form.control}
        name="phone"
        label="Guest's number"
        hint="Optional. With it, we can text them a link to pay. They don't need the app."
        {...inputKinds.phone}
        autoComplete="off"
      />
      <Button
        label="Save guest"
        onPress={form.submit((values) => onPick({ ...values, seat: guest.seat }))}
      />
    </ScrollBody>
  );
}
