import type { RankingFilter } from '@bwalo/core/api/rankings';
import { useState } from 'react';
import { useMe } from '@/hooks/api/me';
import { Chip, ChipRow, type Option } from '@/shared/Chip';
import { CITY_OPTIONS } from '@/shared/CityField';
import { OptionSheet } from '@/shared/MenuSheet';

const GENDERS: Option<RankingFilter['gender']>[] = [
  { value: undefined, label: 'Everyone' },
  { value: 'female', label: 'Women' },
  { value: 'male', label: 'Men' },
];

const AGE_BANDS: Option<RankingFilter['ageBand']>[] = [
  { value: undefined, label: 'All ages' },
  { value: 'under18', label: 'Under 18' },
  { value: '18-34', label: '18–34' },
  { value: '35-49', label: '35–49' },
  { value: '50+', label: '50+' },
];

interface MenuChipProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function MenuChip<Value>(props: MenuChipProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  const chosen = props.options.find(({ value }) => value && value === props.value);
  return (
    <>
      <Chip
        opensMenu
        label={chosen?.label ?? props.title}
        isSelected={!!chosen}
        onPress={() => setOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

interface Props {
  value: RankingFilter;
  onChange: (value: RankingFilter) => void;
}

export function RankingFilters({ value, onChange }: Props) {
  const myCity = useMe().city ?? undefined;
  const field = <Name extends keyof RankingFilter>(name: Name) => ({
    value: value[name],
    onChange: (chosen: RankingFilter[Name]) => onChange({ ...value, [name]: chosen }),
  });
  const city = field('city');
  return (
    <ChipRow>
      <Chip label="National" isSelected={!city.value} onPress={() => city.onChange(undefined)} />
      {city.value ? (
        <MenuChip title="City or town" options={CITY_OPTIONS} {...city} />
      ) : (
        <Chip label="City" onPress={() => city.onChange(myCity)} />
      )}
      <MenuChip title="Gender" options={GENDERS} {...field('gender')} />
      <MenuChip title="Age" options={AGE_BANDS} {...field('ageBand')} />
    </ChipRow>
  );
}
