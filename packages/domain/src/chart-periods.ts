import { addDays, countDaysBetween, DAYS_PER_WEEK, type CalendarDate } from './calendar-date.ts';
import { getMonthStart, getWeekStart, type DateRange } from './date-range.ts';

export const CHART_INTERVALS = ['day', 'week', 'month'] as const;
export type ChartInterval = (typeof CHART_INTERVALS)[number];

const MAX_DAILY_CHART_DAYS = 31;
const MAX_WEEKLY_CHART_DAYS = 26 * DAYS_PER_WEEK;

export function getChartInterval({ startDate, endDate }: DateRange): ChartInterval {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount <= MAX_DAILY_CHART_DAYS) {
    return 'day';
  }
  return dayCount <= MAX_WEEKLY_CHART_DAYS ? 'week' : 'month';
}

/**
 * Partitions `range` at calendar boundaries, so the first and last period may be partial.
 * `firstDayOfWeek` is 1 for Monday, and 0 or 7 for Sunday.
 */
export function splitIntoPeriods(
  range: DateRange,
  interval: ChartInterval,
  firstDayOfWeek: number,
): DateRange[] {
  const periods: DateRange[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const nextStartDate = getNextPeriodStart(startDate, interval, firstDayOfWeek);
    const endDate = nextStartDate > range.endDate ? range.endDate : addDays(nextStartDate, -1);
    periods.push({ startDate, endDate });
    startDate = nextStartDate;
  }
  return periods;
}

function getNextPeriodStart(
  date: CalendarDate,
  interval: ChartInterval,
  firstDayOfWeek: number,
): CalendarDate {
  switch (interval) {
    case 'day':
      return addDays(date, 1);
    case 'week':
      return addDays(getWeekStart(date, firstDayOfWeek), DAYS_PER_WEEK);
    case 'month':
      return getMonthStart(date, 1);
  }
}
