import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../dev/server/webBuild';

const [width, height] = (process.env.SIZE ?? '390x844').split('x').map(Number);

export default defineConfig({
  globalSetup: './support/buildOnce.ts',
  outputDir: '../test-results',
  // The server's decorators are beyond Playwright's compiler, so tsx loads the product's code.
  build: { external: ['**/{core,server}/**'] },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width, height },
    actionTimeout: 15_000,
    // Far from Malawi, so that a screen which leans on the device's zone fails here.
    timezoneId: 'America/Los_Angeles',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots', testDir: 'tours', timeout: 300_000, use: { deviceScaleFactor: 2 } },
  ],
});
