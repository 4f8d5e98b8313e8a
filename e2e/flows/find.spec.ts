import { chatRoutes } from '@bwalo/core/api/chat';
import { clubRoutes } from '@bwalo/core/api/clubs';
import { findRoutes } from '@bwalo/core/api/find';
import { matchRoutes } from '@bwalo/core/api/matches';
import { addDays, atMalawiTime, dayOf, formatDay } from '@bwalo/core/rules/time';
import { bookableClub } from '../../server/test/bookableClub';
import { freePlayer, openMatchCards, pickTime } from '../support/finding';
import { button, chip, expect, field, sheet, test, text } from '../support/fixtures';
import { cutOff } from '../support/network';
import { seatPlayer } from '../support/steps';

async function playerWithAClub(server) {
  const [, ...friends] = await server.newFour();
  const { id: clubId } = await server.newClub(friends[0]);
  return { player: await server.newPlayer({ name: 'Grace Kachale', clubId }), friends };
}

test('check 8: two players tap Join on the last seat, and one sees "Match is full"', async ({
  server,
  openApp,
}) => {
  const [organiser, partner, ...rivals] = await server.newFour();
  const { id } = await server.newMatch(organiser, [partner, { name: 'Yami' }], { isOpen: true });
  const pages = await Promise.all(rivals.map((rival) => openApp(rival, 'find')));

  // Neither request reaches the server until both have left their phones.
  const held = [];
  for (const page of pages) {
    await expect(openMatchCards(page)).toContainText(/1 spot left.*MWK 5,000 each/);
    await page.route('**/join', async (route) => {
      if (held.push(route) === 2) await Promise.all(held.map((one) => one.continue()));
    });
  }
  await Promise.all(pages.map((page) => button(page, 'Join').click()));

  const outcomes = await Promise.all(
    pages.map((page) => text(page, /^(Match is full|You owe MWK 5,000)$/).innerText()),
  );
  expect(outcomes.toSorted()).toEqual(['Match is full', 'You owe MWK 5,000']);
  const loser = outcomes.indexOf('Match is full');
  await expect(text(pages[loser], 'No open matches')).toBeVisible();
  const { players } = await organiser.call(matchRoutes.get, { id });
  expect(players.slice(3)).toMatchObject([{ userId: rivals[1 - loser].id }]);
});

test('check 10: offline, Play shows its cached matches and Join is disabled', async ({
  server,
  openApp,
}) => {
  const [player, organiser, friend] = await server.newFour();
  await server.newMatch(player, [friend]);
  await server.newMatch(organiser, [], { isOpen: true });
  const page = await openApp(player);
  await expect(text(page, '1 of 2 settled')).toBeVisible();
  await expect(button(page, 'Join')).toBeEnabled();

  const reconnect = await cutOff(page);
  await page.reload();
  await expect(text(page, /You're offline/)).toBeVisible();
  await expect(text(page, '1 of 2 settled')).toBeVisible();
  await expect(button(page, 'Join')).toBeDisabled();
  await button(page, 'See all').click();
  await expect(text(page, 'Find a game')).toBeVisible();
  await expect(openMatchCards(page)).toContainText('3 spots left');
  await expect(button(page, 'Join')).toBeDisabled();

  await reconnect();
  await button(page, 'Join').click({ timeout: 30_000 });
  await expect(text(page, 'You have a match then')).toBeVisible();
  await button(page, 'Join anyway').click();
  await expect(text(page, 'You owe MWK 5,000')).toBeVisible();
});

test('an organiser opens seats, widens the range for a player who then joins, and closes them', async ({
  server,
  openApp,
}) => {
  const { player } = await playerWithAClub(server);
  const host = await openApp(player, 'find');
  await button(host, 'Open a match').click();
  await field(host, 'Court cost').fill('20k');
  await expect(text(host, 'MWK 5,000 each')).toBeVisible();
  await button(host, 'Save match').click();
  await expect(text(host, '3 seats open')).toBeVisible();

  const guest = await openApp(await server.newPlayer({ name: 'Aisha Sidik', level: 3.7 }), 'find');
  await expect(button(guest, 'Join')).toBeDisabled();
  await button(guest, /3 spots left/).click();
  await expect(text(guest, 'For levels 2.5–3.5')).toBeVisible();
  await expect(text(guest, 'Below your level, 3.70')).toBeVisible();

  await button(host, 'Change').click();
  await button(host, 'Raise the highest level').click();
  await button(sheet(host), 'Save').click();
  await button(host, 'Match options').click();
  await button(host, /^Edit match/).click();
  await button(guest, 'Join').click();
  await expect(text(guest, 'You owe MWK 5,000')).toBeVisible();
  await seatPlayer(host, 'partner', 'Mphatso Kalua');
  await button(host, 'Save changes').click();
  await expect(text(host, 'Aisha just joined')).toBeVisible();
  for (const step of ['Not now', 'Back', 'Discard']) await button(host, step).click();
  await expect(text(host, 'MWK 5,000 to collect')).toBeVisible();

  await button(host, 'Change').click();
  await sheet(host).getByRole('switch').click();
  await expect(text(host, 'Will owe MWK 10,000')).toBeVisible();
  await button(sheet(host), 'Save').click();
  await expect(text(guest, 'You owe MWK 10,000')).toBeVisible();
});

test("the city is the profile's, then the one nearest the phone, until another is chosen", async ({
  server,
  openApp,
}) => {
  const [player, organiser] = await server.newFour();
  const club = await organiser.call(clubRoutes.add, { name: 'Michiru', city: 'Blantyre' });
  await server.newMatch(organiser, [], { isOpen: true });
  await server.newMatch(organiser, [], { isOpen: true, clubId: club.id });
  const page = await openApp(player, 'find');
  await expect(openMatchCards(page)).toContainText('Area 43 Padel');

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: -15.81, longitude: 35.05 });
  await page.reload();
  await expect(openMatchCards(page)).toContainText('Michiru');
  await button(page, 'City: Blantyre').click();
  await button(sheet(page), 'Zomba').click();
  await expect(text(page, /^No seat is free at your level in Zomba/)).toBeVisible();
});

test('a player chooses a four, and Invite all seats them and tells their chat', async ({
  server,
  openApp,
}) => {
  const { player, friends } = await playerWithAClub(server);
  const page = await openApp(player, 'find');
  await chip(page, 'My four').click();
  await button(page, 'Choose players').click();
  for (const [index, { name }] of friends.entries()) {
    await expect(text(page, `Player ${index + 1} of 3`)).toBeVisible();
    await field(page, 'Search players').fill(name);
    await button(sheet(page), new RegExp(`^${name}`)).click();
  }
  await button(page, 'Invite all').click();
  await button(sheet(page), /^Add match/).click();
  await field(page, 'Court cost').fill('20,000');
  await button(page, 'Save match').click();
  await expect(text(page, 'MWK 15,000 to collect')).toBeVisible();

  const { groupId } = await player.call(findRoutes.four, {});
  const [match] = (await friends[2].call(matchRoutes.list, {})).items;
  const { items } = await friends[2].call(chatRoutes.messages, { groupId });
  expect(items).toMatchObject([{ matchId: match.id }]);

  await button(page, 'Back').click();
  await button(page, 'Chat').click();
  await expect(text(page, 'Regular four')).toBeVisible();
  await expect(text(page, 'Area 43 Padel')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Remove Mphatso Kalua').click();
  await button(sheet(page), 'Remove').click();
  await expect(button(page, 'Add a player')).toBeVisible();
});

test('Invite all takes the four into Book court too', async ({ server, openApp }) => {
  const { date } = await bookableClub(server);
  const [player, ...friends] = await server.newFour();
  const playerIds = friends.map(({ id }) => id);
  const { groupId } = await player.call(findRoutes.setFour, { playerIds });
  const page = await openApp(player, 'find?segment=four');
  await button(page, 'Invite all').click();
  await button(sheet(page), /^Book court/).click();
  await chip(page, formatDay(atMalawiTime(date))).click();
  await button(page, 'Court 1 at 18:00, free').click();
  await button(page, /^Confirm/).click();
  await expect(text(page, 'MWK 15,000 to collect')).toBeVisible();
  expect((await friends[0].call(chatRoutes.messages, { groupId })).items).toHaveLength(1);

  await button(page, 'Match options').click();
  await button(page, /^Edit match/).click();
  await expect(text(page, 'A booked match keeps its court and time.')).toBeVisible();
});

test('a time posted offline goes out later, shows who overlaps, starts a match and is withdrawn', async ({
  server,
  openApp,
}) => {
  const { player, friends } = await playerWithAClub(server);
  // Noon, so that "Tomorrow" means one day for the whole test.
  const today = addDays(dayOf(server.clock.now()), 1);
  await server.advance(atMalawiTime(today, '12:00').getTime() - server.clock.now().getTime());
  const [from, to] = ['18:30', '22:00'].map((time) =>
    atMalawiTime(addDays(today, 1), time).toISOString(),
  );
  const { id } = await friends[0].call(findRoutes.postWindow, { from, to });

  const page = await openApp(player, 'find?segment=available');
  await button(page, 'Post a time').click();
  const reconnect = await cutOff(page);
  await chip(page, 'Tomorrow').click();
  await pickTime(page, 'Until', '16:00');
  await button(page, 'Post').click();
  await expect(text(page, 'The end must come after the start.')).toBeVisible();
  await chip(page, 'Evening').click();
  await expect(text(page, 'The end must come after the start.')).toHaveCount(0);
  await button(page, 'Post').click();
  await expect(text(page, 'Will send when online')).toBeVisible();

  await reconnect();
  await freePlayer(page, 'Kondwani Mhango, level 3.00, 18:30–21:00 · 2 h 30 min').click({
    timeout: 30_000,
  });
  await button(page, 'Start a match').click();
  await button(sheet(page), /^Add match/).click();
  await field(page, 'Court cost').fill('10,000');
  await button(page, 'Save match').click();
  await expect(text(page, 'MWK 5,000 to collect')).toBeVisible();
  expect((await friends[0].call(matchRoutes.list, {})).items).toMatchObject([{ start: from }]);

  await button(page, 'Back').click();
  await button(page, 'Withdraw').click();
  await button(sheet(page), 'Withdraw').click();
  await expect(text(page, 'Free to play?')).toBeVisible();
  await expect
    .poll(async () => (await friends[0].call(findRoutes.overlaps, { id })).items)
    .toEqual([]);
});
