// A spreadsheet stores a date as a count of days, with the local time of day as its fraction.
import {
  countDaysBetween,
  formatDateTime,
  getCalendarDate,
  MILLISECONDS_PER_DAY,
  type CalendarDate,
} from '@shoe-repair/domain/calendar-date';

const SERIAL_EPOCH = '1899-12-30';
/** About 9 microseconds. Without it, a reader that truncates the fraction shows 10:00 as 09:59. */
const ROUNDING_MARGIN_DAYS = 1e-10;

export function convertDateToSerial(date: CalendarDate): number {
  return countDaysBetween(SERIAL_EPOCH, date);
}

export function convertTimestampToSerial(time: Date, timeZone: string): number {
  const timeOfDay = formatDateTime(time, 'en-GB', { timeZone, timeStyle: 'medium' });
  const dayFraction = Date.parse(`1970-01-01T${timeOfDay}Z`) / MILLISECONDS_PER_DAY;
  return convertDateToSerial(getCalendarDate(time, timeZone)) + dayFraction + ROUNDING_MARGIN_DAYS;
}
