import { useState } from 'react';
import type { BoundField } from '@/shared/bound';
import { Chip, ChoiceChips } from '@/shared/Chip';
import { OptionSheet } from '@/shared/MenuSheet';

const asOption = (minutes: number) => ({ value: minutes, label: `${minutes} min` });
const USUAL = [60, 90, 120];
const OTHERS = [30, 45, 75, 105, 150, 180, 240].map(asOption);

export function DurationChips({ value, onChange }: BoundField<number>) {
  const [isChoosing, setChoosing] = useState(false);
  const isOther = !USUAL.includes(value);
  return (
    <>
      <ChoiceChips options={USUAL.map(asOption)} {...{ value, onChange }}>
        <Chip
          opensMenu
          label={isOther ? asOption(value).label : 'Other'}
          isSelected={isOther}
          onPress={() => setChoosing(true)}
        />
      </ChoiceChips>
      {isChoosing && (
        <OptionSheet
          title="How long?"
          options={OTHERS}
          {...{ value, onChange }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
