import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';

/** A labelled sum on a `FeatureCard`. With no amount, it is still loading. */
export function Total({ label, amountMwk }: { label: string; amountMwk?: number }) {
  return (
    <Stack gap="none">
      <Text variant="caption" colour="onDark">
        {label}
      </Text>
      <Text variant="title" colour="onDark">
        {amountMwk === undefined ? 'MWK …' : formatKwacha(amountMwk)}
      </Text>
    </Stack>
  );
}
