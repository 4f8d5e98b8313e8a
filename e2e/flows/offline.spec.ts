import { matchRoutes } from '@bwalo/core/api/matches';
import { playerRoutes } from '@bwalo/core/api/players';
import { DAY, later } from '@bwalo/core/rules/time';
import { button, expect, sheet, test, text } from '../support/fixtures';
import { API, cutOff } from '../support/network';

async function playWithARepeatOnOffer(server, openApp) {
  const [organiser, ...friends] = await server.newFour();
  await server.newMatch(organiser, friends, { start: later(Date.now(), -DAY).toISOString() });
  await server.newMatch(friends[0], [organiser], { start: later(Date.now(), -DAY).toISOString() });
  const page = await openApp(organiser);
  await expect(button(page, 'Play again')).toBeVisible();
  await expect(button(page, /^Pay Kondwani/)).toBeEnabled();
  return {
    page,
    friends,
    upcoming: async () => (await organiser.call(matchRoutes.list, {})).items,
  };
}

test('a match added offline survives a restart and arrives once, though the first answer is lost', async ({
  server,
  openApp,
}) => {
  const { page, upcoming } = await playWithARepeatOnOffer(server, openApp);
  const reconnect = await cutOff(page);
  await button(page, 'Play again').click();
  await button(page, 'Save match').click();
  await expect(text(page, 'Will send when online')).toBeVisible();

  await page.reload();
  await expect(text(page, 'Will send when online')).toBeVisible();
  await expect(text(page, /You're offline/)).toBeVisible();
  await expect(button(page, /^Pay Kondwani/)).toBeDisabled();
  expect(await upcoming()).toHaveLength(0);

  let sends = 0;
  await page.route('**/matches', (route) =>
    ++sends === 1 ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await reconnect();
  await expect(text(page, '1 of 4 settled')).toBeVisible({ timeout: 30_000 });
  await expect(text(page, 'Will send when online')).toHaveCount(0);
  expect(sends).toBe(2);
  expect(await upcoming()).toHaveLength(1);
});

test('a queued match that the server refuses stays, with the reason, until it is edited', async ({
  server,
  openApp,
}) => {
  const { page, friends, upcoming } = await playWithARepeatOnOffer(server, openApp);
  await page.context().setOffline(true);
  await button(page, 'Play again').click();
  await button(page, 'Save match').click();
  const [{ organiserId }] = (await friends[2].call(matchRoutes.list, { when: 'past' })).items;
  await friends[2].call(playerRoutes.block, { id: organiserId });
  await page.context().setOffline(false);

  await expect(text(page, "You can't add Mphatso Kalua.")).toBeVisible();
  await button(page, 'Edit').click();
  await button(page, 'Opponent: Mphatso Kalua').click();
  await button(sheet(page), 'Remove').click();
  await button(page, 'Save match').click();
  await expect(text(page, 'MWK 13,334 to collect')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Waiting to send')).toHaveCount(0);
  expect(await upcoming()).toHaveLength(1);
});

test('cached Play shows without waiting for any request', async ({ server, openApp }) => {
  const [organiser, ...friends] = await server.newFour();
  await server.newMatch(organiser, friends);
  const page = await openApp(organiser);
  const expectPlay = () =>
    Promise.all(
      ['1 of 4 settled', 'MWK 15,000'].map((words) => expect(text(page, words)).toBeVisible()),
    );
  await expectPlay();

  await page.route(API, () => new Promise(() => {}));
  await page.reload();
  await expectPlay();
});
