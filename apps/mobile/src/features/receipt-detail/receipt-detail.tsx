import { useLingui } from '@lingui/react/macro';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { omitPlaceholderData } from '../../api/omit-placeholder-data';
import { QueryFallback } from '../../api/query-fallback';
import { QueryView } from '../../api/query-view';
import { ListSkeleton } from '../../ui/list-skeleton';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { Tag } from '../../ui/tag';
import { BalanceCard } from '../payments/balance-card';
import { PaymentList } from '../payments/payment-list';
import { RackLocationCard } from '../rack-location/rack-location-card';
import { findListedReceipt } from '../receipts/receipt-cache';
import { useReceiptQuery, useRefetchReceipts } from '../receipts/receipt-queries';
import { ReceiptStatusBadge } from '../receipts/receipt-status-badge';
import { ReworkLinks } from '../rework/rework-links';
import { CustomerCard } from './customer-card';
import { ItemCards } from './item-cards';
import { ReceiptDetailFooter } from './receipt-detail-footer';
import { ReceiptDetailSkeleton } from './receipt-detail-skeleton';
import { ReceiptHistory } from './receipt-history';
import { ReceiptMenu } from './receipt-menu';
import { ReceiptSheets, type OpenSheet } from './receipt-sheets';

interface ReceiptDetailProps {
  receiptId: string;
  /** Omitted in a tablet's detail pane. */
  onBack?: () => void;
}

export function ReceiptDetail({ receiptId, onBack }: ReceiptDetailProps) {
  const { t } = useLingui();
  const query = useReceiptQuery(receiptId);
  const queryClient = useQueryClient();
  const refetchReceipts = useRefetchReceipts();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  // A failed query drops its placeholder, but the list row is still worth showing.
  const receipt = query.data ?? findListedReceipt(queryClient, receiptId);

  if (!receipt) {
    return (
      <Screen>
        <ScreenHeader onBack={onBack} />
        <ScreenScrollView>
          <QueryFallback query={query} skeleton={<ReceiptDetailSkeleton />} />
        </ScreenScrollView>
      </Screen>
    );
  }

  // A list row has no payments and no history.
  const completeQuery = omitPlaceholderData(query);
  return (
    <Screen>
      <ScreenHeader
        onBack={onBack}
        center={
          <>
            <Tag label={receipt.number} size={onBack ? 'large' : 'xlarge'} />
            <ReceiptStatusBadge status={receipt.status} />
          </>
        }
        actions={
          <ReceiptMenu
            receipt={receipt}
            onCancel={() => setOpenSheet({ name: 'cancel', receipt })}
          />
        }
      />
      <ScreenScrollView onRefresh={refetchReceipts}>
        <CustomerCard receipt={receipt} />
        <RackLocationCard receipt={receipt} />
        <ReworkLinks receipt={receipt} />
        <ItemCards
          receipt={receipt}
          onHandOverItem={(itemId) => setOpenSheet({ name: 'handover', receipt, itemId })}
        />
        <BalanceCard
          receipt={receipt}
          onAddPayment={() => setOpenSheet({ name: 'addPayment', receipt })}
        />
        <QueryView
          query={completeQuery}
          sectionTitle={t`History`}
          skeleton={<ListSkeleton rowCount={2} />}
        >
          {({ payments, events }) => (
            <>
              <PaymentList
                payments={payments}
                onVoid={(payment) => setOpenSheet({ name: 'voidPayment', receipt, payment })}
              />
              <ReceiptHistory events={events} />
            </>
          )}
        </QueryView>
      </ScreenScrollView>
      <ReceiptDetailFooter
        receipt={receipt}
        onHandOver={() => setOpenSheet({ name: 'handover', receipt })}
      />
      <ReceiptSheets openSheet={openSheet} onClose={() => setOpenSheet(null)} />
    </Screen>
  );
}
