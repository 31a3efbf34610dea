import { expect } from '@playwright/test';
import { annotatePhotoEndpoint } from '@shoe-repair/contract/photos';
import { listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import { getFirstPhotoAnnotations } from '../../apps/server/test/support/photo-annotations.ts';
import {
  getPhotoBounds,
  openAnnotatedPhoto,
  openAnnotationEditor,
  tapPhoto,
} from '../support/photo-annotations.ts';
import { pickPhotos } from '../support/pick-photos.ts';
import { pinchOutward } from '../support/pinch-outward.ts';
import {
  createOwnerWithPrices,
  pressButton,
  toggleService,
  typeNewCustomer,
} from '../support/receipt-form.ts';
import { test } from '../support/test.ts';

const CENTER = { x: 195, y: 380 };

async function getSavedAnnotations(owner) {
  const { data } = await owner.callEndpoint(listReceiptsEndpoint, {});
  return getFirstPhotoAnnotations(data[0]);
}

/** `x` and `y` locate the pin's center, as fractions of the photo's size. */
async function getFirstPinGeometry(page) {
  const photo = await getPhotoBounds(page);
  const pin = await page.getByTestId('annotation-pin').first().boundingBox();
  return {
    x: (pin.x + pin.width / 2 - photo.x) / photo.width,
    y: (pin.y + pin.height / 2 - photo.y) / photo.height,
    width: Math.round(pin.width),
  };
}

function matchPoint(x, y) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

test('saves the annotations that were made at drop-off', async ({
  page,
  server,
  openApp,
  translate,
}) => {
  const owner = await createOwnerWithPrices(server);
  await openApp(owner, '/receipts/new');
  await typeNewCustomer(page);
  await toggleService(page, 'Dyeing');
  await pickPhotos(page, 1);
  await pressButton(page, 'Photo 1 of 1');
  await openAnnotationEditor({ page, translate }, 'Mark damage');

  await tapPhoto(page, { x: 0.7, y: 0.7 });
  await tapPhoto(page, { x: 0.3, y: 0.6 });
  await page.getByRole('radio', { name: 'Tear', exact: true }).click();
  await pressButton(page, 'Done');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await pressButton(page, 'Save');

  await page.getByRole('img', { name: 'Receipt 1' }).waitFor();
  expect(await getSavedAnnotations(owner)).toMatchObject([
    { kind: 'scuff', ...matchPoint(0.7, 0.7) },
    { kind: 'tear', ...matchPoint(0.3, 0.6) },
  ]);
});

test('records a removal once although its first response is lost', async ({
  page,
  server,
  openApp,
  translate,
  network,
}) => {
  await openAnnotatedPhoto({ page, server, openApp, translate });
  await openAnnotationEditor({ page, translate });
  await tapPhoto(page, { x: 0.25, y: 0.78 });
  await pressButton(page, 'Remove mark 2');
  await network.dropResponse(annotatePhotoEndpoint);
  await pressButton(page, 'Save marks');
  await page.getByText('The server cannot be reached.').waitFor();
  await network.restore();

  await pressButton(page, 'Save marks');

  await expect(page.getByText('1 damage mark removed')).toHaveCount(1);
});

test('keeps the position and size of a pin under zoom', async ({
  page,
  server,
  openApp,
  translate,
}) => {
  await openAnnotatedPhoto({ page, server, openApp, translate });

  await page.mouse.dblclick(CENTER.x, CENTER.y);

  await expect.poll(() => getPhotoBounds(page)).toMatchObject({ width: 975 });
  expect(await getFirstPinGeometry(page)).toEqual({ ...matchPoint(0.74, 0.7), width: 30 });
});

test('adds an annotation at the tapped point of a zoomed photo', async ({
  page,
  server,
  openApp,
  translate,
}) => {
  const { owner } = await openAnnotatedPhoto({ page, server, openApp, translate });
  await openAnnotationEditor({ page, translate });
  await pinchOutward(page, CENTER);
  await expect.poll(async () => (await getPhotoBounds(page)).width).toBeGreaterThan(600);

  await tapPhoto(page, { x: 0.55, y: 0.48 });
  await pressButton(page, 'Save marks');

  await page.getByRole('heading', { name: 'Photo 1 of 2' }).waitFor();
  expect((await getSavedAnnotations(owner)).slice(3)).toMatchObject([matchPoint(0.55, 0.48)]);
});

test('adds an annotation from the keyboard', async ({ page, server, openApp, translate }) => {
  await openAnnotatedPhoto({ page, server, openApp, translate });
  await openAnnotationEditor({ page, translate });

  await page.getByRole('button', { name: 'Add a mark: top right' }).press('Enter');

  await expect(page.getByRole('radio', { name: 'Mark 4: Scuff, top right' })).toBeChecked();
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar' });

  test('does not mirror the pins', async ({ page, server, openApp, translate }) => {
    await openAnnotatedPhoto({ page, server, openApp, translate });

    await expect.poll(() => getFirstPinGeometry(page)).toMatchObject(matchPoint(0.74, 0.7));
  });
});
