import type { CalendarDate } from '@shoe-repair/domain/calendar-date';
import { isSameYear } from '@shoe-repair/domain/date-range';
import { useFormat } from './use-format';
import { useToday } from './use-today';

/** Returns a formatter for one date or a range. It omits the year if both dates are in this year. */
export function useFormatDateRange() {
  const format = useFormat();
  const today = useToday();

  return (startDate: CalendarDate, endDate = startDate): string => {
    const dates = startDate === endDate ? [startDate] : [startDate, endDate];
    const isThisYear = dates.every((date) => isSameYear(date, today));
    const style = isThisYear ? 'dayMonth' : 'dayMonthYear';
    // Hermes has no `Intl.DateTimeFormat.formatRange`.
    return dates.map((date) => format.formatDate(date, style)).join(' – ');
  };
}
