import { meRoutes } from '@bwalo/core/api/me';
import { scoreRoutes } from '@bwalo/core/api/scores';
import { tournamentRoutes } from '@bwalo/core/api/tournaments';
import { MINUTE, timeOf } from '@bwalo/core/rules/time';
import { bookableClub } from '../../server/test/bookableClub';
import { A_WINS, hostedTournament, newPairs } from '../../server/test/hostedTournament';
import { button, chip, expect, field, sheet, test, text } from '../support/fixtures';
import { cutOff } from '../support/network';
import { recordNotifications } from '../support/notifications';
import { shareRow } from '../support/steps';

async function choosePartner(page, { name }) {
  await button(page, 'Enter').click();
  await field(page, 'Search players').fill(name);
  await button(sheet(page), new RegExp(`^${name}`)).click();
}

async function chooseOption(page, label) {
  await button(page, 'Tournament options').click();
  await button(sheet(page), new RegExp(`^${label}`)).click();
}

async function saveSet(page, ...games) {
  for (const count of games) await button(sheet(page), String(count)).click();
  await button(sheet(page), 'Save result').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('check 9: all four are reminded at 17:45, 17:50 and 17:55, and afresh once a match moves', async ({
  server,
  openApp,
}) => {
  const hosted = await hostedTournament(server, 3, { startTime: '18:00' });
  const { id, admin, pairs, at } = hosted;
  await hosted.draw();
  const phones = [];
  for (const player of pairs.slice(1).flat()) {
    const page = await openApp(player, 'tournaments');
    const phone = { page };
    page.on('response', async (response) => {
      if (!response.url().endsWith(tournamentRoutes.ownFixtures.path)) return;
      const [match] = (await response.json().catch(() => null))?.items ?? [];
      if (match?.isAcknowledged) phone.holds = timeOf(match.start);
    });
    await page.clock.install();
    phone.shown = await recordNotifications(page);
    phones.push(phone);
  }
  const expectAllToHold = (start) =>
    expect.poll(() => phones.map(({ holds }) => holds)).toEqual(Array(4).fill(start));

  /** Takes each phone through the evening with no connection, then back to the present. */
  const remindersShown = () =>
    Promise.all(
      phones.map(async ({ page, shown }) => {
        const reconnect = await cutOff(page);
        await page.clock.pauseAt(at('17:35'));
        for (let step = 0; step < 12; step++) await page.clock.fastForward(5 * MINUTE);
        await page.clock.setSystemTime(new Date());
        await page.clock.resume();
        await reconnect();
        return (await shown()).map((one) => `${timeOf(one.at)} ${one.title}`);
      }),
    );
  const forAllFour = (...times) =>
    Array(4).fill(times.map((time, step) => `${time} You're on in ${15 - 5 * step} minutes`));
  await expectAllToHold('18:00');
  expect(await remindersShown()).toEqual(forAllFour('17:45', '17:50', '17:55'));
  expect((await phones[0].shown())[0].body).toBe('Semi-final · Court 1 · 18:00 · Saturday Open');

  // Opened again before the evening, each phone holds the three for 18:00 once more.
  for (const phone of phones) {
    delete phone.holds;
    await phone.page.reload();
  }
  await expectAllToHold('18:00');
  const desk = await openApp(admin, `tournament/${id}`);
  await button(desk, /^Semi-final/).click();
  await button(desk, 'Move match').click();
  await button(desk, 'Start time: 18:00').click();
  await desk.getByLabel('Time', { exact: true }).fill('18:30');
  await button(desk, 'Done').click();
  await button(desk, 'Move match').click();
  await expect(text(desk, /1 other match would have to start later/)).toBeVisible();
  await button(desk, 'Move them too').click();
  await expectAllToHold('18:30');
  expect(await remindersShown()).toEqual(forAllFour('18:15', '18:20', '18:25'));
});

test('an organiser runs twelve teams from entry to final, and a spectator follows live', async ({
  server,
  openApp,
}) => {
  test.slow();
  const { admin } = await bookableClub(server);
  const desk = await openApp(admin, 'tournaments');
  await button(desk, 'Create a tournament').click();
  await field(desk, 'Name').fill('Lilongwe Open');
  await field(desk, 'Entry fee for a team').fill('20k');
  await field(desk, 'Teams').fill('2');
  await button(desk, 'Open entries').click();
  await expect(text(desk, 'A tournament takes 3 to 64 teams.')).toBeVisible();
  await field(desk, 'Teams').fill('12');
  await button(desk, 'Open entries').click();
  await expect(text(desk, '12 places left')).toBeVisible();

  const id = desk.url().split('/').at(-1);
  const stand = await openApp(await server.newPlayer(), `tournament/${id}`);
  await expect(text(stand, '12 places left')).toBeVisible();
  const pairs = await newPairs(server, 12);
  for (const [player, partner] of pairs) {
    await player.call(tournamentRoutes.enter, { id, partnerId: partner.id });
  }
  await expect(text(stand, 'This tournament is full.')).toBeVisible();

  await button(desk, 'Make the draw').click();
  await chip(desk, '4 groups of 3').click();
  await expect(text(desk, /^Ends Sat .* 15:30$/)).toBeVisible();
  await button(desk, 'Publish the draw').click();
  const play = async (count) => {
    for (let match = 0; match < count; match++) {
      await button(desk, 'Enter next result').click();
      await saveSet(desk, 6, match % 5);
    }
  };
  await play(12);
  await expect(text(stand, /^Tie: game difference$/).first()).toBeVisible();
  await chip(stand, 'Draw').click();
  await expect(text(stand, /^Winner of match/)).toHaveCount(6);
  await play(6);
  await expect(text(stand, /^Winner of match|in Group/)).toHaveCount(0);
  await play(1);

  const { teams, winnerTeamId } = await admin.call(tournamentRoutes.get, { id });
  const [one, other] = pairs[teams.findIndex((team) => team.id === winnerTeamId)];
  await expect(text(stand, `${one.name} and ${other.name}`)).toBeVisible();
  expect((await one.call(meRoutes.get, {})).ratingMatches).toBe(5);
});

test('a player loses the last place, takes one that is freed, pays, and is refunded on withdrawing', async ({
  server,
  openApp,
}) => {
  const terms = { maxTeams: 3, entryFeeMwk: 20_000 };
  const { enter } = await hostedTournament(server, 2, terms);
  const [player, partner, rival, rivalsPartner] = await server.newFour();
  const page = await openApp(player, 'tournaments');
  await recordNotifications(page, 'denied');
  await expect(text(page, 'Notifications are off')).toBeVisible();
  await button(page, /Saturday Open.*1 place left/).click();
  await choosePartner(page, partner);
  const team = await enter(rival, rivalsPartner);
  await button(page, 'Confirm entry').click();
  await expect(sheet(page).getByRole('alert')).toContainText('the last place has been taken');

  await rival.call(tournamentRoutes.withdraw, team);
  await button(page, 'Confirm entry').click();
  await button(page, 'Pay MWK 10,000').click();
  await button(sheet(page), 'Pay MWK 10,000').click();
  await button(page, 'Done').click();
  await expect(shareRow(page, player.name)).toContainText('Paid');
  await button(page, 'Withdraw').click();
  await button(sheet(page), 'Withdraw').click();
  await expect(shareRow(page, player.name, 'refund')).toContainText('MWK 10,000 refund');

  await cutOff(page);
  await page.reload();
  await expect(button(page, 'Enter')).toBeDisabled();
  await expect(text(page, 'This needs a connection.')).toBeVisible();
});

test('an organiser confirms, corrects, delays, gives a walkover and cancels', async ({
  server,
  openApp,
}) => {
  const { id, admin, pairs, draw, advanceTo } = await hostedTournament(server, 4);
  const [semi] = (await draw()).matches;
  await advanceTo('08:30');
  await pairs[0][0].call(scoreRoutes.enter, { id: semi.matchId, sets: A_WINS });
  const desk = await openApp(admin, `tournament/${id}`);
  await button(desk, /To confirm/).click();
  await button(desk, 'Confirm this score').click();
  await expect(button(desk, /^Final.*Banda/)).toBeVisible();

  await chip(desk, 'Results').click();
  await button(desk, /^Semi-final/).click();
  await button(desk, 'Correct result').click();
  await saveSet(desk, 3, 6, 4, 6);
  await chip(desk, 'Schedule').click();
  await chooseOption(desk, 'Delay remaining');
  await button(desk, 'Delay 2 matches').click();
  await expect(text(desk, / · 09:00$/)).toBeVisible();
  await button(desk, /On court/).click();
  await button(desk, 'Give a walkover').click();
  await button(desk, 'Phiri / Kalua').click();
  await expect(button(desk, /^Final.*Zulu.*Phiri/)).toBeVisible();

  await chooseOption(desk, 'Cancel tournament');
  await expect(text(desk, 'Cancel this tournament?')).toBeVisible();
  await button(desk, 'Cancel tournament').click();
  await expect(text(desk, 'Cancelled')).toBeVisible();
});

test('an organiser takes a draw back, changes the fee and collects it', async ({
  server,
  openApp,
}) => {
  const { id, admin, draw } = await hostedTournament(server, 3, { entryFeeMwk: 20_000 });
  await draw();
  const desk = await openApp(admin, `tournament/${id}`);
  await chooseOption(desk, 'Take back the draw');
  await button(desk, 'Take it back').click();
  await expect(text(desk, '9 places left')).toBeVisible();

  await chooseOption(desk, 'Edit tournament');
  await field(desk, 'Entry fee for a team').fill('MK 24 000');
  await button(desk, 'Save changes').click();
  await button(desk, 'Change the fee').click();
  await chooseOption(desk, 'Entry fees');
  await button(desk, 'Request payment (6)').click();
  await expect(text(desk, 'MWK 72,000 collected')).toBeVisible();
});
