import { t } from '@lingui/core/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { isActiveStatus } from '@shoe-repair/domain/receipt-status';
import Calendar from 'lucide-react-native/icons/calendar';
import { StyleSheet, View } from 'react-native';
import { useFormat, type Format } from '../../i18n/use-format';
import { useToday } from '../../i18n/use-today';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { DueBadge } from '../receipts/due-badge';

export function ReceiptDateRow({ receipt }: { receipt: ReceiptSummary }) {
  const format = useFormat();
  const today = useToday();
  const isDue = isActiveStatus(receipt.status) && receipt.pickupDate <= today;
  return (
    <View style={styles.row}>
      <Icon icon={Calendar} size={18} color="textMuted" />
      <Text variant="small" style={styles.text}>
        {describeDate(receipt, format)}
      </Text>
      {isDue && <DueBadge pickupDate={receipt.pickupDate} />}
    </View>
  );
}

function describeDate(receipt: ReceiptSummary, format: Format): string {
  if (receipt.handedOverAt !== null) {
    const handoverDate = format.formatTimestampDate(receipt.handedOverAt, 'dayMonthYear');
    return t`Handed over on ${handoverDate}`;
  }
  if (receipt.status === 'cancelled') {
    const orderDate = format.formatDate(receipt.orderDate, 'dayMonthYear');
    return t`Taken in on ${orderDate}`;
  }
  const pickupDate = format.formatDate(receipt.pickupDate, 'longWeekdayDayMonth');
  return t`Pickup ${pickupDate}`;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});
