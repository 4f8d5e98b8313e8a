import { CITY_CENTRES, nearestCity } from '@bwalo/core/rules/cities';
import { type Control, Controller } from 'react-hook-form';
import { CATEGORY_OPTIONS } from '@/components/shop/categories';
import { bound } from '@/shared/bound';
import { Chip } from '@/shared/Chip';
import { CityField } from '@/shared/CityField';
import { Inline } from '@/shared/Layout';
import { PinField } from '@/shared/PinField';
import { Section } from '@/shared/Section';
import { FormTextField, inputKinds } from '@/shared/TextField';
import type { ListingDraft, ListingFields } from './listingDraft';

interface Props {
  control: Control<ListingDraft, unknown, ListingFields>;
  isEditing: boolean;
}

export function ListingFormFields({ control, isEditing }: Props) {
  return (
    <>
      <FormTextField control={control} name="title" label="Title" placeholder="What is it?" />
      <Controller
        control={control}
        name="category"
        render={bound((field) => (
          <Section title="Category" error={field.error}>
            <Inline wrap>
              {CATEGORY_OPTIONS.map(({ value, label }) => (
                <Chip
                  key={value}
                  label={label}
                  isSelected={value === field.value}
                  onPress={() => field.onChange(value)}
                />
              ))}
            </Inline>
          </Section>
        ))}
      />
      <FormTextField
        control={control}
        name="price"
        label="Price"
        placeholder="0"
        hint={isEditing ? 'Orders already made keep their price.' : 'For one. You get all of it.'}
        {...inputKinds.kwacha}
      />
      <FormTextField
        control={control}
        name="stock"
        label="Stock"
        hint={isEditing ? "Don't count what buyers have reserved." : undefined}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="Condition, size, weight…"
        multiline
      />
      <Controller
        control={control}
        name="pin"
        render={bound((field) => (
          <>
            <CityField
              value={nearestCity(field.value)}
              onChange={(city) => field.onChange(CITY_CENTRES[city])}
            />
            <PinField label="Collection point" {...field} />
          </>
        ))}
      />
      <FormTextField
        control={control}
        name="pickupNote"
        label="How to find you"
        placeholder="Area 10, blue gate, after 17:00"
        hint="Start with the area. Every player sees this and the pin."
        multiline
      />
    </>
  );
}
