import { useLingui } from '@lingui/react/macro';
import type { Report } from '@shoe-repair/contract/report';
import { reportRangeSchema } from '@shoe-repair/contract/reports';
import type { DateRange } from '@shoe-repair/domain/date-range';
import { useFormat } from '../../../i18n/use-format';
import { useFormatDateRange } from '../../../i18n/use-format-date-range';
import { useSplitSelection } from '../../../navigation/use-split-selection';
import { CustomerList } from '../../customers/customer-list';
import { CustomerDetailPane } from '../../customers/detail/customer-detail-pane';
import { useNewCustomersQuery, useRefetchReportRows } from '../report-queries';
import { EmptyPeriod } from './empty-period';
import { ReportRowsRoute } from './report-rows-route';
import { RowsLayout } from './rows-layout';
import { TotalCard } from './total-card';

export function CustomerRowsScreen() {
  return <ReportRowsRoute filterSchema={reportRangeSchema} component={CustomerRows} />;
}

function CustomerRows({ filter: range }: { filter: DateRange }) {
  const { t } = useLingui();
  const { formatCount } = useFormat();
  const formatDateRange = useFormatDateRange();
  const query = useNewCustomersQuery(range);
  const refetchRows = useRefetchReportRows();
  const selection = useSplitSelection('/customers', query.data?.[0]?.id);
  const title = t`New customers`;

  function describeTotal({ newCustomerCount }: Report) {
    const labels = [title, formatDateRange(range.startDate, range.endDate)];
    return { labels, value: formatCount(newCustomerCount) };
  }

  return (
    <RowsLayout title={title} detail={<CustomerDetailPane customerId={selection.detailId} />}>
      <CustomerList
        query={query}
        header={<TotalCard range={range} describeTotal={describeTotal} />}
        empty={<EmptyPeriod title={t`No new customers in this period`} />}
        selectedCustomerId={selection.selectedRowId}
        onOpenCustomer={selection.openRow}
        onRefresh={refetchRows}
      />
    </RowsLayout>
  );
}
