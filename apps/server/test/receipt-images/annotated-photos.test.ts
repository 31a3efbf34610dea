import sharp from 'sharp';
import { expect, test } from 'vitest';
import { selectPrintedPhotos } from '../../src/features/receipt-images/select-printed-photos.ts';
import { annotatePhoto, buildAnnotation } from '../support/photo-annotations.ts';
import { declarePhoto, uploadPhoto } from '../support/photos.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { getReceiptImage } from '../support/sharing.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

const PHOTO_PIXEL = Buffer.from([0, 0, 254, 255]);
const PIN_PIXEL = Buffer.from([0xff, 0xd4, 0x66, 255]);

async function readPixels(image) {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width };
}

/** Returns the bounding box of the pixels that equal `pixel`. */
function findBounds({ data, width }, pixel) {
  const [columns, rows] = [new Set(), new Set()];
  for (let offset = data.indexOf(pixel); offset >= 0; offset = data.indexOf(pixel, offset + 4)) {
    columns.add(Math.floor(offset / 4) % width);
    rows.add(Math.floor(offset / 4 / width));
  }
  const [left, top] = [Math.min(...columns), Math.min(...rows)];
  return { left, top, width: Math.max(...columns) - left + 1, height: Math.max(...rows) - top + 1 };
}

/** Renders a receipt with one blue photo of `size`. `pinBounds` is relative to the photo. */
async function renderAnnotatedPhoto({ size, point, language = 'en' }) {
  const owner = await createOwner(server, { language });
  const photoKey = await declarePhoto(owner);
  const photo = sharp({ create: { ...size, channels: 3, background: 'blue' } });
  await uploadPhoto(owner, photoKey, await photo.jpeg().toBuffer());
  await annotatePhoto(owner, photoKey, { annotations: [buildAnnotation(point)] });
  const png = await getReceiptImage(owner, photoKey.receiptId);
  const photoBounds = findBounds(await readPixels(sharp(png)), PHOTO_PIXEL);
  const pinBounds = findBounds(await readPixels(sharp(png).extract(photoBounds)), PIN_PIXEL);
  return { photoBounds, pinBounds };
}

test.each([
  [{ width: 800, height: 400 }, 2],
  [{ width: 400, height: 800 }, 0.5],
])('draws an annotated photo of %o uncropped', async (size, expectedAspectRatio) => {
  const { photoBounds } = await renderAnnotatedPhoto({ size });

  expect(photoBounds.width / photoBounds.height).toBeCloseTo(expectedAspectRatio, 1);
});

test.each(['en', 'ar'])('centers a pin on its point in language %s', async (language) => {
  const { photoBounds, pinBounds } = await renderAnnotatedPhoto({
    size: { width: 800, height: 600 },
    point: { x: 0.2, y: 0.7 },
    language,
  });

  expect({
    x: (pinBounds.left + pinBounds.width / 2) / photoBounds.width,
    y: (pinBounds.top + pinBounds.height / 2) / photoBounds.height,
  }).toEqual({ x: expect.closeTo(0.2), y: expect.closeTo(0.7) });
});

test('prefers an annotated photo when the budget is one photo per item', () => {
  const photos = [
    { id: 'plain', isUploaded: true, annotations: [] },
    { id: 'annotated', isUploaded: true, annotations: [buildAnnotation()] },
  ];

  expect(selectPrintedPhotos(photos, 24).photos).toMatchObject([{ id: 'annotated' }]);
});
