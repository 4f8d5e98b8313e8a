import { bookingRoutes } from '@bwalo/core/api/bookings';
import {
  addDays,
  atMalawiTime,
  DAY,
  dayOf,
  formatDay,
  HOUR,
  later,
  MINUTE,
  toMs,
} from '@bwalo/core/rules/time';
import type { Page } from '@playwright/test';
import { bookableClub, clubWithAdmin } from '../../server/test/bookableClub';
import { button, chip, expect, field, sheet, test, text } from '../support/fixtures';
import { seatPlayer, shareRow } from '../support/steps';

const chooseDay = (page: Page, date: string) => chip(page, formatDay(atMalawiTime(date))).click();

async function openSlots(page: Page, date: string) {
  await button(page, 'Book court').first().click();
  await chooseDay(page, date);
  await expect(button(page, 'Court 1 at 18:00, free')).toBeVisible();
  return page;
}

test('check 5: a slot that one player holds is unavailable to another', async ({
  server,
  openApp,
}) => {
  const { date } = await bookableClub(server);
  const [a, b] = await Promise.all(
    [1, 2].map(async () => openSlots(await openApp(await server.newPlayer()), date)),
  );

  // B's phone hears nothing new, so B really tries the same slot.
  await b.route('**/slots?*', () => undefined);
  await button(a, 'Court 1 at 18:00, free').click();
  await expect(text(a, 'Held for you')).toBeVisible();
  await button(b, 'Court 1 at 18:00, free').click();
  await expect(text(b, 'Slot unavailable')).toBeVisible();
  await b.unrouteAll();
  await expect(button(b, 'Court 1 at 18:00, unavailable')).toBeDisabled();
  await expect(button(b, 'Court 2 at 18:00, free')).toBeEnabled();

  await server.advance(10 * MINUTE);
  await expect(text(a, 'Your hold has ended')).toBeVisible();
  await button(b, 'Court 1 at 18:00, free').click();
  await expect(text(b, 'Held for you')).toBeVisible();
  await button(a, 'Hold it again').click();
  await expect(button(a, 'Court 1 at 18:00, unavailable')).toBeDisabled();
});

test('a player books two slots in a row, changes the time without losing players, and cancels', async ({
  server,
  openApp,
}) => {
  const { date, slot } = await bookableClub(server);
  const [booker, partner] = await server.newFour();
  const page = await openSlots(await openApp(booker), date);
  await button(page, '60 min').click();
  await button(sheet(page), '120 min').click();
  await button(page, 'Court 1 at 17:00, free').click();
  await seatPlayer(page, 'partner', partner.name);
  await button(page, 'Back').click();
  await expect(button(page, 'Court 1 at 17:00, held')).toBeVisible();
  await button(page, 'Court 1 at 18:00, free').click();
  await button(page, 'Confirm · MWK 40,000').click();
  await expect(shareRow(page, partner.name)).toContainText(/MWK 20,000.*Pending/);

  await button(page, 'Match options').click();
  const cancel = button(page, /^Cancel match/);
  await expect(cancel).toContainText(`until ${formatDay(later(slot().start, -DAY))} · 18:00`);
  await cancel.click();
  await button(sheet(page), 'Cancel match').click();
  await expect(text(page, 'Match cancelled')).toBeVisible();
  await button(page, 'Back').click();
  await openSlots(page, date);
});

test("a confirmation whose answer is lost still ends on the match, which can't be cancelled on its last day", async ({
  server,
  openApp,
}) => {
  const { date, slot } = await bookableClub(server);
  const page = await openSlots(await openApp(await server.newPlayer()), date);
  await button(page, 'Court 1 at 18:00, free').click();
  await page.route('**/confirm', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Confirm · MWK 20,000').click();
  await expect(button(page, 'Match options')).toBeVisible();

  await server.advance(toMs(slot().start) - 23 * HOUR - toMs(server.clock.now()));
  await page.reload();
  await expect(text(page, /only the club can cancel/)).toBeVisible();
  await button(page, 'Match options').click();
  await expect(button(page, /^Ask the club to cancel/)).toContainText('Free cancellation ended');
  await expect(button(page, /^Cancel match/)).toHaveCount(0);
});

test('an admin sets up a club, blocks a slot and cancels a booking', async ({
  server,
  openApp,
}) => {
  const { id, admin } = await clubWithAdmin(server);
  const page = await openApp(admin, `club/${id}/admin`);
  await button(page, 'Set up the club').click();
  await button(page, 'Add a court').click();
  await field(page, 'Price for an hour').fill('50');
  await button(page, 'Save court').click();
  await expect(text(page, /^An hour costs 0, or from/)).toBeVisible();
  await field(page, 'Price for an hour').fill('16k');
  await button(page, 'Save court').click();
  await chip(page, '90 min').click();
  await expect(chip(page, '90 min')).toBeChecked();
  await button(page, /^Monday/).click();
  await button(page, /^Opens/).click();
  await field(page, 'Time').fill('16:30');
  await button(page, 'Done').click();
  await page.getByRole('switch', { name: 'Use these hours every day' }).click();
  await button(page, 'Save hours').click();
  await expect(button(page, /^Sunday/)).toContainText('16:30–22:00');
  await page.getByRole('switch', { name: 'Take bookings' }).click();
  await expect(text(page, 'Bookings are on')).toBeVisible();
  await button(page, 'Edit page').click();
  await field(page, 'Club name').fill('Bwaila Padel');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Bwaila Padel' })).toBeVisible();

  const date = addDays(dayOf(server.clock.now()), 2);
  await chip(page, 'Bookings').click();
  await chooseDay(page, date);
  await button(page, 'Block Court 1 at 16:30').click();
  await chip(sheet(page), '19:30').click();
  await field(page, 'Note').fill('Coaching');
  await button(page, 'Block slot').click();
  await expect(button(page, 'Court 1 at 16:30, Blocked, Coaching')).toBeVisible();

  const player = await server.newPlayer({ name: 'Thoko Banda' });
  const { items } = await player.call(bookingRoutes.slots, { id, date });
  expect(items.map(({ available }) => available)).toEqual([false, false, true]);
  const hold = await player.call(bookingRoutes.hold, items[2]);
  await player.call(bookingRoutes.confirm, { id: hold.id });
  await button(page, 'Court 1 at 19:30, Booked, Thoko Banda').click();
  await expect(sheet(page)).toContainText('MWK 24,000');
  await button(page, 'Cancel booking').click();
  await field(page, 'Reason').fill('Power cut');
  await button(page, 'Cancel booking').click();
  await expect(button(page, 'Block Court 1 at 19:30')).toBeVisible();
  await button(page, /Blocked, Coaching/).click();
  await button(page, 'Unblock').click();
  await expect(button(page, 'Block Court 1 at 18:00')).toBeVisible();
});
