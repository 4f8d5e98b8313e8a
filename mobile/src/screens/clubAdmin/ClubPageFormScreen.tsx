import { clubPageInput } from '@bwalo/core/api/clubAdmin';
import { CITY_CENTRES } from '@bwalo/core/rules/cities';
import { Controller, useWatch } from 'react-hook-form';
import { useEditClub } from '@/hooks/api/clubAdmin';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/screens';
import { bound } from '@/shared/bound';
import { Button } from '@/shared/Button';
import { CityField } from '@/shared/CityField';
import { PinField } from '@/shared/PinField';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';
import { FormTextField, inputKinds } from '@/shared/TextField';

export function ClubPageFormScreen({ route, navigation }: ScreenProps<'ClubPageForm'>) {
  const { id, name, city, about, pin } = route.params.club;
  const { control, formState, submit, showError } = useZodForm(clubPageInput, {
    name,
    city,
    about,
    pin,
  });
  const cityCentre = CITY_CENTRES[useWatch({ control, name: 'city' })];
  const markSaved = useDiscardGuard(formState.isDirty);
  const { run, ...saving } = useEditClub();
  const pinErrors = formState.errors.pin;

  const save = submit(async (page) => {
    if (!(await run({ id, ...page }, { done: 'Club page saved', onError: showError }))) return;
    markSaved();
    navigation.goBack();
  });

  return (
    <StackScreen
      title="Club page"
      subtitle="What players see"
      footer={<Button label="Save changes" onPress={save} {...saving} />}
    >
      <ScrollBody>
        <FormTextField control={control} name="name" label="Club name" {...inputKinds.name} />
        <FormTextField
          control={control}
          name="about"
          label="About"
          multiline
          placeholder="Lights, racket hire, parking, the desk's number…"
        />
        <Controller
          control={control}
          name="city"
          render={bound((field) => (
            <CityField {...field} />
          ))}
        />
        <Controller
          control={control}
          name="pin"
          render={({ field }) => (
            <PinField
              label="Where it is"
              value={field.value ?? cityCentre}
              onChange={field.onChange}
              error={(pinErrors?.lat ?? pinErrors?.lng ?? pinErrors)?.message}
            />
          )}
        />
      </ScrollBody>
    </StackScreen>
  );
}
