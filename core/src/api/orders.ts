import { z } from 'zod';
import { MAX_STOCK, ORDER_STATUSES } from '../rules/shop';
import { byId, id, instant, line } from './fields';
import { share } from './payments';
import { category } from './products';
import { nothing, pageOf, pageQuery, route } from './route';

const status = z.enum(ORDER_STATUSES);

const pickup = z.object({ lat: z.number(), lng: z.number(), note: z.string() });
export type Pickup = z.infer<typeof pickup>;

const orderSummary = z.object({
  id,
  status,
  productId: id,
  title: z.string(),
  category,
  /** The listing's first photo, for as long as there is one. */
  photoUrl: z.string().nullable(),
  qty: z.int(),
  /** Of one item, when it was reserved. */
  priceMwk: z.int(),
  buyerId: id,
  sellerId: id,
  /** The seller's name to the buyer, and the buyer's to the seller. */
  otherName: z.string(),
  createdAt: instant,
  payBy: instant,
});
export type OrderSummary = z.infer<typeof orderSummary>;

const order = orderSummary.extend({
  share,
  /** What the seller owes back for an order that was paid in cash and then cancelled. */
  refund: share.optional(),
  isListed: z.boolean(),
  /** Null once the seller's account is deleted. */
  pickup: pickup.nullable(),
  paidAt: instant.nullable(),
  readyAt: instant.nullable(),
  endedAt: instant.nullable(),
  cancelledBy: z.enum(['buyer', 'seller', 'deadline']).nullable(),
  /** Null unless the order is paid. */
  otherPhone: z.string().nullable(),
  /** For the buyer only, from payment until collection. */
  pickupCode: z.string().optional(),
});
export type Order = z.infer<typeof order>;

const selling = z.object({
  listingCount: z.int(),
  orderCounts: z.partialRecord(status, z.int()),
  /** Paid by mobile money for orders that are still to be collected. */
  heldMwk: z.int(),
  soldMwk: z.int(),
  /** Of the newest listing, for the next one to start from. */
  lastPickup: pickup.nullable(),
});
export type Selling = z.infer<typeof selling>;

export const orderRoutes = {
  reserve: route('post', '/orders', {
    summary: 'Reserve a product for 24 hours; with `priceMwk`, only if it still costs that',
    input: z.object({
      productId: id,
      qty: z.int('Choose how many you want, from 1.').min(1).max(MAX_STOCK),
      priceMwk: z.int32().optional(),
    }),
    output: order,
  }),
  list: route('get', '/orders', {
    summary: 'What the player has ordered, newest first',
    input: pageQuery.extend({ only: z.enum(['open', 'finished']).optional() }),
    output: pageOf(orderSummary),
  }),
  sales: route('get', '/me/sales', {
    summary: 'Orders of one status that came in to the player, newest first',
    input: pageQuery.extend({ status: status.default('paid') }),
    output: pageOf(orderSummary),
  }),
  selling: route('get', '/me/selling', {
    summary: "The totals of the player's seller dashboard",
    input: nothing,
    output: selling,
  }),
  get: route('get', '/orders/:id', {
    summary: 'One order, for its buyer or its seller',
    input: byId,
    output: order,
  }),
  ready: route('post', '/orders/:id/ready', {
    summary: 'Tell the buyer that a paid order can be collected',
    input: byId,
    output: order,
  }),
  collected: route('post', '/orders/:id/collected', {
    summary: "Hand an order over against the buyer's code, which releases the payout",
    input: byId.extend({ pickupCode: line(100, "Enter the buyer's pickup code.") }),
    output: order,
  }),
  cancel: route('post', '/orders/:id/cancel', {
    summary: 'Cancel an order, which returns its stock and its money',
    input: byId,
    output: order,
  }),
};
