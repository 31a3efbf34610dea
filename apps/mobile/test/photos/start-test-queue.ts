import { createApiClient } from '@shoe-repair/contract/api-client';
import { createPhotoQueue } from '../../src/features/photos/queue/create-photo-queue';
import { buildItem, buildPhoto, buildReceipt } from '../support/builders/build-receipt';
import { createFakeDependencies } from '../support/create-fake-dependencies';
import { createFakeApi } from '../support/fake-api';

export const RECEIPT_ID = '11111111-1111-4111-8111-111111111111';
export const ITEM_ID = '22222222-2222-4222-8222-222222222222';

export function buildReceiptWithPhotos(photoIds) {
  const photos = photoIds.map((id) => buildPhoto({ id, isUploaded: false }));
  return buildReceipt({ id: RECEIPT_ID, items: [buildItem({ id: ITEM_ID, photos })] });
}

/** Starts a photo queue on fake timers. */
export async function startTestQueue(dependencies = createFakeDependencies()) {
  jest.useFakeTimers();
  const api = createFakeApi();
  const listeners = {
    onDeclared: jest.fn(),
    onUploaded: jest.fn(),
    onUploadFailed: jest.fn(),
    onEncodingFailed: jest.fn(),
  };
  const queue = createPhotoQueue({
    dependencies,
    api: createApiClient({
      baseUrl: dependencies.apiBaseUrl,
      fetch: api.fetch,
      getToken: () => 'token',
    }),
    ...listeners,
  });
  const abortController = new AbortController();
  await queue.startUploads(abortController.signal);

  return {
    ...dependencies,
    ...listeners,
    api,
    queue,
    stopQueue: () => abortController.abort(),
    restartQueue(dependencyOverrides = {}) {
      abortController.abort();
      return startTestQueue({ ...dependencies, ...dependencyOverrides });
    },
    /** Adds the photos, attaches them to a receipt, and waits until the queue is idle. */
    async savePhotos(...uris) {
      const photoIds = queue.addPhotos(uris);
      queue.attachPhotos(buildReceiptWithPhotos(photoIds));
      await jest.runAllTimersAsync();
      return photoIds;
    },
    getAttemptedUris: () =>
      dependencies.photoStore.uploadRequests.map(({ sourceUri }) => sourceUri),
    getStatuses: () => queue.store.getState().pendingPhotos.map(({ status }) => status),
  };
}
