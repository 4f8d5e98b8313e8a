import type { Page } from '@playwright/test';
import { button, sheet } from './fixtures';

export const openMatchCards = (page: Page) => page.getByRole('group', { name: /^Open match at/ });

export const freePlayer = (page: Page, name: string) => page.getByRole('checkbox', { name });

export async function pickTime(page: Page, label: string, time: string) {
  await button(page, new RegExp(`^${label}:`)).click();
  await sheet(page).getByLabel('Time', { exact: true }).fill(time);
  await button(sheet(page), 'Done').click();
}
