import { accept, type Parsed, refuse } from './parsed';
import { groupDigits, tidyLine } from './text';
import { DAY, type Instant, MINUTE, toMs } from './time';

export const CATEGORIES = ['racket', 'balls', 'bag', 'clothing', 'shoes', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const ORDER_STATUSES = ['reserved', 'paid', 'ready', 'collected', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const TIME_TO_PAY = DAY;
export const MAX_STOCK = 9999;
export const STOCK_MESSAGE = `Enter a whole number from 0 to ${groupDigits(MAX_STOCK)}.`;
export const PICKUP_CODE_LENGTH = 6;
export const CODE_TRIES_A_DAY = 5;

/** Paid for and not yet handed over: the time in which the pickup code works. */
export const awaitsPickup = ({ status }: { status: OrderStatus }): boolean =>
  status === 'paid' || status === 'ready';

export const isOpenOrder = (order: { status: OrderStatus }): boolean =>
  order.status === 'reserved' || awaitsPickup(order);

export const describeOrder = ({ qty, title }: { qty: number; title: string }): string =>
  qty > 1 ? `${qty} × ${title}` : title;

/** A seller's edit counts as a change from what they saw, so reservations made meanwhile stand. */
export const stockAfterEdit = (stock: { now: number; seen: number; typed: number }): number =>
  Math.min(MAX_STOCK, Math.max(0, stock.now + stock.typed - stock.seen));

export function parseStock(typed: string): Parsed<number> {
  const digits = tidyLine(typed.normalize('NFKC')).replace(/^(\d)[,. ](\d{3})$/, '$1$2');
  return /^\d{1,4}$/.test(digits) ? accept(Number(digits)) : refuse(STOCK_MESSAGE);
}

export function parsePickupCode(typed: string): Parsed<string> {
  const digits = typed.normalize('NFKC').replace(/\D/g, '');
  return digits.length === PICKUP_CODE_LENGTH
    ? accept(digits)
    : refuse("Enter the six digits from the buyer's order.");
}

/** "23 h 59 min" or "12 min". It rounds down, so it never promises time that isn't there. */
export function formatTimeToPay(payBy: Instant, now: Instant): string {
  const minutes = Math.floor((toMs(payBy) - toMs(now)) / MINUTE);
  if (minutes < 1) return 'Under a minute';
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
