import { DAY, later } from '@bwalo/core/rules/time';
import { button, expect, field, test, text } from '../support/fixtures';
import { askForCode, fillProfile, latestCode, proveNumber } from '../support/steps';

const PHONE = '+265991234567';

test('check 1: a new player signs in, sets up a profile and sees "No matches yet"', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await proveNumber(page, server, PHONE);
  await button(page, 'Start playing').click();
  await expect(text(page, 'Enter a name.')).toBeVisible();
  await expect(text(page, 'Enter the year you were born, like 1994.')).toBeVisible();
  await fillProfile(page, 'Thoko Banda');
  await field(page, 'Level').fill('3,5');
  await expect(text(page, 'Intermediate')).toBeVisible();
  await button(page, 'Start playing').click();

  await expect(text(page, 'No matches yet')).toBeVisible();
  await expect(button(page, 'Add match').last()).toBeVisible();
  await expect(button(page, 'Book court').last()).toBeVisible();
  await page.reload();
  await expect(text(page, 'Hello, Thoko')).toBeVisible();
});

test('sign-in explains a bad number, a lost connection and a wrong code, and resends after 30 seconds', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await page.clock.install();
  await field(page, 'Phone number').fill('01 234 567');
  await button(page, 'Send code').click();
  await expect(text(page, /Enter a Malawi mobile number/)).toBeVisible();

  await page.context().setOffline(true);
  await field(page, 'Phone number').fill('099-123-4567');
  await button(page, 'Send code').click();
  await expect(text(page, "Can't connect")).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Retry').click();

  await expect(button(page, /^Resend in/)).toBeDisabled();
  await field(page, 'Code').fill(
    (await latestCode(server, PHONE)) === '000000' ? '000001' : '000000',
  );
  await expect(text(page, /That code is wrong/)).toBeVisible();
  await Promise.all([page.clock.fastForward(30_000), server.advance(30_000)]);
  await button(page, 'Resend code').click();
  await expect(button(page, /^Resend in/)).toBeVisible();
  await field(page, 'Code').fill((await server.sms.sent(PHONE))[0].text);
  await expect(text(page, 'Set up your profile')).toBeVisible();
});

test('an expired access token is refreshed silently, and signing out clears the phone', async ({
  server,
  openApp,
}) => {
  const player = await server.newPlayer({ name: 'Thoko Banda' });
  const page = await openApp(
    { ...player, tokens: { ...player.tokens, accessToken: 'expired' } },
    'settings',
  );
  await expect(text(page, 'Thoko Banda')).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await askForCode(page, PHONE);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`Thoko|${player.id}`),
  );
});

test('a player moves their wallet to another network', async ({ server, openApp }) => {
  const page = await openApp(await server.newPlayer(), 'wallet');
  await proveNumber(page, server, '+265881234567');
  await expect(text(page, 'TNM Mpamba')).toBeVisible();
  await expect(text(page, '0881 23 45 67')).toBeVisible();
});

test('a deleted account leaves "Deleted player" in past matches, and its number starts afresh', async ({
  server,
  openApp,
}) => {
  const [organiser, leaver] = await server.newFour();
  const start = later(new Date().setSeconds(0, 0), -DAY).toISOString();
  const { id } = await server.newMatch(organiser, [leaver], { start });
  const page = await openApp(leaver, 'settings');
  await button(page, 'Delete account').click();
  await expect(text(page, 'MWK 10,000')).toBeVisible();
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(field(page, 'Phone number')).toBeVisible();

  const match = await openApp(organiser, `match/${id}`);
  await expect(text(match.getByRole('group', { name: 'Team A' }), 'Deleted player')).toBeVisible();
  await expect(match.getByText('Kondwani')).toHaveCount(0);

  await server.advance(30_000);
  await proveNumber(page, server, leaver.phone);
  await expect(text(page, 'Set up your profile')).toBeVisible();
});
