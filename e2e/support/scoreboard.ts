import type { Page } from '@playwright/test';
import { button } from './fixtures';

/** Taps a score such as "6-3 2-6" into the scoreboard's pad. */
export async function tapScore(page: Page, score: string) {
  const pad = page.getByRole('group', { name: 'Games won' });
  for (const games of score.split(/[ -]/)) await button(pad, games).click();
}
