import type { Order } from '@bwalo/core/api/orders';
import type { Share } from '@bwalo/core/api/payments';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { awaitsPickup } from '@bwalo/core/rules/shop';
import { useShareActions } from '@/components/money/useShareActions';
import { HandoverButtons } from '@/components/orders/HandoverButtons';
import { OrderDetails } from '@/components/orders/OrderDetails';
import { useMe } from '@/hooks/api/me';
import { useOrder } from '@/hooks/api/orders';
import { usePollWhileRequested } from '@/hooks/api/payments';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { Loaded } from '@/shared/Loaded';
import { ScrollBody } from '@/shared/ScrollBody';
import { StackScreen } from '@/shared/StackScreen';

function PayButton({ share }: { share: Share }) {
  const { all, disabledReason } = useShareActions(share);
  const label = `${all.pay.label} ${formatKwacha(share.amountMwk)}`;
  return <Button label={label} onPress={all.pay.onPress} disabledReason={disabledReason} />;
}

function mainAction(order: Order, isBuyer: boolean) {
  if (order.share.actions.includes('pay')) return <PayButton share={order.share} />;
  return !isBuyer && awaitsPickup(order) && <HandoverButtons order={order} />;
}

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const remote = useOrder({ id: route.params.id });
  const order = remote.data;
  const isBuyer = order?.buyerId === useMe().id;
  usePollWhileRequested(order?.share);
  return (
    <StackScreen
      title="Order"
      subtitle={order && `${isBuyer ? 'From' : 'For'} ${order.otherName}`}
      footer={order && mainAction(order, isBuyer)}
    >
      <ScrollBody onRefresh={remote.refresh}>
        <Loaded remote={remote}>
          {(loaded) => <OrderDetails order={loaded} isBuyer={isBuyer} />}
        </Loaded>
      </ScrollBody>
    </StackScreen>
  );
}
