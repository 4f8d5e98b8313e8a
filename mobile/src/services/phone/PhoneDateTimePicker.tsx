import { atMalawiTime, dayOf, MALAWI_ZONE, timeOf } from '@bwalo/core/rules/time';
import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/shared/Button';
import { Sheet } from '@/shared/Sheet';
import type { DateTimePickerProps } from '../Device';

export function PhoneDateTimePicker({ mode, value, onPick, onClose }: DateTimePickerProps) {
  const isDate = mode === 'date';
  const [shown, setShown] = useState(() =>
    isDate ? atMalawiTime(value, '12:00') : atMalawiTime(dayOf(Date.now()), value),
  );
  const pick = (date: Date) => onPick(isDate ? dayOf(date) : timeOf(date));
  const common = { mode, value: shown, timeZoneName: MALAWI_ZONE, testID: 'date-time-picker' };

  // Android's dialog reopens, and loses the choice so far, whenever a handler changes.
  const [androidDialog] = useState(() => (
    <NativePicker
      {...common}
      is24Hour
      onValueChange={(_, date) => pick(date)}
      onDismiss={onClose}
    />
  ));
  if (Platform.OS === 'android') return androidDialog;
  return (
    <Sheet
      title={isDate ? 'Choose a day' : 'Choose a time'}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => pick(shown)} />}
    >
      <NativePicker
        {...common}
        display="spinner"
        locale="en-GB"
        onValueChange={(_, date) => setShown(date)}
      />
    </Sheet>
  );
}
