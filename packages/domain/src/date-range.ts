import {
  addDays,
  addDaysToTime,
  DAYS_PER_WEEK,
  getCalendarDate,
  type CalendarDate,
} from './calendar-date.ts';

const MILLISECONDS_PER_MINUTE = 60_000;
const MAX_WEEKS_PER_MONTH = 6;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function isSingleDay({ startDate, endDate }: DateRange): boolean {
  return startDate === endDate;
}

export function isSameYear(firstDate: CalendarDate, secondDate: CalendarDate): boolean {
  return getYearStart(firstDate) === getYearStart(secondDate);
}

export function isWholeMonth({ startDate, endDate }: DateRange): boolean {
  return (
    startDate === getMonthStart(startDate) && addDays(endDate, 1) === getMonthStart(startDate, 1)
  );
}

/** `firstDayOfWeek` is 1 for Monday, and 0 or 7 for Sunday. */
export function getWeekStart(date: CalendarDate, firstDayOfWeek: number): CalendarDate {
  const dayIndex = (new Date(date).getUTCDay() - firstDayOfWeek + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -dayIndex);
}

/** Returns the dates of six whole weeks, the first of which contains `monthStart`. */
export function listMonthWeeks(monthStart: CalendarDate, firstDayOfWeek: number): CalendarDate[][] {
  const firstDate = getWeekStart(monthStart, firstDayOfWeek);
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(firstDate, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  const time = new Date(date);
  time.setUTCMonth(time.getUTCMonth() + monthOffset, 1);
  return getCalendarDate(time, 'UTC');
}

/** Returns the first day of the year that is `yearOffset` years after the year of `date`. */
export function getYearStart(date: CalendarDate, yearOffset = 0): CalendarDate {
  return `${new Date(date).getUTCFullYear() + yearOffset}-01-01`;
}

/** Returns the instants that bound `range` in `timeZone`. `endTime` is exclusive. */
export function getTimeRange(range: DateRange, timeZone: string) {
  return {
    startTime: getStartOfDay(range.startDate, timeZone),
    endTime: getStartOfDay(addDays(range.endDate, 1), timeZone),
  };
}

/**
 * Returns the first minute that `getCalendarDate` maps to `date`. A binary search needs no UTC
 * offset, so it also holds where a daylight saving transition skips or repeats midnight.
 */
export function getStartOfDay(date: CalendarDate, timeZone: string): Date {
  let lowMinute = addDaysToTime(new Date(date), -1).getTime() / MILLISECONDS_PER_MINUTE;
  let highMinute = addDaysToTime(new Date(date), 1).getTime() / MILLISECONDS_PER_MINUTE;
  while (lowMinute < highMinute) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (getCalendarDate(new Date(middleMinute * MILLISECONDS_PER_MINUTE), timeZone) < date) {
      lowMinute = middleMinute + 1;
    } else {
      highMinute = middleMinute;
    }
  }
  return new Date(lowMinute * MILLISECONDS_PER_MINUTE);
}
