import type { orderRoutes } from '@bwalo/core/api/orders';
import type { Product } from '@bwalo/core/api/products';
import type { Input } from '@bwalo/core/api/route';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { describeOrder, PICKUP_CODE_LENGTH, TIME_TO_PAY } from '@bwalo/core/rules/shop';
import { MAX_COST_MWK } from '@bwalo/core/rules/split';
import { DAY, later } from '@bwalo/core/rules/time';
import { customAlphabet } from 'nanoid';
import { MoreThan } from 'typeorm';
import { insertRows, lock, newId } from '../../db/query';
import type { PlayerTx } from '../../runtime/context';
import { badField, conflict, forbidden, limitReached, Refusal } from '../../runtime/refusal';
import { openBill } from '../payments/bills/bills';
import { getProduct } from './catalogue';
import { Order } from './entities';
import { getOrder } from './orderViews';
import { lockStock } from './release';
import { announceStep, moveStock } from './steps';

const RESERVATIONS_A_DAY = 30;

const newPickupCode = customAlphabet('0123456789', PICKUP_CODE_LENGTH);

type Wanted = Input<typeof orderRoutes.reserve>;

function checkTerms({ me }: PlayerTx, { sellerId, stock, priceMwk }: Product, wanted: Wanted) {
  if (sellerId === me.id) throw forbidden("You can't buy your own product.");
  if (stock < wanted.qty) {
    throw new Refusal('out_of_stock', stock === 0 ? 'This is sold out.' : `Only ${stock} left.`);
  }
  if ((wanted.priceMwk ?? priceMwk) !== priceMwk) {
    throw conflict(`The price has changed to ${formatKwacha(priceMwk)}.`);
  }
  if (priceMwk * wanted.qty > MAX_COST_MWK) {
    throw badField('qty', `One order can come to ${formatKwacha(MAX_COST_MWK)} at most.`);
  }
}

async function limitReservations(tx: PlayerTx): Promise<void> {
  await lock(tx, `reservations:${tx.me.id}`);
  const today = { buyerId: tx.me.id, createdAt: MoreThan(later(tx.now, -DAY)) };
  if ((await tx.db.countBy(Order, today)) >= RESERVATIONS_A_DAY) {
    throw limitReached(`You can make ${RESERVATIONS_A_DAY} reservations a day.`);
  }
}

export async function reserve(tx: PlayerTx, wanted: Wanted) {
  const { productId, qty } = wanted;
  await lockStock(tx, productId);
  const product = await getProduct(tx, { id: productId });
  checkTerms(tx, product, wanted);
  await limitReservations(tx);

  const { sellerId, title, category, priceMwk } = product;
  const order: Order = {
    id: newId(),
    productId,
    buyerId: tx.me.id,
    sellerId,
    title,
    category,
    qty,
    priceMwk,
    pickup: { lat: product.pickupLat, lng: product.pickupLng, note: product.pickupNote },
    status: 'reserved',
    cancelledBy: null,
    pickupCode: newPickupCode(),
    wrongCodesAt: [],
    createdAt: tx.now,
    payBy: later(tx.now, TIME_TO_PAY),
    paidAt: null,
    readyAt: null,
    endedAt: null,
  };
  await moveStock(tx, order, -qty);
  await Promise.all([
    insertRows(tx, Order, [order]),
    openBill(tx, {
      subject: { type: 'order', id: order.id },
      description: describeOrder(order),
      payeeId: sellerId,
      debts: [{ debtor: 'buyer', userId: order.buyerId, priceMwk: priceMwk * qty }],
      holdsPayout: true,
    }),
  ]);
  await announceStep(tx, order, 'reserved');
  return getOrder(tx, order);
}
