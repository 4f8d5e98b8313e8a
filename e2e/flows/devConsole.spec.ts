import { paymentRoutes } from '@bwalo/core/api/payments';
import { consoleRoutes } from '../../dev/server/console/routes';
import { button, expect, test, text } from '../support/fixtures';

test("the dev console opens a guest's pay link, and approves the prompt", async ({
  server,
  page,
}) => {
  server.router.use('/dev', consoleRoutes(server));
  const organiser = await server.newPlayer();
  const phone = server.newPhone();
  const { shares } = await server.newMatch(organiser, [{ name: 'Yami', phone }]);
  await organiser.call(paymentRoutes.request, { id: shares[1].id });
  await server.runDueWork();

  await page.goto(`${server.url}/dev`);
  await page.getByLabel('Wallet number').fill(phone);
  await page.getByLabel('Behaviour').selectOption('waiting');
  await button(page, 'Set').click();
  await expect(page.getByRole('cell', { name: /^waiting/ })).toBeVisible();

  const [guest] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: '/pay/' }).click(),
  ]);
  await guest.getByLabel('Your mobile money number').fill(phone);
  await button(guest, 'Pay MWK 10,000').click();
  await button(page, 'Approve').click();
  await expect(text(guest, /This is your receipt/)).toBeVisible();
});
