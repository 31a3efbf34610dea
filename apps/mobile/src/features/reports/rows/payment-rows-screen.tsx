import { useLingui } from '@lingui/react/macro';
import { reportPaymentFilterSchema, type ReportPaymentFilter } from '@shoe-repair/contract/reports';
import { getSignedAmount } from '@shoe-repair/domain/payment';
import { PagedList } from '../../../api/paged-list';
import { useSplitSelection } from '../../../navigation/use-split-selection';
import { ListSkeleton } from '../../../ui/list-skeleton';
import { getPaymentTitle } from '../../payments/get-payment-title';
import { ReceiptDetailPane } from '../../receipt-detail/receipt-detail-pane';
import { useFormatAttribution } from '../../receipts/use-format-attribution';
import { useRefetchReportRows, useReportPaymentsQuery } from '../report-queries';
import { AmountRow } from './amount-row';
import { EmptyPeriod } from './empty-period';
import { PaymentTotalCard } from './payment-total-card';
import { ReportRowsRoute } from './report-rows-route';
import { RowsLayout } from './rows-layout';

export function PaymentRowsScreen() {
  return <ReportRowsRoute filterSchema={reportPaymentFilterSchema} component={PaymentRows} />;
}

function PaymentRows({ filter }: { filter: ReportPaymentFilter }) {
  const { t } = useLingui();
  const formatAttribution = useFormatAttribution();
  const query = useReportPaymentsQuery(filter);
  const refetchRows = useRefetchReportRows();
  const selection = useSplitSelection('/receipts', query.data?.[0]?.receiptId);
  const isRefundList = filter.kind === 'refund';
  const emptyTitle = isRefundList ? t`No refunds in this period` : t`No payments in this period`;
  return (
    <RowsLayout
      title={isRefundList ? t`Refunds` : t`Payments`}
      detail={<ReceiptDetailPane receiptId={selection.detailId} />}
    >
      <PagedList
        query={query}
        header={<PaymentTotalCard filter={filter} />}
        skeleton={<ListSkeleton />}
        empty={<EmptyPeriod title={emptyTitle} />}
        onRefresh={refetchRows}
        renderItem={(payment) => (
          <AmountRow
            receiptId={payment.receiptId}
            receiptNumber={payment.receiptNumber}
            customerName={payment.customerName}
            amount={getSignedAmount(payment)}
            description={`${getPaymentTitle(payment)} · ${formatAttribution(payment.memberName, payment.paidAt)}`}
            selected={payment.receiptId === selection.selectedRowId}
            onOpenReceipt={selection.openRow}
          />
        )}
      />
    </RowsLayout>
  );
}
