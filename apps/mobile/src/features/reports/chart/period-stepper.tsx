import { useLingui } from '@lingui/react/macro';
import type { Report } from '@shoe-repair/contract/report';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { SPACING } from '../../../ui/tokens';
import { openReportRows } from '../open-report-rows';
import { useFormatPeriod } from './use-format-period';

interface PeriodStepperProps extends Pick<Report, 'chart'> {
  index: number;
  onChange: (index: number) => void;
}

/** Shows the selected bar's total. Its arrows reach bars that are too narrow to tap. */
export function PeriodStepper({ chart, index, onChange }: PeriodStepperProps) {
  const { t } = useLingui();
  const { formatAmount } = useFormat();
  const formatPeriod = useFormatPeriod(chart.interval);
  const period = chart.periods[index];
  if (!period) {
    return null;
  }
  const { collected, ...range } = period;
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        shape="chip"
        label={t({ message: 'Earlier', context: 'previous bar of a chart' })}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Button
        compact
        variant="secondary"
        label={`${formatPeriod(range)} · ${formatAmount(collected)}`}
        onPress={() => openReportRows('payments', { ...range, kind: 'payment' })}
        style={styles.total}
      />
      <IconButton
        icon={ChevronRight}
        shape="chip"
        label={t({ message: 'Later', context: 'next bar of a chart' })}
        disabled={index === chart.periods.length - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.xs },
  total: { flex: 1 },
});
