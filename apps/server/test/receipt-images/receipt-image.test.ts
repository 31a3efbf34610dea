import { hash } from 'node:crypto';
import { updateServiceEndpoint } from '@shoe-repair/contract/catalog';
import { previewReceiptImageEndpoint } from '@shoe-repair/contract/receipt-images';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { updateCustomer } from '../support/customers.ts';
import { declarePhoto, uploadPhoto } from '../support/photos.ts';
import { buildItemInput, correctCustomer, createReceipt } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { getReceiptImage } from '../support/sharing.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

async function getImageHash(member, receiptId) {
  return hash('sha256', await getReceiptImage(member, receiptId));
}

/** Renders one receipt once per customer name, and counts the images that differ. */
async function countDistinctImages(owner, customerNames) {
  const { id: receiptId } = await createReceipt(owner);
  const imageHashes = new Set();
  for (const name of customerNames) {
    await correctCustomer(owner, receiptId, { name, phone: null });
    imageHashes.add(await getImageHash(owner, receiptId));
  }
  return imageHashes.size;
}

function previewImage(owner, details) {
  const input = { name: 'Corner Cobbler', language: 'en', ...details };
  return owner.callEndpoint(previewReceiptImageEndpoint, input);
}

test('renders a PNG that is 1020 pixels wide', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);

  const image = await getReceiptImage(owner, receipt.id);

  expect(await sharp(image).metadata()).toMatchObject({ format: 'png', width: 1_020 });
});

test('draws a photo once it is uploaded', async () => {
  const owner = await createOwner(server);
  const photoKey = await declarePhoto(owner);
  const bluePhoto = sharp({ create: { width: 64, height: 64, channels: 3, background: 'blue' } });

  await uploadPhoto(owner, photoKey, await bluePhoto.jpeg().toBuffer());

  const image = sharp(await getReceiptImage(owner, photoKey.receiptId));
  const pixels = await image.ensureAlpha().raw().toBuffer();
  expect(pixels.includes(Buffer.from([0, 0, 254, 255]))).toBe(true);
});

// A missing glyph is drawn as the same box for every character, which would make the images equal.
test.each([
  ['佐藤花子', '子花藤佐'],
  ['김민서', '서민김'],
  ['王小梅', '梅小王'],
  ['陈晓东', '东晓陈'],
  ['دار', 'راد'],
])('an English receipt has glyphs for %s', async (name, reversedName) => {
  const owner = await createOwner(server);

  expect(await countDistinctImages(owner, [name, reversedName])).toBe(2);
});

test('joins Arabic letters', async () => {
  const owner = await createOwner(server, { language: 'ar' });
  const unjoinedName = [...'ليلى حداد'].join('\u200c');

  expect(await countDistinctImages(owner, ['ليلى حداد', unjoinedName])).toBe(2);
});

test.each([{ name: 'Deep cleaning' }, { listPrice: 9_900 }, { archived: true }])(
  'is unchanged after the service is updated with %j',
  async (changes) => {
    const owner = await createOwner(server);
    const receipt = await createReceipt(owner);
    const earlierHash = await getImageHash(owner, receipt.id);

    await owner.callEndpoint(updateServiceEndpoint, {
      serviceId: owner.services[0].id,
      ...changes,
    });

    expect(await getImageHash(owner, receipt.id)).toBe(earlierHash);
  },
);

test("does not print the customer's notes", async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const receipt = await createReceipt(owner);
  const earlierHash = await getImageHash(owner, receipt.id);

  await updateCustomer(owner, receipt.customer, { version: 1, notes: 'Pays late' });

  expect(await getImageHash(owner, receipt.id)).toBe(earlierHash);
});

test('scales a receipt with 50 items down to 4 megapixels', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const items = Array.from({ length: 50 }, () => buildItemInput(owner));
  const receipt = await createReceipt(owner, { items });

  const { width, height } = await sharp(await getReceiptImage(owner, receipt.id)).metadata();

  expect((width * height) / 1_000_000).toBeCloseTo(4, 0);
});

test('the preview grows by an unsaved footer', async () => {
  const owner = await createOwner(server);
  const previewWithoutFooter = await previewImage(owner, { receiptFooter: '' });

  const preview = await previewImage(owner, { receiptFooter: 'Thank you' });

  expect(preview.height).toBeGreaterThan(previewWithoutFooter.height);
});

test('the preview formats a typed phone as the receipt will', async () => {
  const owner = await createOwner(server);
  const expectedPreview = await previewImage(owner, { phone: '+35315550123' });

  const preview = await previewImage(owner, { phone: '01-5550123' });

  expect(hash('sha256', preview.dataUrl)).toBe(hash('sha256', expectedPreview.dataUrl));
});
