import { useStore } from 'zustand';
import { usePhotoQueue } from './photo-queue-context';

/** Counts the photos that only this device has: of receipts, of drafts and of `formPhotoIds`. */
export function usePendingPhotoCount(formPhotoIds: string[]): number {
  return useStore(
    usePhotoQueue().store,
    ({ pendingPhotos }) =>
      pendingPhotos.filter(({ id, receiptId }) => receiptId !== null || formPhotoIds.includes(id))
        .length,
  );
}
