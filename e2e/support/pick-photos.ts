import type { Page } from '@playwright/test';
import { DEMO_ARTICLES } from '../../apps/server/dev/demo-data/demo-content.ts';
import { renderPhoto } from '../../apps/server/dev/demo-data/demo-photos.ts';

const VIEW_COUNT = 3;

/** Adds `photoCount` photos of one shoe from the gallery. */
export async function pickPhotos(page: Page, photoCount: number, translate?) {
  const files = await Array.fromAsync({ length: photoCount }, async (_, index) => ({
    name: `photo-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await renderPhoto(DEMO_ARTICLES[0], index % VIEW_COUNT),
  }));
  await pickFiles(page, files, translate);
}

/** `files` are paths or `{ name, mimeType, buffer }` objects. */
export async function pickFiles(page: Page, files, translate = (message: string) => message) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: translate('Add photo') }).click();
  await page.getByRole('button', { name: translate('Choose from gallery') }).click();
  await (await fileChooser).setFiles(files);
}
