import { useLingui } from '@lingui/react/macro';
import type { Customer } from '@shoe-repair/contract/customer-directory';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useRefetchQueries } from '../../../api/use-refetch-queries';
import { useFormatDateRange } from '../../../i18n/use-format-date-range';
import { EmptyState } from '../../../ui/empty-state';
import { SectionHeader } from '../../../ui/section-header';
import { HandoverSheet } from '../../handover/handover-sheet';
import { CUSTOMERS_QUERY_KEY, RECEIPTS_QUERY_KEY } from '../../receipts/receipt-cache';
import { ReceiptList } from '../../receipts/receipt-list';
import { ReceiptRow } from '../../receipts/receipt-row';
import { useCustomerReceiptsQuery } from '../customer-queries';
import { ActiveReceiptSection } from './active-receipt-section';

function openReceipt(receiptId: string) {
  router.navigate(`/receipts/${receiptId}`);
}

/** One scrolling list: `header`, the active receipts, then the virtualized past receipts. */
export function CustomerReceipts({ customer, header }: { customer: Customer; header: ReactNode }) {
  const { t } = useLingui();
  const formatDateRange = useFormatDateRange();
  const activeQuery = useCustomerReceiptsQuery(customer.id, 'active');
  const pastQuery = useCustomerReceiptsQuery(customer.id, 'past');
  const refetchQueries = useRefetchQueries(CUSTOMERS_QUERY_KEY, RECEIPTS_QUERY_KEY);
  const [handoverReceipt, setHandoverReceipt] = useState<ReceiptSummary | null>(null);
  const getRowTitle = (receipt: ReceiptSummary) => formatDateRange(receipt.orderDate);
  // Until either query has data, the list alone shows the skeleton, error or offline state.
  const hasLoadedRows = Boolean(activeQuery.data ?? pastQuery.data);

  const renderActiveRow = (receipt: ReceiptSummary) => (
    <ReceiptRow
      key={receipt.id}
      receipt={receipt}
      title={getRowTitle(receipt)}
      onOpen={openReceipt}
      onHandOver={setHandoverReceipt}
    />
  );
  const listHeader = (
    <>
      {header}
      {hasLoadedRows && <ActiveReceiptSection query={activeQuery} renderRow={renderActiveRow} />}
      {Boolean(pastQuery.data?.length) && <SectionHeader title={t`Past receipts`} />}
    </>
  );
  const empty = customer.receiptCount === 0 && (
    <EmptyState
      icon={ReceiptText}
      title={t`No receipts yet`}
      message={t`Tap “New receipt” when this customer brings something in.`}
    />
  );

  return (
    <>
      <ReceiptList
        query={pastQuery}
        header={listHeader}
        empty={empty}
        getRowTitle={getRowTitle}
        onOpenReceipt={openReceipt}
        onRefresh={refetchQueries}
      />
      <HandoverSheet receipt={handoverReceipt} onClose={() => setHandoverReceipt(null)} />
    </>
  );
}
