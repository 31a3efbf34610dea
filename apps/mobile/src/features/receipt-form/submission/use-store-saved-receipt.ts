import type { Receipt } from '@shoe-repair/contract/receipt';
import { useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../../app-dependencies';
import { usePhotoQueue } from '../../photos/photo-queue-context';
import { storeReceipt } from '../../receipts/receipt-cache';

/** Returns a function that caches the receipt that a form saved and starts its photo uploads. */
export function useStoreSavedReceipt() {
  const { haptics } = useDependencies();
  const queryClient = useQueryClient();
  const photoQueue = usePhotoQueue();
  return (receipt: Receipt) => {
    storeReceipt(queryClient, receipt);
    photoQueue.attachPhotos(receipt);
    haptics.playConfirmation();
  };
}
