import type { Page } from '@playwright/test';

/** Reloads a page with notifications that are listed instead of shown. Gives a way to read them. */
export async function recordNotifications(page: Page, permission = 'granted') {
  await page.addInitScript((answer) => {
    window.shownNotifications = [];
    window.Notification = function (title, { body }) {
      window.shownNotifications.push({ title, body, at: Date.now() });
    };
    window.Notification.permission = answer;
    window.Notification.requestPermission = async () => answer;
  }, permission);
  await page.reload();
  return () => page.evaluate(() => window.shownNotifications);
}
