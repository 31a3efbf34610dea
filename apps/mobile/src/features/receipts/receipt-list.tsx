import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { PagedList } from '../../api/paged-list';
import { ListSkeleton } from '../../ui/list-skeleton';
import { HandoverSheet } from '../handover/handover-sheet';
import type { RowVariant } from './get-row-variant';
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
  rowVariant?: RowVariant;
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
  onOpenReceipt,
  selectedReceiptId,
  rowVariant,
  getRowTitle,
  onRefresh,
  ...listProps
}: ReceiptListProps) {
  const refetchReceipts = useRefetchReceipts();
  const [handoverReceipt, setHandoverReceipt] = useState<ReceiptSummary | null>(null);

  return (
    <>
      <PagedList
        {...listProps}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        renderItem={(receipt) => (
          <ReceiptRow
            receipt={receipt}
            title={getRowTitle?.(receipt)}
            variant={rowVariant}
            selected={receipt.id === selectedReceiptId}
            onOpen={onOpenReceipt}
            onHandOver={setHandoverReceipt}
          />
        )}
        skeleton={<ListSkeleton leading="photo" />}
        onRefresh={onRefresh ?? refetchReceipts}
      />
      <HandoverSheet receipt={handoverReceipt} onClose={() => setHandoverReceipt(null)} />
    </>
  );
}
