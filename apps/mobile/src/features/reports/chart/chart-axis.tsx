import type { Report } from '@shoe-repair/contract/report';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Text } from '../../../ui/text';

const MAX_LABELED_BAR_COUNT = 7;
const BAR_DATE_STYLES = { day: 'weekday', week: 'dayMonth', month: 'month' } as const;
const EDGE_DATE_STYLES = { day: 'dayMonth', week: 'dayMonth', month: 'monthYear' } as const;

/** Labels every bar if the labels fit, and otherwise the first and the last. */
export function ChartAxis({ chart: { interval, periods } }: Pick<Report, 'chart'>) {
  const { formatDate } = useFormat();
  const labelsEveryBar = periods.length <= MAX_LABELED_BAR_COUNT;
  const dateStyle = (labelsEveryBar ? BAR_DATE_STYLES : EDGE_DATE_STYLES)[interval];
  const labeledPeriods = periods.filter(
    (_, index) => labelsEveryBar || index === 0 || index === periods.length - 1,
  );
  return (
    <View aria-hidden style={styles.axis}>
      {labeledPeriods.map(({ startDate }) => (
        <Text
          key={startDate}
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={labelsEveryBar && styles.barLabel}
        >
          {formatDate(startDate, dateStyle)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  barLabel: { flex: 1 },
});
