import type { Topic } from '@bwalo/core/api/live';
import { type Order, orderRoutes } from '@bwalo/core/api/orders';
import { defineList, defineRead } from './define/reads';
import { defineWrite } from './define/writes';

// An order carries its share and its listing's photo.
const topics: Topic[] = ['Orders', 'Money', 'Products'];
const kept = { topics, offline: true };

export const useOrders = defineList(orderRoutes.list, kept);
export const useSales = defineList(orderRoutes.sales, kept);
export const useSelling = defineRead(orderRoutes.selling, kept);
export const useOrder = defineRead(orderRoutes.get, kept);

const changesOrder = {
  changes: topics,
  shows: (order: Order) => useOrder.entry({ id: order.id }, order),
};

export const useReserve = defineWrite(orderRoutes.reserve, changesOrder);
export const useMarkReady = defineWrite(orderRoutes.ready, changesOrder);
export const useMarkCollected = defineWrite(orderRoutes.collected, changesOrder);
export const useCancelOrder = defineWrite(orderRoutes.cancel, changesOrder);
