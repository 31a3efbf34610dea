import { globSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';

const IMAGE_PATHS = globSync(
  path.join(import.meta.dirname, '../../apps/mobile/assets/illustrations/*.png'),
).sort();

/** Adds `photoCount` distinct photos, at most 9, from the gallery. */
export function pickPhotos(page: Page, photoCount: number, translate?) {
  return pickFiles(page, IMAGE_PATHS.slice(0, photoCount), translate);
}

/** `files` are paths or `{ name, mimeType, buffer }` objects. */
export async function pickFiles(page: Page, files, translate = (message: string) => message) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: translate('Add photo') }).click();
  await page.getByRole('button', { name: translate('Choose from gallery') }).click();
  await (await fileChooser).setFiles(files);
}
