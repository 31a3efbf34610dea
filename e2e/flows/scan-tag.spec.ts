import { expect } from '@playwright/test';
import { decodeQrCodes } from '../../apps/server/test/support/decode-qr-codes.ts';
import { createReceipt } from '../../apps/server/test/support/receipts.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { test } from '../support/test.ts';

test('a tag printed from the share preview opens its receipt in one tap', async ({
  page,
  server,
  openApp,
  getTapCount,
}) => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);
  await openApp(owner, `/share?receiptIds=${receipt.id}`);
  await page.getByRole('button', { name: 'Print tags' }).click();
  const tagBytes = await page
    .getByRole('img', { name: 'Shared file' })
    .evaluate(async (image) => [...(await (await fetch(image.src)).bytes())]);
  const [codeText] = await decodeQrCodes(Uint8Array.from(tagBytes));
  await openApp(owner, '/');

  await page.getByRole('button', { name: 'Scan a code' }).click();
  await page.getByLabel('Text of the QR code').fill(codeText);

  await expect(page).toHaveURL(`/receipts/${receipt.id}`);
  expect(await getTapCount()).toBe(1);
});
