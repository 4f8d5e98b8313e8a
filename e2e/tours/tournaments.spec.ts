import { meRoutes } from '@bwalo/core/api/me';
import { clubWithAdmin } from '../../server/test/bookableClub';
import { hostedTournament } from '../../server/test/hostedTournament';
import { button, chip, expect, field, sheet, text } from '../support/fixtures';
import { recordNotifications } from '../support/notifications';
import { capture, tour } from '../support/tour';

tour('following and entering tournaments', async ({ demo, openApp }) => {
  const page = await openApp(demo.people.thoko, 'tournaments');
  await recordNotifications(page);
  await expect(button(page, /Warm Heart Classic/)).toBeVisible();
  await capture(page, 'tournaments');
  await chip(page, 'Running').click();
  await capture(page, 'tournaments-running');
  await button(page, /of 15 played/).click();
  await capture(page, 'tournament-draw');
  for (const name of ['Groups', 'Schedule', 'Results', 'Teams']) {
    await chip(page, name).click();
    await capture(page, `tournament-${name.toLowerCase()}`);
  }

  await button(page, 'Back').click();
  await chip(page, 'Finished').click();
  await capture(page, 'tournaments-finished');
  await button(page, /Michiru Mountain Cup/).click();
  await button(page, 'Show earlier rounds').click();
  await capture(page, 'tournament-winners');

  await button(page, 'Back').click();
  await chip(page, 'Open').click();
  await button(page, /Warm Heart Classic/).click();
  await capture(page, 'tournament-open');
  await button(page, 'Enter').click();
  await capture(page, 'tournament-partner');
  await button(sheet(page), /^Kondwani/).click();
  await capture(page, 'tournament-enter');
  await button(page, 'Confirm entry').click();
  await expect(button(page, 'Pay MWK 15,000')).toBeVisible();
  await capture(page, 'tournament-entered');
});

tour('organising a tournament', async ({ demo, openApp }) => {
  const page = await openApp(demo.people.grace, 'tournaments');
  await recordNotifications(page, 'denied');
  await expect(text(page, 'Notifications are off')).toBeVisible();
  await capture(page, 'tournaments-denied');
  await button(page, 'Create a tournament').click();
  await capture(page, 'tournament-form');
  await field(page, 'Name').fill('Area 43 Ladies Night');
  await field(page, 'Entry fee for a team').fill('1,250,000');
  await button(page, 'Open entries').click();
  await expect(text(page, 'No teams yet')).toBeVisible();
  await capture(page, 'tournament-no-teams');

  await page.goto('/app/tournaments');
  await button(page, /Warm Heart Classic/).click();
  await button(page, /^Zulu \/ Sidik/).click();
  await capture(page, 'tournament-team');
  await button(page, 'Dismiss').click();
  await button(page, 'Tournament options').click();
  await capture(page, 'tournament-menu');
  await button(page, /^Entry fees/).click();
  await capture(page, 'tournament-fees');
  await button(page, 'Back').click();
  await button(page, 'Make the draw').click();
  await expect(text(page, /^Ends /)).toBeVisible();
  await capture(page, 'tournament-make-draw', { height: 1100 });

  await page.goto('/app/tournaments');
  await chip(page, 'Running').click();
  await button(page, /Lilongwe Open/).click();
  for (const action of ['Move match', 'Give a walkover', 'Enter result']) {
    await button(page, /^Semi-final/).click();
    if (action === 'Move match') await capture(page, 'tournament-match');
    await button(page, action).click();
    await capture(page, `tournament-${action.toLowerCase().replaceAll(' ', '-')}`);
    await button(page, 'Dismiss').click();
  }
  await button(page, 'Tournament options').click();
  await button(page, /^Delay remaining/).click();
  await capture(page, 'tournament-delay');
});

tour('no tournaments, then ties and a long name', async ({ server, openApp }) => {
  const page = await openApp(await server.newPlayer(), 'tournaments');
  await recordNotifications(page);
  await expect(text(page, 'Nothing to enter yet')).toBeVisible();
  await capture(page, 'tournaments-empty');

  const { id, pairs, draw, result } = await hostedTournament(server, 12, {
    club: await clubWithAdmin(server, 'Area 43 Padel'),
  });
  const [player] = pairs[0];
  const name = 'Tiwonge Chimwemwe Kachingwe-Nyasulunjika';
  await player.call(meRoutes.saveProfile, {
    ...(await player.call(meRoutes.get, {})),
    name,
    level: 6,
  });
  const { matches } = await draw({ groupCount: 3, advancePerGroup: 2 });
  await page.goto(`/app/tournament/${id}`);
  await chip(page, 'Results').click();
  await capture(page, 'tournament-no-results');
  for (const match of matches.filter(({ groupName }) => groupName === 'A')) {
    await result(match, [{ a: 6, b: match.number % 5 }]);
  }
  await chip(page, 'Groups').click();
  await capture(page, 'tournament-ties');
  await chip(page, 'Draw').click();
  await capture(page, 'tournament-byes');
});
