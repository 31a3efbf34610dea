import { expect } from '@playwright/test';
import { declarePhotosEndpoint, uploadPhotoEndpoint } from '@shoe-repair/contract/photos';
import { createImage } from '../../apps/server/test/support/photos.ts';
import { createReceipt, getReceipt } from '../../apps/server/test/support/receipts.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { pickFiles } from '../support/pick-photos.ts';
import { test } from '../support/test.ts';

/** A photo's width identifies it on the server, where it is `null` until the upload completes. */
async function createJpegFile({ width, height = 400, orientation = 1 }) {
  const buffer = await createImage({ width, height })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { name: `${width}.jpg`, mimeType: 'image/jpeg', buffer };
}

async function openReceipt({ server, openApp }) {
  const owner = await createOwner(server);
  const { id } = await createReceipt(owner);
  await openApp(owner, `/receipts/${id}`);
  const getPhotos = async () => (await getReceipt(owner, id)).items[0].photos;
  return { getPhotos, getWidths: async () => (await getPhotos()).map(({ width }) => width) };
}

test('has exactly 3 photos, in order, after photo 2 of 3 fails and is retried', async ({
  page,
  server,
  openApp,
  network,
}) => {
  const { getPhotos, getWidths } = await openReceipt({ server, openApp });
  await page.route('**/photos/*', async (route, request) => {
    const [, secondPhoto] = await getPhotos();
    return request.url().endsWith(secondPhoto.id) ? route.abort() : route.fallback();
  });
  await pickFiles(
    page,
    await Promise.all([501, 502, 503].map((width) => createJpegFile({ width }))),
  );
  await page.getByRole('button', { name: 'Photo 2 of 3, not uploaded' }).waitFor();
  expect(await getWidths()).toEqual([501, null, 503]);
  await network.restore();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect.poll(getWidths).toEqual([501, 502, 503]);
  await expect(page.getByRole('button', { name: /^Photo \d of 3$/ })).toHaveCount(3);
});

test('finishes an interrupted upload after a restart', async ({
  page,
  server,
  openApp,
  network,
}) => {
  const { getWidths } = await openReceipt({ server, openApp });
  await network.abort(uploadPhotoEndpoint);
  const failedUpload = page.waitForEvent('requestfailed', (request) => request.method() === 'PUT');
  await pickFiles(page, [await createJpegFile({ width: 501 })]);
  await failedUpload;
  await page.goto('about:blank');
  await network.restore();

  await page.goto('/');

  await expect.poll(getWidths).toEqual([501]);
});

test('adds a photo once when the response to its declaration is lost', async ({
  page,
  server,
  openApp,
  network,
}) => {
  const { getWidths } = await openReceipt({ server, openApp });
  await network.dropResponse(declarePhotosEndpoint);
  const lostResponse = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await pickFiles(page, [await createJpegFile({ width: 501 })]);
  await lostResponse;

  await network.restore();

  await expect.poll(getWidths).toEqual([501]);
});

test('stores a 4000x3000 photo with EXIF orientation 6 as 1200x1600', async ({
  page,
  server,
  openApp,
}) => {
  const { getPhotos } = await openReceipt({ server, openApp });

  await pickFiles(page, [await createJpegFile({ width: 4000, height: 3000, orientation: 6 })]);

  await expect.poll(getPhotos).toMatchObject([{ width: 1200, height: 1600 }]);
});
