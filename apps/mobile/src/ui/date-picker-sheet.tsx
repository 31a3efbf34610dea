import { useCallback, useEffect, useMemo, useRef } from 'react';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';

import { formatLocalDate, parseLocalDate } from './local-date';
import { Sheet, type SheetVisibilityProps } from './sheet';
import { useCalendarProps, type CalendarOptions } from './use-calendar-props';

interface DateCalendarProps extends CalendarOptions {
  /** `YYYY-MM-DD`. */
  value: string | undefined;
  onChange: (isoDate: string) => void;
}

function DateCalendar({ value, onChange, ...calendarOptions }: DateCalendarProps) {
  const calendarProps = useCalendarProps(calendarOptions);
  const selectedDate = useMemo(() => parseLocalDate(value), [value]);

  // The picker keeps calling its first `onChange`, and resets its month when given another.
  const onChangeRef = useRef(onChange);
  useEffect(() => {
    onChangeRef.current = onChange;
  }, [onChange]);
  const handleChange = useCallback(({ date }: { date: DateType }) => {
    const isoDate = formatLocalDate(date);
    if (isoDate !== undefined) {
      onChangeRef.current(isoDate);
    }
  }, []);

  return (
    <DateTimePicker {...calendarProps} mode="single" date={selectedDate} onChange={handleChange} />
  );
}

type DatePickerSheetProps = SheetVisibilityProps & DateCalendarProps & { title: string };

/** Choosing a day calls `onChange` and then `onClose`. */
export function DatePickerSheet({
  visible,
  title,
  onClose,
  onDismissed,
  onChange,
  ...calendarProps
}: DatePickerSheetProps) {
  return (
    <Sheet visible={visible} title={title} onClose={onClose} onDismissed={onDismissed}>
      <DateCalendar
        {...calendarProps}
        onChange={(isoDate) => {
          onChange(isoDate);
          onClose();
        }}
      />
    </Sheet>
  );
}
