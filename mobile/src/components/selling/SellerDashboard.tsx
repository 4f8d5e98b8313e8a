import type { OrderSummary, Selling } from '@bwalo/core/api/orders';
import type { ProductSummary } from '@bwalo/core/api/products';
import { isOpenOrder, type OrderStatus } from '@bwalo/core/rules/shop';
import { useState } from 'react';
import { Total } from '@/components/money/Total';
import { OrderCard } from '@/components/orders/OrderCard';
import { ORDER_LOOKS } from '@/components/orders/OrderStatusPill';
import { useSales } from '@/hooks/api/orders';
import { useOwnProducts } from '@/hooks/api/products';
import { FeatureCard } from '@/shared/Card';
import { ChoiceChips } from '@/shared/Chip';
import { EmptyState } from '@/shared/EmptyState';
import { Inline } from '@/shared/Layout';
import { PagedList } from '@/shared/PagedList';
import type { RemoteList } from '@/shared/remote';
import { ListingCard } from './ListingCard';

type View = OrderStatus | 'listings';

/** What most needs the seller comes first. */
const STATUSES = ['paid', 'ready', 'reserved', 'collected', 'cancelled'] as const;

const WHEN_EMPTY: Record<View, { title: string; text: string }> = {
  listings: { title: 'Nothing listed', text: 'Add a listing, and players near it will see it.' },
  paid: { title: 'Nothing to get ready', text: 'An order shows here once its buyer has paid.' },
  ready: { title: 'Nothing to hand over', text: 'An order waits here once you mark it ready.' },
  reserved: {
    title: 'No reservations',
    text: 'A buyer has 24 hours to pay for what they reserve.',
  },
  collected: {
    title: 'No sales yet',
    text: "An order moves here when you enter its buyer's code.",
  },
  cancelled: { title: 'No cancelled orders', text: 'A cancelled order goes back into your stock.' },
};

interface Props {
  selling: Selling;
  onRefresh: () => Promise<unknown>;
}

export function SellerDashboard({ selling, onRefresh }: Props) {
  const { orderCounts, listingCount } = selling;
  const [view, setView] = useState<View>(
    () => STATUSES.slice(0, 2).find((status) => orderCounts[status]) ?? 'listings',
  );
  const listings = useOwnProducts({});
  const sales = useSales(view === 'listings' ? null : { status: view });
  const list: RemoteList<ProductSummary | OrderSummary> = view === 'listings' ? listings : sales;

  const option = (value: View, label: string, count?: number | false) => ({
    value,
    label: count ? `${label} (${count})` : label,
  });
  const views = [
    option('listings', 'Listings', listingCount),
    ...STATUSES.map((status) =>
      option(status, ORDER_LOOKS[status].label, isOpenOrder({ status }) && orderCounts[status]),
    ),
  ];

  return (
    <PagedList
      list={list}
      onRefresh={onRefresh}
      keyOf={(item) => item.id}
      renderItem={(item) =>
        'stock' in item ? <ListingCard product={item} /> : <OrderCard order={item} />
      }
      header={
        <>
          <FeatureCard>
            <Inline wrap justify="space-between">
              <Total label="Held until pickup" amountMwk={selling.heldMwk} />
              <Total label="Sold so far" amountMwk={selling.soldMwk} />
            </Inline>
          </FeatureCard>
          <ChoiceChips options={views} value={view} onChange={setView} />
        </>
      }
      empty={
        <EmptyState
          icon={view === 'listings' ? 'tag-outline' : ORDER_LOOKS[view].icon}
          {...WHEN_EMPTY[view]}
        />
      }
    />
  );
}
