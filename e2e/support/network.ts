import type { Page } from '@playwright/test';

/** Every request but those for the app's own files, which a phone has installed. */
export const API = ({ pathname }: URL) => !/^\/(app|_expo|assets)\//.test(pathname);

/** Fails the API's requests, in a way that lets the app be reloaded. Gives the way back. */
export async function cutOff(page: Page) {
  await page.route(API, (route) => route.abort('internetdisconnected'));
  return () => page.unroute(API);
}
