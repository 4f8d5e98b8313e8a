import type { Share } from '@bwalo/core/api/payments';
import { formatWallet } from '@bwalo/core/rules/phone';
import { firstName } from '@bwalo/core/rules/text';
import { usePaymentSheet, usePollWhileRequested, useShare } from '@/hooks/api/payments';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Button } from '@/shared/Button';
import { Card } from '@/shared/Card';
import { Facts } from '@/shared/Facts';
import { Inline } from '@/shared/Layout';
import { Loaded } from '@/shared/Loaded';
import { Note } from '@/shared/Note';
import { Sheet } from '@/shared/Sheet';
import { Timeline } from '@/shared/Timeline';
import { useAppSelector } from '@/store';
import { ShareHero } from './ShareHero';
import { StartPayment } from './StartPayment';

function PaymentStage({ share, onClose }: { share: Share; onClose: () => void }) {
  const open = useOpenLink();
  if (share.status === 'pending' || share.status === 'failed')
    return <StartPayment share={share} />;
  if (share.status === 'requested') {
    return (
      <>
        <Card>
          <Timeline
            steps={[
              {
                state: 'done',
                title: 'Request sent',
                detail: share.wallet && formatWallet(share.wallet),
              },
              {
                state: 'current',
                title: 'Enter your PIN on the prompt',
                detail: share.instructions ?? 'Your network sends it. Bwalo never asks.',
              },
              {
                state: 'ahead',
                title: 'Receipt',
                detail: `You and ${firstName(share.payeeName)} both get one.`,
              },
            ]}
          />
        </Card>
        <Note text="You can close this. We keep checking and tell you when it's done, so don't pay again." />
        <Button variant="outlined" label="Close" onPress={onClose} />
      </>
    );
  }
  const showReceipt = () => {
    onClose();
    open({ type: 'share', id: share.id });
  };
  return (
    <>
      <Facts
        facts={{
          For: share.description,
          Reference: share.settledBy === 'wallet' && share.reference,
        }}
      />
      <Inline>
        <Button grow variant="outlined" label="Receipt" onPress={showReceipt} />
        <Button grow label="Done" onPress={onClose} />
      </Inline>
    </>
  );
}

/** The one place where a player pays, for matches, entry fees, orders and refunds alike. */
export function PaymentSheet() {
  const id = useAppSelector(({ app }) => app.payingShareId);
  const setShare = usePaymentSheet();
  const remote = useShare(id ? { id } : null);
  usePollWhileRequested(remote.data);
  if (!id) return null;
  const close = () => setShare(null);
  return (
    <Sheet title="Mobile money" onClose={close}>
      <Loaded remote={remote}>
        {(share) => (
          <>
            <ShareHero share={share} />
            <PaymentStage share={share} onClose={close} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
