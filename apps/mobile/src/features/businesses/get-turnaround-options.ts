import { plural, t } from '@lingui/core/macro';
import { addDays, type CalendarDate } from '@shoe-repair/domain/calendar-date';
import type { Format } from '../../i18n/use-format';
import type { Option } from '../../ui/option-list';

const PRESET_DAY_COUNTS = [0, 1, 2, 3, 4, 5, 7, 10, 14, 21, 30];

/** Lists the presets, and `currentDayCount` even if it is not one of them. */
export function getTurnaroundOptions(
  currentDayCount: number,
  today: CalendarDate,
  format: Format,
): Option<number>[] {
  return [...new Set([...PRESET_DAY_COUNTS, currentDayCount])]
    .sort((first, second) => first - second)
    .map((dayCount) => {
      const pickupDate = format.formatDate(addDays(today, dayCount), 'weekdayDayMonth');
      return {
        value: dayCount,
        label: plural(dayCount, { 0: 'Same day', one: '# day', other: '# days' }),
        description: t`Pickup ${pickupDate}`,
      };
    });
}
