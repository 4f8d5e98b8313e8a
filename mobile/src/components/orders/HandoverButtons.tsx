import { typed } from '@bwalo/core/api/fields';
import type { OrderSummary } from '@bwalo/core/api/orders';
import { describeOrder, parsePickupCode } from '@bwalo/core/rules/shop';
import { firstName } from '@bwalo/core/rules/text';
import { useState } from 'react';
import { z } from 'zod';
import { useMarkCollected, useMarkReady } from '@/hooks/api/orders';
import { useZodForm } from '@/hooks/useZodForm';
import { Button } from '@/shared/Button';
import { Inline } from '@/shared/Layout';
import { Note } from '@/shared/Note';
import { Sheet } from '@/shared/Sheet';
import { FormTextField, inputKinds } from '@/shared/TextField';

// Checked here first, so that a dropped digit doesn't use up one of the day's tries.
const codeForm = z.object({ pickupCode: typed(parsePickupCode) });

function PickupCodeForm({ order }: { order: OrderSummary }) {
  const { run, ...state } = useMarkCollected();
  const form = useZodForm(codeForm, { pickupCode: '' });
  const collect = form.submit(({ pickupCode }) =>
    run(
      { id: order.id, pickupCode },
      { done: 'Code accepted. Hand it over', onError: form.showError },
    ),
  );
  return (
    <>
      <Note
        icon="package-variant-closed-check"
        title={describeOrder(order)}
        text="Hand it over only once the code is accepted."
      />
      <FormTextField
        control={form.control}
        name="pickupCode"
        label="Pickup code"
        hint={`${firstName(order.otherName)} has it in the app, on this order.`}
        autoFocus
        onSubmitEditing={collect}
        {...inputKinds.code}
        autoComplete="off"
      />
      <Button label="Mark as collected" onPress={collect} {...state} />
    </>
  );
}

/** The seller's next steps with a paid order. A buyer who comes early can collect at once. */
export function HandoverButtons({ order, small }: { order: OrderSummary; small?: boolean }) {
  const { run, ...state } = useMarkReady();
  const [isAskingCode, setAskingCode] = useState(false);
  const buyer = firstName(order.otherName);
  const isReady = order.status === 'ready';
  return (
    <Inline align="flex-start">
      <Button
        grow
        small={small}
        variant={isReady ? 'filled' : 'outlined'}
        label={isReady ? 'Enter pickup code' : 'Enter code'}
        onPress={() => setAskingCode(true)}
      />
      {!isReady && (
        <Button
          grow
          small={small}
          label="Mark ready"
          onPress={() => run({ id: order.id }, { done: `Told ${buyer} that it's ready` })}
          {...state}
        />
      )}
      {isAskingCode && (
        <Sheet title={`${buyer} is collecting`} onClose={() => setAskingCode(false)}>
          <PickupCodeForm order={order} />
        </Sheet>
      )}
    </Inline>
  );
}
