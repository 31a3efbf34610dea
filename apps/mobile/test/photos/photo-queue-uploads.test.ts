import { declarePhotosEndpoint } from '@shoe-repair/contract/photos';
import { UNREADABLE_PHOTO_URI } from '../support/fake-photo-store';
import { buildReceiptWithPhotos, ITEM_ID, RECEIPT_ID, startTestQueue } from './start-test-queue';

test('uploads nothing before the receipt is saved', async () => {
  const { queue, getAttemptedUris } = await startTestQueue();

  queue.addPhotos(['a.jpg']);
  await jest.runAllTimersAsync();

  expect(getAttemptedUris()).toEqual([]);
});

test('uploads a photo to its receipt with the session token', async () => {
  const { photoStore, savePhotos } = await startTestQueue();

  const [photoId] = await savePhotos('a.jpg');

  expect(photoStore.uploadRequests).toEqual([
    {
      sourceUri: 'a.jpg',
      method: 'PUT',
      url: `https://api.example.com/v1/receipts/${RECEIPT_ID}/photos/${photoId}`,
      headers: { Authorization: 'Bearer token', 'Content-Type': 'image/jpeg' },
    },
  ]);
});

test('uploads one photo at a time', async () => {
  const { photoStore, savePhotos, getStatuses } = await startTestQueue();
  photoStore.suspendUploads('a.jpg');

  await savePhotos('a.jpg', 'b.jpg');

  expect(getStatuses()).toEqual(['uploading', 'queued']);
});

test('does not restart an upload when its draft is saved again', async () => {
  const { queue, photoStore, savePhotos, getAttemptedUris } = await startTestQueue();
  photoStore.suspendUploads('a.jpg');
  const photoIds = await savePhotos('a.jpg');

  queue.attachPhotos(buildReceiptWithPhotos(photoIds));
  await jest.runAllTimersAsync();

  expect(getAttemptedUris()).toEqual(['a.jpg']);
});

test('retries a failing photo three times without delaying the next photo', async () => {
  const { photoStore, savePhotos, getAttemptedUris } = await startTestQueue();
  photoStore.abortUploads('b.jpg');

  await savePhotos('a.jpg', 'b.jpg', 'c.jpg');

  expect(getAttemptedUris()).toEqual(['a.jpg', 'b.jpg', 'c.jpg', 'b.jpg', 'b.jpg', 'b.jpg']);
});

test.each([
  ['an API error', 400, '{"code":"invalidPhoto","message":"","details":{}}'],
  ["a proxy's 404 page", 404, '<h1>Not Found</h1>'],
  ["a captive portal's 200 page", 200, '<h1>Sign in to Wi-Fi</h1>'],
])('flags the photo and keeps its file after %s', async (_cause, status, body) => {
  const { photoStore, savePhotos, getStatuses } = await startTestQueue();
  photoStore.respondToUploads('a.jpg', { status, body });

  await savePhotos('a.jpg');

  expect(getStatuses()).toEqual(['failed']);
  expect(photoStore.getStoredSourceUris()).toEqual(['a.jpg']);
});

test('makes no attempt while offline', async () => {
  const { networkStatus, savePhotos, getAttemptedUris } = await startTestQueue();
  networkStatus.setOnline(false);

  await savePhotos('a.jpg');

  expect(getAttemptedUris()).toEqual([]);
});

test('resumes on reconnection', async () => {
  const { networkStatus, savePhotos, getAttemptedUris } = await startTestQueue();
  networkStatus.setOnline(false);
  await savePhotos('a.jpg', 'b.jpg');

  networkStatus.setOnline(true);
  await jest.runAllTimersAsync();

  expect(getAttemptedUris()).toEqual(['a.jpg', 'b.jpg']);
});

test('uploads a flagged photo on reconnection', async () => {
  const { networkStatus, photoStore, savePhotos, onUploaded } = await startTestQueue();
  photoStore.abortUploads('a.jpg');
  await savePhotos('a.jpg');
  networkStatus.setOnline(false);
  photoStore.restoreUploads();

  networkStatus.setOnline(true);
  await jest.runAllTimersAsync();

  expect(onUploaded.mock.calls).toEqual([[RECEIPT_ID]]);
});

test('resumes an interrupted upload after a restart', async () => {
  const { photoStore, savePhotos, restartQueue, getAttemptedUris } = await startTestQueue();
  photoStore.suspendUploads('b.jpg');
  await savePhotos('a.jpg', 'b.jpg', 'c.jpg');
  photoStore.restoreUploads();

  await restartQueue();
  await jest.runAllTimersAsync();

  expect(getAttemptedUris()).toEqual(['a.jpg', 'b.jpg', 'b.jpg', 'c.jpg']);
});

describe('adding photos to a saved receipt', () => {
  test('declares them in one request, then uploads them', async () => {
    const { queue, api, getAttemptedUris } = await startTestQueue();
    api.respond(declarePhotosEndpoint, (input) => buildReceiptWithPhotos(input.photoIds));
    const photoIds = queue.addPhotos(['a.jpg', 'b.jpg']);

    queue.appendItemPhotos(RECEIPT_ID, ITEM_ID, photoIds);
    await jest.runAllTimersAsync();

    expect(api.getRequests(declarePhotosEndpoint)).toMatchObject([{ itemId: ITEM_ID, photoIds }]);
    expect(getAttemptedUris()).toEqual(['a.jpg', 'b.jpg']);
  });

  test('does not declare an unreadable photo', async () => {
    const { queue, api } = await startTestQueue();
    api.respond(declarePhotosEndpoint, (input) => buildReceiptWithPhotos(input.photoIds));
    const [readableId, unreadableId] = queue.addPhotos(['a.jpg', UNREADABLE_PHOTO_URI]);

    queue.appendItemPhotos(RECEIPT_ID, ITEM_ID, [readableId, unreadableId]);
    await jest.runAllTimersAsync();

    expect(api.getRequests(declarePhotosEndpoint)).toMatchObject([{ photoIds: [readableId] }]);
  });

  test('repeats a failed declaration with the same event id', async () => {
    const { queue, api } = await startTestQueue();
    api.reject(declarePhotosEndpoint, 'networkUnavailable');

    queue.appendItemPhotos(RECEIPT_ID, ITEM_ID, queue.addPhotos(['a.jpg']));
    await jest.runAllTimersAsync();

    const [firstRequest, ...retries] = api.getRequests(declarePhotosEndpoint);
    expect(retries).toEqual([firstRequest, firstRequest, firstRequest]);
  });

  test('declares a photo that was added offline before a restart', async () => {
    const { queue, networkStatus, restartQueue } = await startTestQueue();
    networkStatus.setOnline(false);
    const photoIds = queue.addPhotos(['a.jpg']);
    queue.appendItemPhotos(RECEIPT_ID, ITEM_ID, photoIds);
    await jest.runAllTimersAsync();

    const { api } = await restartQueue();
    networkStatus.setOnline(true);

    expect(api.getRequests(declarePhotosEndpoint)).toMatchObject([{ photoIds }]);
  });
});
