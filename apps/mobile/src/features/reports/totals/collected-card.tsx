import { useLingui } from '@lingui/react/macro';
import { isSingleDay } from '@shoe-repair/domain/date-range';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { useFormatDateRange } from '../../../i18n/use-format-date-range';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { KeyValueRow } from '../../../ui/key-value-row';
import { SPACING } from '../../../ui/tokens';
import { CollectedChart } from '../chart/collected-chart';
import { getPaymentTotal } from '../get-payment-total';
import { HeadlineTotal } from '../headline-total';
import { MethodTotals } from './method-totals';
import { PaymentRowsButton } from './payment-rows-button';
import type { ReportSectionProps } from './report-section-props';

export function CollectedCard({ report, range }: ReportSectionProps) {
  const { t } = useLingui();
  const { formatAmount } = useFormat();
  const formatDateRange = useFormatDateRange();
  const { payments, chart } = report;
  return (
    <Card style={styles.card}>
      <PaymentRowsButton filter={{ ...range, kind: 'payment' }}>
        <HeadlineTotal
          labels={[
            t({ message: 'Collected', context: 'money received' }),
            formatDateRange(range.startDate, range.endDate),
          ]}
          value={formatAmount(payments.collected.total)}
        />
      </PaymentRowsButton>
      {!isSingleDay(range) && (
        <>
          <CollectedChart chart={chart} />
          <Divider />
          <MethodTotals report={report} range={range} />
        </>
      )}
      <View>
        <Divider />
        <PaymentRowsButton filter={{ ...range, kind: 'refund' }}>
          <KeyValueRow
            accessible={false}
            variant="small"
            labelColor="textMuted"
            emphasized
            label={t`Refunds`}
            value={formatAmount(getPaymentTotal(payments, { kind: 'refund' }))}
          />
        </PaymentRowsButton>
        {payments.refunded.total > 0 && (
          <>
            <Divider />
            <PaymentRowsButton filter={range}>
              <KeyValueRow
                accessible={false}
                variant="small"
                labelColor="textMuted"
                emphasized
                label={t`After refunds`}
                value={formatAmount(payments.net.total)}
              />
            </PaymentRowsButton>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
});
