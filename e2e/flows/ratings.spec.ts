import { matchRoutes } from '@bwalo/core/api/matches';
import { meRoutes } from '@bwalo/core/api/me';
import { scoreRoutes } from '@bwalo/core/api/scores';
import { HOUR } from '@bwalo/core/rules/time';
import { confirmedMatch, playedMatch, scoredMatch, setsOf } from '../../server/test/playedMatch';
import { button, chip, expect, field, sheet, test, text } from '../support/fixtures';
import { cutOff } from '../support/network';
import { tapScore } from '../support/scoreboard';

const scoreOf = async (player, { id }) => (await player.call(matchRoutes.get, { id })).score?.sets;

test("check 6: team A enters a score and team B confirms it; both teams' ratings change, and show on the chart", async ({
  server,
  openApp,
}) => {
  const four = await server.newFour();
  const { id } = await playedMatch(server, four);
  const [winner, loser] = [await openApp(four[0], `match/${id}`), await openApp(four[2])];
  await button(winner, /^Enter score/).click();
  await tapScore(winner, '7-6 4-6');
  await button(winner, 'Save score').click();
  await expect(text(winner, /Each team has won 1 set, so the match is level/)).toBeVisible();
  await tapScore(winner, '10-6');
  await button(winner, 'Save score').click();
  await expect(text(winner, /It counts once Chisomo or Mphatso confirms/)).toBeVisible();
  await expect(button(winner, 'Confirm score')).toHaveCount(0);

  await expect(text(loser, 'You lost · 3 days left')).toBeVisible();
  await button(loser, 'Review: Confirm 6–7, 6–4, 6–10').click();
  await button(loser, 'Confirm score').click();
  await expect(button(loser, 'You: −0.13 to 2.87')).toBeVisible();
  await button(winner, 'You: +0.13 to 3.13').click();
  await expect(text(sheet(winner), '0.25 × the 50% chance of losing.')).toBeVisible();
  await button(winner, 'Dismiss').click();

  for (const [page, level, outcome] of [
    [winner, '3.13', 'You won'],
    [loser, '2.87', 'You lost'],
  ]) {
    await button(page, `You Level ${level}`).click();
    const chart = page.getByRole('group', { name: 'Level history' });
    await button(chart, new RegExp(`3.00 to ${level}$`)).click();
    await expect(page.getByRole('heading', { name: outcome })).toBeVisible();
  }
});

test('check 7: a player with 4 confirmed matches is not in Rankings, and after a 5th is', async ({
  server,
  openApp,
}) => {
  const four = await server.newFour();
  for (let played = 0; played < 4; played++) await confirmedMatch(server, four);
  await confirmedMatch(server, [await server.newPlayer(), ...four.slice(1)]);
  const fifth = await scoredMatch(server, four);
  const page = await openApp(four[0], 'rankings');
  await expect(text(page, '3 ranked players')).toBeVisible();
  await expect(text(page, '4 of 5 matches to be ranked')).toBeVisible();
  await expect(text(page, 'Thoko Banda')).toHaveCount(0);

  await four[2].call(scoreRoutes.confirm, fifth);
  await page.getByRole('tab', { name: 'Play' }).click();
  await page.getByRole('tab', { name: 'Rankings' }).click();
  await expect(page.getByRole('group', { name: 'Your place' })).toContainText(
    'Lilongwe · 5 matches',
  );
  await button(page, 'Gender').click();
  await button(sheet(page), 'Men').click();
  await button(page, 'Show everyone').click();
  await text(page, 'Thoko Banda').click();
  await expect(text(page, '#2')).toBeVisible();
});

test('a rejected score, and then an expired one, is entered again', async ({ server, openApp }) => {
  const four = await server.newFour();
  const match = await scoredMatch(server, four, '6-3');
  const page = await openApp(four[2], `match/${match.id}`);
  await button(page, 'Reject').click();
  await button(sheet(page), 'Reject score').click();
  await expect(text(page, 'Disputed')).toBeVisible();
  await button(page, 'Enter score again').click();
  await tapScore(page, '6-5');
  await button(page, 'Save score').click();
  await expect(text(page, 'Was it 6–5?')).toBeVisible();
  await button(page, "Yes, that's right").click();
  await expect(text(page, '3 days left')).toBeVisible();
  expect(await scoreOf(four[0], match)).toEqual(setsOf('5-6'));

  await server.advance(72 * HOUR);
  await page.reload();
  await expect(text(page, /Nobody confirmed this in 72 hours/)).toBeVisible();
  await button(page, 'Enter score again').click();
  await tapScore(page, '7');
  await button(page, 'Save score').click();
  await expect(text(page, '3 days left')).toBeVisible();
});

test('offline, rankings and the own profile still show, and a score and an edit wait their turn', async ({
  server,
  openApp,
}) => {
  const four = await server.newFour();
  for (let played = 0; played < 5; played++) await confirmedMatch(server, four);
  const match = await playedMatch(server, four);
  const page = await openApp(four[0], `match/${match.id}`);
  await expect(button(page, /^Enter score/)).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Rankings' }).click();
  await expect(text(page, '4 ranked players')).toBeVisible();

  const reconnect = await cutOff(page);
  await page.reload();
  await expect(text(page, 'Mphatso Kalua')).toBeVisible();
  await button(page, 'Your profile').click();
  await expect(text(page, /won 5 of 5/)).toBeVisible();
  await button(page, 'Edit').click();
  await field(page, 'Name').fill('Thokozani Banda');
  await button(page, 'Save profile').click();
  await expect(text(page, 'Will send when online')).toBeVisible();

  await page.goto(`/app/match/${match.id}`);
  await button(page, /^Enter score/).click();
  await tapScore(page, '6-3 2-6 6-7');
  await button(page, 'Save score').click();
  await expect(text(page, 'Will send when online')).toBeVisible();
  await reconnect();
  await expect(text(page, '3 days left')).toBeVisible({ timeout: 30_000 });
  expect(await scoreOf(four[2], match)).toEqual(setsOf('6-3 2-6 6-7'));
  expect(await four[0].call(meRoutes.get, {})).toMatchObject({ name: 'Thokozani Banda' });
});

test('a player and a club are found and followed, and the player is reported and blocked', async ({
  server,
  openApp,
}) => {
  const [viewer, other] = await server.newFour();
  await server.newClub(other, 'Mhango Courts');
  const page = await openApp(viewer, 'rankings');
  await button(page, 'Search players and clubs').click();
  await field(page, 'Search players and clubs').fill(' MHANGO');
  await chip(page, 'Clubs (1)').click();
  await button(page, /^Mhango Courts/).click();
  await button(page, 'Follow Mhango Courts').click();
  await expect(button(page, '1 Follower')).toBeVisible();
  await button(page, 'Back').click();

  await chip(page, 'Players (1)').click();
  await button(page, /^Kondwani Mhango/).click();
  await button(page, 'Follow Kondwani Mhango').click();
  await button(page, '1 Follower').click();
  await expect(text(page, 'Thoko Banda')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Player options').click();
  await button(page, /^Report Kondwani/).click();
  await button(page, 'Send report').click();
  await expect(text(page, 'Choose a reason.')).toBeVisible();
  await chip(page, 'False scores').click();
  await button(page, 'Send report').click();
  await expect(text(page, 'Report sent. Thank you.')).toBeVisible();
  await button(page, 'Player options').click();
  await button(page, 'Block Kondwani').click();
  await button(sheet(page), 'Block').click();
  await expect(button(page, 'Unblock')).toBeVisible();
  await expect(button(page, '0 Followers')).toBeVisible();
});
