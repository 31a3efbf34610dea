import type { ReportPaymentFilter } from '@shoe-repair/contract/reports';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/tokens';
import { openReportRows } from '../open-report-rows';

interface PaymentRowsButtonProps {
  filter: ReportPaymentFilter;
  /** The total of the payments that `filter` selects. */
  children: ReactNode;
}

export function PaymentRowsButton({ filter, children }: PaymentRowsButtonProps) {
  return (
    <Pressable onPress={() => openReportRows('payments', filter)} style={styles.button}>
      <View style={styles.total}>{children}</View>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  total: { flex: 1 },
});
