import { orderRoutes } from '@bwalo/core/api/orders';
import { productRoutes } from '@bwalo/core/api/products';
import { BALLS } from '../../server/test/listing';
import { button, chip, expect, field, sheet, text } from '../support/fixtures';
import { capture, tour } from '../support/tour';

tour('buying', async ({ demo, openApp }) => {
  const page = await openApp(demo.people.thoko, 'shop');
  await expect(text(page, 'Collect from Grace')).toBeVisible();
  await capture(page, 'shop');
  await button(page, 'Lilongwe').click();
  await capture(page, 'shop-cities');
  await button(page, 'All of Malawi').click();
  await button(page, /^Carbon round racket/).click();
  await capture(page, 'product', { height: 1200 });
  await button(page, 'Listing options').click();
  await capture(page, 'product-menu');
  await button(page, 'Report listing').click();
  await capture(page, 'product-report');
  await button(page, 'Dismiss').click();

  await button(page, 'Reserve').click();
  await expect(text(page, 'Time left to pay')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Time left to pay')).toBeVisible();
  await capture(page, 'order-reserved');
  await page.goto('/app/orders');
  await expect(text(page, 'Collect from Grace')).toBeVisible();
  await capture(page, 'orders');
  await button(page, /^Overgrips/).click();
  await capture(page, 'order-ready', { height: 1170 });
  await button(page, 'Cancel order').click();
  await capture(page, 'order-cancel');
  await button(sheet(page), 'Cancel order').click();
  await expect(text(page, 'Cancelled by you')).toBeVisible();
  await capture(page, 'order-cancelled');
});

tour('selling', async ({ demo, openApp }) => {
  const page = await openApp(demo.people.grace, 'selling');
  await expect(button(page, 'Mark ready')).toBeVisible();
  await capture(page, 'seller-orders');
  await button(page, /^3 × Balls/).click();
  await capture(page, 'sale-paid');
  await button(page, 'Enter code').click();
  await field(page, 'Pickup code').fill('123');
  await capture(page, 'sale-code');
  await button(page, 'Dismiss').click();
  await button(page, 'Back').click();
  await chip(page, 'Collected').click();
  await button(page, /^Starter racket/).click();
  await capture(page, 'sale-collected');
  await button(page, 'Back').click();
  await chip(page, /^Listings/).click();
  await capture(page, 'seller-listings');
  await button(page, /^Club shirt/).click();
  await capture(page, 'listing');
  await button(page, 'Edit listing').click();
  await capture(page, 'listing-edit', { height: 1650 });
});

tour('an empty shop, then long words and no photo', async ({ server, openApp }) => {
  const seller = await server.newPlayer({ name: 'Chimwemwe Tadala Nyirenda-Kachingwe Mwale' });
  const buyer = await server.newPlayer({ name: 'Kondwanimwemwe Mtambalika-Chikapa Gondwe' });
  const page = await openApp(seller, 'shop');
  await expect(text(page, 'Nothing in Lilongwe yet')).toBeVisible();
  await capture(page, 'shop-empty');
  await button(page, 'My orders').click();
  await capture(page, 'orders-empty');
  await button(page, 'Browse the shop').click();
  await button(page, 'Sell something').click();
  await capture(page, 'seller-start');
  await button(page, 'Start selling').click();
  await button(page, 'Publish listing').click();
  await capture(page, 'listing-new');

  const { id } = await seller.call(productRoutes.create, {
    ...BALLS,
    title: 'Limited edition eighteen-layer carbon diamond racket with a thermal cover',
    category: 'racket',
    priceMwk: 1_250_000,
    stock: 1200,
  });
  await seller.call(productRoutes.create, { ...BALLS, pickupNote: '' });
  await buyer.call(orderRoutes.reserve, { productId: id, qty: 1 });
  const shopper = await openApp(buyer, 'shop');
  await expect(text(shopper, /left to pay/)).toBeVisible();
  await capture(shopper, 'shop-no-photos');
  await button(shopper, /1,199 left/).click();
  await capture(shopper, 'product-no-photo');

  await page.goto('/app/selling');
  await chip(page, 'Paid').click();
  await capture(page, 'seller-orders-empty');
  await chip(page, 'Reserved (1)').click();
  await button(page, /^Limited edition/).click();
  await capture(page, 'sale-reserved');
  await button(page, 'Mark as paid in cash').click();
  await expect(button(page, 'Undo cash payment')).toBeVisible();
  await button(page, 'Cancel order').click();
  await button(sheet(page), 'Cancel order').click();
  await expect(text(page, 'Cancelled by you')).toBeVisible();
  await capture(page, 'sale-refund');
  await seller.call(productRoutes.remove, { id });
  await expect(text(shopper, 'No longer for sale')).toBeVisible();
  await capture(shopper, 'product-gone');
});
