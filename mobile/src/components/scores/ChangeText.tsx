import { formatChange } from '@bwalo/core/rules/rating';
import { Text } from '@/shared/Text';

const COLOURS = ['bad', 'muted', 'good'] as const;

/** A rise or fall in rating, with its sign. */
export function ChangeText({ change }: { change: number }) {
  return (
    <Text variant="heading" colour={COLOURS[Math.sign(change) + 1]}>
      {formatChange(change)}
    </Text>
  );
}
