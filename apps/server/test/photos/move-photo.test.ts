import { expect, test } from 'vitest';
import { declarePhoto, uploadPhoto } from '../support/photos.ts';
import { buildItemInput, editReceipt, getReceipt } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

test('rejects an edit that declares an uploaded photo on another item', async () => {
  const owner = await createOwner(server);
  const photoKey = await declarePhoto(owner);
  await uploadPhoto(owner, photoKey);
  const receipt = await getReceipt(owner, photoKey.receiptId);

  const request = editReceipt(owner, receipt, {
    items: [buildItemInput(owner, { photoIds: [photoKey.photoId] })],
  });

  await expect(request).rejects.toMatchObject({ code: 'idConflict' });
});
