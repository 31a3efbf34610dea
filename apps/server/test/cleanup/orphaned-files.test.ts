import { randomUUID } from 'node:crypto';
import { removePhotoEndpoint } from '@shoe-repair/contract/photos';
import { beforeEach, expect, test, vi } from 'vitest';
import { getPhotoPath } from '../../src/features/photos/photo-path.ts';
import { listBusinessFiles, runCleanupAt } from '../support/cleanup.ts';
import { declarePhoto, uploadPhoto } from '../support/photos.ts';
import { editReceipt, getReceipt } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();
const { photoStorage } = server.dependencies;

beforeEach(() => server.database.deleteFrom('jobRuns').execute());

async function arrangePhoto() {
  const owner = await createOwner(server);
  const photoKey = await declarePhoto(owner);
  await uploadPhoto(owner, photoKey);
  return { owner, photoKey };
}

test('keeps the files of a stored photo', async () => {
  const { owner } = await arrangePhoto();

  await runCleanupAt(server, '2027-02-01T10:00Z');
  await runCleanupAt(server, '2027-02-02T10:00Z');

  expect(await listBusinessFiles(owner)).toHaveLength(2);
});

test.each([
  ['2027-02-02T09:59Z', 2],
  ['2027-02-02T10:00Z', 0],
])('a photo found orphaned at 2027-02-01T10:00Z has, at %s, %i files', async (time, fileCount) => {
  const { owner, photoKey } = await arrangePhoto();
  await owner.callEndpoint(removePhotoEndpoint, photoKey);
  await runCleanupAt(server, '2027-02-01T10:00Z');

  await runCleanupAt(server, time);

  expect(await listBusinessFiles(owner)).toHaveLength(fileCount);
});

test('keeps an orphaned file that is referenced again', async () => {
  const { owner, photoKey } = await arrangePhoto();
  const receipt = await getReceipt(owner, photoKey.receiptId);
  const { version } = await owner.callEndpoint(removePhotoEndpoint, photoKey);
  await runCleanupAt(server, '2027-02-01T10:00Z');
  await editReceipt(owner, receipt, { version });

  await runCleanupAt(server, '2027-02-02T10:00Z');

  expect(await listBusinessFiles(owner)).toHaveLength(2);
});

test('deletes the temporary file of an interrupted write', async () => {
  const { owner, photoKey } = await arrangePhoto();
  const photoPaths = await listBusinessFiles(owner);
  const temporaryPath = `${getPhotoPath(owner.business.id, photoKey, 'full')}.1.tmp`;
  await photoStorage.writeFile(temporaryPath, Buffer.from('partial'));

  await runCleanupAt(server, '2027-02-01T10:00Z');
  await runCleanupAt(server, '2027-02-02T10:00Z');

  expect(await listBusinessFiles(owner)).toEqual(photoPaths);
});

test('keeps the files of a business that is not in the database', async () => {
  const business = { id: randomUUID() };
  const photoKey = { receiptId: randomUUID(), photoId: randomUUID() };
  await photoStorage.writeFile(getPhotoPath(business.id, photoKey, 'full'), Buffer.from('photo'));

  await runCleanupAt(server, '2027-02-01T10:00Z');
  await runCleanupAt(server, '2027-02-02T10:00Z');

  expect(await listBusinessFiles({ server, business })).toHaveLength(1);
});

test('only one of two concurrent runs scans the storage', async () => {
  const overrides = { photoStorage: { ...photoStorage, listFiles: vi.fn(photoStorage.listFiles) } };

  await Promise.all([1, 2].map(() => runCleanupAt(server, '2027-02-01T10:00Z', overrides)));

  expect(overrides.photoStorage.listFiles).toHaveBeenCalledOnce();
});
