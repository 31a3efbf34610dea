import { useLingui } from '@lingui/react/macro';
import { PAYMENT_METHODS } from '@shoe-repair/domain/payment';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/tokens';
import { PAYMENT_METHOD_LABELS } from '../../payments/payment-method-labels';
import { openReportRows } from '../open-report-rows';
import type { ReportSectionProps } from './report-section-props';

export function MethodTotals({ report, range }: ReportSectionProps) {
  const { t } = useLingui();
  const { formatAmount } = useFormat();
  return (
    <View style={styles.row}>
      {PAYMENT_METHODS.map((method) => (
        <Pressable
          key={method}
          onPress={() => openReportRows('payments', { ...range, kind: 'payment', method })}
          style={styles.total}
        >
          <Text variant="small" color="textMuted">
            {t(PAYMENT_METHOD_LABELS[method])}
          </Text>
          <Text variant="small" weight="semibold">
            {formatAmount(report.payments.collected[method])}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  total: { flexGrow: 1, justifyContent: 'center', minWidth: '30%', minHeight: MIN_TOUCH_SIZE },
});
