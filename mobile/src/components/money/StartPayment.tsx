import { phone } from '@bwalo/core/api/fields';
import type { Share } from '@bwalo/core/api/payments';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { formatPhone, networkOf } from '@bwalo/core/rules/phone';
import { useState } from 'react';
import { z } from 'zod';
import { useMe } from '@/hooks/api/me';
import { useRequestShare } from '@/hooks/api/payments';
import { useZodForm } from '@/hooks/useZodForm';
import { Button } from '@/shared/Button';
import { RowCard } from '@/shared/Card';
import { IconDisc } from '@/shared/Icon';
import { Note } from '@/shared/Note';
import { Row } from '@/shared/Row';
import { FormTextField, inputKinds } from '@/shared/TextField';

export function StartPayment({ share }: { share: Share }) {
  const me = useMe();
  const { run, ...state } = useRequestShare();
  const [isOtherWallet, setOtherWallet] = useState(false);
  const form = useZodForm(z.object({ wallet: phone }), { wallet: formatPhone(me.wallet) });
  const pay = form.submit(({ wallet }) =>
    run({ id: share.id, wallet }, { onError: form.showError }),
  );
  return (
    <>
      {!!share.failure && <Note tone="bad" icon="alert-circle-outline" text={share.failure} />}
      <RowCard>
        <Row
          title={share.description}
          detail="No fee: you pay exactly this amount"
          leading={<IconDisc name="receipt-text-outline" />}
        />
        {!isOtherWallet && (
          <Row
            title={formatPhone(me.wallet)}
            detail={networkOf(me.wallet)}
            leading={<IconDisc name="cellphone" />}
            action={
              <Button
                small
                variant="text"
                label="Change"
                spokenLabel="Change wallet"
                onPress={() => setOtherWallet(true)}
              />
            }
          />
        )}
      </RowCard>
      {isOtherWallet && (
        <FormTextField
          control={form.control}
          name="wallet"
          label="Pay from"
          hint="The PIN prompt goes to this number."
          autoFocus
          selectTextOnFocus
          {...inputKinds.phone}
        />
      )}
      <Button
        label={share.status === 'failed' ? 'Retry' : `Pay ${formatKwacha(share.amountMwk)}`}
        onPress={pay}
        {...state}
      />
    </>
  );
}
