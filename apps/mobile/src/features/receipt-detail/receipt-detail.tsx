import { useState } from 'react';
import { QueryView } from '../../api/query-view';
import { useIsOffline } from '../../api/use-is-offline';
import { ListSkeleton } from '../../ui/list-skeleton';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { Tag } from '../../ui/tag';
import { BalanceCard } from '../payments/balance-card';
import { PaymentList } from '../payments/payment-list';
import { useReceiptQuery } from '../receipts/receipt-queries';
import { ReceiptStatusBadge } from '../receipts/receipt-status-badge';
import { CustomerCard } from './customer-card';
import { ItemCards } from './item-cards';
import { ReceiptDetailSkeleton } from './receipt-detail-skeleton';
import { ReceiptFooter } from './receipt-footer';
import { ReceiptHistory } from './receipt-history';
import { ReceiptMenu } from './receipt-menu';
import { ReceiptSheets, type OpenSheet } from './receipt-sheets';

interface ReceiptDetailProps {
  receiptId: string;
  /** Omitted in a tablet's detail pane. */
  onBack?: () => void;
}

export function ReceiptDetail({ receiptId, onBack }: ReceiptDetailProps) {
  const query = useReceiptQuery(receiptId);
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const receipt = query.data;

  if (!receipt) {
    return (
      <Screen>
        <ScreenHeader onBack={onBack} />
        <ScreenScrollView>
          <QueryView query={query} skeleton={<ReceiptDetailSkeleton />}>
            {() => null}
          </QueryView>
        </ScreenScrollView>
      </Screen>
    );
  }

  // The placeholder is a list row, which has no payments and no history.
  const completeQuery = { ...query, data: query.isPlaceholderData ? undefined : receipt };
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
      <ScreenScrollView onRefresh={isOffline ? () => undefined : query.refetch}>
        <CustomerCard receipt={receipt} />
        <ItemCards receipt={receipt} />
        <BalanceCard
          receipt={receipt}
          onAddPayment={() => setOpenSheet({ name: 'addPayment', receipt })}
        />
        <QueryView query={completeQuery} skeleton={<ListSkeleton rowCount={2} />}>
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
      <ReceiptFooter
        receipt={receipt}
        onHandOver={() => setOpenSheet({ name: 'handover', receipt })}
      />
      <ReceiptSheets openSheet={openSheet} onClose={() => setOpenSheet(null)} />
    </Screen>
  );
}
