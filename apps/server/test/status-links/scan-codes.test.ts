import { getScannedReceiptEndpoint } from '@shoe-repair/contract/status-links';
import { parseStatusToken } from '@shoe-repair/domain/status-link';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { decodeQrCodes } from '../support/decode-qr-codes.ts';
import { createReceipt, handOverReceipt } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { getReceiptImage, getStatusUrl, getTagImage } from '../support/sharing.ts';
import { createOwner, signIn } from '../support/users.ts';

const server = await setUpTestServer();

async function scanImage(member, image) {
  const [url] = await decodeQrCodes(image);
  return member.callEndpoint(getScannedReceiptEndpoint, { token: parseStatusToken(url) });
}

describe.each([
  ['receipt image', (owner, receipt) => getReceiptImage(owner, receipt.id)],
  ['tag', (owner, receipt) => getTagImage(owner, receipt.id, receipt.items[0].id)],
])('the QR code on a %s', (_title, getImage) => {
  test('decodes to the link in the message', async () => {
    const owner = await createOwner(server);
    const receipt = await createReceipt(owner);

    const urls = await decodeQrCodes(await getImage(owner, receipt));

    expect(urls).toEqual([await getStatusUrl(owner, receipt.id)]);
  });

  test('finds the receipt after the public page has expired', async () => {
    const owner = await createOwner(server);
    const receipt = await createReceipt(owner, { total: 0 });
    const image = await getImage(owner, receipt);
    await handOverReceipt(owner, receipt.id);
    server.clock.setTime('2028-01-09T10:00:00Z');

    const scannedReceipt = await scanImage(await signIn(server, owner.email), image);

    expect(scannedReceipt.id).toBe(receipt.id);
  });

  test('finds nothing for another business', async () => {
    const owner = await createOwner(server);
    const image = await getImage(owner, await createReceipt(owner));

    await expect(scanImage(await createOwner(server), image)).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

test('a receipt image scans after a messaging app has halved and compressed it', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);
  const image = sharp(await getReceiptImage(owner, receipt.id));

  const compressedImage = await image.resize(510).jpeg({ quality: 50 }).toBuffer();

  expect(await scanImage(owner, compressedImage)).toMatchObject({ id: receipt.id });
});

test('a tag scans at the 384 dots of a 58 mm printer', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);
  const image = sharp(await getTagImage(owner, receipt.id, receipt.items[0].id));

  const printedImage = await image.resize(384).threshold().toBuffer();

  expect(await scanImage(owner, printedImage)).toMatchObject({ id: receipt.id });
});
