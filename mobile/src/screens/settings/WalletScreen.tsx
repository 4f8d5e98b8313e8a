import { formatPhone } from '@bwalo/core/rules/phone';
import { PhoneAndCode } from '@/components/auth/PhoneAndCode';
import { WalletCard } from '@/components/money/WalletCard';
import { useMe, useSendWalletCode, useSetWallet } from '@/hooks/api/me';
import { Button } from '@/shared/Button';
import { Card } from '@/shared/Card';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';
import { Text } from '@/shared/Text';

const done = 'Wallet changed';

export function WalletScreen() {
  const me = useMe();
  const send = useSendWalletCode();
  const setWallet = useSetWallet();
  return (
    <StackScreen title="Wallet" subtitle="Where your money comes and goes">
      <ScrollBody>
        <WalletCard>
          <Text colour="onDark">
            Shares you collect are paid into this wallet, and your PIN prompts come to it.
          </Text>
          {me.wallet !== me.phone && (
            <Button
              variant="outlinedOnDark"
              label={`Go back to ${formatPhone(me.phone)}`}
              onPress={() => setWallet.run({ phone: me.phone }, { done })}
            />
          )}
        </WalletCard>
        <Card>
          <PhoneAndCode
            key={me.wallet}
            title="Use another wallet"
            intro="We'll text it a code, to be sure it's yours."
            confirmLabel="Use this wallet"
            busy={send.busy || setWallet.busy}
            sendCode={(phone, onError) => send.run({ phone }, { onError })}
            checkCode={(proof, onError) => setWallet.run(proof, { onError, done })}
          />
        </Card>
      </ScrollBody>
    </StackScreen>
  );
}
