import { scoreRoutes } from '@bwalo/core/api/scores';
import { confirmedMatch, playedMatch, scoredMatch } from '../../server/test/playedMatch';
import { button, chip, expect, field, sheet, text } from '../support/fixtures';
import { tapScore } from '../support/scoreboard';
import { capture, tour } from '../support/tour';

tour('confirming a score', async ({ demo, openApp }) => {
  const page = await openApp(demo.people.thoko);
  await chip(page, 'Past').click();
  await capture(page, 'play-results', { height: 1500 });
  await button(page, /^Review: Confirm 6–4, 3–6/).click();
  await capture(page, 'score-to-confirm');
  await button(page, 'Confirm score').click();
  await button(page, 'Why did levels move?').click();
  await capture(page, 'score-why');
  await button(page, 'Dismiss').click();
  await capture(page, 'score-confirmed');
});

tour('rankings, profiles and clubs', async ({ demo, openApp }) => {
  tour.slow();
  const page = await openApp(demo.people.thoko, 'rankings');
  await expect(text(page, 'Dalitso Gondwe')).toBeVisible();
  await capture(page, 'rankings');
  await chip(page, 'City').click();
  await button(page, 'Age').click();
  await capture(page, 'rankings-age');
  await button(sheet(page), '18–34').click();
  await capture(page, 'rankings-filtered');

  await button(page, 'Your profile').click();
  await capture(page, 'profile', { height: 1300 });
  for (const [label, name] of [
    ['Edit', 'profile-edit'],
    ['All results', 'results'],
    [/\d Followers/, 'followers'],
    [/\d Following/, 'following'],
  ]) {
    await button(page, label).click();
    await capture(page, name);
    await button(page, 'Back').click();
  }
  await button(page, 'Back').click();

  await button(page, 'Search players and clubs').click();
  await field(page, 'Search players and clubs').fill('chi');
  await expect(chip(page, 'Clubs (1)')).toBeVisible();
  await capture(page, 'search');
  await button(page, /^Limbani Chirwa/).click();
  await capture(page, 'profile-other');
  await button(page, 'Player options').click();
  await capture(page, 'profile-menu');
  await button(page, /^Report Limbani/).click();
  await capture(page, 'report');

  const admin = await openApp(demo.people.grace, `club/${demo.clubIds.area43}`);
  await expect(button(admin, /^Manage club/)).toBeVisible();
  await capture(admin, 'club', { height: 1500 });
});

tour('a first score', async ({ server, openApp }) => {
  tour.slow();
  const player = await server.newPlayer({ name: 'Chimwemwe Tadalakwanira Kamwendo-Nkhomah' });
  const four = [player, ...(await server.newFour()).slice(1)];
  const match = await playedMatch(server, four);
  const page = await openApp(player, 'rankings');
  await expect(text(page, 'Nobody is ranked yet')).toBeVisible();
  await capture(page, 'rankings-empty');
  await button(page, 'Your profile').click();
  await capture(page, 'profile-new');
  await button(page, '0 Matches').click();
  await capture(page, 'results-empty');
  await button(page, 'Back').click();
  await button(page, '0 Followers').click();
  await capture(page, 'followers-empty');
  await button(page, 'Find players').click();
  await capture(page, 'search-empty');
  await chip(page, 'Clubs').click();
  await button(page, /^Area 43 Padel/).click();
  await capture(page, 'club-new');

  await page.goto(`/app/match/${match.id}`);
  await expect(button(page, /^Enter score/)).toBeVisible();
  await capture(page, 'score-none');
  await button(page, /^Enter score/).click();
  await tapScore(page, '6-3 2-6');
  await button(page, 'Save score').click();
  await capture(page, 'scoreboard-level');
  await tapScore(page, '6-5');
  await capture(page, 'scoreboard');
  await button(page, 'Save score').click();
  await capture(page, 'scoreboard-unusual');
  await page.context().setOffline(true);
  await button(page, "Yes, that's right").click();
  await expect(text(page, 'Will send when online')).toBeVisible();
  await capture(page, 'score-queued');
  await page.context().setOffline(false);

  const disputed = await scoredMatch(server, four, '6-3 2-6 7-6 4-6 12-10');
  await four[2].call(scoreRoutes.reject, disputed);
  await page.goto(`/app/match/${disputed.id}`);
  await expect(text(page, 'Disputed')).toBeVisible();
  await capture(page, 'score-disputed');

  for (let played = 0; played < 28; played++) {
    await confirmedMatch(server, four, played % 3 ? '6-3' : '3-6');
  }
  const rival = await openApp(four[2], 'rankings');
  await expect(text(rival, player.name)).toBeVisible();
  await capture(rival, 'rankings-ties');
  await text(rival, player.name).click();
  await chip(rival, 'All time').click();
  await capture(rival, 'profile-all-time', { height: 900 });
});
