import { formatKwacha } from '@bwalo/core/rules/kwacha';
import type { Category } from '@bwalo/core/rules/shop';
import type { ReactNode } from 'react';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { ProductPicture } from './ProductPicture';

interface Props {
  title: string;
  detail: string;
  category: Category;
  photoUrl: string | null | undefined;
  amountMwk: number;
  pill: ReactNode;
}

/** A listing or an order beside its picture. */
export function ItemLine({ title, detail, category, photoUrl, amountMwk, pill }: Props) {
  return (
    <Inline gap="md">
      <ProductPicture url={photoUrl} category={category} size={68} />
      <Stack gap="xs" grow>
        <Stack gap="none">
          <Text variant="strong" lines={2}>
            {title}
          </Text>
          <Text variant="caption" lines={1}>
            {detail}
          </Text>
        </Stack>
        <Inline wrap gap="xs" justify="space-between">
          <Text variant="heading">{formatKwacha(amountMwk)}</Text>
          {pill}
        </Inline>
      </Stack>
    </Inline>
  );
}
