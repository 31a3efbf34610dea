import { hasErrorCode } from '@shoe-repair/contract/api-error';
import {
  matchIds,
  QUEUED_STATE,
  type PendingPhoto,
  type PendingPhotoList,
} from './pending-photo-list';
import type { PhotoQueueOptions } from './photo-queue-options';
import { uploadPendingPhoto, type AttachedPhoto } from './upload-pending-photo';

const RETRY_DELAYS_MILLISECONDS = [1_000, 3_000, 6_000];

/** Uploads attached photos one at a time while online, until `signal` aborts. */
export function startUploadWorker(
  options: PhotoQueueOptions,
  photoList: PendingPhotoList,
  signal: AbortSignal,
): void {
  let isOnline = false;

  function startNextUpload(): void {
    const photos = photoList.getPhotos();
    // Waiting for the encoder keeps an unreadable photo out of its batch's declaration.
    const isBusy = photos.some(({ status }) => status === 'uploading' || status === 'encoding');
    const photo = photos.find(isUploadable);
    if (isOnline && !isBusy && photo) {
      photoList.updatePhotos(matchIds(photo.id), { status: 'uploading' });
      uploadPendingPhoto(options, photoList, photo).then(
        () => !signal.aborted && handleSuccess(photo),
        (error: unknown) => !signal.aborted && handleFailure(photo, error),
      );
    }
  }

  function handleSuccess(photo: AttachedPhoto): void {
    photoList.markUploaded(photo.id);
    options.onUploaded(photo.receiptId);
  }

  function handleFailure(photo: AttachedPhoto, error: unknown): void {
    const isSamePhoto = matchIds(photo.id);
    const retryDelay = RETRY_DELAYS_MILLISECONDS[photo.failureCount];
    if (hasErrorCode(error, 'notFound')) {
      // A member removed the photo, its item or its draft.
      photoList.deletePhotos(isSamePhoto);
    } else if (!isOnline) {
      photoList.updatePhotos(isSamePhoto, QUEUED_STATE);
    } else if (retryDelay === undefined) {
      photoList.updatePhotos(isSamePhoto, { status: 'failed' });
      options.onUploadFailed(error);
    } else {
      const failureCount = photo.failureCount + 1;
      photoList.updatePhotos(isSamePhoto, { status: 'retryScheduled', progress: 0, failureCount });
      setTimeout(() => photoList.updatePhotos(isSamePhoto, { status: 'queued' }), retryDelay);
    }
  }

  function handleNetworkStatus(isNowOnline: boolean): void {
    const isReconnected = isNowOnline && !isOnline;
    isOnline = isNowOnline;
    if (isReconnected) {
      retryFailedUploads(photoList);
      startNextUpload();
    }
  }

  const { networkStatus } = options.dependencies;
  signal.addEventListener('abort', photoList.store.subscribe(startNextUpload));
  signal.addEventListener('abort', networkStatus.subscribe(handleNetworkStatus));
}

export function retryFailedUploads(photoList: PendingPhotoList): void {
  photoList.updatePhotos((photo) => photo.status === 'failed', QUEUED_STATE);
}

function isUploadable(photo: PendingPhoto): photo is AttachedPhoto {
  return photo.status === 'queued' && photo.receiptId !== null;
}
