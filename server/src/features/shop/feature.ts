import { orderRoutes } from '@bwalo/core/api/orders';
import { productRoutes } from '@bwalo/core/api/products';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { gatheringNeeds } from '../activity/hooks';
import { beforeShareChanges, shareReopened, shareSettled } from '../payments/hooks';
import { checkingDeletion, deletingAccount } from '../players/hooks';
import { describingReported, removingReported } from '../reports/hooks';
import { getProduct, listOwnProducts, listProducts } from './catalogue';
import { leaveShop, salesInTheWay } from './deletion';
import { Order, Product } from './entities';
import { judgeDeadline, markPaid, markUnpaid } from './followPayment';
import { cancelOrder, markCollected, markReady } from './handover';
import {
  createListing,
  deleteListing,
  describeReportedListing,
  editListing,
  removeReportedListing,
} from './listings';
import { getOrder, listOrders, listSales, ordersToAttend } from './orderViews';
import { releaseOverdueOrders } from './release';
import { reserve } from './reserve';
import { getSelling } from './sellerTotals';

export const shop: Feature = {
  entities: [Product, Order],
  endpoints: [
    endpoint(productRoutes.list, listProducts),
    endpoint(productRoutes.mine, listOwnProducts),
    endpoint(productRoutes.get, getProduct),
    endpoint(productRoutes.create, createListing),
    endpoint(productRoutes.edit, editListing),
    endpoint(productRoutes.remove, deleteListing),
    endpoint(orderRoutes.reserve, reserve),
    endpoint(orderRoutes.list, listOrders),
    endpoint(orderRoutes.sales, listSales),
    endpoint(orderRoutes.selling, getSelling),
    endpoint(orderRoutes.get, getOrder),
    endpoint(orderRoutes.ready, markReady),
    endpoint(orderRoutes.collected, markCollected),
    endpoint(orderRoutes.cancel, cancelOrder),
  ],
  listeners: [
    beforeShareChanges.on(judgeDeadline),
    shareSettled.on(markPaid),
    shareReopened.on(markUnpaid),
    gatheringNeeds.on(ordersToAttend),
    describingReported.on(describeReportedListing),
    removingReported.on(removeReportedListing),
    checkingDeletion.on(salesInTheWay),
    deletingAccount.on(leaveShop),
  ],
  dueJobs: { releaseOverdueOrders },
};
