import type { ReceiptStep, Share } from '@bwalo/core/api/payments';
import { formatWallet } from '@bwalo/core/rules/phone';
import { timelineOf } from '@/components/money/receiptSteps';
import { ShareHero } from '@/components/money/ShareHero';
import { useShareActions } from '@/components/money/useShareActions';
import { useMe } from '@/hooks/api/me';
import { usePollWhileRequested, useReceipt } from '@/hooks/api/payments';
import type { ScreenProps } from '@/navigation/screens';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Button } from '@/shared/Button';
import { Card } from '@/shared/Card';
import { Facts } from '@/shared/Facts';
import { Loaded } from '@/shared/Loaded';
import { MenuCard } from '@/shared/MenuSheet';
import { Note } from '@/shared/Note';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';
import { Timeline } from '@/shared/Timeline';

function Receipt({ share, steps }: { share: Share; steps: ReceiptStep[] }) {
  const me = useMe();
  const open = useOpenLink();
  const { all, menu } = useShareActions(share);
  usePollWhileRequested(share);
  return (
    <>
      <ShareHero share={share} />
      {!!share.failure && <Note tone="bad" icon="alert-circle-outline" text={share.failure} />}
      <Facts
        facts={{
          For: share.description,
          Wallet: share.wallet && formatWallet(share.wallet),
          Reference: share.reference,
        }}
      />
      <Card>
        <Timeline steps={timelineOf(share, steps, me.id)} />
      </Card>
      <MenuCard
        items={[
          ...menu.filter((item) => item !== all.pay),
          {
            icon: 'arrow-right-circle-outline',
            label: `Open the ${share.subject.type}`,
            onPress: () => open(share.subject),
          },
        ]}
      />
    </>
  );
}

function PayButton({ share }: { share: Share }) {
  const { all, disabledReason } = useShareActions(share);
  return <Button label={all.pay.label} onPress={all.pay.onPress} disabledReason={disabledReason} />;
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const remote = useReceipt({ id: route.params.id });
  const share = remote.data?.share;
  return (
    <StackScreen
      title={share?.status === 'paid' ? 'Receipt' : 'Payment'}
      subtitle={share && (share.kind === 'refund' ? 'A refund' : 'You both see the same record')}
      footer={share?.actions.includes('pay') && <PayButton share={share} />}
    >
      <ScrollBody onRefresh={remote.refresh}>
        <Loaded remote={remote}>{(receipt) => <Receipt {...receipt} />}</Loaded>
      </ScrollBody>
    </StackScreen>
  );
}
