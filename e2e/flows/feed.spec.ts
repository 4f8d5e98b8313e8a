import { playerRoutes } from '@bwalo/core/api/players';
import { postRoutes } from '@bwalo/core/api/posts';
import { thumbnailOf } from '@bwalo/core/rules/photos';
import * as photos from '../../server/test/photos';
import { button, chip, expect, field, sheet, test, text } from '../support/fixtures';
import { cutOff } from '../support/network';
import { pickPhotos } from '../support/photos';

const court = () => photos.plain().jpeg().toBuffer();
const feedOf = async (player) => (await player.call(postRoutes.feed, {})).items;
const photo = (page, name) => page.getByRole('img', { name, exact: true });

async function drag({ mouse }, right, down) {
  await mouse.move(100, 300);
  await mouse.down();
  await mouse.move(100 + right, 300 + down, { steps: 6 });
  await mouse.up();
}

test("check 12: a deleted post with 2 photos disappears from followers' feeds", async ({
  server,
  openApp,
}) => {
  const [author, follower] = await server.newFour();
  await follower.call(playerRoutes.follow, { type: 'user', id: author.id });
  const [writing, reading] = await Promise.all([
    openApp(author, 'feed'),
    openApp(follower, 'feed'),
  ]);
  await expect(text(reading, 'No posts yet')).toBeVisible();
  const downloaded = new Set();
  reading.on(
    'request',
    (request) => request.url().includes('/media/') && downloaded.add(request.url()),
  );

  await button(writing, 'New post').click();
  await field(writing, 'Your post').fill('Finals day');
  await pickPhotos(writing, {
    'IMG_0042.JPG': await photos.sidewaysPhonePhoto(),
    'logo.png': await photos.transparentPng(),
  });
  await expect(photo(writing, 'Photo 2')).toBeVisible();
  await button(writing, 'Post').click();

  await expect(button(reading, /^Open photo/)).toHaveCount(2);
  const [{ photoUrls }] = await feedOf(follower);
  const [sideways, transparent] = await Promise.all(photoUrls.map(photos.download));
  expect(await photos.topAndBottomOf(sideways)).toEqual(['red', 'blue']);
  expect(await photos.topAndBottomOf(transparent)).toEqual(['white', 'white']);
  await expect.poll(() => downloaded).toEqual(new Set(photoUrls.map(thumbnailOf)));

  await button(reading, 'Open photo 2 of 2').click();
  await expect(photo(reading, 'Photo 2 of 2')).toHaveAttribute('src', photoUrls[1]);
  await drag(reading, 200, 0);
  await expect(photo(reading, 'Photo 1 of 2')).toHaveJSProperty('naturalHeight', 1600);
  await reading.mouse.dblclick(200, 400);
  await expect
    .poll(async () => (await photo(reading, 'Photo 1 of 2').boundingBox()).width)
    .toBeGreaterThan(700);
  await chip(reading, 'Photo 2').click();
  await drag(reading, 0, 200);

  await button(writing, 'Post options').click();
  await button(writing, 'Delete post').click();
  await button(sheet(writing), 'Delete').click();
  for (const page of [writing, reading]) await expect(text(page, 'No posts yet')).toBeVisible();
  for (const url of photoUrls) expect((await fetch(url)).status).toBe(404);
});

test('a bad file names its fault, and a failed upload keeps the draft and offers Retry', async ({
  server,
  openApp,
}) => {
  const author = await server.newPlayer();
  const page = await openApp(author, 'feed');
  await button(page, 'New post').click();
  await button(page, 'Post').click();
  await expect(text(page, 'Write something or add a photo.')).toBeVisible();
  await field(page, 'Your post').fill('🎾'.repeat(1001));
  await expect(text(page, '1,001 / 1,000')).toBeVisible();
  await expect(text(page, 'Use at most 1,000 characters.')).toBeVisible();
  await field(page, 'Your post').fill('Still here');

  for (const [make, cause] of [
    [photos.renamedPdf, /isn't a JPEG or PNG/],
    [() => photos.jpegOfMegabytes(9), /over 8 MB/],
    [photos.sixtyMegapixels, /over 50 megapixels/],
    [photos.cutOffJpeg, /cut off/],
  ]) {
    await pickPhotos(page, { 'photo.jpg': await make() });
    await expect(text(page, cause)).toBeVisible();
  }

  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await pickPhotos(page, { 'court.jpg': await court() }, 'Camera');
  await expect(text(page, 'Photo not uploaded')).toBeVisible();
  await Promise.all([page.waitForResponse('**/media'), button(page, 'Retry').click()]);
  await button(page, 'Post').click();
  await expect(button(page, 'Open photo 1 of 1')).toBeVisible();
  expect(await feedOf(author)).toMatchObject([{ text: 'Still here' }]);
});

test('a post written offline keeps its photos through restarts, and arrives once', async ({
  server,
  openApp,
}) => {
  const author = await server.newPlayer();
  const page = await openApp(author, 'feed');
  await expect(text(page, 'No posts yet')).toBeVisible();
  const reconnect = await cutOff(page);
  await button(page, 'New post').click();
  await field(page, 'Your post').fill('No signal at the lake');
  await pickPhotos(page, { 'one.jpg': await court(), 'two.jpg': await court() });
  await expect(text(page, '2 photos not uploaded')).toBeVisible();

  await page.goto('/app/feed');
  await button(page, 'Continue').click();
  await expect(photo(page, 'Photo 2')).toHaveJSProperty('naturalWidth', 640);
  await button(page, 'Post').click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Your post')).toHaveValue('No signal at the lake');
  await field(page, 'Your post').fill('No signal in Salima');
  await button(page, 'Post').click();
  await expect(text(page, 'Will send when online')).toBeVisible();

  await page.reload();
  await expect(text(page, 'Will send when online')).toBeVisible();
  await expect(text(page, 'Your draft')).toHaveCount(0);
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await reconnect();
  await expect(text(page, 'Your post')).toHaveCount(0, { timeout: 30_000 });
  await expect(button(page, /^Open photo/)).toHaveCount(2);
  expect(await feedOf(author)).toMatchObject([{ text: 'No signal in Salima' }]);
  expect((await server.store.query('SELECT FROM photos')).rowCount).toBe(2);
});

test('an empty feed suggests whom to follow, and a post there can be reported', async ({
  server,
  openApp,
}) => {
  const [newcomer, local] = await server.newFour();
  const { id } = await local.call(postRoutes.create, { text: 'Cheap airtime, click here' });
  const page = await openApp(newcomer, 'feed');
  await button(page, `Follow ${local.name}`).click();
  await button(page, 'Post options').click();
  await button(page, 'Report post').click();
  await chip(page, 'Spam').click();
  await button(page, 'Send report').click();
  await expect(text(page, /^Report sent/)).toBeVisible();
  const reports = await server.store.query('SELECT target_id FROM reports');
  expect(reports.rows).toEqual([{ target_id: id }]);
});
