import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { StatCard } from '../../../ui/stat-card';
import { SPACING } from '../../../ui/tokens';
import { openReportRows } from '../open-report-rows';
import type { ReportSectionProps } from './report-section-props';

export function IntakeCards({ report, range }: ReportSectionProps) {
  const { t } = useLingui();
  const { formatAmount, formatCount } = useFormat();
  const { amount, receiptCount } = report.jobValue;
  return (
    <View style={styles.row}>
      <View style={styles.wideCell}>
        <StatCard
          label={plural(receiptCount, {
            one: 'Job value · # receipt',
            other: 'Job value · # receipts',
          })}
          value={formatAmount(amount)}
          chevron
          onPress={() => openReportRows('receipts', range)}
        />
      </View>
      <View style={styles.cell}>
        <StatCard
          label={t`New customers`}
          value={formatCount(report.newCustomerCount)}
          chevron
          onPress={() => openReportRows('customers', range)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  wideCell: { flexGrow: 2, flexShrink: 1 },
  cell: { flexGrow: 1, flexShrink: 1 },
});
