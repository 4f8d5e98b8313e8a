import { activityRoutes } from '@bwalo/core/api/activity';
import { meRoutes } from '@bwalo/core/api/me';
import { orderRoutes } from '@bwalo/core/api/orders';
import { paymentRoutes } from '@bwalo/core/api/payments';
import { productRoutes } from '@bwalo/core/api/products';
import { DAY, later, MINUTE, SECOND } from '@bwalo/core/rules/time';
import { afterAll, describe, expect, test } from 'vitest';
import { report } from '../../../test/owedShare';
import { reservedOrder } from '../../../test/reservedOrder';
import { server } from '../../../test/serverPerFile';
import { inTransaction, readContext } from '../../runtime/context';
import { checkBooks } from '../payments/operator/books';
import { applyOutcome } from '../payments/transfers/applyOutcome';
import { reserve } from './reserve';

const THERE_AND_BACK = ['collect 37000 paid', 'payout 37000 paid'];
const NOTHING_OWED = { owedToMeMwk: 0, iOweMwk: 0 };

const refused = (call, status) => expect(call).rejects.toMatchObject({ status });

const newsFor = async (player) =>
  (await player.call(activityRoutes.list, {})).items
    .filter(({ kind }) => kind === 'order')
    .map(({ title }) => title)
    .reverse();

/** Services that see a later time, which the server's due work doesn't. */
const servicesAt = (instant) => ({ ...server.services, clock: { now: () => new Date(instant) } });

afterAll(async () => {
  expect((await checkBooks(readContext(server.services)))?.exceptions ?? []).toEqual([]);
});

describe('from reservation to collection', () => {
  test('the seller is paid out once, and only against the code', async () => {
    const { seller, buyer, id, read, pay, stock } = await reservedOrder();
    expect(await read()).toMatchObject({ status: 'reserved', otherPhone: null });
    expect((await read()).pickupCode).toBeUndefined();
    await refused(seller.call(orderRoutes.ready, { id }), 409);

    const { pickupCode, ...paid } = await pay();
    expect(paid).toMatchObject({ status: 'paid', otherPhone: seller.phone });
    const ready = await seller.call(orderRoutes.ready, { id });
    expect(ready).toMatchObject({ otherPhone: buyer.phone, share: { payout: 'held' } });
    expect(ready.pickupCode).toBeUndefined();
    await server.advance(3 * DAY);
    expect(await server.movementsOf(seller)).toEqual([]);
    expect(await seller.call(orderRoutes.selling, {})).toMatchObject({ heldMwk: 37_000 });

    const typed = { id, pickupCode: ` ${pickupCode.slice(0, 3)} ${pickupCode.slice(3)}` };
    await Promise.all([1, 2, 3].map(() => seller.call(orderRoutes.collected, typed)));
    await server.settle();
    expect(await read()).toMatchObject({ status: 'collected', share: { payout: 'in_wallet' } });
    expect(await server.movementsOf(seller)).toEqual(['payout 37000 paid']);
    expect(await seller.call(orderRoutes.selling, {})).toMatchObject({
      heldMwk: 0,
      soldMwk: 37_000,
      orderCounts: { collected: 1 },
    });
    await refused(buyer.call(orderRoutes.cancel, { id }), 409);
    expect(await stock()).toBe(3);

    expect(await newsFor(buyer)).toHaveLength(4);
    expect(await newsFor(seller)).toEqual([
      'Thoko made a reservation',
      "Thoko's order is paid. Get it ready",
      "Thoko's order is ready to collect",
      'Thoko collected an order',
    ]);
  });

  test('only buyer and seller see an order, and only the seller hands it over', async () => {
    const { seller, buyer, id, pay } = await reservedOrder();
    const input = { id, pickupCode: (await pay()).pickupCode };
    const stranger = await server.newPlayer();
    const { get, ready, collected, cancel, list, sales } = orderRoutes;
    for (const route of [get, ready, collected, cancel]) {
      await refused(stranger.call(route, input), 404);
    }
    for (const route of [ready, collected]) await refused(buyer.call(route, input), 403);

    const counts = (route) =>
      Promise.all(
        [buyer, seller, stranger].map(async (by) => (await by.call(route, {})).items.length),
      );
    expect(await counts(list)).toEqual([1, 0, 0]);
    expect(await counts(sales)).toEqual([0, 1, 0]);
    expect((await seller.call(activityRoutes.attention, {})).needs).toMatchObject([
      { title: "Get Thoko's order ready", link: { type: 'order', id } },
    ]);
  });

  test('five wrong codes, even at once, stop the right one for a day', async () => {
    const { seller, id, pay } = await reservedOrder();
    const { pickupCode } = await pay();
    const wrong = { id, pickupCode: pickupCode === '000000' ? '111111' : '000000' };
    const statuses = await Promise.all(
      [...'abcdefg'].map((key) =>
        seller.call(orderRoutes.collected, wrong, key).catch(({ status }) => status),
      ),
    );
    expect(statuses.sort()).toEqual([400, 400, 400, 400, 400, 429, 429]);
    await refused(seller.call(orderRoutes.collected, { id, pickupCode }), 429);
    await server.advance(DAY);
    expect((await seller.call(orderRoutes.collected, { id, pickupCode })).status).toBe('collected');
  });

  test('cancelling from both sides returns stock and money once', async () => {
    const { seller, buyer, id, pay, stock } = await reservedOrder();
    const { pickupCode } = await pay();
    await Promise.all([buyer, seller, buyer].map((by) => by.call(orderRoutes.cancel, { id })));
    await refused(seller.call(orderRoutes.collected, { id, pickupCode }), 409);
    await server.advance(2 * DAY);
    expect(await stock()).toBe(5);
    expect(await server.movementsOf(buyer)).toEqual(THERE_AND_BACK);
    expect(await server.movementsOf(seller)).toEqual([]);
    expect(await seller.call(paymentRoutes.balances, {})).toEqual(NOTHING_OWED);
  });

  test('when cancelling races collecting, the money goes one way', async () => {
    const { seller, buyer, id, pay, read, stock } = await reservedOrder();
    const { pickupCode } = await pay();
    await Promise.allSettled([
      seller.call(orderRoutes.collected, { id, pickupCode }),
      buyer.call(orderRoutes.cancel, { id }),
    ]);
    await server.settle();
    const outcome = [
      await stock(),
      ...(await Promise.all([buyer, seller].map(server.movementsOf))),
    ];
    expect(outcome).toEqual(
      (await read()).status === 'collected'
        ? [3, ['collect 37000 paid'], ['payout 37000 paid']]
        : [5, THERE_AND_BACK, []],
    );
  });
});

describe('the 24 hours', () => {
  test('an unpaid reservation is released once', async () => {
    const { buyer, id, read, stock } = await reservedOrder();
    await server.advance(DAY - MINUTE);
    expect([(await read()).status, await stock()]).toEqual(['reserved', 3]);
    await server.advance(MINUTE);
    expect(await read()).toMatchObject({ status: 'cancelled', cancelledBy: 'deadline' });

    await buyer.call(orderRoutes.cancel, { id });
    await server.advance(DAY);
    expect(await stock()).toBe(5);
    expect(await buyer.call(paymentRoutes.balances, {})).toEqual(NOTHING_OWED);
    expect((await newsFor(buyer)).slice(1)).toEqual(['Your reservation ran out']);
  });

  test('money that lands after release is returned, and the next buyer keeps the stock', async () => {
    const { buyer, product, pay, read, stock } = await reservedOrder();
    await server.money.setBehaviour(buyer.phone, 'waiting');
    await pay();
    await server.advance(DAY);
    await (await server.newPlayer()).call(orderRoutes.reserve, { productId: product.id, qty: 5 });

    await server.money.setBehaviour(buyer.phone, 'normal');
    await server.settle();
    expect(await server.movementsOf(buyer)).toEqual(THERE_AND_BACK);
    expect([(await read()).status, await stock()]).toEqual(['cancelled', 0]);
  });

  test.for([
    [-SECOND, 'paid', 3],
    [0, 'cancelled', 5],
  ] as const)('with due work late, money at %i ms leaves it %s', async ([offset, status, left]) => {
    const { buyer, pay, read, stock } = await reservedOrder();
    await server.money.setBehaviour(buyer.phone, 'waiting');
    const { share, payBy } = await pay();
    await applyOutcome(servicesAt(later(payBy, offset)), share.reference, { state: 'paid' });
    expect([(await read()).status, await stock()]).toEqual([status, left]);
  });

  test("with due work late, an overdue reservation's stock can be reserved", async () => {
    const { product, read, stock } = await reservedOrder();
    const me = await server.newPlayer();
    await inTransaction(servicesAt((await read()).payBy), (tx) =>
      reserve({ ...tx, me }, { productId: product.id, qty: 5 }),
    );
    expect([(await read()).status, await stock()]).toEqual(['cancelled', 0]);
  });
});

describe('cash, waivers and reversals', () => {
  test.for(['cash', 'waive'])('%s pays an order, and undo gives a new day', async (action) => {
    const { seller, share, read, stock } = await reservedOrder();
    await seller.call(paymentRoutes[action], share);
    await server.advance(2 * DAY);
    expect((await read()).status).toBe('paid');

    await seller.call(paymentRoutes.undo, share);
    await server.advance(DAY - MINUTE);
    const { status, pickupCode } = await read();
    expect([status, pickupCode, await stock()]).toEqual(['reserved', undefined, 3]);
    await server.advance(MINUTE);
    expect(await stock()).toBe(5);
  });

  test('a cancelled cash order leaves a refund, until the cash mark is undone', async () => {
    const { seller, buyer, id, share, read, stock } = await reservedOrder();
    await seller.call(paymentRoutes.cash, share);
    const { refund } = await buyer.call(orderRoutes.cancel, { id });
    expect(refund).toMatchObject({ payerId: seller.id, amountMwk: 37_000, status: 'pending' });

    await seller.call(paymentRoutes.undo, share);
    expect(await seller.call(paymentRoutes.balances, {})).toEqual(NOTHING_OWED);
    expect([(await read()).status, await stock()]).toEqual(['cancelled', 5]);
  });

  test('a reversal stops the handover until the buyer pays again', async () => {
    const { seller, id, pay, read } = await reservedOrder();
    const { share, pickupCode } = await pay();
    await seller.call(orderRoutes.ready, { id });
    await report(share.reference, { state: 'reversed' });
    expect(await read()).toMatchObject({ status: 'reserved', share: { status: 'pending' } });
    await refused(seller.call(orderRoutes.collected, { id, pickupCode }), 409);

    await seller.call(orderRoutes.collected, { id, pickupCode: (await pay()).pickupCode });
    await server.settle();
    expect(await server.movementsOf(seller)).toEqual(['payout 37000 paid']);
  });
});

describe('deleting an account', () => {
  test('a seller must finish paid orders; then listings and reservations go', async () => {
    const { seller, buyer, id, product, pay } = await reservedOrder();
    await pay();
    await expect(seller.call(meRoutes.remove, {})).rejects.toThrow(/has paid for an order/);
    await seller.call(orderRoutes.cancel, { id });
    const unpaid = await buyer.call(orderRoutes.reserve, { productId: product.id, qty: 1 });

    await seller.call(meRoutes.remove, {});
    await refused(buyer.call(productRoutes.get, product), 404);
    expect(await buyer.call(orderRoutes.get, { id: unpaid.id })).toMatchObject({
      status: 'cancelled',
      otherName: 'Deleted player',
      pickup: null,
    });
  });

  test("a buyer's paid order is cancelled and its money returned", async () => {
    const { buyer, pay, stock } = await reservedOrder();
    await pay();
    await buyer.call(meRoutes.remove, {});
    await server.settle();
    expect(await server.movementsOf(buyer)).toEqual(THERE_AND_BACK);
    expect(await stock()).toBe(5);
  });
});
