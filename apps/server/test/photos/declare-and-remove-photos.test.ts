import { randomUUID } from 'node:crypto';
import {
  declarePhotosEndpoint,
  getPhotoEndpoint,
  removePhotoEndpoint,
} from '@shoe-repair/contract/photos';
import { expect, test } from 'vitest';
import { declarePhoto, uploadPhoto } from '../support/photos.ts';
import { createReceipt, editReceipt } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createEmployee, createOwner } from '../support/users.ts';

const server = await setUpTestServer();

function appendPhoto(member, receipt, photoId = randomUUID()) {
  return member.callEndpoint(declarePhotosEndpoint, {
    receiptId: receipt.id,
    eventId: randomUUID(),
    itemId: receipt.items[0].id,
    photoIds: [photoId],
  });
}

test('any member appends a photo after the existing ones', async () => {
  const owner = await createOwner(server);
  const [firstId, secondId] = [randomUUID(), randomUUID()];
  const receipt = await createReceipt(owner, { photoIds: [firstId] });

  const { items } = await appendPhoto(await createEmployee(owner), receipt, secondId);

  expect(items[0].photos.map((photo) => photo.id)).toEqual([firstId, secondId]);
});

test('the limit of 8 counts pending photos', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner, {
    photoIds: Array.from({ length: 8 }, () => randomUUID()),
  });

  await expect(appendPhoto(owner, receipt)).rejects.toMatchObject({ code: 'photoLimitExceeded' });
});

test('an edit that started before a photo was added is stale', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);
  await appendPhoto(owner, receipt);

  await expect(editReceipt(owner, receipt)).rejects.toMatchObject({ code: 'versionConflict' });
});

test('any member removes a photo that never arrived', async () => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner);

  const { items } = await employee.callEndpoint(removePhotoEndpoint, await declarePhoto(owner));

  expect(items[0].photos).toEqual([]);
});

test('removing an uploaded photo needs editReceipts', async () => {
  const employee = await createEmployee(await createOwner(server));
  const photoKey = await declarePhoto(employee);
  await uploadPhoto(employee, photoKey);

  await expect(employee.callEndpoint(removePhotoEndpoint, photoKey)).rejects.toMatchObject({
    code: 'permissionRequired',
  });
});

test('a removed photo is no longer served', async () => {
  const owner = await createOwner(server);
  const photoKey = await declarePhoto(owner);
  await uploadPhoto(owner, photoKey);

  await owner.callEndpoint(removePhotoEndpoint, photoKey);

  await expect(owner.callEndpoint(getPhotoEndpoint, photoKey)).rejects.toMatchObject({
    code: 'notFound',
  });
});
