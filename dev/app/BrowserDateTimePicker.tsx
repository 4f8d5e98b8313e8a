import { useState } from 'react';
import { colours, fonts, radius, space } from '@/constants/theme';
import type { DateTimePickerProps } from '@/services/Device';
import { Button } from '@/shared/Button';
import { Sheet } from '@/shared/Sheet';

const inputStyle = {
  padding: space.md,
  border: `1px solid ${colours.outline}`,
  borderRadius: radius.control,
  font: `20px ${fonts.medium}`,
  color: colours.text,
};

export function BrowserDateTimePicker({ mode, value, onPick, onClose }: DateTimePickerProps) {
  const [chosen, setChosen] = useState(value);
  return (
    <Sheet
      title={`Choose a ${mode === 'date' ? 'day' : 'time'}`}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => onPick(chosen || value)} />}
    >
      <input
        type={mode}
        aria-label={mode === 'date' ? 'Day' : 'Time'}
        defaultValue={value}
        max={mode === 'date' ? '2999-12-31' : undefined}
        onChange={(event) => setChosen(event.target.value)}
        style={inputStyle}
      />
    </Sheet>
  );
}
