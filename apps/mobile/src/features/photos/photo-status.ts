import type { PhotoAnnotation } from '@shoe-repair/domain/photo-annotation';
import { useStore } from 'zustand';
import { usePhotoQueue } from './photo-queue-context';
import type { PendingPhotoState } from './queue/pending-photo-list';

export interface PhotoReference {
  id: string;
  receiptId: string;
  /** As last read from the server. */
  isUploaded: boolean;
}

export interface AnnotatedPhoto extends PhotoReference {
  annotations: PhotoAnnotation[];
}

/** `missing`: the server has no bytes and neither has this device, so another device took it. */
export type PhotoStatus = 'unsaved' | 'uploading' | 'failed' | 'uploaded' | 'missing';

export function usePhotoStatus(photo: PhotoReference): PhotoStatus {
  return useStore(usePhotoQueue().store, (state) => getPhotoStatus(state, photo));
}

export function usePhotoStatusCount(photos: PhotoReference[], status: PhotoStatus): number {
  return useStore(
    usePhotoQueue().store,
    (state) => photos.filter((photo) => getPhotoStatus(state, photo) === status).length,
  );
}

/** Whether the photo was added to a saved receipt and the server has no row for it yet. */
export function useIsPhotoUndeclared(photoId: string): boolean {
  return useStore(usePhotoQueue().store, (state) =>
    Boolean(findPendingPhoto(state, photoId)?.declaration),
  );
}

function getPhotoStatus(state: PendingPhotoState, photo: PhotoReference): PhotoStatus {
  if (photo.isUploaded || state.uploadedPhotoIds.includes(photo.id)) {
    return 'uploaded';
  }
  const pendingPhoto = findPendingPhoto(state, photo.id);
  if (!pendingPhoto) {
    return 'missing';
  }
  if (pendingPhoto.receiptId === null) {
    return 'unsaved';
  }
  return pendingPhoto.status === 'failed' ? 'failed' : 'uploading';
}

export function findPendingPhoto(state: PendingPhotoState, photoId: string) {
  return state.pendingPhotos.find(({ id }) => id === photoId);
}
