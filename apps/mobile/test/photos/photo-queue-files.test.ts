import { buildReceiptWithPhotos, RECEIPT_ID, startTestQueue } from './start-test-queue';

test('deletes the file of an uploaded photo', async () => {
  const { photoStore, savePhotos } = await startTestQueue();
  photoStore.suspendUploads('b.jpg');

  await savePhotos('a.jpg', 'b.jpg');

  expect(photoStore.getStoredSourceUris()).toEqual(['b.jpg']);
});

test('deletes a photo that another member removed, without retrying', async () => {
  const { photoStore, savePhotos, getAttemptedUris } = await startTestQueue();
  photoStore.rejectUploads('a.jpg', 'notFound');

  await savePhotos('a.jpg');

  expect(getAttemptedUris()).toEqual(['a.jpg']);
  expect(photoStore.getStoredSourceUris()).toEqual([]);
});

test('discards only the photos that no saved receipt has', async () => {
  const { queue, photoStore, networkStatus, savePhotos } = await startTestQueue();
  networkStatus.setOnline(false);
  const unsavedIds = queue.addPhotos(['unsaved.jpg']);
  const savedIds = await savePhotos('saved.jpg');

  queue.discardPhotos([...savedIds, ...unsavedIds]);

  expect(photoStore.getStoredSourceUris()).toEqual(['saved.jpg']);
});

test('deletes a photo that is discarded while it is being encoded', async () => {
  const { queue, photoStore } = await startTestQueue();
  const { importPhoto } = photoStore;
  photoStore.importPhoto = (...input) => Promise.resolve().then(() => importPhoto(...input));

  queue.discardPhotos(queue.addPhotos(['a.jpg']));
  await jest.runAllTimersAsync();

  expect(photoStore.getStoredSourceUris()).toEqual([]);
});

test('deletes a photo whose encoding finishes after sign-out', async () => {
  const { queue, photoStore, stopQueue } = await startTestQueue();
  queue.addPhotos(['a.jpg']);

  stopQueue();
  await jest.runAllTimersAsync();

  expect(photoStore.getStoredSourceUris()).toEqual([]);
});

test('deletes a pending photo that an edit removed', async () => {
  const { queue, photoStore, networkStatus, savePhotos } = await startTestQueue();
  networkStatus.setOnline(false);
  const [keptId] = await savePhotos('kept.jpg', 'removed.jpg');

  queue.attachPhotos(buildReceiptWithPhotos([keptId]));

  expect(photoStore.getStoredSourceUris()).toEqual(['kept.jpg']);
});

test('deletes the pending photos of a discarded draft', async () => {
  const { queue, photoStore, networkStatus, savePhotos } = await startTestQueue();
  networkStatus.setOnline(false);
  queue.addPhotos(['other-form.jpg']);
  await savePhotos('draft.jpg');

  queue.discardReceiptPhotos(RECEIPT_ID);

  expect(photoStore.getStoredSourceUris()).toEqual(['other-form.jpg']);
});

test('deletes a file without a record on restart', async () => {
  const { photoStore, restartQueue } = await startTestQueue();
  await photoStore.importPhoto('orphan', 'orphan.jpg');

  await restartQueue();

  expect(photoStore.getStoredSourceUris()).toEqual([]);
});

test.each([
  { dayCount: 29, currentTime: '2027-02-07T15:00Z', expectedUris: ['saved.jpg', 'unsaved.jpg'] },
  { dayCount: 31, currentTime: '2027-02-09T15:00Z', expectedUris: ['saved.jpg'] },
])(
  'keeps $expectedUris on a restart after $dayCount days',
  async ({ currentTime, expectedUris }) => {
    const { queue, photoStore, networkStatus, savePhotos, restartQueue } = await startTestQueue();
    networkStatus.setOnline(false);
    queue.addPhotos(['unsaved.jpg']);
    await savePhotos('saved.jpg');

    await restartQueue({ getCurrentTime: () => new Date(currentTime) });

    expect(photoStore.getStoredSourceUris()).toEqual(expectedUris);
  },
);
