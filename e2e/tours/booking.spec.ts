import { clubAdminRoutes } from '@bwalo/core/api/clubAdmin';
import { USUAL_TIMETABLE } from '@bwalo/core/rules/slots';
import { formatDay, MINUTE } from '@bwalo/core/rules/time';
import { openForBookings } from '../../dev/server/demo/bookings';
import { clubWithAdmin } from '../../server/test/bookableClub';
import { button, chip, expect, sheet, text } from '../support/fixtures';
import { capture, tour } from '../support/tour';

tour('booking a court', async ({ demo, server, openApp }) => {
  const page = await openApp(demo.people.thoko);
  await button(page, 'Book court').first().click();
  await chip(page, formatDay(demo.at(2, '12:00'))).click();
  await capture(page, 'book-court');
  await button(page, /^Club:/).click();
  await capture(page, 'book-clubs');
  await button(page, 'Dismiss').click();
  await button(page, '90 min').click();
  await capture(page, 'book-length');
  await button(page, 'Dismiss').click();

  await chip(page, 'Evening').click();
  await button(page, 'Court 2 at 18:00, free').click();
  await button(page, 'Same as last time').click();
  await capture(page, 'book-confirm');
  await button(page, 'Back').click();
  await capture(page, 'book-held');
  await button(page, 'Continue').click();
  await server.advance(10 * MINUTE);
  await expect(text(page, 'Your hold has ended')).toBeVisible();
  await capture(page, 'book-hold-ended');
  await button(page, 'Hold it again').click();
  await button(page, /^Confirm/).click();
  await expect(button(page, 'Match options')).toBeVisible();
  await capture(page, 'booked-match');
  await button(page, 'Match options').click();
  await capture(page, 'booked-match-menu');
});

tour('running a club', async ({ demo, openApp }) => {
  const page = await openApp(demo.people.grace, 'settings');
  await button(page, /Club dashboard/).click();
  await capture(page, 'admin-today', { height: 1200 });
  await chip(page, formatDay(demo.at(1, '12:00'))).click();
  await capture(page, 'admin-day', { height: 980 });
  await button(page, 'Block Court 3 at 18:00').click();
  await capture(page, 'admin-block');
  await button(page, 'Dismiss').click();
  await button(page, /Booked, Aisha/).click();
  await capture(page, 'admin-booking');
  await button(sheet(page), 'Cancel booking').click();
  await capture(page, 'admin-cancel');
  await button(page, 'Keep it').click();

  await chip(page, 'Tournaments').click();
  await capture(page, 'admin-tournaments');
  await chip(page, 'Setup').click();
  await capture(page, 'admin-setup', { height: 1500 });
  await button(page, /^Court 1/).click();
  await capture(page, 'admin-court');
  await button(page, 'Dismiss').click();
  await button(page, /^Saturday/).click();
  await capture(page, 'admin-hours');
  await button(page, 'Dismiss').click();
  await button(page, 'Edit page').click();
  await capture(page, 'admin-page');
});

tour('a new club, with long names and high prices', async ({ server, openApp }) => {
  const { id, admin } = await clubWithAdmin(server, 'Kamuzu Institute Racket and Country Club');
  const page = await openApp(admin);
  await button(page, 'Book court').first().click();
  await capture(page, 'book-no-clubs');
  await page.goto(`/app/club/${id}/admin`);
  await expect(text(page, 'No courts yet')).toBeVisible();
  await capture(page, 'admin-empty');

  const name = 'Mulanje Massif Panoramic Court';
  await admin.call(clubAdminRoutes.addCourt, { id, name, pricePerHourMwk: 1_250_000 });
  await openForBookings(admin, id, { prices: [0, 9000, 9000, 9000] });
  await expect(text(page, 'Court 4')).toBeVisible();
  await capture(page, 'admin-many-courts');
  await button(page, 'Back').click();
  await button(page, 'Book court').first().click();
  await capture(page, 'book-long-names');
  await page.context().setOffline(true);
  await capture(page, 'book-offline');
  await page.context().setOffline(false);

  const timetable = { ...USUAL_TIMETABLE, week: Array(7).fill(null) };
  await admin.call(clubAdminRoutes.edit, { id, timetable });
  await expect(text(page, 'Closed on this day')).toBeVisible();
  await capture(page, 'book-closed');
});
