import { button, chip, expect, field, sheet, text } from '../support/fixtures';
import { askForCode, fillProfile, latestCode, shareRow } from '../support/steps';
import { capture, tour } from '../support/tour';

tour('a new player', async ({ server, openApp }) => {
  const page = await openApp();
  await expect(button(page, 'Send code')).toBeVisible();
  await capture(page, 'sign-in');
  await askForCode(page, '0991234567');
  await capture(page, 'sign-in-code');
  await field(page, 'Code').fill(await latestCode(server, '+265991234567'));
  await fillProfile(page, 'Thoko Banda');
  await capture(page, 'profile-setup', { height: 1060 });
  await button(page, 'Start playing').click();
  await expect(text(page, 'No matches yet')).toBeVisible();
  await capture(page, 'play-empty');
  await button(page, 'Add match').first().click();
  await button(page, /^Club:/).click();
  await capture(page, 'club-picker-empty');
});

tour('recording and collecting', async ({ demo, openApp }) => {
  const page = await openApp(demo.people.thoko);
  await expect(text(page, 'Needs you')).toBeVisible();
  await capture(page, 'play');
  await button(page, /2 of 4 settled/).click();
  await capture(page, 'match');
  await shareRow(page, 'Yami Nkhoma').click();
  await capture(page, 'share-menu');
  await button(page, /^Send pay link/).click();
  const payUrl = (await page.evaluate(() => navigator.clipboard.readText())).split(' ').at(-1);

  await button(page, 'Match options').click();
  await button(page, /^Edit match/).click();
  await field(page, 'Court cost').fill('16,000');
  await button(page, 'Save changes').click();
  await capture(page, 'edit-effects');

  await page.goto('/app/play');
  await button(page, 'Add match').first().click();
  await button(page, 'Add partner').click();
  await capture(page, 'player-picker');
  await button(page, 'Contacts').click();
  await capture(page, 'contacts');
  await button(page, 'Dismiss').click();
  await button(page, 'Same as last time').click();
  await capture(page, 'add-match');
  await page.context().setOffline(true);
  await button(page, 'Save match').click();
  await expect(text(page, 'Will send when online')).toBeVisible();
  await capture(page, 'play-offline');
  await page.context().setOffline(false);

  await page.goto(payUrl);
  await capture(page, 'pay-link');
  await page.getByLabel('Your mobile money number').fill('0881000099');
  await button(page, /^Pay/).click();
  await expect(text(page, 'Paid')).toBeVisible();
  await capture(page, 'pay-link-receipt');
});

tour('paying', async ({ demo, server, openApp }) => {
  const { thoko } = demo.people;
  await server.money.setBehaviour(thoko.phone, 'waiting');
  const page = await openApp(thoko);
  await button(page, 'Pay Chisomo MWK 6,000').click();
  await capture(page, 'pay');
  await button(sheet(page), 'Pay MWK 6,000').click();
  await expect(text(page, 'Request sent')).toBeVisible();
  await capture(page, 'pay-waiting');
  await server.money.setBehaviour(thoko.phone, 'normal');
  await button(page, 'Receipt').click();
  await capture(page, 'receipt');

  await page.goto('/app/money');
  await expect(text(page, 'Yami Nkhoma')).toBeVisible();
  await capture(page, 'money');
  await chip(page, 'History').click();
  await capture(page, 'money-history');
  for (const screen of ['activity', 'settings', 'wallet', 'blocked']) {
    await page.goto(`/app/${screen}`);
    await expect(button(page, 'Back')).toBeVisible();
    await capture(page, screen);
  }
});
