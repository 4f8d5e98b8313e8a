import type { OrderSummary } from '@bwalo/core/api/orders';
import { describeOrder } from '@bwalo/core/rules/shop';
import { ItemLine } from '@/components/shop/ItemLine';
import { OrderStatusPill } from './OrderStatusPill';

export function OrderHeadline({ order, detail }: { order: OrderSummary; detail: string }) {
  return (
    <ItemLine
      title={describeOrder(order)}
      detail={detail}
      category={order.category}
      photoUrl={order.photoUrl}
      amountMwk={order.priceMwk * order.qty}
      pill={<OrderStatusPill status={order.status} />}
    />
  );
}
