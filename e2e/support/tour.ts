import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { addDemoData } from '../../dev/server/demo';
import type { DemoWorld } from '../../dev/server/demo/world';
import { expect, test } from './fixtures';

export const tour = test.extend<{ demo: DemoWorld }>({
  demo: async ({ server }, use) => use(await addDemoData(server)),
});

/** Saves screenshots/WIDTH/NAME.png once the screen has loaded, and has axe check it. */
export async function capture(page: Page, name: string, { height }: { height?: number } = {}) {
  const size = page.viewportSize();
  if (height) await page.setViewportSize({ ...size, height });
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  await page.waitForTimeout(400);
  await page.screenshot({ path: `screenshots/${size.width}/${name}.png` });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(serious, `axe on ${name}`).toEqual([]);
  await page.setViewportSize(size);
}
