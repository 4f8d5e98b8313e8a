import { drawScene } from '../../dev/server/demo/pictures/scenes';
import { button, chip, expect, field, text } from '../support/fixtures';
import { pickPhotos } from '../support/photos';
import { capture, tour } from '../support/tour';

tour('reading the feed', async ({ demo, server, openApp }) => {
  const page = await openApp(demo.people.thoko, 'feed');
  await expect(button(page, 'Open photo 1 of 1')).toBeVisible();
  await capture(page, 'feed');
  await button(page, 'Post options').first().click();
  await capture(page, 'post-options');
  await button(page, 'Dismiss').click();

  const own = page.getByRole('article', { name: 'Post by Thoko Banda' }).first();
  await button(own, 'Open photo 2 of 3').click();
  await capture(page, 'photo-viewer');
  await button(page, 'Close').click();
  await button(own, 'Post options').click();
  await button(page, 'Delete post').click();
  await capture(page, 'post-delete');
  await button(page, 'Not now').click();
  await button(own, /^Thoko Banda/).click();
  await button(page, 'New post').scrollIntoViewIfNeeded();
  await button(page, 'All posts').scrollIntoViewIfNeeded();
  await capture(page, 'profile-posts');
  await button(page, 'All posts').click();
  await capture(page, 'posts');

  const name = 'Chimwemwe Tadala Kamwendo-Mwakasungula J';
  const newcomer = await openApp(await server.newPlayer({ name }), 'feed');
  await expect(text(newcomer, 'Who to follow in Lilongwe')).toBeVisible();
  await capture(newcomer, 'feed-empty');
  await button(newcomer, 'Follow Dalitso Gondwe').click();
  await button(newcomer, 'New post').click();
  await capture(newcomer, 'new-post-empty');
  await field(newcomer, 'Your post').fill('Moni! New in town and keen to play.');
  await button(newcomer, 'Post').click();
  await text(newcomer, name).scrollIntoViewIfNeeded();
  await capture(newcomer, 'feed-first-post');
});

tour('writing a post', async ({ demo, openApp }) => {
  const page = await openApp(demo.people.grace, 'feed');
  await button(page, 'New post').click();
  await chip(page, 'Area 43 Padel').click();
  await field(page, 'Your post').fill(
    'A full house on Saturday morning. Thank you all for coming!',
  );
  await pickPhotos(page, { 'a.jpg': await drawScene('morning'), 'b.jpg': await drawScene('kit') });
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  // Held by the server, because a Playwright route would turn the browser's cache off.
  const held = new Promise((resolve) => demo.server.router.post('/media', resolve));
  await pickPhotos(page, { 'c.jpg': await drawScene('trophy') });
  const upload = await held;
  await capture(page, 'new-post');
  await page.context().setOffline(true);
  upload.res.sendStatus(502);
  await button(page, 'Retry').scrollIntoViewIfNeeded();
  await capture(page, 'new-post-retry');

  await button(page, 'Back').click();
  await capture(page, 'feed-draft');
  await button(page, 'Continue').click();
  await button(page, 'Post').click();
  await expect(text(page, 'Will send when online')).toBeVisible();
  await capture(page, 'feed-offline');
});
