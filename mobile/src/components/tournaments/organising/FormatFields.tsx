import { type DrawFormat, formatFault } from '@bwalo/core/rules/drawFormat';
import { plural } from '@bwalo/core/rules/text';
import { ChoiceChips } from '@/shared/Chip';
import { OptionSheet } from '@/shared/MenuSheet';
import { PickerField } from '@/shared/PickerField';
import { Section } from '@/shared/Section';

const LEAST_IN_A_GROUP = 3;
const USUAL_GROUP_SIZE = 4;

/** Groups of three or four, with two going on from each. */
export const usualFormat = (teamCount: number): DrawFormat => ({
  groupCount: Math.max(1, Math.round(teamCount / USUAL_GROUP_SIZE)),
  advancePerGroup: 2,
});

function groupOptions(teamCount: number) {
  const most = Math.floor(teamCount / LEAST_IN_A_GROUP);
  return Array.from({ length: most }, (_, index) => most - index)
    .filter((groupCount) => !formatFault(teamCount, { groupCount, advancePerGroup: 0 }))
    .map((value) => {
      const sizes = new Set([Math.floor(teamCount / value), Math.ceil(teamCount / value)]);
      return { value, label: `${plural(value, 'group')} of ${[...sizes].join('–')}` };
    });
}

const advanceOptions = (teamCount: number, groupCount: number) =>
  [1, 2, 3, 4, 8]
    .filter((count) => count * groupCount > 1 && count * groupCount <= teamCount)
    .map((value) => ({ value, label: value === 1 ? 'Winner' : `Top ${value}` }));

interface Props {
  teamCount: number;
  value: DrawFormat;
  onChange: (format: DrawFormat) => void;
}

export function FormatFields({ teamCount, value, onChange }: Props) {
  const { groupCount, advancePerGroup } = value;
  const usual = usualFormat(teamCount);
  const kinds = [
    { label: 'Groups, then knockout', value: usual },
    { label: 'Groups only', value: { ...usual, advancePerGroup: 0 } },
    { label: 'Knockout only', value: { groupCount: 0, advancePerGroup: 0 } },
  ];
  const kind = kinds.find(
    ({ value: format }) =>
      !format.groupCount === !groupCount && !format.advancePerGroup === !advancePerGroup,
  );
  const comparesGroups = groupCount > 1 && advancePerGroup === 0;
  return (
    <>
      <PickerField
        label="Format"
        icon="tournament"
        value={kind?.label}
        hint={comparesGroups ? 'The group winner with the best record wins.' : undefined}
        picker={(onClose) => (
          <OptionSheet
            title="Format"
            options={kinds}
            value={kind?.value}
            {...{ onChange, onClose }}
          />
        )}
      />
      {groupCount > 0 && (
        <Section title="Groups">
          <ChoiceChips
            options={groupOptions(teamCount)}
            value={groupCount}
            onChange={(count) =>
              onChange({
                groupCount: count,
                advancePerGroup: advancePerGroup && usual.advancePerGroup,
              })
            }
          />
        </Section>
      )}
      {advancePerGroup > 0 && (
        <Section title="Who goes on from each group">
          <ChoiceChips
            options={advanceOptions(teamCount, groupCount)}
            value={advancePerGroup}
            onChange={(count) => onChange({ groupCount, advancePerGroup: count })}
          />
        </Section>
      )}
    </>
  );
}
