import { createPendingPhotoList, matchIds, type PendingPhoto } from './pending-photo-list';
import { persistPendingPhotos, restorePendingPhotos } from './pending-photo-storage';
import type { PhotoQueueOptions } from './photo-queue-options';
import { retryFailedUploads, startUploadWorker } from './start-upload-worker';

/** A receipt or a draft, as the server returned it. */
interface SavedReceipt {
  id: string;
  items: { photos: { id: string }[] }[];
}

export type PhotoQueue = ReturnType<typeof createPhotoQueue>;

/** Owns each photo from the picker until it is uploaded or discarded. No method waits for I/O. */
export function createPhotoQueue(options: PhotoQueueOptions) {
  const { dependencies } = options;
  const { photoStore, generateId, getCurrentTime } = dependencies;
  const photoList = createPendingPhotoList(photoStore);

  /** Resumes the previous launch's photos, and runs until `signal` aborts. */
  async function startUploads(signal: AbortSignal): Promise<void> {
    const restoredPhotos = await restorePendingPhotos(dependencies);
    if (signal.aborted) {
      return;
    }
    persistPendingPhotos(dependencies, photoList, signal);
    photoList.appendPhotos(restoredPhotos);
    startUploadWorker(options, photoList, signal);
    signal.addEventListener('abort', () => photoList.store.setState({ pendingPhotos: [] }));
  }

  /** Returns the ids of the new photos. `onUnreadable` later receives each that fails to decode. */
  function addPhotos(uris: string[], onUnreadable?: (photoId: string) => void): string[] {
    const photos = uris.map<PendingPhoto>((uri) => ({
      id: generateId(),
      uri,
      createdAt: getCurrentTime().getTime(),
      receiptId: null,
      declaration: null,
      status: 'encoding',
      progress: 0,
      failureCount: 0,
    }));
    photoList.appendPhotos(photos);
    for (const photo of photos) {
      encodePhoto(photo).catch(() => {
        deletePhoto(photo.id);
        onUnreadable?.(photo.id);
        options.onEncodingFailed();
      });
    }
    return photos.map((photo) => photo.id);
  }

  async function encodePhoto(photo: PendingPhoto): Promise<void> {
    const uri = await photoStore.importPhoto(photo.id, photo.uri);
    const isStillPending = photoList.getPhotos().some(matchIds(photo.id));
    if (isStillPending) {
      photoList.updatePhotos(matchIds(photo.id), { uri, status: 'queued' });
    } else {
      await photoStore.deletePhoto(photo.id);
    }
  }

  /** Uploads those of `photoIds` that are on this device. The server has declared them all. */
  function markDeclared(receiptId: string, photoIds: string[]): void {
    photoList.updatePhotos(matchIds(...photoIds), { receiptId, declaration: null });
  }

  /** Uploads the photos that a saved `receipt` declares, and deletes those it no longer declares. */
  function attachPhotos(receipt: SavedReceipt): void {
    const photoIds = receipt.items.flatMap((item) => item.photos.map((photo) => photo.id));
    photoList.deletePhotos(
      ({ id, receiptId, declaration }) =>
        receiptId === receipt.id && declaration === null && !photoIds.includes(id),
    );
    markDeclared(receipt.id, photoIds);
  }

  /** Declares `photoIds` on an item of a saved receipt, then uploads them. */
  function appendItemPhotos(receiptId: string, itemId: string, photoIds: string[]): void {
    const declaration = { eventId: generateId(), itemId };
    photoList.updatePhotos(matchIds(...photoIds), { receiptId, declaration });
  }

  /** Deletes those of `photoIds` that no saved receipt or draft has. */
  function discardPhotos(photoIds: string[]): void {
    photoList.deletePhotos(({ id, receiptId }) => receiptId === null && photoIds.includes(id));
  }

  function discardReceiptPhotos(receiptId: string): void {
    photoList.deletePhotos((photo) => photo.receiptId === receiptId);
  }

  function deletePhoto(photoId: string): void {
    photoList.deletePhotos(matchIds(photoId));
  }

  return {
    store: photoList.store,
    startUploads,
    addPhotos,
    markDeclared,
    attachPhotos,
    appendItemPhotos,
    discardPhotos,
    discardReceiptPhotos,
    deletePhoto,
    retryFailedUploads: () => retryFailedUploads(photoList),
  };
}
