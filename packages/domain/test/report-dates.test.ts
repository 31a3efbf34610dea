import { expect, test } from 'vitest';
import { getChartInterval, splitIntoPeriods } from '../src/chart-periods.ts';
import { getStartOfDay } from '../src/date-range.ts';
import { getPresetRange, isWithinReportLimit } from '../src/report-range.ts';

test.each([
  ['a negative offset', 'America/Mexico_City', '2027-01-09', '2027-01-09T06:00Z'],
  ['a 45-minute offset', 'Asia/Kathmandu', '2027-01-09', '2027-01-08T18:15Z'],
  ['the largest offset', 'Pacific/Kiritimati', '2027-01-09', '2027-01-08T10:00Z'],
  ['daylight saving time', 'Europe/Berlin', '2026-03-30', '2026-03-29T22:00Z'],
  ['a skipped midnight', 'America/Santiago', '2024-09-08', '2024-09-08T04:00Z'],
  ['a repeated midnight', 'America/Havana', '2024-11-03', '2024-11-03T04:00Z'],
])('finds the start of a day with %s', (_case, timeZone, date, expected) => {
  expect(getStartOfDay(date, timeZone)).toEqual(new Date(expected));
});

test.each([
  ['today', '2027-01-09', '2027-01-09', '2027-01-09'],
  ['yesterday', '2027-01-01', '2026-12-31', '2026-12-31'],
  ['lastSevenDays', '2027-01-09', '2027-01-03', '2027-01-09'],
  ['thisMonth', '2027-03-31', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-09', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-03-31', '2027-01-01', '2027-03-31'],
  ['lastYear', '2027-01-09', '2026-01-01', '2026-12-31'],
])('the preset %s on %s covers %s to %s', (preset, today, startDate, endDate) => {
  expect(getPresetRange(preset, today)).toEqual({ startDate, endDate });
});

test.each([
  ['2017-01-01', '2026-12-31', true],
  ['2017-01-01', '2027-01-01', false],
  ['2016-02-29', '2026-02-28', true],
  ['2016-02-29', '2026-03-01', false],
])('the range %s to %s is within ten years: %s', (startDate, endDate, expected) => {
  expect(isWithinReportLimit({ startDate, endDate })).toBe(expected);
});

test.each([
  ['2027-01-31', 'day'],
  ['2027-02-01', 'week'],
  ['2027-07-01', 'week'],
  ['2027-07-02', 'month'],
])('charts 2027-01-01 to %s by %s', (endDate, expected) => {
  expect(getChartInterval({ startDate: '2027-01-01', endDate })).toBe(expected);
});

test.each([
  ['Monday', 1, ['2027-01-01', '2027-01-04', '2027-01-11']],
  ['Saturday', 6, ['2027-01-01', '2027-01-02', '2027-01-09']],
  ['Sunday', 7, ['2027-01-01', '2027-01-03', '2027-01-10']],
])('starts weeks on %s', (_dayName, firstDayOfWeek, expected) => {
  const range = { startDate: '2027-01-01', endDate: '2027-01-12' };

  const periods = splitIntoPeriods(range, 'week', firstDayOfWeek);

  expect(periods.map((period) => period.startDate)).toEqual(expected);
});

test('clips the first and last month to the range', () => {
  expect(splitIntoPeriods({ startDate: '2027-01-31', endDate: '2027-03-05' }, 'month', 1)).toEqual([
    { startDate: '2027-01-31', endDate: '2027-01-31' },
    { startDate: '2027-02-01', endDate: '2027-02-28' },
    { startDate: '2027-03-01', endDate: '2027-03-05' },
  ]);
});
