import { paymentRoutes } from '@bwalo/core/api/payments';
import { playerRoutes } from '@bwalo/core/api/players';
import { DAY, later } from '@bwalo/core/rules/time';
import { button, chip, expect, sheet, test, text } from '../support/fixtures';
import { API } from '../support/network';
import { shareRow } from '../support/steps';
import { capture } from '../support/tour';

// Each has the 40 characters that a name may have.
const NAMES = [
  'Chimwemwe Tadala Kachingwe-Mwafulirwa Jr',
  'Madalitso Chikondi Nyirenda-Kalirangwe V',
  'Tiyamikeyehovanthawizonse Kamwendo-Phiri',
];
const GUEST = 'Wongani Kumbukani Chilumpha-Msukwa Tembo';
const CLUB = 'Lilongwe Golf and Country Club Padel Park';

async function longNamedThree(server) {
  const players = await Promise.all(NAMES.map((name) => server.newPlayer({ name })));
  return { players, clubId: (await server.newClub(players[0], CLUB)).id };
}

test('collecting large shares from long names', async ({ server, openApp }) => {
  const { players, clubId } = await longNamedThree(server);
  const [me, payer, decliner] = players;
  const guest = { name: GUEST, phone: server.newPhone() };
  const match = await server.newMatch(me, [payer, decliner, guest], { clubId, costMwk: 5_000_000 });
  await server.newMatch(decliner, [me], { clubId, costMwk: 2_500_000 });
  await server.money.setBehaviour(decliner.phone, 'decline');
  for (const player of [payer, decliner]) {
    const { id } = match.shares.find(({ payerId }) => payerId === player.id);
    await player.call(paymentRoutes.request, { id });
  }
  await server.settle();

  const page = await openApp(me);
  await expect(text(page, 'Needs you')).toBeVisible();
  await capture(page, 'large-play', { height: 932 });
  await button(page, /2 of 4 settled/).click();
  await capture(page, 'large-match', { height: 932 });
  await shareRow(page, GUEST).click();
  await capture(page, 'large-share-menu');
  await page.goto('/app/money');
  await expect(text(page, GUEST)).toBeVisible();
  await capture(page, 'large-money', { height: 932 });
  await chip(page, 'History').click();
  await capture(page, 'large-money-history');
  await button(page, new RegExp(`^${payer.name}`)).click();
  await capture(page, 'large-receipt', { height: 932 });
  for (const screen of ['activity', 'settings', 'delete-account']) {
    await page.goto(`/app/${screen}`);
    await expect(button(page, 'Back')).toBeVisible();
    await capture(page, `large-${screen}`);
  }
  await button(page, 'Delete my account').click();
  await capture(page, 'delete-account-confirm');
  await page.goto(match.shares.find(({ payerName }) => payerName === GUEST).payUrl);
  await capture(page, 'large-pay-link');

  const declinersPage = await openApp(decliner);
  await button(declinersPage, 'Pay Chimwemwe MWK 1,250,000').click();
  await expect(text(declinersPage, /The prompt was declined/)).toBeVisible();
  await capture(declinersPage, 'large-pay-failed');

  await page.goto(`/app/match/${match.id}`);
  await button(page, 'Match options').click();
  await button(page, 'Cancel match').click();
  await capture(page, 'large-cancel-effects');
  await button(sheet(page), 'Cancel match').click();
  await expect(button(page, 'Refund MWK 1,250,000')).toBeVisible();
  await capture(page, 'large-match-cancelled', { height: 932 });
});

test('an invitation, and more debts than Play shows at once', async ({ server, openApp }) => {
  const { players, clubId } = await longNamedThree(server);
  const [me, organiser, stranger] = players;
  const costly = { clubId, costMwk: 2_500_000 };
  for (const days of [2, 3, 4]) {
    const start = later(Date.now(), days * DAY).toISOString();
    await server.newMatch(organiser, [me], { ...costly, start });
  }
  await server.newMatch(stranger, [{ name: 'Chimwemwe', phone: me.phone }], costly);

  const page = await openApp(me);
  const debts = button(page, 'Pay Madalitso MWK 1,250,000');
  const invitation = button(page, /^Review: .* added you to a match/);
  await expect(debts).toHaveCount(3);
  await expect(invitation).toHaveCount(0);
  await capture(page, 'large-needs-you', { height: 932 });
  await debts.first().click();
  await capture(page, 'large-pay');
  await button(page, 'Dismiss').click();
  await button(page, 'Show all 4').click();
  await invitation.click();
  await expect(text(page, 'Is this your match?')).toBeVisible();
  await capture(page, 'large-guest-invitation');
});

test('a refused write and a failing server', async ({ server, openApp }) => {
  const { players, clubId } = await longNamedThree(server);
  const [me, ...friends] = players;
  await server.newMatch(me, friends, { clubId, start: later(Date.now(), -DAY).toISOString() });
  const page = await openApp(me);
  await expect(text(page, 'Nothing coming up')).toBeVisible();
  await button(page, 'Play again').click();
  await capture(page, 'large-add-match', { height: 932 });
  await page.context().setOffline(true);
  await button(page, /^Club:/).click();
  await button(sheet(page), new RegExp(`^${CLUB}`)).click();
  await button(page, 'Save match').click();
  await friends[0].call(playerRoutes.block, { id: me.id });
  await page.context().setOffline(false);
  await expect(text(page, /^You can't add/)).toBeVisible();
  await capture(page, 'error-write-refused');

  const json = { code: 'internal', message: 'Something went wrong on our side. Try again.' };
  await page.route(API, (route) => route.fulfill({ status: 500, json }));
  await page.goto('/app/blocked');
  await expect(text(page, json.message)).toBeVisible();
  await capture(page, 'error-server');
});
