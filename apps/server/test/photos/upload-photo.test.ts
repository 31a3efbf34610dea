import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { getPhotoEndpoint } from '@shoe-repair/contract/photos';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createDraft } from '../support/drafts.ts';
import { createImage, declarePhoto, uploadPhoto } from '../support/photos.ts';
import { cancelReceipt, getReceipt } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner, setPremiumUntil } from '../support/users.ts';

const server = await setUpTestServer();

async function getPhotoMetadata(member, input) {
  return sharp(await member.callEndpoint(getPhotoEndpoint, input)).metadata();
}

test('stores the photo under its business and receipt', async () => {
  const owner = await createOwner(server);
  const { receiptId, photoId } = await declarePhoto(owner);

  await uploadPhoto(owner, { receiptId, photoId });

  const filePath = path.join(
    server.photoDirectory,
    `businesses/${owner.business.id}/receipts/${receiptId}/${photoId}.jpg`,
  );
  expect(await sharp(filePath).metadata()).toMatchObject({ format: 'jpeg' });
});

test('stores a rotated 4000x3000 photo upright at 1200x1600 without its GPS metadata', async () => {
  const owner = await createOwner(server);
  const photoKey = await declarePhoto(owner);
  const content = await createImage({ width: 4_000, height: 3_000 })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 20/1 0/1' } })
    .jpeg()
    .toBuffer();

  await uploadPhoto(owner, photoKey, content);

  const { width, height, exif } = await getPhotoMetadata(owner, photoKey);
  expect({ width, height, exif }).toEqual({ width: 1_200, height: 1_600, exif: undefined });
});

test('serves a thumbnail', async () => {
  const owner = await createOwner(server);
  const photoKey = await declarePhoto(owner);
  await uploadPhoto(
    owner,
    photoKey,
    await createImage({ width: 1_600, height: 1_200 }).jpeg().toBuffer(),
  );

  expect(await getPhotoMetadata(owner, { ...photoKey, size: 'thumbnail' })).toMatchObject({
    width: 480,
    height: 360,
  });
});

test('converts a PNG that was sent as JPEG', async () => {
  const owner = await createOwner(server);
  const photoKey = await declarePhoto(owner);

  await uploadPhoto(owner, photoKey, await createImage().png().toBuffer());

  expect(await getPhotoMetadata(owner, photoKey)).toMatchObject({ format: 'jpeg' });
});

test.each([
  ['a truncated JPEG', (await createImage().jpeg().toBuffer()).subarray(0, 1_000), 'invalidPhoto'],
  ['a HEIC header', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'invalidPhoto'],
  [
    'an SVG',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'invalidPhoto',
  ],
  [
    '56 megapixels',
    await createImage({ width: 8_000, height: 7_000 }).jpeg().toBuffer(),
    'payloadTooLarge',
  ],
])('rejects %s and leaves the photo pending', async (_description, content, code) => {
  const owner = await createOwner(server);
  const photoKey = await declarePhoto(owner);

  await expect(uploadPhoto(owner, photoKey, content)).rejects.toMatchObject({ code });

  const receipt = await getReceipt(owner, photoKey.receiptId);
  expect(receipt.items[0].photos).toMatchObject([{ isUploaded: false }]);
});

test('rejects a photo that the receipt does not declare', async () => {
  const owner = await createOwner(server);
  const { receiptId } = await declarePhoto(owner);

  await expect(uploadPhoto(owner, { receiptId, photoId: randomUUID() })).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('a second upload does not replace the photo', async () => {
  const owner = await createOwner(server);
  const photoKey = await declarePhoto(owner);
  await uploadPhoto(owner, photoKey, await createImage({ width: 640 }).jpeg().toBuffer());

  await uploadPhoto(owner, photoKey, await createImage({ width: 100 }).jpeg().toBuffer());

  expect(await getPhotoMetadata(owner, photoKey)).toMatchObject({ width: 640 });
});

test('accepts a declared upload after cancellation without changing the version', async () => {
  const owner = await createOwner(server);
  const photoKey = await declarePhoto(owner);
  const { version } = await cancelReceipt(owner, await getReceipt(owner, photoKey.receiptId));

  await uploadPhoto(owner, photoKey);

  expect(await getReceipt(owner, photoKey.receiptId)).toMatchObject({
    version,
    items: [{ photos: [{ isUploaded: true }] }],
  });
});

test("accepts a draft's declared upload after Premium expires", async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const photoId = randomUUID();
  const { id: receiptId } = await createDraft(owner, { photoIds: [photoId] });
  await setPremiumUntil(owner, null);

  await uploadPhoto(owner, { receiptId, photoId });

  expect(await getPhotoMetadata(owner, { receiptId, photoId })).toMatchObject({ width: 640 });
});
