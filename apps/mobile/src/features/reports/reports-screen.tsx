import { useLingui } from '@lingui/react/macro';
import { getPresetRange } from '@shoe-repair/domain/report-range';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { QueryView } from '../../api/query-view';
import { useRefetchQueries } from '../../api/use-refetch-queries';
import { useToday } from '../../i18n/use-today';
import { LargeTitleHeader } from '../../ui/large-title-header';
import { Screen } from '../../ui/screen';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { ExportButton } from '../exports/export-button';
import { REPORTS_QUERY_KEY } from '../receipts/receipt-cache';
import { RangeSelector, type RangeSelection } from './range-selector';
import { ReportColumns } from './report-columns';
import { useReportQuery } from './report-queries';
import { ReportSkeleton } from './report-skeleton';
import { ReportsGuard } from './reports-guard';
import { ReportTotals } from './totals/report-totals';

export function ReportsScreen() {
  return (
    <ReportsGuard>
      <ReportOverview />
    </ReportsGuard>
  );
}

function ReportOverview() {
  const { t } = useLingui();
  const today = useToday();
  const [selection, setSelection] = useState<RangeSelection>('lastSevenDays');
  const range = typeof selection === 'string' ? getPresetRange(selection, today) : selection;
  const query = useReportQuery(range);
  const refetchReports = useRefetchQueries(REPORTS_QUERY_KEY);
  return (
    <Screen fullWidth>
      <ScreenScrollView onRefresh={refetchReports} contentStyle={styles.content}>
        <LargeTitleHeader title={t`Reports`} actions={<ExportButton />} />
        <ReportColumns
          primary={<RangeSelector selection={selection} range={range} onChange={setSelection} />}
        />
        <QueryView query={query} skeleton={<ReportSkeleton />}>
          {(report) => (
            <ReportTotals key={range.startDate + range.endDate} report={report} range={range} />
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: 1200 },
});
