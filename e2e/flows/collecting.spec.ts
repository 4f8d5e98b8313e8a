import { matchRoutes } from '@bwalo/core/api/matches';
import { paymentRoutes } from '@bwalo/core/api/payments';
import { DAY, later } from '@bwalo/core/rules/time';
import { button, expect, field, sheet, test, text } from '../support/fixtures';
import { seatPlayer, shareRow } from '../support/steps';

test('check 2: a 20,000 MWK match makes four shares of 5,000, one paid and three pending', async ({
  server,
  openApp,
}) => {
  const [organiser, ...friends] = await server.newFour();
  const page = await openApp(organiser);
  await button(page, 'Add match').first().click();
  await button(page, /^Club:/).click();
  await field(page, 'Search clubs').fill('Area 43 Padel');
  await button(page, 'Add a missing club').click();
  await button(page, 'Add club').click();
  for (const [index, { name }] of friends.entries())
    await seatPlayer(page, index ? 'opponent' : 'partner', name);

  await field(page, 'Court cost').fill('20.50');
  await button(page, 'Save match').click();
  await expect(text(page, /Whole kwacha only/)).toBeVisible();
  await expect(field(page, 'Court cost')).toHaveValue('20.50');
  await field(page, 'Court cost').fill('K20,000');
  await expect(text(page, 'MWK 5,000 each')).toBeVisible();
  await button(page, 'Save match').click();

  await expect(shareRow(page, organiser.name)).toContainText(/MWK 5,000.*Paid/);
  for (const { name } of friends)
    await expect(shareRow(page, name)).toContainText(/MWK 5,000.*Pending/);
});

test('check 3: Request payment turns pending shares to paid', async ({ server, openApp }) => {
  const [organiser, ...friends] = await server.newFour();
  const page = await openApp(organiser, `match/${(await server.newMatch(organiser, friends)).id}`);
  await button(page, 'Request payment (3)').click();
  for (const { name } of friends)
    await expect(shareRow(page, name)).toContainText(/in your wallet.*Paid/);
  await expect(text(page, 'All settled')).toBeVisible();

  await button(page, 'Share').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Area 43 Padel.*Kondwani: paid/s,
  );
});

test('check 4: a refused payment shows failed with Retry, even with no socket', async ({
  server,
  openApp,
}) => {
  const [organiser, payer] = await server.newFour();
  const { id, shares } = await server.newMatch(organiser, [payer]);
  await server.money.setBehaviour(payer.phone, 'waiting');
  await organiser.call(paymentRoutes.request, { id: shares[1].id });
  const page = await openApp(organiser, `match/${id}`);
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  const row = shareRow(page, payer.name);
  await expect(row).toContainText('Requested');
  await expect(button(row, 'Retry')).toHaveCount(0);

  await server.money.setBehaviour(payer.phone, 'decline');
  await expect(row).toContainText('Failed');
  await expect(button(row, 'Retry')).toBeVisible();

  await server.money.setBehaviour(payer.phone, 'normal');
  const payersPage = await openApp(payer);
  await button(payersPage, 'Pay Thoko MWK 10,000').click();
  await expect(text(payersPage, /The prompt was declined/)).toBeVisible();
  await button(payersPage, 'Retry').click();
  await expect(text(sheet(payersPage), 'Paid')).toBeVisible();
});

test("a guest pays by link, without JavaScript, while the organiser's screen turns to Paid", async ({
  server,
  openApp,
  browser,
}) => {
  const organiser = await server.newPlayer();
  await server.newMatch(organiser, []);
  const page = await openApp(organiser);
  await expect(text(page, 'Area 43 Padel')).toBeVisible();
  await button(page, 'Add match').click();
  await button(page, 'Add partner').click();
  await button(page, 'Contacts').click();
  await button(page, /^Yami Nkhoma/).click();
  await button(page, 'Save match').click();
  await button(page, 'Request payment (1)').click();
  await expect(shareRow(page, 'Yami Nkhoma')).toContainText(/pay link sent.*Pending/);

  await server.runDueWork();
  const [{ text: sms }] = await server.sms.sent('+265881000099');
  const guest = await browser.newPage({ javaScriptEnabled: false });
  await guest.goto(sms.split(' ').at(-1));
  await guest.getByLabel('Your mobile money number').fill('0881 000 099');
  await button(guest, 'Pay MWK 10,000').click();
  await expect(shareRow(page, 'Yami Nkhoma')).toContainText('Paid');
  await expect(text(guest, /This is your receipt/)).toBeVisible();
  await guest.close();
});

test('from Play, three taps repeat last week and ask all three', async ({ server, openApp }) => {
  const [organiser, ...friends] = await server.newFour();
  const start = later(new Date().setSeconds(0, 0), -2 * DAY);
  await server.newMatch(organiser, friends, { start: start.toISOString() });
  const page = await openApp(organiser);

  await button(page, 'Play again').click();
  await button(page, 'Save match').click();
  await button(page, 'Request payment (3)').click();

  await expect(text(page, 'All settled')).toBeVisible();
  const { items } = await organiser.call(matchRoutes.list, { when: 'upcoming' });
  expect(items).toMatchObject([{ start: later(start, 7 * DAY).toISOString(), costMwk: 20_000 }]);
});

test('cash, a waiver undone, a mistyped price and a rained-off match', async ({
  server,
  openApp,
}) => {
  const [organiser, cashPayer, friend, other] = await server.newFour();
  const { id } = await server.newMatch(organiser, [cashPayer, friend, other]);
  const [page, friendsPage] = [await openApp(organiser, `match/${id}`), await openApp(friend)];
  const choose = async ({ name }, action, status) => {
    await shareRow(page, name).click();
    await button(sheet(page), action).click();
    await expect(shareRow(page, name)).toContainText(status);
  };
  await choose(cashPayer, 'Mark as paid in cash', 'in cash');
  await choose(friend, /^Waive/, 'Waived');
  await choose(friend, 'Undo waiver', 'Pending');

  await button(page, 'Match options').click();
  await button(page, /^Edit match/).click();
  await field(page, 'Court cost').fill('24k');
  await button(page, 'Save changes').click();
  await expect(text(page, 'Paid MWK 5,000 · will owe MWK 1,000 more')).toBeVisible();
  await button(page, 'Confirm changes').click();
  await expect(text(page, 'MWK 13,000 to collect')).toBeVisible();
  await expect(text(friendsPage, 'Pay Thoko MWK 6,000')).toBeVisible();

  await button(page, 'Match options').click();
  await button(page, 'Cancel match').click();
  await expect(text(page, 'Paid MWK 5,000 · you refund MWK 5,000')).toBeVisible();
  await button(sheet(page), 'Cancel match').click();
  await expect(button(page, 'Refund MWK 5,000')).toBeVisible();
  await button(friendsPage, /^Activity, \d+ unread/).click();
  await expect(text(friendsPage, 'Thoko cancelled your match')).toBeVisible();
});

test('someone added by a stranger blocks them and says "Not my match"', async ({
  server,
  openApp,
}) => {
  const [stranger, owner] = await server.newFour();
  await server.newMatch(stranger, [{ name: 'Friend', phone: owner.phone }]);
  const page = await openApp(owner);
  await button(page, 'Review: Thoko added you to a match').click();
  await button(page, 'Match options').click();
  await button(page, 'Block Thoko').click();
  await button(sheet(page), 'Block').click();
  await button(page, 'Not my match').click();
  await button(sheet(page), 'Not my match').click();
  await expect(text(page, 'No matches yet')).toBeVisible();
  await expect(server.newMatch(stranger, [owner])).rejects.toMatchObject({ status: 403 });
});
