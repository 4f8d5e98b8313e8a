import { type Club, clubRoutes } from '@bwalo/core/api/clubs';
import type { City } from '@bwalo/core/rules/cities';
import { Controller } from 'react-hook-form';
import { useAddClub } from '@/hooks/api/clubs';
import { useZodForm } from '@/hooks/useZodForm';
import { bound } from '@/shared/bound';
import { Button } from '@/shared/Button';
import { CityField } from '@/shared/CityField';
import { ScrollBody } from '@/shared/ScrollBody';
import { FormTextField, inputKinds } from '@/shared/TextField';

interface Props {
  name: string;
  city?: City;
  onAdded: (club: Club) => void;
}

export function AddClubForm({ onAdded, ...defaults }: Props) {
  const form = useZodForm(clubRoutes.add.input, defaults);
  const { run, ...state } = useAddClub();
  const add = form.submit(async (values) => {
    const club = await run(values, { onError: form.showError });
    if (club) onAdded(club);
  });
  return (
    <ScrollBody>
      <FormTextField control={form.control} name="name" label="Club name" {...inputKinds.name} />
      <Controller
        control={form.control}
        name="city"
        render={bound((field) => (
          <CityField {...field} />
        ))}
      />
      <Button label="Add club" onPress={add} {...state} />
    </ScrollBody>
  );
}
