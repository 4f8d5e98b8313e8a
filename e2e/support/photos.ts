import type { Page } from '@playwright/test';
import { button } from './fixtures';

/** Presses a button that opens the picker, and picks these files, by name. */
export async function pickPhotos(page: Page, files: Record<string, Buffer>, opener = 'Gallery') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, opener).click(),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: name.endsWith('.png') ? 'image/png' : 'image/jpeg',
    })),
  );
}
