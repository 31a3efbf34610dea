import { useLingui } from '@lingui/react/macro';
import type { Report } from '@shoe-repair/contract/report';
import { reportReceiptFilterSchema, type ReportReceiptFilter } from '@shoe-repair/contract/reports';
import { PagedList } from '../../../api/paged-list';
import { useFormat } from '../../../i18n/use-format';
import { useFormatDateRange } from '../../../i18n/use-format-date-range';
import { useSplitSelection } from '../../../navigation/use-split-selection';
import { ListSkeleton } from '../../../ui/list-skeleton';
import { ReceiptDetailPane } from '../../receipt-detail/receipt-detail-pane';
import { formatReceiptCount } from '../../receipts/format-receipt-count';
import { summarizeItems } from '../../receipts/summarize-items';
import { useRefetchReportRows, useReportReceiptsQuery } from '../report-queries';
import { AmountRow } from './amount-row';
import { EmptyPeriod } from './empty-period';
import { ReportRowsRoute } from './report-rows-route';
import { RowsLayout } from './rows-layout';
import { TotalCard } from './total-card';

export function ReceiptRowsScreen() {
  return <ReportRowsRoute filterSchema={reportReceiptFilterSchema} component={ReceiptRows} />;
}

function ReceiptRows({ filter }: { filter: ReportReceiptFilter }) {
  const { t } = useLingui();
  const { formatAmount } = useFormat();
  const formatDateRange = useFormatDateRange();
  const query = useReportReceiptsQuery(filter);
  const refetchRows = useRefetchReportRows();
  const selection = useSplitSelection('/receipts', query.data?.[0]?.id);

  function describeTotal({ jobValue, services }: Report) {
    const rangeLabel = formatDateRange(filter.startDate, filter.endDate);
    if (filter.serviceId === undefined) {
      const labels = [t`Job value`, formatReceiptCount(jobValue.receiptCount), rangeLabel];
      return { labels, value: formatAmount(jobValue.amount) };
    }
    const service = services.find(({ id }) => id === filter.serviceId);
    return {
      labels: [service?.name, rangeLabel],
      value: formatReceiptCount(service?.receiptCount ?? 0),
    };
  }

  return (
    <RowsLayout title={t`Receipts`} detail={<ReceiptDetailPane receiptId={selection.detailId} />}>
      <PagedList
        query={query}
        header={<TotalCard range={filter} describeTotal={describeTotal} />}
        skeleton={<ListSkeleton />}
        empty={<EmptyPeriod title={t`No receipts in this period`} />}
        onRefresh={refetchRows}
        renderItem={(receipt) => (
          <AmountRow
            receiptId={receipt.id}
            receiptNumber={receipt.number}
            customerName={receipt.customer.name}
            amount={receipt.total}
            description={`${formatDateRange(receipt.orderDate)} · ${summarizeItems(receipt.items)}`}
            selected={receipt.id === selection.selectedRowId}
            onOpenReceipt={selection.openRow}
          />
        )}
      />
    </RowsLayout>
  );
}
