import type { CalendarDate } from '@shoe-repair/domain/calendar-date';

import { Calendar, type CalendarOptions } from './calendar';
import { Sheet, type SheetVisibilityProps } from './sheet';

interface DatePickerSheetProps extends SheetVisibilityProps, CalendarOptions {
  title: string;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Choosing a day calls `onChange` and then `onClose`. */
export function DatePickerSheet({
  visible,
  title,
  onClose,
  onDismissed,
  value,
  onChange,
  ...calendarOptions
}: DatePickerSheetProps) {
  return (
    <Sheet visible={visible} title={title} onClose={onClose} onDismissed={onDismissed}>
      <Calendar
        {...calendarOptions}
        mode="date"
        selection={{ startDate: value, endDate: value }}
        onDatePress={(date) => {
          onChange(date);
          onClose();
        }}
      />
    </Sheet>
  );
}
