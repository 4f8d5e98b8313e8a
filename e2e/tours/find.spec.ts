import { findRoutes } from '@bwalo/core/api/find';
import { meRoutes } from '@bwalo/core/api/me';
import { DAY, HOUR, later } from '@bwalo/core/rules/time';
import { freePlayer, openMatchCards, pickTime } from '../support/finding';
import { button, chip, expect, sheet, text } from '../support/fixtures';
import { capture, tour } from '../support/tour';

tour('open matches', async ({ demo, server, openApp }) => {
  const { thoko, aisha } = demo.people;
  const { rating } = await thoko.call(meRoutes.get, {});
  const justAbove = { levelMin: Math.floor(rating * 2 + 1) / 2, levelMax: 6 };
  const start = demo.at(5, '18:00').toISOString();
  await server.newMatch(aisha, [], { isOpen: true, start, ...justAbove });

  const page = await openApp(thoko);
  await openMatchCards(page).nth(1).scrollIntoViewIfNeeded();
  await capture(page, 'play-open-matches');
  await page.getByRole('tab', { name: 'Find' }).click();
  await capture(page, 'find');
  await button(page, 'Open a match').scrollIntoViewIfNeeded();
  await capture(page, 'find-foot');
  await button(page, /^City:/).click();
  await capture(page, 'find-city');
  await button(page, 'Dismiss').click();
  await button(page, /1 spot left/)
    .first()
    .click();
  await capture(page, 'open-match');
  await button(page, 'Back').click();
  await button(openMatchCards(page).filter({ hasText: 'your level,' }), /spots left/)
    .first()
    .click();
  await capture(page, 'open-match-other-level');
  await button(page, 'Back').click();

  await button(page, 'Open a match').click();
  await text(page, /^MWK [\d,]+ each$/).scrollIntoViewIfNeeded();
  await capture(page, 'add-open-match');
  await button(page, 'Save match').click();
  await expect(text(page, '3 seats open')).toBeVisible();
  await capture(page, 'open-match-organiser');
  await button(page, 'Change').click();
  await capture(page, 'open-seats');

  const host = await openApp(demo.people.chisomo, 'find');
  await button(openMatchCards(host).filter({ hasText: "You're in" }), /2 spots left/).click();
  await button(host, 'Change').click();
  await sheet(host).getByRole('switch').click();
  await capture(host, 'close-seats');
});

tour('my four and free players', async ({ demo, openApp }) => {
  const page = await openApp(demo.people.thoko, 'find?segment=four');
  await expect(button(page, 'Invite all')).toBeVisible();
  await capture(page, 'my-four');
  await button(page, 'Invite all').click();
  await capture(page, 'my-four-invite');
  await button(page, 'Dismiss').click();
  await button(page, 'Remove Mphatso Kalua').click();
  await button(sheet(page), 'Remove').click();
  await expect(button(page, 'Add a player')).toBeVisible();
  await capture(page, 'my-four-short');
  await button(page, 'Add a player').click();
  await capture(page, 'my-four-choose');
  await button(page, 'Dismiss').click();

  await chip(page, 'Available').click();
  await capture(page, 'available');
  await freePlayer(page, 'Blessings').click();
  await freePlayer(page, 'Kondwani').click();
  await capture(page, 'available-ticked');
  await button(page, 'Post another').click();
  await capture(page, 'free-time');
  await pickTime(page, 'Until', '16:00');
  await button(page, 'Post').click();
  await capture(page, 'free-time-refused');
  await chip(page, 'Evening').click();
  await page.context().setOffline(true);
  await button(page, 'Post').click();
  await text(page, 'Will send when online').scrollIntoViewIfNeeded();
  await capture(page, 'available-offline');
});

tour('a quiet town, then long names and large amounts', async ({ server, openApp }) => {
  const [player, ...friends] = await server.newFour();
  await server.newMatch(player, friends);
  const page = await openApp(player, 'find');
  await expect(text(page, 'No open matches')).toBeVisible();
  await capture(page, 'find-empty');
  await chip(page, 'My four').click();
  await capture(page, 'my-four-empty');
  await chip(page, 'Available').click();
  await capture(page, 'available-empty');
  await button(page, 'Post a time').click();
  await button(page, 'Post').click();
  await expect(text(page, 'Nobody else yet')).toBeVisible();
  await capture(page, 'available-alone');

  const other = await server.newPlayer({ name: 'Chimwemwe-Madalitso Kamwendo-Nyirongo Jr' });
  const club = await server.newClub(other, 'Lilongwe Golf and Country Club Padel Hub');
  const [mine] = (await player.call(findRoutes.windows, {})).items;
  await other.call(findRoutes.postWindow, {
    from: later(mine.from, HOUR / 4).toISOString(),
    to: mine.to,
  });
  await player.call(findRoutes.setFour, { playerIds: [other.id] });
  await server.newMatch(other, friends.slice(1), {
    clubId: club.id,
    start: later(mine.from, 3 * DAY).toISOString(),
    costMwk: 5_000_000,
    isOpen: true,
    levelMin: 2.75,
    levelMax: 3.25,
  });
  for (const segment of ['available', 'four', 'open']) {
    await page.goto(`/app/find?segment=${segment}`);
    await text(page, /^Chimwemwe/)
      .last()
      .scrollIntoViewIfNeeded();
    await capture(page, `find-long-${segment}`);
  }
  await page.context().setOffline(true);
  await button(page, /1 spot left/).click();
  await expect(text(page, /You're offline/)).toBeVisible();
  await capture(page, 'open-match-offline');
  await button(page, 'Back').click();
  await capture(page, 'find-offline');
});
