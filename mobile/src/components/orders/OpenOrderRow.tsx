import type { OrderSummary } from '@bwalo/core/api/orders';
import { describeOrder } from '@bwalo/core/rules/shop';
import { useWindowDimensions } from 'react-native';
import { ProductPicture } from '@/components/shop/ProductPicture';
import { useOpenLink } from '@/navigation/useOpenLink';
import { RowCard } from '@/shared/Card';
import { Row } from '@/shared/Row';
import { useNextStep } from './OrderCard';
import { OrderStatusPill } from './OrderStatusPill';

export function OpenOrderRow({ order }: { order: OrderSummary }) {
  const open = useOpenLink();
  const isNarrow = useWindowDimensions().width < 360;
  return (
    <RowCard>
      <Row
        title={describeOrder(order)}
        detail={useNextStep(order)}
        leading={<ProductPicture url={order.photoUrl} category={order.category} size={40} />}
        trailing={!isNarrow && <OrderStatusPill status={order.status} />}
        chevron={isNarrow}
        onPress={() => open({ type: 'order', id: order.id })}
      />
    </RowCard>
  );
}
