/** A day without a time or time zone, as ISO `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

export const MILLISECONDS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

/** Returns the date that `time` falls on in `timeZone`. */
export function getCalendarDate(time: Date, timeZone: string): CalendarDate {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  return formatDateTime(time, 'en-US', options).replace(/^(\d+)\/(\d+)\/(\d+)$/, '$3-$1-$2');
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return addDaysToTime(new Date(date), dayCount).toISOString().slice(0, 10);
}

/** Adds `dayCount` periods of 24 hours. */
export function addDaysToTime(time: Date, dayCount: number): Date {
  return new Date(time.getTime() + dayCount * MILLISECONDS_PER_DAY);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function formatCalendarDate(
  date: CalendarDate,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  return formatDateTime(new Date(date), locale, { ...options, timeZone: 'UTC' });
}

/** Formats with the Gregorian calendar and Latin digits, whatever the default of `locale`. */
export function formatDateTime(
  time: Date,
  locale: string,
  options: Intl.DateTimeFormatOptions & { timeZone: string },
): string {
  const cacheKey = JSON.stringify([locale, options]);
  const dateFormat =
    dateFormatCache.get(cacheKey) ??
    new Intl.DateTimeFormat(`${locale}-u-ca-gregory-nu-latn`, options);
  dateFormatCache.set(cacheKey, dateFormat);
  return dateFormat.format(time);
}

/**
 * Accepts IANA `Area/Location` names and `UTC`. Offsets and abbreviations are rejected because
 * they are ambiguous or ignore daylight saving time.
 */
export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return timeZone === 'UTC' || timeZone.includes('/');
  } catch {
    return false;
  }
}
