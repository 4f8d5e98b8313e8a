import type { OrderStatus } from '@bwalo/core/rules/shop';
import { Pill, type PillProps } from '@/shared/Pill';

export const ORDER_LOOKS: Record<OrderStatus, Required<PillProps>> = {
  reserved: { label: 'Reserved', icon: 'clock-outline', tone: 'waiting' },
  paid: { label: 'Paid', icon: 'check', tone: 'brand' },
  ready: { label: 'Ready', icon: 'package-variant-closed-check', tone: 'good' },
  collected: { label: 'Collected', icon: 'check-all', tone: 'good' },
  cancelled: { label: 'Cancelled', icon: 'cancel', tone: 'neutral' },
};

export function OrderStatusPill({ status }: { status: OrderStatus }) {
  return <Pill {...ORDER_LOOKS[status]} />;
}
