import { addDays, type CalendarDate } from './calendar-date.ts';
import { getMonthStart, getYearStart, type DateRange } from './date-range.ts';
import { MAX_REPORT_YEARS } from './limits.ts';

export type ReportPreset =
  'today' | 'yesterday' | 'lastSevenDays' | 'thisMonth' | 'lastMonth' | 'thisYear' | 'lastYear';

export function getPresetRange(preset: ReportPreset, today: CalendarDate): DateRange {
  switch (preset) {
    case 'today':
      return { startDate: today, endDate: today };
    case 'yesterday':
      return { startDate: addDays(today, -1), endDate: addDays(today, -1) };
    case 'lastSevenDays':
      return { startDate: addDays(today, -6), endDate: today };
    case 'thisMonth':
      return { startDate: getMonthStart(today), endDate: today };
    case 'lastMonth':
      return { startDate: getMonthStart(today, -1), endDate: addDays(getMonthStart(today), -1) };
    case 'thisYear':
      return { startDate: getYearStart(today), endDate: today };
    case 'lastYear':
      return { startDate: getYearStart(today, -1), endDate: addDays(getYearStart(today), -1) };
  }
}

export function isWithinReportLimit({ startDate, endDate }: DateRange): boolean {
  const limitTime = new Date(startDate);
  limitTime.setUTCFullYear(limitTime.getUTCFullYear() + MAX_REPORT_YEARS);
  return new Date(endDate) < limitTime;
}
