import { expect, test } from 'vitest';
import {
  addDays,
  countDaysBetween,
  formatCalendarDate,
  getCalendarDate,
  isTimeZone,
} from '../src/calendar-date.ts';

test.each([
  ['America/Mexico_City', '2027-01-09'],
  ['Asia/Tokyo', '2027-01-10'],
])('2027-01-10T01:30Z in %s falls on %s', (timeZone, expected) => {
  expect(getCalendarDate(new Date('2027-01-10T01:30:00Z'), timeZone)).toBe(expected);
});

test.each([
  ['2026-12-30', 3, '2027-01-02'],
  ['2028-03-01', -1, '2028-02-29'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('formats a date in Saudi Arabia with the Gregorian calendar', () => {
  expect(formatCalendarDate('2027-01-15', 'ar-SA', { day: 'numeric', month: 'long' })).toBe(
    '15 يناير',
  );
});

test.each([
  ['Europe/Istanbul', true],
  ['UTC', true],
  ['+03:00', false],
  ['Mars/Olympus', false],
])('isTimeZone(%j) is %s', (timeZone, expected) => {
  expect(isTimeZone(timeZone)).toBe(expected);
});
