import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/test/testServer';
import { button, chip, expect, field, sheet } from './fixtures';

export const latestCode = async (server: TestServer, phone: string) =>
  (await server.sms.sent(phone))[0].text.slice(0, 6);

export async function askForCode(page: Page, phone: string) {
  await field(page, 'Phone number').fill(phone);
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
}

export async function proveNumber(page: Page, server: TestServer, phone: string) {
  await askForCode(page, phone);
  await field(page, 'Code').fill(await latestCode(server, phone));
}

export async function fillProfile(page: Page, name: string) {
  await field(page, 'Name').fill(name);
  await field(page, 'Birth year').fill('1994');
  await chip(page, 'Female').click();
  await button(page, /^City:/).click();
  await button(sheet(page), 'Lilongwe').click();
}

export async function seatPlayer(page: Page, seat: 'partner' | 'opponent', name: string) {
  await button(page, `Add ${seat}`).first().click();
  await field(page, 'Search players').fill(name);
  await button(sheet(page), new RegExp(`^${name}`)).click();
}

export const shareRow = (page: Page, name: string, kind = 'share') =>
  page.getByRole('group', { name: `${name}'s ${kind}` });
