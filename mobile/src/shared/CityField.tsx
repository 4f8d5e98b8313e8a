import { CITIES, type City } from '@bwalo/core/rules/cities';
import { OptionSheet } from './MenuSheet';
import { PickerField } from './PickerField';

export const CITY_OPTIONS = CITIES.map((city) => ({ value: city, label: city }));

interface Props {
  value: City | null | undefined;
  onChange: (city: City) => void;
  error?: string;
}

export function CityField({ value, onChange, error }: Props) {
  return (
    <PickerField
      label="City"
      icon="city-variant-outline"
      placeholder="Choose a city or town"
      {...{ value, error }}
      picker={(close) => (
        <OptionSheet
          title="City or town"
          options={CITY_OPTIONS}
          {...{ value, onChange }}
          onClose={close}
        />
      )}
    />
  );
}
