import { useLingui } from '@lingui/react/macro';
import type { CalendarDate } from '@shoe-repair/domain/calendar-date';
import type { DateRange } from '@shoe-repair/domain/date-range';
import { useState } from 'react';

import { Button } from './button';
import { Calendar, type CalendarOptions } from './calendar';
import { Sheet, type SheetVisibilityProps } from './sheet';

interface RangeCalendarProps extends CalendarOptions {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

function RangeCalendar({ value, onChange, ...calendarOptions }: RangeCalendarProps) {
  const { t } = useLingui();
  const [selection, setSelection] = useState(value);
  const [firstPressedDate, setFirstPressedDate] = useState<CalendarDate | null>(null);

  function selectDate(date: CalendarDate) {
    const otherDate = firstPressedDate ?? date;
    setSelection(
      date < otherDate
        ? { startDate: date, endDate: otherDate }
        : { startDate: otherDate, endDate: date },
    );
    setFirstPressedDate(firstPressedDate === null ? date : null);
  }

  return (
    <>
      <Calendar {...calendarOptions} mode="range" selection={selection} onDatePress={selectDate} />
      <Button label={t`Use these dates`} onPress={() => onChange(selection)} />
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
