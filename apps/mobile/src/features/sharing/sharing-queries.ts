import {
  getCustomerMessageEndpoint,
  recordMessageOpenedEndpoint,
  type CustomerMessage,
  type MessageKind,
} from '@shoe-repair/contract/customer-messages';
import type { EndpointInput } from '@shoe-repair/contract/endpoint';
import { getReceiptImageEndpoint } from '@shoe-repair/contract/receipt-images';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { isTransientError } from '../../api/is-transient-error';
import { useApi } from '../../api/use-api';
import { useDependencies } from '../../app-dependencies';
import { CUSTOMERS_QUERY_KEY, storeReceipt } from '../receipts/receipt-cache';

const PENDING_PHOTO_POLL_INTERVAL_MILLISECONDS = 3_000;
const MAX_RECORD_RETRY_COUNT = 3;

export type ReceiptImagesQuery = ReturnType<typeof useReceiptImagesQuery>;

export function useCustomerMessageQuery(receiptIds: string, kind: MessageKind) {
  const { callEndpoint } = useApi();
  return useQuery({
    queryKey: [...CUSTOMERS_QUERY_KEY, 'message', { receiptIds, kind }],
    queryFn: () => callEndpoint(getCustomerMessageEndpoint, { receiptIds, kind }),
    // A cached message could state an outdated balance to the customer.
    gcTime: 0,
    // Another device may be the one that is uploading.
    refetchInterval: ({ state }) =>
      state.data?.pendingPhotoCount ? PENDING_PHOTO_POLL_INTERVAL_MILLISECONDS : false,
  });
}

/** `data` holds one local file URI per receipt. A new `revision` downloads the images again. */
export function useReceiptImagesQuery(receipts: CustomerMessage['receipts']) {
  const { buildRequest } = useApi();
  const { downloads } = useDependencies();
  return useQuery({
    queryKey: ['receiptImages', receipts],
    queryFn: () =>
      Promise.all(
        receipts.map(({ id: receiptId, number }) =>
          downloads.downloadFile(
            buildRequest(getReceiptImageEndpoint, { receiptId }),
            `receipt-${number}.png`,
          ),
        ),
      ),
    placeholderData: keepPreviousData,
    // Share waits for this query, so offline it must fail instead of pausing.
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** The user is in another app by now, so this write waits for the network and fails silently. */
export function useRecordMessageOpened() {
  const { callEndpoint } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: EndpointInput<typeof recordMessageOpenedEndpoint>) =>
      callEndpoint(recordMessageOpenedEndpoint, input),
    networkMode: 'online',
    retry: (retryCount, error) => retryCount < MAX_RECORD_RETRY_COUNT && isTransientError(error),
    onSuccess: (receipt) => storeReceipt(queryClient, receipt),
    onError: () => undefined,
  });
}
