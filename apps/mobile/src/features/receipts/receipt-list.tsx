import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { loadNextPage, NextPageStatus } from '../../api/next-page-status';
import { QueryView } from '../../api/query-view';
import { CardList } from '../../ui/card-list';
import { ListSkeleton } from '../../ui/list-skeleton';
import { HandoverSheet } from '../handover/handover-sheet';
import { useRefetchReceipts } from './receipt-queries';
import { ReceiptRow } from './receipt-row';

const ESTIMATED_ROW_HEIGHT = 89;

interface ReceiptListProps {
  query: UseInfiniteQueryResult<ReceiptSummary[]>;
  /** Shown once the list has loaded without rows. */
  empty: ReactNode;
  /** A stable function keeps the rows from re-rendering with the list. */
  onOpenReceipt: (receiptId: string) => void;
  selectedReceiptId?: string;
  header?: ReactNode;
  footer?: ReactNode;
  /** Replaces the customer's name on each row. */
  getRowTitle?: (receipt: ReceiptSummary) => string;
  /** Defaults to refetching the receipt queries. */
  onRefresh?: () => Promise<unknown>;
  hasFloatingAction?: boolean;
}

/** A paged list of receipts with its loading, error and offline states and each row's action. */
export function ReceiptList({
  query,
  empty,
  onOpenReceipt,
  selectedReceiptId,
  footer,
  getRowTitle,
  onRefresh,
  ...listProps
}: ReceiptListProps) {
  const refetchReceipts = useRefetchReceipts();
  const [handoverReceipt, setHandoverReceipt] = useState<ReceiptSummary | null>(null);
  // Offline, the previous search's rows would stay indefinitely and read as this search's results.
  const receipts = query.isPlaceholderData && query.isPaused ? undefined : query.data;

  return (
    <>
      <CardList
        {...listProps}
        data={receipts ?? []}
        keyExtractor={(receipt) => receipt.id}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        renderItem={(receipt) => (
          <ReceiptRow
            receipt={receipt}
            title={getRowTitle?.(receipt)}
            selected={receipt.id === selectedReceiptId}
            onOpen={onOpenReceipt}
            onHandOver={setHandoverReceipt}
          />
        )}
        empty={
          <QueryView
            query={{ ...query, data: receipts }}
            skeleton={<ListSkeleton leading="photo" />}
          >
            {() => empty}
          </QueryView>
        }
        footer={query.hasNextPage ? <NextPageStatus query={query} /> : footer}
        onRefresh={onRefresh ?? refetchReceipts}
        onEndReached={() => loadNextPage(query)}
      />
      <HandoverSheet receipt={handoverReceipt} onClose={() => setHandoverReceipt(null)} />
    </>
  );
}
