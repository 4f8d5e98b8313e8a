import { useState } from 'react';
import { OrderCard } from '@/components/orders/OrderCard';
import { useOrders } from '@/hooks/api/orders';
import type { ScreenProps } from '@/navigation/screens';
import { Button } from '@/shared/Button';
import { ChoiceChips } from '@/shared/Chip';
import { EmptyState } from '@/shared/EmptyState';
import { PagedList } from '@/shared/PagedList';
import { StackScreen } from '@/shared/StackScreen';

const FILTERS = [
  { value: undefined, label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'finished', label: 'Finished' },
] as const;

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>) {
  const [only, setOnly] = useState<'open' | 'finished'>();
  return (
    <StackScreen title="My orders" subtitle="Reserve, pay, then collect">
      <PagedList
        list={useOrders({ only })}
        keyOf={(order) => order.id}
        renderItem={(order) => <OrderCard order={order} />}
        header={<ChoiceChips options={FILTERS} value={only} onChange={setOnly} />}
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={only ? `No ${only} orders` : 'No orders yet'}
            text="What you reserve in the shop shows here, with its pickup code."
          >
            <Button label="Browse the shop" onPress={() => navigation.popTo('Shop')} />
          </EmptyState>
        }
      />
    </StackScreen>
  );
}
