import { useState } from 'react';
import { Chip, ChipRow, type Option } from '@/shared/Chip';
import { OptionSheet } from '@/shared/MenuSheet';
import { asLengthOption } from './bookingWords';
import { lengthsOf } from './offers';

export interface PartOfDay {
  label: string;
  from: string;
  until: string;
}

const PARTS_OF_DAY: PartOfDay[] = [
  { label: 'Morning', from: '00:00', until: '12:00' },
  { label: 'Afternoon', from: '12:00', until: '17:00' },
  { label: 'Evening', from: '17:00', until: '24:00' },
];

interface Props {
  slotMin: number;
  minutes: number;
  onChangeMinutes: (minutes: number) => void;
  /** Undefined for the whole day. */
  part: PartOfDay | undefined;
  onChangePart: (part: PartOfDay | undefined) => void;
}

export function SlotFilters({ slotMin, minutes, onChangeMinutes, part, onChangePart }: Props) {
  const [isChoosing, setChoosing] = useState(false);
  const lengths: Option<number>[] = lengthsOf(slotMin).map(asLengthOption);
  return (
    <>
      <ChipRow>
        <Chip opensMenu label={asLengthOption(minutes).label} onPress={() => setChoosing(true)} />
        {PARTS_OF_DAY.map((one) => (
          <Chip
            key={one.label}
            label={one.label}
            isSelected={one === part}
            onPress={() => onChangePart(one === part ? undefined : one)}
          />
        ))}
      </ChipRow>
      {isChoosing && (
        <OptionSheet
          title="How long?"
          options={lengths}
          value={minutes}
          onChange={onChangeMinutes}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
