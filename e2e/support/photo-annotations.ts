import type { Page } from '@playwright/test';
import {
  annotatePhoto,
  buildAnnotation,
} from '../../apps/server/test/support/photo-annotations.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { createSampleReceipt } from './create-sample-receipt.ts';

const SAMPLE_ANNOTATIONS = [
  { kind: 'scuff', x: 0.74, y: 0.7 },
  { kind: 'worn', x: 0.25, y: 0.78 },
  { kind: 'stain', x: 0.36, y: 0.6 },
];

/** The sample receipt, with three annotations on its first photo. */
export async function createAnnotatedReceipt(member, overrides = {}) {
  const { id: receiptId, items } = await createSampleReceipt(member, overrides);
  const annotations = SAMPLE_ANNOTATIONS.map((fields) => buildAnnotation(fields));
  return annotatePhoto(member, { receiptId, photoId: items[0].photos[0].id }, { annotations });
}

export async function openAnnotatedPhoto({ page, server, openApp, translate }) {
  const owner = await createOwner(server);
  const receipt = await createAnnotatedReceipt(owner);
  await openApp(owner, `/receipts/${receipt.id}`);
  const name = translate('Photo {photoNumber} of {photoCount}', {
    values: { photoNumber: 1, photoCount: 2 },
  });
  await page.getByRole('button', { name }).click();
  await page.getByTestId('annotation-pin').first().waitFor();
  await page.getByLabel(translate('Loading photo')).first().waitFor({ state: 'detached' });
  return { owner, receipt };
}

/** Presses the viewer's button `label`, and waits until the editor's photo has loaded. */
export async function openAnnotationEditor({ page, translate }, label = 'Edit damage marks') {
  await page.getByRole('button', { name: translate(label) }).click();
  await page.getByRole('heading', { name: translate('Damage marks') }).waitFor();
  await page.getByLabel(translate('Loading photo')).waitFor({ state: 'detached' });
}

export function getPhotoBounds(page: Page) {
  return page.getByRole('dialog').locator('img').first().boundingBox();
}

/** `x` and `y` are fractions of the photo's size. */
export async function tapPhoto(page: Page, { x, y }) {
  const bounds = await getPhotoBounds(page);
  await page.mouse.click(bounds.x + x * bounds.width, bounds.y + y * bounds.height);
}
