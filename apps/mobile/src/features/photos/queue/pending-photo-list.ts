import { createStore } from 'zustand';
import type { PhotoStore } from '../../../adapters/photo-store';

/** A photo whose only copy is on this device. */
export interface PendingPhoto {
  id: string;
  uri: string;
  /** Milliseconds since the epoch. */
  createdAt: number;
  /** `null` while the photo belongs to an unsaved form. */
  receiptId: string | null;
  /** Set until the server has declared a photo that was added to a saved receipt. */
  declaration: { eventId: string; itemId: string } | null;
  status: 'encoding' | 'queued' | 'uploading' | 'retryScheduled' | 'failed';
  /** From 0 to 1. */
  progress: number;
  failureCount: number;
}

export interface PendingPhotoState {
  pendingPhotos: PendingPhoto[];
  /** Uploaded since launch. A cached receipt or draft may still list these as not uploaded. */
  uploadedPhotoIds: string[];
}

type PhotoPredicate = (photo: PendingPhoto) => boolean;

export const QUEUED_STATE = { status: 'queued', progress: 0, failureCount: 0 } as const;

export type PendingPhotoList = ReturnType<typeof createPendingPhotoList>;

export function createPendingPhotoList(photoStore: PhotoStore) {
  const store = createStore<PendingPhotoState>(() => ({ pendingPhotos: [], uploadedPhotoIds: [] }));

  function getPhotos(): PendingPhoto[] {
    return store.getState().pendingPhotos;
  }

  function appendPhotos(photos: PendingPhoto[]): void {
    store.setState({ pendingPhotos: [...getPhotos(), ...photos] });
  }

  function updatePhotos(isMatch: PhotoPredicate, changes: Partial<PendingPhoto>): void {
    store.setState({
      pendingPhotos: getPhotos().map((photo) =>
        isMatch(photo) ? { ...photo, ...changes } : photo,
      ),
    });
  }

  /** Also deletes the files. */
  function deletePhotos(isMatch: PhotoPredicate): void {
    const deletedPhotos = getPhotos().filter(isMatch);
    store.setState({ pendingPhotos: getPhotos().filter((photo) => !isMatch(photo)) });
    deletedPhotos.forEach((photo) => void photoStore.deletePhoto(photo.id));
  }

  function markUploaded(photoId: string): void {
    store.setState((state) => ({ uploadedPhotoIds: [...state.uploadedPhotoIds, photoId] }));
    deletePhotos(matchIds(photoId));
  }

  return { store, getPhotos, appendPhotos, updatePhotos, deletePhotos, markUploaded };
}

export function matchIds(...photoIds: string[]): PhotoPredicate {
  return (photo) => photoIds.includes(photo.id);
}
