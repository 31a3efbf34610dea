import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { buildTagDocument } from '../../src/features/receipt-images/build-tag-document.ts';
import { readDocumentLines } from '../support/read-document-lines.ts';
import { buildItemInput, createReceipt } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { getTagImage } from '../support/sharing.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

async function readTagLines({ business }, receipt, itemIndex) {
  const printedReceipt = { ...receipt, number: 1042, statusUrl: 'https://example.com' };
  return readDocumentLines(
    await buildTagDocument(business, printedReceipt, receipt.items[itemIndex]),
  );
}

test("prints the item's number, the customer, the services and the pickup date", async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const items = [buildItemInput(owner), buildItemInput(owner, { description: '<b>A&B</b>' })];
  const receipt = await createReceipt(owner, { items });

  expect(await readTagLines(owner, receipt, 1)).toEqual([
    '1042-2',
    'Elif Demir',
    '<b>A&B</b>',
    'Steam cleaning',
    'Pickup Tue, 12 Jan',
  ]);
});

test('prints the receipt number alone for a single item', async () => {
  const owner = await createOwner(server);

  const [tagNumber] = await readTagLines(owner, await createReceipt(owner), 0);

  expect(tagNumber).toBe('1042');
});

test('has only black and white pixels', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);

  const image = await getTagImage(owner, receipt.id, receipt.items[0].id);

  expect(new Set(await sharp(image).raw().toBuffer())).toEqual(new Set([0, 255]));
});

test('rejects an item that the receipt does not have', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);

  await expect(getTagImage(owner, receipt.id, randomUUID())).rejects.toMatchObject({
    code: 'notFound',
  });
});
