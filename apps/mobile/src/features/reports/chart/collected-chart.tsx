import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { Trans, useLingui } from '@lingui/react/macro';
import type { Report } from '@shoe-repair/contract/report';
import type { ChartInterval } from '@shoe-repair/domain/chart-periods';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { useToday } from '../../../i18n/use-today';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { useWindowSizeClass } from '../../../ui/use-window-size-class';
import { ChartAxis } from './chart-axis';
import { ChartBar } from './chart-bar';
import { ChartScale } from './chart-scale';
import { PeriodStepper } from './period-stepper';
import { useFormatPeriod } from './use-format-period';

const PLOT_HEIGHTS = { phone: 92, tablet: 280 };

const CHART_LABELS: Record<ChartInterval, MessageDescriptor> = {
  day: msg`Money collected by day`,
  week: msg`Money collected by week`,
  month: msg`Money collected by month`,
};

export function CollectedChart({ chart }: Pick<Report, 'chart'>) {
  const { t } = useLingui();
  const { formatAmount } = useFormat();
  const formatPeriod = useFormatPeriod(chart.interval);
  const today = useToday();
  const height = PLOT_HEIGHTS[useWindowSizeClass()];
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { periods } = chart;
  const maxAmount = Math.max(...periods.map((period) => period.collected));
  const todayIndex = periods.findIndex(
    ({ startDate, endDate }) => startDate <= today && today <= endDate,
  );

  if (maxAmount === 0) {
    return (
      <View style={[styles.emptyPlot, { minHeight: height }]}>
        <Text variant="small" color="textMuted" align="center">
          <Trans>No payments in this period</Trans>
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.chart}>
      <View>
        <ChartScale maxAmount={maxAmount} />
        <View
          role="radiogroup"
          aria-label={t(CHART_LABELS[chart.interval])}
          style={[styles.plot, { height }]}
        >
          {periods.map((period, index) => (
            <ChartBar
              key={period.startDate}
              label={`${formatPeriod(period)}: ${formatAmount(period.collected)}`}
              height={(period.collected / maxAmount) * height}
              selected={index === selectedIndex}
              highlighted={index === (selectedIndex ?? todayIndex)}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </View>
      </View>
      <ChartAxis chart={chart} />
      {selectedIndex !== null && (
        <PeriodStepper chart={chart} index={selectedIndex} onChange={setSelectedIndex} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  plot: { flexDirection: 'row' },
  emptyPlot: { justifyContent: 'center' },
});
