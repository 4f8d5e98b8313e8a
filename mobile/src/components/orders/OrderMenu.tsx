import type { Order } from '@bwalo/core/api/orders';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { isOpenOrder } from '@bwalo/core/rules/shop';
import { firstName } from '@bwalo/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useShareActions } from '@/components/money/useShareActions';
import { useCancelOrder } from '@/hooks/api/orders';
import { useConfirm } from '@/shared/Confirm';
import { MenuCard } from '@/shared/MenuSheet';

function moneyAfterCancelling({ share, otherName }: Order, isBuyer: boolean): string {
  const amount = formatKwacha(share.amountMwk);
  const other = firstName(otherName);
  if (share.payout === 'held') return `${amount} goes back to the wallet that paid.`;
  if (share.settledBy === 'cash') {
    return isBuyer ? `${other} will owe you ${amount}.` : `You will owe ${other} ${amount}.`;
  }
  return share.status === 'requested'
    ? 'If the payment under way goes through, it is returned.'
    : 'Nothing will be owed.';
}

export function OrderMenu({ order, isBuyer }: { order: Order; isBuyer: boolean }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { run } = useCancelOrder();
  const { share } = order;
  const { all } = useShareActions(share);

  async function cancel() {
    const isSure = await confirm({
      title: 'Cancel this order?',
      message: `${moneyAfterCancelling(order, isBuyer)} ${firstName(order.otherName)} will be told.`,
      action: 'Cancel order',
      cancel: 'Keep it',
      isDestructive: true,
    });
    if (isSure) await run({ id: order.id }, { done: 'Order cancelled' });
  }

  return (
    <MenuCard
      items={[
        {
          icon: 'receipt-text-outline',
          label: order.paidAt ? 'Receipt' : 'Payment details',
          onPress: () => navigation.navigate('Receipt', { id: share.id }),
        },
        share.actions.includes('cash') && all.cash,
        share.actions.includes('undo') && isOpenOrder(order) && all.undo,
        order.isListed && {
          icon: 'tag-outline',
          label: 'See the listing',
          onPress: () => navigation.navigate('Product', { id: order.productId }),
        },
        isOpenOrder(order) && {
          icon: 'cancel',
          label: 'Cancel order',
          isDestructive: true,
          onPress: cancel,
        },
      ]}
    />
  );
}
