import { addDays, atMalawiTime, dayOf, formatDay, formatInMalawi } from '@bwalo/core/rules/time';
import { useState } from 'react';
import { useNow } from '@/hooks/useNow';
import type { DateTimePickerProps } from '@/services/Device';
import { usePlatform } from '@/services/platform';
import { Chip, ChoiceChips } from './Chip';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface ValueProps {
  value: string;
  onChange: (value: string) => void;
}

function Picker({ onPick, ...props }: DateTimePickerProps) {
  const { DateTimePicker } = usePlatform().device;
  return (
    <DateTimePicker
      {...props}
      onPick={(value) => {
        props.onClose();
        onPick(value);
      }}
    />
  );
}

/** A Malawi time of day, as HH:mm. */
export function TimeField({ value, onChange, ...field }: FieldProps & ValueProps) {
  return (
    <PickerField
      {...field}
      icon="clock-outline"
      value={value}
      picker={(close) => <Picker mode="time" value={value} onPick={onChange} onClose={close} />}
    />
  );
}

/** A Malawi day, as YYYY-MM-DD: the next three in one tap, and any other from the calendar. */
export function DayChips({ value, onChange }: ValueProps) {
  const [isPicking, setPicking] = useState(false);
  const today = dayOf(useNow());
  const dayAfter = addDays(today, 2);
  const options = [
    { value: today, label: 'Today' },
    { value: addDays(today, 1), label: 'Tomorrow' },
    { value: dayAfter, label: formatInMalawi(atMalawiTime(dayAfter), 'EEE d') },
  ];
  const isOther = !options.some((option) => option.value === value);
  return (
    <>
      <ChoiceChips
        options={isOther ? options.slice(0, 2) : options}
        value={value}
        onChange={onChange}
      >
        <Chip
          opensMenu
          label={isOther ? formatDay(atMalawiTime(value)) : 'Other day'}
          isSelected={isOther}
          onPress={() => setPicking(true)}
        />
      </ChoiceChips>
      {isPicking && (
        <Picker mode="date" value={value} onPick={onChange} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
