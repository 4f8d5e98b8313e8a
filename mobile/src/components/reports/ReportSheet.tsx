import {
  complaint,
  REPORTED_NOUNS,
  type ReportReason,
  type ReportTarget,
} from '@bwalo/core/api/reports';
import { Controller } from 'react-hook-form';
import { useReport } from '@/hooks/api/reports';
import { useZodForm } from '@/hooks/useZodForm';
import { bound } from '@/shared/bound';
import { Button } from '@/shared/Button';
import { Chip, type Option } from '@/shared/Chip';
import { Inline } from '@/shared/Layout';
import { Section } from '@/shared/Section';
import { Sheet } from '@/shared/Sheet';
import { FormTextField } from '@/shared/TextField';

const REASONS: (Option<ReportReason> & { only?: ReportTarget['type'] })[] = [
  { value: 'abuse', label: 'Abusive or offensive' },
  { value: 'spam', label: 'Spam' },
  { value: 'scam', label: 'Scam or fake' },
  { value: 'cheating', label: 'False scores', only: 'player' },
  { value: 'other', label: 'Something else' },
];

interface Props {
  target: ReportTarget;
  onClose: () => void;
}

function ReportForm({ target, onClose }: Props) {
  const form = useZodForm(complaint, { note: '' });
  const { run, ...state } = useReport();
  const send = form.submit(async (fields) => {
    const options = { done: 'Report sent. Thank you.', onError: form.showError };
    if (await run({ ...target, ...fields }, options)) onClose();
  });
  const reasons = REASONS.filter(({ only }) => !only || only === target.type);
  return (
    <>
      <Controller
        control={form.control}
        name="reason"
        render={bound(({ value: chosen, onChange, error }) => (
          <Section title="What is wrong?" error={error}>
            <Inline wrap>
              {reasons.map(({ value, label }) => (
                <Chip
                  key={value}
                  label={label}
                  isSelected={value === chosen}
                  onPress={() => onChange(value)}
                />
              ))}
            </Inline>
          </Section>
        ))}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Details"
        hint="Optional. Only Bwalo's team sees a report, and who sent it."
        multiline
      />
      <Button label="Send report" {...state} onPress={send} />
    </>
  );
}

export function ReportSheet(props: Props) {
  return (
    <Sheet title={`Report this ${REPORTED_NOUNS[props.target.type]}`} onClose={props.onClose}>
      <ReportForm {...props} />
    </Sheet>
  );
}
