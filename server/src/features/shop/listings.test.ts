import { orderRoutes } from '@bwalo/core/api/orders';
import { playerRoutes } from '@bwalo/core/api/players';
import { productRoutes } from '@bwalo/core/api/products';
import { reportRoutes } from '@bwalo/core/api/reports';
import { CITY_CENTRES } from '@bwalo/core/rules/cities';
import { describe, expect, test } from 'vitest';
import { photograph } from '../../../../dev/server/demo/productPictures/studio';
import { uploadPhoto } from '../../../../dev/server/uploadPhoto';
import { BALLS } from '../../../test/listing';
import { ops } from '../../../test/ops';
import { reservedOrder } from '../../../test/reservedOrder';
import { server } from '../../../test/serverPerFile';

const near = (city) => ({
  pickupLat: CITY_CENTRES[city].lat + 0.02,
  pickupLng: CITY_CENTRES[city].lng - 0.02,
});
const list = (seller, fields = {}) => seller.call(productRoutes.create, { ...BALLS, ...fields });
const reserve = (buyer, { id }, fields = {}) =>
  buyer.call(orderRoutes.reserve, { productId: id, qty: 1, ...fields });
const titlesFor = async (player, filter) =>
  (await player.call(productRoutes.list, filter)).items.map(({ title }) => title);

describe('stock', () => {
  test('of 50 buyers at once for the last item, one gets an order', async () => {
    const seller = await server.newPlayer();
    const product = await list(seller);
    const buyers = await Promise.all(Array.from({ length: 50 }, () => server.newPlayer()));
    const answers = await Promise.all(
      buyers.map((buyer) => reserve(buyer, product).catch((refusal) => refusal)),
    );
    expect(answers.filter(({ status }) => status === 'reserved')).toHaveLength(1);
    expect(answers.filter(({ code }) => code === 'out_of_stock')).toHaveLength(49);
    expect((await seller.call(orderRoutes.selling, {})).orderCounts).toEqual({ reserved: 1 });
    expect((await seller.call(productRoutes.mine, {})).items).toMatchObject([{ stock: 0 }]);
  });

  test.for([
    [5, 3],
    [8, 6],
    [1, 0],
  ])('an edit from 5 to %i, with 2 reserved meanwhile, leaves %i', async ([typed, left]) => {
    const { seller, product, read } = await reservedOrder();
    const edit = { ...BALLS, ...product, stock: typed, stockSeen: 5 };
    expect((await seller.call(productRoutes.edit, edit)).stock).toBe(left);
    expect((await read()).status).toBe('reserved');
  });

  test("stock can't be set without saying what it was", async () => {
    const { seller, product } = await reservedOrder();
    await expect(seller.call(productRoutes.edit, { ...product, stock: 5 })).rejects.toMatchObject({
      fields: { stockSeen: expect.any(String) },
    });
  });

  test('a repeated reservation takes stock once', async () => {
    const { buyer, product, stock } = await reservedOrder();
    const send = () => buyer.call(orderRoutes.reserve, { productId: product.id, qty: 3 }, 'key');
    const [first, second] = await Promise.all([send(), send()]);
    expect([second.id, await stock()]).toEqual([first.id, 0]);
  });

  test.for([
    [{ qty: 4 }, 'Only 3 left.'],
    [{ qty: 0 }, 'Choose how many'],
    [{ qty: 1.5 }, 'Choose how many'],
    [{ qty: 3 }, 'MWK 5,000,000 at most'],
    [{ priceMwk: 18_500 }, 'The price has changed to MWK 2,000,000.'],
  ] as const)('reserving with %o says "%s"', async ([fields, message]) => {
    const { buyer, product, stock } = await reservedOrder({ priceMwk: 2_000_000 });
    await expect(reserve(buyer, product, fields)).rejects.toThrow(message);
    expect(await stock()).toBe(3);
  });

  test('a player makes 30 reservations a day', async () => {
    const { buyer, product, stock } = await reservedOrder({ stock: 100 });
    await Promise.allSettled(Array.from({ length: 32 }, () => reserve(buyer, product)));
    await expect(reserve(buyer, product)).rejects.toThrow('30 reservations a day');
    expect(await stock()).toBe(100 - 2 - 29);
  });
});

describe('listings', () => {
  test("sellers can't buy their own, and nobody else can change them", async () => {
    const { seller, buyer, product } = await reservedOrder();
    await expect(reserve(seller, product)).rejects.toThrow("You can't buy your own product.");
    for (const route of [productRoutes.edit, productRoutes.remove]) {
      await expect(buyer.call(route, product)).rejects.toMatchObject({ status: 403 });
    }
  });

  test('an order keeps its price and place, and outlives its listing', async () => {
    const { seller, id, product, pay } = await reservedOrder();
    const edit = { ...product, ...near('Zomba'), priceMwk: 25_000, title: 'Something else' };
    expect((await seller.call(productRoutes.edit, edit)).city).toBe('Zomba');
    await seller.call(productRoutes.remove, product);

    const { pickupCode } = await pay();
    expect(await seller.call(orderRoutes.collected, { id, pickupCode })).toMatchObject({
      status: 'collected',
      title: BALLS.title,
      isListed: false,
      pickup: { lat: BALLS.pickupLat, note: BALLS.pickupNote },
      share: { amountMwk: 37_000 },
    });
  });

  test("the shop filters by the pin's city and by category, and pages without gaps", async () => {
    const [seller, buyer] = await server.newFour();
    const city = 'Karonga';
    await list(seller, { ...near(city), title: 'First' });
    await list(seller, { ...near(city), title: 'Sold out', stock: 0 });
    await list(seller, { ...near('Chitipa'), title: 'Elsewhere' });
    await list(seller, { ...near(city), title: 'Second', category: 'bag' });
    await list(seller, { ...near(city), title: 'Third' });
    expect(await titlesFor(buyer, { city })).toEqual(['Third', 'Second', 'First']);
    expect(await titlesFor(buyer, { city, category: 'balls' })).toEqual(['Third', 'First']);

    const { nextCursor: cursor } = await buyer.call(productRoutes.list, { city, limit: 1 });
    await list(seller, { ...near(city), title: 'Newer' });
    expect(await titlesFor(buyer, { city, cursor })).toEqual(['Second', 'First']);
  });

  test('a block either way, or a suspension, hides a listing', async () => {
    const [seller, blocker, blocked, other] = await server.newFour();
    const city = 'Nsanje';
    const product = await list(seller, near(city));
    await blocker.call(playerRoutes.block, { id: seller.id });
    await seller.call(playerRoutes.block, { id: blocked.id });
    for (const player of [blocker, blocked]) {
      expect(await titlesFor(player, { city })).toEqual([]);
      await expect(reserve(player, product)).rejects.toMatchObject({ status: 404 });
    }
    expect(await titlesFor(other, { city })).toHaveLength(1);
    await ops('suspend', seller.phone);
    expect(await titlesFor(other, { city })).toEqual([]);
  });

  test('photos go when they are edited out, and when the operator removes the listing', async () => {
    const [seller, reporter] = await server.newFour();
    const upload = async (ground) => uploadPhoto(server, seller, await photograph('', ground));
    const photoUrls = await Promise.all(['mint', 'rose'].map(upload));
    const statuses = () => Promise.all(photoUrls.map(async (url) => (await fetch(url)).status));
    const { id } = await list(seller, { photoUrls });

    const edited = await seller.call(productRoutes.edit, { id, photoUrls: photoUrls.slice(1) });
    expect([edited.photoUrls, await statuses()]).toEqual([photoUrls.slice(1), [404, 200]]);
    expect((await reserve(reporter, { id })).photoUrl).toBe(photoUrls[1]);

    await reporter.call(reportRoutes.create, { type: 'product', id, reason: 'scam' });
    await ops('remove', 'listing', id);
    await expect(seller.call(productRoutes.get, { id })).rejects.toMatchObject({ status: 404 });
    expect(await statuses()).toEqual([404, 404]);
  });

  test.for([
    ['title', ' \u200b', 'Say what you are selling.'],
    ['priceMwk', 0, 'A price is from MWK 100 to MWK 5,000,000.'],
    ['stock', -1, 'Enter a whole number from 0 to 9,999.'],
    ['pickupLat', 51.5, 'Set the pin in Malawi.'],
    ['category', 'cars', 'Choose a category.'],
  ] as const)('a bad %s is refused by name', async ([name, value, message]) => {
    await expect(list(await server.newPlayer(), { [name]: value })).rejects.toMatchObject({
      status: 400,
      fields: { [name]: message },
    });
  });
});
