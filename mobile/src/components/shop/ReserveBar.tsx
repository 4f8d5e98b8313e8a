import type { Product } from '@bwalo/core/api/products';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { useState } from 'react';
import { useReserve } from '@/hooks/api/orders';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Button } from '@/shared/Button';
import { Inline, Stack } from '@/shared/Layout';
import { Text } from '@/shared/Text';
import { QuantityStepper } from './QuantityStepper';

export function ReserveBar({ product: { id, stock, priceMwk } }: { product: Product }) {
  const open = useOpenLink();
  const { run, busy, disabledReason } = useReserve();
  const [wanted, setWanted] = useState(1);
  const qty = Math.min(wanted, stock);

  async function reserve() {
    const order = await run({ productId: id, qty, priceMwk }, { done: 'Reserved for 24 hours' });
    if (!order) return;
    setWanted(1);
    open({ type: 'order', id: order.id });
  }

  return (
    <>
      {stock > 1 && (
        <Inline>
          <Stack gap="none" grow>
            <Text variant="heading">{formatKwacha(priceMwk * qty)}</Text>
            <Text variant="caption">Pay within 24 hours</Text>
          </Stack>
          <QuantityStepper value={qty} max={stock} onChange={setWanted} />
        </Inline>
      )}
      <Button
        label="Reserve"
        onPress={reserve}
        busy={busy}
        disabledReason={stock === 0 ? 'This is sold out.' : disabledReason}
      />
    </>
  );
}
