import { useStore } from 'zustand';
import { usePhotoQueue } from './photo-queue-context';
import type { PendingPhoto } from './queue/pending-photo-list';

/** Counts the photos of saved receipts and drafts whose only copy is on this device. */
export function usePendingPhotoCount(): number {
  return usePhotoCount((photo) => photo.receiptId !== null);
}

/** Counts the receipt's photos that this device is still trying to upload. */
export function useUploadingPhotoCount(receiptId: string): number {
  return usePhotoCount((photo) => photo.receiptId === receiptId && photo.status !== 'failed');
}

function usePhotoCount(isMatch: (photo: PendingPhoto) => boolean): number {
  return useStore(usePhotoQueue().store, (state) => state.pendingPhotos.filter(isMatch).length);
}
