import { expect, type Locator, type Page, test as base } from '@playwright/test';
import type { Account } from '../../dev/server/client';
import { serveWebApp } from '../../dev/server/webBuild';
import { startTestServer, type TestServer } from '../../server/test/testServer';

// Chromium itself reports refused requests and lost connections, which tests cause on purpose.
const BROWSER_NOISE = /^Failed to load resource|^WebSocket connection to/;

interface Fixtures {
  /** The real server, on a database of this test's own. */
  server: TestServer;
  /** Opens the app on a phone of its own, signed in as a player or else freshly installed. */
  openApp: (player?: Account, path?: string) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  server: async ({}, use) => {
    const server = await startTestServer();
    serveWebApp(server.router);
    await use(server);
    await server.stop();
  },

  openApp: async ({ browser, server }, use) => {
    const pages: Page[] = [];
    const complaints: string[] = [];
    await use(async (player, path = 'play') => {
      const localStorage = player
        ? [{ name: 'bwalo.tokens', value: JSON.stringify(player.tokens) }]
        : [];
      const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
      const page = await (
        await browser.newContext({ storageState, baseURL: server.url })
      ).newPage();
      page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isComplaint = ['error', 'warning'].includes(message.type());
        if (isComplaint && !BROWSER_NOISE.test(message.text())) complaints.push(message.text());
      });
      pages.push(page);
      await page.goto(`/app/${path}`);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(complaints, "the browser's console").toEqual([]);
  },
});

export { expect };

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const chip = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('radio', { name, exact: true });

export const field = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

/** Text on the screen in front. Screens under it stay in the page, hidden. */
export const text = (scope: Scope, words: string | RegExp) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });

export const sheet = (page: Page) => page.getByRole('dialog').last();
