import type { ChartInterval } from '@shoe-repair/domain/chart-periods';
import { isWholeMonth, type DateRange } from '@shoe-repair/domain/date-range';
import { useFormat } from '../../../i18n/use-format';
import { useFormatDateRange } from '../../../i18n/use-format-date-range';

/** Returns a formatter that names a period of a chart. A partial month is named by its dates. */
export function useFormatPeriod(interval: ChartInterval) {
  const { formatDate } = useFormat();
  const formatDateRange = useFormatDateRange();

  return (period: DateRange): string => {
    if (interval === 'day') {
      return formatDate(period.startDate, 'weekdayDayMonth');
    }
    return isWholeMonth(period)
      ? formatDate(period.startDate, 'monthYear')
      : formatDateRange(period.startDate, period.endDate);
  };
}
