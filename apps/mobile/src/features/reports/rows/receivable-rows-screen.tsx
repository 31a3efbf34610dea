import { useLingui } from '@lingui/react/macro';
import type { Report } from '@shoe-repair/contract/report';
import { receivableFilterSchema, type ReceivableFilter } from '@shoe-repair/contract/reports';
import { getPresetRange } from '@shoe-repair/domain/report-range';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useFormat } from '../../../i18n/use-format';
import { useToday } from '../../../i18n/use-today';
import { useSplitSelection } from '../../../navigation/use-split-selection';
import { EmptyState } from '../../../ui/empty-state';
import { ReceiptDetailPane } from '../../receipt-detail/receipt-detail-pane';
import { formatReceiptCount } from '../../receipts/format-receipt-count';
import { ReceiptList } from '../../receipts/receipt-list';
import { RECEIVABLE_LABELS } from '../receivable-labels';
import { useReceivablesQuery, useRefetchReportRows } from '../report-queries';
import { ReportRowsRoute } from './report-rows-route';
import { RowsLayout } from './rows-layout';
import { TotalCard } from './total-card';

export function ReceivableRowsScreen() {
  return <ReportRowsRoute filterSchema={receivableFilterSchema} component={ReceivableRows} />;
}

function ReceivableRows({ filter }: { filter: ReceivableFilter }) {
  const { t } = useLingui();
  const { formatAmount } = useFormat();
  // Every range reports the same receivables, and one day is the cheapest to request.
  const range = getPresetRange('today', useToday());
  const query = useReceivablesQuery(filter);
  const refetchRows = useRefetchReportRows();
  const selection = useSplitSelection('/receipts', query.data?.[0]?.id);

  function describeTotal({ receivables }: Report) {
    const { amount, receiptCount } = receivables[filter.status];
    const labels = [t(RECEIVABLE_LABELS[filter.status]), formatReceiptCount(receiptCount)];
    return { labels, value: formatAmount(amount) };
  }

  return (
    <RowsLayout
      title={t`Owed to you now`}
      detail={<ReceiptDetailPane receiptId={selection.detailId} />}
    >
      <ReceiptList
        query={query}
        header={<TotalCard range={range} describeTotal={describeTotal} />}
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t`Nothing is owed here`}
            message={t`An unpaid job stays on this list until it is paid in full.`}
          />
        }
        selectedReceiptId={selection.selectedRowId}
        onOpenReceipt={selection.openRow}
        onRefresh={refetchRows}
      />
    </RowsLayout>
  );
}
