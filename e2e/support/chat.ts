import { chatRoutes } from '@bwalo/core/api/chat';
import type { Page } from '@playwright/test';
import type { Account } from '../../dev/server/client';
import { button, field, sheet } from './fixtures';
import { pickPhotos } from './photos';

export const newGroup = (owner: Account, others: Account[], name = 'Thursday padel') =>
  owner.call(chatRoutes.create, { name, memberIds: others.map(({ id }) => id) });

/** Newest first. */
export const bubbles = (page: Page) => page.getByTestId('message').filter({ visible: true });

export async function say(page: Page, words: string) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

export async function pickPlayer(page: Page, name: string) {
  await field(page, 'Search players').fill(name);
  await button(sheet(page), new RegExp(`^${name}`)).click();
}

export async function attachPhoto(page: Page, buffer: Buffer) {
  await button(page, 'Attach').click();
  await pickPhotos(page, { 'court.jpg': buffer }, 'Choose photos');
}
