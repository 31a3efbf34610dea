import { hasErrorCode } from '@shoe-repair/contract/api-error';
import type { EndpointInput } from '@shoe-repair/contract/endpoint';
import { annotatePhotoEndpoint, removePhotoEndpoint } from '@shoe-repair/contract/photos';
import { getReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { useRequestId } from '../../api/use-request-id';
import { storeReceipt } from '../receipts/receipt-cache';
import { usePhotoQueue } from './photo-queue-context';

export function useRemovePhoto() {
  const { callEndpoint } = useApi();
  const queryClient = useQueryClient();
  const photoQueue = usePhotoQueue();
  return useMutation({
    mutationFn: (input: EndpointInput<typeof removePhotoEndpoint>) =>
      callEndpoint(removePhotoEndpoint, input),
    onSuccess(receipt, { photoId }) {
      photoQueue.deletePhoto(photoId);
      storeReceipt(queryClient, receipt);
    },
  });
}

/** The result is `null` once saved, or the stored annotations if `baseAnnotations` were stale. */
export function useAnnotatePhoto() {
  const { callEndpoint } = useApi();
  const queryClient = useQueryClient();
  const { requestId: eventId, renewRequestId } = useRequestId();
  return useMutation({
    async mutationFn(input: Omit<EndpointInput<typeof annotatePhotoEndpoint>, 'eventId'>) {
      try {
        storeReceipt(queryClient, await callEndpoint(annotatePhotoEndpoint, { ...input, eventId }));
        return null;
      } catch (error) {
        // `idConflict` means that an earlier attempt was saved, but its response was lost.
        if (!hasErrorCode(error, 'versionConflict', 'idConflict')) {
          throw error;
        }
        const receipt = await callEndpoint(getReceiptEndpoint, { receiptId: input.receiptId });
        storeReceipt(queryClient, receipt);
        const photos = receipt.items.flatMap((item) => item.photos);
        return photos.find(({ id }) => id === input.photoId)?.annotations ?? [];
      }
    },
    onSuccess: renewRequestId,
  });
}
