import type { Page } from '@shoe-repair/contract/pagination';
import {
  receiptSummarySchema,
  type Receipt,
  type ReceiptSummary,
} from '@shoe-repair/contract/receipt';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { listCachedRows } from '../../api/use-paged-query';

type ReceiptPages = InfiniteData<Page<ReceiptSummary>>;

export const RECEIPTS_QUERY_KEY = ['receipts'];
/** Every query under this prefix is an infinite query whose pages hold `ReceiptSummary` rows. */
export const RECEIPT_LISTS_QUERY_KEY = [...RECEIPTS_QUERY_KEY, 'list'];
export const RECEIPT_COUNTS_QUERY_KEY = [...RECEIPTS_QUERY_KEY, 'counts'];

// Customer balances and report totals derive from receipts, so a receipt write invalidates them.
export const CUSTOMERS_QUERY_KEY = ['customers'];
export const REPORTS_QUERY_KEY = ['reports'];

const DERIVED_QUERY_KEYS = [
  RECEIPT_LISTS_QUERY_KEY,
  RECEIPT_COUNTS_QUERY_KEY,
  CUSTOMERS_QUERY_KEY,
  REPORTS_QUERY_KEY,
];

export function getReceiptQueryKey(receiptId: string) {
  return [...RECEIPTS_QUERY_KEY, 'detail', receiptId];
}

/** Caches the receipt that a write returned, updates its list rows and refetches derived data. */
export function storeReceipt(queryClient: QueryClient, receipt: Receipt): void {
  const queryKey = getReceiptQueryKey(receipt.id);
  // The response to a background write can arrive after the response to a later write.
  if (receipt.version < (queryClient.getQueryData<Receipt>(queryKey)?.version ?? 0)) {
    return;
  }
  // A read that started before the write would overwrite `receipt` with older data.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, receipt);

  const summary = receiptSummarySchema.parse(receipt);
  queryClient.setQueriesData<ReceiptPages>(
    { queryKey: RECEIPT_LISTS_QUERY_KEY },
    (list) => list && replaceRow(list, summary),
  );
  invalidateDerivedQueries(queryClient);
}

/** Refetches a receipt and the data derived from it, after a write found the cached copy stale. */
export function refreshReceipt(queryClient: QueryClient, receiptId: string): Promise<void> {
  invalidateDerivedQueries(queryClient);
  return queryClient.invalidateQueries({ queryKey: getReceiptQueryKey(receiptId) });
}

/** Returns the newest cached list row of the receipt, without payments, events and links. */
export function findListedReceipt(
  queryClient: QueryClient,
  receiptId: string,
): Receipt | undefined {
  const [summary] = listCachedRows<ReceiptSummary>(queryClient, RECEIPT_LISTS_QUERY_KEY)
    .filter((row) => row.id === receiptId)
    .sort((first, second) => second.version - first.version);
  return (
    summary && { ...summary, payments: [], events: [], originalReceipt: null, reworkReceipts: [] }
  );
}

function replaceRow(list: ReceiptPages, summary: ReceiptSummary): ReceiptPages {
  const pages = list.pages.map((page) => ({
    ...page,
    data: page.data.map((row) => (row.id === summary.id ? summary : row)),
  }));
  return { ...list, pages };
}

function invalidateDerivedQueries(queryClient: QueryClient): void {
  for (const queryKey of DERIVED_QUERY_KEYS) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
