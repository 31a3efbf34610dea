import type { EndpointInput } from '@shoe-repair/contract/endpoint';
import { removePhotoEndpoint } from '@shoe-repair/contract/photos';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { storeReceipt } from '../receipts/receipt-cache';
import { usePhotoQueue } from './photo-queue-context';

export function useRemovePhotoMutation() {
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
