import { useLingui } from '@lingui/react/macro';
import { addDays, type CalendarDate } from '@shoe-repair/domain/calendar-date';
import { isSameYear } from '@shoe-repair/domain/date-range';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { useToday } from '../../i18n/use-today';
import { useMembership } from '../../session/membership-context';
import { Card } from '../../ui/card';
import { DatePickerSheet } from '../../ui/date-picker-sheet';
import { FieldError } from '../../ui/field-error';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Pressable } from '../../ui/pressable';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens';
import { useReceiptFormContext } from './use-receipt-form';

/** The order date and the pickup date. */
export function DatesField() {
  const { t } = useLingui();
  const format = useFormat();
  const today = useToday();
  const { turnaroundDays } = useMembership().business;
  const { control } = useReceiptFormContext();
  const order = useController({ control, name: 'orderDate' }).field;
  const { field: pickup, fieldState } = useController({ control, name: 'pickupDate' });
  const [visiblePicker, setVisiblePicker] = useState<'order' | 'pickup' | null>(null);

  function formatDay(date: CalendarDate) {
    return format.formatDate(date, isSameYear(date, today) ? 'weekdayDayMonth' : 'dayMonthYear');
  }

  const tomorrow = addDays(today, 1);
  const otherDate = [today, tomorrow].includes(pickup.value)
    ? addDays(today, Math.max(turnaroundDays, 2))
    : pickup.value;
  const orderDate = formatDay(order.value);

  return (
    <Card>
      <View style={styles.header}>
        <Text weight="semibold" style={styles.title}>{t`Pickup`}</Text>
        <Pressable onPress={() => setVisiblePicker('order')} style={styles.orderButton}>
          <Text variant="small" color="textMuted" align="end" style={styles.orderLabel}>
            {order.value === today ? t`Ordered today` : t`Ordered ${orderDate}`}
          </Text>
          <Icon icon={ChevronDown} size={16} color="textMuted" />
        </Pressable>
      </View>
      <SegmentedControl
        label={t`Pickup date`}
        options={[
          { value: today, label: t`Today` },
          { value: tomorrow, label: t`Tomorrow` },
          { value: otherDate, label: formatDay(otherDate) },
        ]}
        value={pickup.value}
        onChange={pickup.onChange}
        trailing={
          <IconButton
            icon={Calendar}
            label={t`Choose another pickup date`}
            shape="chip"
            onPress={() => setVisiblePicker('pickup')}
          />
        }
      />
      <FieldError message={fieldState.error?.message} />
      <DatePickerSheet
        visible={visiblePicker === 'order'}
        title={t`Order date`}
        value={order.value}
        today={today}
        firstDayOfWeek={format.firstDayOfWeek}
        onChange={order.onChange}
        onClose={() => setVisiblePicker(null)}
      />
      <DatePickerSheet
        visible={visiblePicker === 'pickup'}
        title={t`Pickup date`}
        value={pickup.value}
        minDate={order.value}
        today={today}
        firstDayOfWeek={format.firstDayOfWeek}
        onChange={pickup.onChange}
        onClose={() => setVisiblePicker(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the button's touch target overlap the card's padding and gap.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
  title: { flexGrow: 1 },
  orderButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  orderLabel: { flexShrink: 1 },
});
