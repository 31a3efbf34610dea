import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';

import { Button } from './button';
import { formatLocalDate, parseLocalDate } from './local-date';
import { Sheet, type SheetVisibilityProps } from './sheet';
import { useCalendarProps, type CalendarOptions } from './use-calendar-props';

/** Both dates are `YYYY-MM-DD` and inclusive. */
interface DateRange {
  startDate: string;
  endDate: string;
}

interface RangeCalendarProps extends CalendarOptions {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

function RangeCalendar({ value, onChange, ...calendarOptions }: RangeCalendarProps) {
  const { t } = useLingui();
  const calendarProps = useCalendarProps(calendarOptions);
  const [selection, setSelection] = useState<Record<keyof DateRange, DateType>>({
    startDate: parseLocalDate(value.startDate),
    endDate: parseLocalDate(value.endDate),
  });
  const startDate = formatLocalDate(selection.startDate);

  function applySelection() {
    if (startDate !== undefined) {
      onChange({ startDate, endDate: formatLocalDate(selection.endDate) ?? startDate });
    }
  }

  return (
    <>
      <DateTimePicker
        {...calendarProps}
        {...selection}
        mode="range"
        allowRangeReset
        onChange={setSelection}
      />
      <Button
        label={t`Use these dates`}
        disabled={startDate === undefined}
        onPress={applySelection}
      />
    </>
  );
}

type DateRangePickerSheetProps = SheetVisibilityProps & RangeCalendarProps & { title: string };

/** Confirming calls `onChange` and then `onClose`. One selected day is a range of that day. */
export function DateRangePickerSheet({
  visible,
  title,
  onClose,
  onDismissed,
  onChange,
  ...calendarProps
}: DateRangePickerSheetProps) {
  return (
    <Sheet visible={visible} title={title} onClose={onClose} onDismissed={onDismissed}>
      <RangeCalendar
        {...calendarProps}
        onChange={(range) => {
          onChange(range);
          onClose();
        }}
      />
    </Sheet>
  );
}
