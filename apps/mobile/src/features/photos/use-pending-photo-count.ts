import { useStore } from 'zustand';
import { usePhotoQueue } from './photo-queue-context';

/** Counts the photos of saved receipts and drafts whose only copy is on this device. */
export function usePendingPhotoCount(): number {
  return useStore(
    usePhotoQueue().store,
    ({ pendingPhotos }) => pendingPhotos.filter((photo) => photo.receiptId !== null).length,
  );
}
