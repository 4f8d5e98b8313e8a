import type { OrderSummary } from '@bwalo/core/api/orders';
import { awaitsPickup, formatTimeToPay, isOpenOrder, ORDER_STATUSES } from '@bwalo/core/rules/shop';
import { firstName } from '@bwalo/core/rules/text';
import { formatDay } from '@bwalo/core/rules/time';
import { memo } from 'react';
import { useMe } from '@/hooks/api/me';
import { useNow } from '@/hooks/useNow';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Card } from '@/shared/Card';
import { Inline, Stack } from '@/shared/Layout';
import { SegmentBar } from '@/shared/SegmentBar';
import { Text } from '@/shared/Text';
import { Touchable } from '@/shared/Touchable';
import { HandoverButtons } from './HandoverButtons';
import { OrderHeadline } from './OrderHeadline';

const STEP_COUNT = ORDER_STATUSES.indexOf('collected') + 1;

/** What an open order is waiting for, in a few words. */
export function useNextStep({ status, payBy, otherName }: OrderSummary): string {
  const now = useNow();
  if (status === 'reserved') return `${formatTimeToPay(payBy, now)} left to pay`;
  return status === 'paid' ? 'Being prepared' : `Collect from ${firstName(otherName)}`;
}

function Progress({ order }: { order: OrderSummary }) {
  return (
    <Inline gap="md">
      <Stack grow>
        <SegmentBar total={STEP_COUNT} filled={ORDER_STATUSES.indexOf(order.status) + 1} />
      </Stack>
      <Text variant="caption">{useNextStep(order)}</Text>
    </Inline>
  );
}

export const OrderCard = memo(function OrderCard({ order }: { order: OrderSummary }) {
  const open = useOpenLink();
  const isMineToHandOver = order.sellerId === useMe().id && awaitsPickup(order);
  return (
    <Card>
      <Touchable onPress={() => open({ type: 'order', id: order.id })}>
        <Stack>
          <OrderHeadline
            order={order}
            detail={`${formatDay(order.createdAt)} · ${order.otherName}`}
          />
          {isOpenOrder(order) && !isMineToHandOver && <Progress order={order} />}
        </Stack>
      </Touchable>
      {isMineToHandOver && <HandoverButtons order={order} small />}
    </Card>
  );
});
