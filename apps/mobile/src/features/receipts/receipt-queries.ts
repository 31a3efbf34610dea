import {
  getReceiptCountsEndpoint,
  getReceiptEndpoint,
  isDueFilter,
  listReceiptsEndpoint,
  type ReceiptFilter,
} from '@shoe-repair/contract/receipts';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { useToday } from '../../i18n/use-today';
import {
  findListedReceipt,
  getReceiptQueryKey,
  getRows,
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
  const queryKey = [...RECEIPT_LISTS_QUERY_KEY, { listName, searchQuery, date }];
  useRefetchOnFocus(queryKey);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      callEndpoint(listReceiptsEndpoint, { filter, query: searchQuery, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (listName === 'recent' ? null : page.nextCursor),
    placeholderData: searchQuery === '' ? undefined : keepPreviousData,
    select: getRows,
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

/** For pull to refresh: refetches every mounted receipt query, and resolves at once offline. */
export function useRefetchReceipts(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ queryKey: RECEIPTS_QUERY_KEY, type: 'active' });
}
