import type { Order } from '@bwalo/core/api/orders';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { firstName } from '@bwalo/core/rules/text';
import { ShareRow } from '@/components/money/ShareRow';
import { RowCard } from '@/shared/Card';
import { Note } from '@/shared/Note';

/** Where an order's money is, whenever its timeline doesn't say. */
export function OrderMoneyNote({ order, isBuyer }: { order: Order; isBuyer: boolean }) {
  const { share, refund, status } = order;
  const amount = formatKwacha(share.amountMwk);
  const other = firstName(order.otherName);
  if (refund) {
    return (
      <RowCard>
        <ShareRow share={refund} />
      </RowCard>
    );
  }
  if (share.failure) return <Note tone="bad" icon="alert-circle-outline" text={share.failure} />;
  if (share.status === 'requested') {
    const text = isBuyer ? 'Enter your PIN on the prompt.' : `Waiting for ${other}'s PIN.`;
    return <Note tone="waiting" icon="cellphone-key" text={text} />;
  }
  if (share.settledBy === 'cash') return <Note icon="cash" text={`${amount} was paid in cash.`} />;
  if (share.settledBy === 'waiver') {
    return <Note icon="hand-heart-outline" text={`${isBuyer ? other : 'You'} waived ${amount}.`} />;
  }
  if (status === 'cancelled' && order.paidAt && share.reference) {
    const text = `${amount} goes back to the wallet that paid. The receipt shows when it arrives.`;
    return <Note icon="cash-refund" text={text} />;
  }
  if (status !== 'collected' || isBuyer || !share.payout) return null;
  const where = share.payout === 'in_wallet' ? 'in your wallet' : 'on its way to your wallet';
  return <Note tone="good" icon="wallet-outline" text={`${amount} is ${where}.`} />;
}
