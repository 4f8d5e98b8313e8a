import { orderRoutes } from '@bwalo/core/api/orders';
import { productRoutes } from '@bwalo/core/api/products';
import { DAY } from '@bwalo/core/rules/time';
import type { Page } from '@playwright/test';
import { tubeOfBalls } from '../../dev/server/demo/productPictures/gear';
import { photograph } from '../../dev/server/demo/productPictures/studio';
import { BALLS } from '../../server/test/listing';
import { button, chip, expect, field, sheet, test, text } from '../support/fixtures';
import { cutOff } from '../support/network';
import { pickPhotos } from '../support/photos';

const orderedItem = (page: Page) => page.getByRole('group', { name: 'Ordered item' });

async function pay(page: Page, amount: string) {
  await button(page, `Pay ${amount}`).click();
  await button(sheet(page), `Pay ${amount}`).click();
  await button(sheet(page), 'Done').click();
}

test('check 11: reserving the only item leaves stock 0, and the order goes on to collected', async ({
  server,
  openApp,
}) => {
  const [thoko, kondwani] = await server.newFour();
  const seller = await openApp(kondwani, 'selling');
  await seller.context().grantPermissions(['geolocation']);
  await seller.context().setGeolocation({ latitude: -13.9432, longitude: 33.8021 });
  await button(seller, 'Start selling').click();
  await pickPhotos(seller, { 'balls.jpg': await photograph(tubeOfBalls, 'deep') });
  await expect(button(seller, 'Remove photo 1')).toBeVisible();
  await field(seller, 'Title').fill('Match balls');
  await field(seller, 'Price').fill('K18 500');
  await field(seller, 'Stock').fill('1');
  await button(seller, 'Use my location').click();
  await expect(text(seller, '-13.94320, 33.80210')).toBeVisible();
  await field(seller, 'How to find you').fill('Area 10, green gate');
  await button(seller, 'Publish listing').click();
  await expect(text(seller, 'Choose a category.').last()).toBeInViewport();
  await chip(seller, 'Balls').click();
  await expect(seller.getByRole('progressbar')).toHaveCount(0);
  await button(seller, 'Publish listing').click();
  await expect(text(seller, '1 in stock')).toBeVisible();

  const buyer = await openApp(thoko);
  await button(buyer, 'Shop').click();
  await button(buyer, /^Match balls/).click();
  await expect(button(buyer, 'View the photo in full')).toBeVisible();
  await button(buyer, 'Reserve').click();
  await expect(orderedItem(buyer)).toContainText('Reserved');
  await expect(text(seller, '0 in stock')).toBeVisible();

  await pay(buyer, 'MWK 18,500');
  await expect(orderedItem(buyer)).toContainText('Paid');
  await expect(button(buyer, 'Call Kondwani')).toBeVisible();
  await button(seller, 'Back').click();
  await chip(seller, 'Paid (1)').click();
  await button(seller, 'Mark ready').click();
  await expect(orderedItem(buyer)).toContainText('Ready');

  const code = await text(buyer, /^\d{3} \d{3}$/).innerText();
  await chip(seller, 'Ready (1)').click();
  await button(seller, 'Enter pickup code').click();
  await field(seller, 'Pickup code').fill(code === '000 000' ? '111111' : '000000');
  await button(seller, 'Mark as collected').click();
  await expect(text(seller, /4 tries left today/)).toBeVisible();
  expect(await server.movementsOf(kondwani)).toEqual([]);
  await field(seller, 'Pickup code').fill(code);
  await button(seller, 'Mark as collected').click();
  await expect(orderedItem(buyer)).toContainText('Collected');
  await expect.poll(() => server.movementsOf(kondwani)).toEqual(['payout 18500 paid']);

  await button(buyer, 'Back').click();
  await expect(text(buyer, '0 in stock')).toBeVisible();
  await expect(button(buyer, 'Reserve')).toBeDisabled();
});

test('a paid order shows its code and place offline, and cancelling returns the money', async ({
  server,
  openApp,
}) => {
  const [buyer, seller] = await server.newFour();
  const { id } = await seller.call(productRoutes.create, { ...BALLS, stock: 2 });
  const page = await openApp(buyer, `product/${id}`);
  await button(page, 'One more').click();
  await expect(button(page, 'One more')).toBeDisabled();
  await button(page, 'Reserve').click();
  await pay(page, 'MWK 37,000');
  const code = await text(page, /^\d{3} \d{3}$/).innerText();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('pickupCode'));

  const reconnect = await cutOff(page);
  await page.reload();
  await expect(text(page, /You're offline/)).toBeVisible();
  for (const words of [code, BALLS.pickupNote, '-13.92360, 33.79920']) {
    await expect(text(page, words)).toBeVisible();
  }

  await reconnect();
  await page.reload();
  await button(page, 'Cancel order').click();
  await button(sheet(page), 'Cancel order').click();
  await expect(text(page, 'Cancelled by you')).toBeVisible();
  await button(page, 'Receipt').click();
  await expect(text(page, 'MWK 37,000 returned')).toBeVisible();
});

test('an edit keeps a reservation made meanwhile, whose stock comes back after a day', async ({
  server,
  openApp,
}) => {
  const [buyer, seller] = await server.newFour();
  const { id } = await seller.call(productRoutes.create, { ...BALLS, stock: 5 });
  const page = await openApp(seller, 'shop');
  await chip(page, 'Shoes').click();
  await expect(text(page, 'No shoes in Lilongwe yet')).toBeVisible();
  await chip(page, 'Balls').click();
  await button(page, /^Balls, tube of 3/).click();
  await button(page, 'Edit listing').click();
  await field(page, 'Price').fill('20k');
  await page.getByRole('img', { name: 'Stand-in map' }).click({ position: { x: 20, y: 24 } });
  await buyer.call(orderRoutes.reserve, { productId: id, qty: 2 });
  await button(page, 'Save changes').click();
  await expect(text(page, 'MWK 20,000')).toBeVisible();
  await expect(text(page, '3 in stock')).toBeVisible();
  await expect(text(page, /^-13\.921\d\d, 33\.79\d+$/)).toBeVisible();

  await server.advance(DAY);
  await expect(text(page, '5 in stock')).toBeVisible();
  await button(page, 'Listing options').click();
  await button(page, 'Delete listing').click();
  await button(sheet(page), 'Delete listing').click();
  await expect(text(page, 'No balls in Lilongwe yet')).toBeVisible();
});
