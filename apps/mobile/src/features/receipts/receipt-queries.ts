import {
  getReceiptCountsEndpoint,
  getReceiptEndpoint,
  isDueFilter,
  listOtherReadyReceiptsEndpoint,
  listReceiptsEndpoint,
  type ReceiptFilter,
} from '@shoe-repair/contract/receipts';
import { MAX_PAGE_SIZE } from '@shoe-repair/domain/limits';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { usePagedQuery } from '../../api/use-paged-query';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { useRefetchQueries } from '../../api/use-refetch-queries';
import { useToday } from '../../i18n/use-today';
import {
  findListedReceipt,
  getReceiptQueryKey,
  RECEIPT_COUNTS_QUERY_KEY,
  RECEIPT_LISTS_QUERY_KEY,
  RECEIPTS_QUERY_KEY,
} from './receipt-cache';

/** While `isPlaceholderData` is true, `data` is the list row with empty `payments` and `events`. */
export function useReceiptQuery(receiptId: string) {
  const { callEndpoint } = useApi();
  const queryClient = useQueryClient();
  const queryKey = getReceiptQueryKey(receiptId);
  useRefetchOnFocus(queryKey);
  return useQuery({
    queryKey,
    queryFn: () => callEndpoint(getReceiptEndpoint, { receiptId }),
    placeholderData: () => findListedReceipt(queryClient, receiptId),
  });
}

/** `recent` is the first page of `all`. Overdue receipts are always listed by status. */
export type ReceiptListName = Exclude<ReceiptFilter, 'overdue'> | 'recent';

/** `data` holds the rows of all loaded pages. A search keeps the previous rows while it loads. */
export function useReceiptListQuery(listName: ReceiptListName, searchQuery: string) {
  const { callEndpoint } = useApi();
  const today = useToday();
  const filter = listName === 'recent' ? 'all' : listName;
  // The date in the key reloads a due list at midnight in the business's time zone.
  const date = isDueFilter(filter) ? today : null;
  return usePagedQuery({
    queryKey: [...RECEIPT_LISTS_QUERY_KEY, { listName, searchQuery, date }],
    async fetchPage(cursor) {
      const page = await callEndpoint(listReceiptsEndpoint, { filter, query: searchQuery, cursor });
      return listName === 'recent' ? { ...page, nextCursor: null } : page;
    },
    keepsPreviousRows: searchQuery !== '',
  });
}

export function useOtherReadyReceiptsQuery(receiptId: string) {
  const { callEndpoint } = useApi();
  return useQuery({
    queryKey: [...RECEIPTS_QUERY_KEY, 'otherReady', receiptId],
    queryFn: () =>
      callEndpoint(listOtherReadyReceiptsEndpoint, { receiptId, limit: MAX_PAGE_SIZE }),
    // A cached result could name a receipt that has since been handed over.
    gcTime: 0,
  });
}

export function useReceiptCountsQuery() {
  const { callEndpoint } = useApi();
  const today = useToday();
  useRefetchOnFocus(RECEIPT_COUNTS_QUERY_KEY);
  return useQuery({
    queryKey: [...RECEIPT_COUNTS_QUERY_KEY, today],
    queryFn: () => callEndpoint(getReceiptCountsEndpoint, {}),
  });
}

export function useRefetchReceipts() {
  return useRefetchQueries(RECEIPTS_QUERY_KEY);
}
