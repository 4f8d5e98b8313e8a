import assert from 'node:assert/strict';
import { DAY, HOUR, MINUTE } from '@bwalo/core/rules/time';
import { getProduct } from '../../../src/features/shop/catalogue';
import { cancelOrder, markCollected, markReady } from '../../../src/features/shop/handover';
import { createListing, editListing } from '../../../src/features/shop/listings';
import { getOrder } from '../../../src/features/shop/orderViews';
import { reserve } from '../../../src/features/shop/reserve';
import { BALLS } from '../../listing';

const STOCK = 5;

export async function orderScenario({ services, people: [seller, buyer], chance, as }) {
  const qty = 1 + chance.below(3);
  const product = await as(seller, createListing, { ...BALLS, stock: STOCK });
  const { id } = await as(buyer, reserve, { productId: product.id, qty });
  // Half of the histories start close enough to the deadline to cross it with money in flight.
  services.clock.advance(chance.pick([0, 0, DAY - 3 * HOUR, DAY - 10 * MINUTE]));

  let isCollected = false;
  const ready = () => as(seller, markReady, { id });
  const reprice = () => as(seller, editListing, { id: product.id, priceMwk: 21_000 });
  const guess = () => as(seller, markCollected, { id, pickupCode: 'a guess' });
  const cancel = () => as(chance.pick([buyer, seller]), cancelOrder, { id });
  const collect = async () => {
    const { pickupCode } = await as(buyer, getOrder, { id });
    if (pickupCode && (await as(seller, markCollected, { id, pickupCode }))) isCollected = true;
  };

  async function finish() {
    if (chance.odds(0.5)) await collect();
    await cancel();
    const { stock } = await as(seller, getProduct, product);
    assert.equal(stock, isCollected ? STOCK - qty : STOCK, 'the stock is wrong');
  }

  return {
    subjectId: id,
    payeeId: seller.id,
    moves: [ready, ready, reprice, guess, collect, collect, collect, cancel],
    priceFor: (person) => (person === buyer && isCollected ? qty * BALLS.priceMwk : 0),
    finish,
  };
}
