import { groupDigits } from '@bwalo/core/rules/text';
import { Pill } from '@/shared/Pill';

export function StockPill({ stock }: { stock: number }) {
  return (
    <Pill
      label={`${groupDigits(stock)} in stock`}
      tone={stock > 0 ? 'good' : 'neutral'}
      icon={stock > 0 ? 'check' : 'minus-circle-outline'}
    />
  );
}
