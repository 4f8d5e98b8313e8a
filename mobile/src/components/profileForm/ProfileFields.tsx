import { Controller, useWatch } from 'react-hook-form';
import { ClubField } from '@/components/clubs/ClubField';
import { bound } from '@/shared/bound';
import { ChoiceChips } from '@/shared/Chip';
import { CityField } from '@/shared/CityField';
import { Section } from '@/shared/Section';
import { FormTextField, inputKinds } from '@/shared/TextField';
import { LevelField } from './LevelField';
import type { ProfileForm } from './useProfileForm';

const GENDERS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
] as const;

export const SIDES = [
  { value: 'left', label: 'Left side' },
  { value: 'right', label: 'Right side' },
  { value: 'both', label: 'Both sides' },
] as const;

export function ProfileFields({
  form: { control },
  hideLevel,
}: {
  form: ProfileForm;
  hideLevel?: boolean;
}) {
  const city = useWatch({ control, name: 'city' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="As friends know you"
        autoComplete="name"
        {...inputKinds.name}
      />
      <FormTextField
        control={control}
        name="birthYear"
        label="Birth year"
        placeholder="1994"
        inputMode="numeric"
        hint="For your age band in the rankings. Other players never see it."
      />
      <Controller
        control={control}
        name="gender"
        render={bound(({ error, ...field }) => (
          <Section title="Gender" error={error}>
            <ChoiceChips options={GENDERS} {...field} />
          </Section>
        ))}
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
        name="club"
        render={bound((field) => (
          <ClubField
            label="Home club"
            hint="Optional. New matches start here."
            city={city}
            {...field}
          />
        ))}
      />
      <Controller
        control={control}
        name="side"
        render={bound(({ error, ...field }) => (
          <Section title="Where you like to play" error={error}>
            <ChoiceChips options={SIDES} {...field} />
          </Section>
        ))}
      />
      {!hideLevel && (
        <Controller
          control={control}
          name="level"
          render={bound((field) => (
            <LevelField {...field} />
          ))}
        />
      )}
    </>
  );
}
