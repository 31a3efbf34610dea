import { Trans, useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconCircle } from '../../ui/icon-circle';
import { KeyValueRow } from '../../ui/key-value-row';
import { ProgressBar } from '../../ui/progress-bar';
import { RowText } from '../../ui/row-text';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

interface BalanceCardProps {
  receipt: ReceiptSummary;
  onAddPayment: () => void;
}

export function BalanceCard({ receipt, onAddPayment }: BalanceCardProps) {
  const { t } = useLingui();
  const { formatAmount } = useFormat();
  const paidAmount = formatAmount(receipt.paidAmount);
  const total = formatAmount(receipt.total);

  if (receipt.status === 'cancelled') {
    return (
      <Card style={styles.row}>
        <RowText
          title={t`Cancelled, so nothing is owed`}
          subtitle={receipt.paidAmount > 0 ? t`The deposit of ${paidAmount} was kept.` : undefined}
        />
      </Card>
    );
  }
  if (receipt.balance === 0) {
    return (
      <Card style={styles.row}>
        <View accessible>
          <Text variant="small" color="textMuted">
            {receipt.total === 0 ? t`No charge` : t`Paid in full`}
          </Text>
          <Text variant="title">{total}</Text>
        </View>
        <IconCircle icon={Check} tone="success" />
      </Card>
    );
  }
  return (
    <Card>
      <View style={styles.row}>
        <View accessible>
          <Text variant="small" color="textMuted">
            <Trans>Still owed</Trans>
          </Text>
          <Text variant="title" color={receipt.status === 'handedOver' ? 'danger' : 'text'}>
            {formatAmount(receipt.balance)}
          </Text>
        </View>
        <Button
          compact
          variant="secondary"
          icon={Plus}
          label={t`Add payment`}
          onPress={onAddPayment}
        />
      </View>
      <ProgressBar progress={receipt.paidAmount / receipt.total} label={t`Paid so far`} />
      <KeyValueRow
        variant="small"
        label={t`${paidAmount} paid`}
        value={t`Total ${total}`}
        labelColor="textMuted"
        valueColor="textMuted"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
