import { useLingui } from '@lingui/react/macro';
import { getCalendarDate } from '@shoe-repair/domain/calendar-date';
import { isSameYear } from '@shoe-repair/domain/date-range';
import { useFormat } from '../../i18n/use-format';
import { useToday } from '../../i18n/use-today';
import { useMembership } from '../../session/membership-context';
import { useDirectionMark } from '../../ui/use-direction-mark';

/** Returns a formatter for "member · time" that omits today's date and the current year. */
export function useFormatAttribution() {
  const { t } = useLingui();
  const format = useFormat();
  const today = useToday();
  const directionMark = useDirectionMark();
  const { timeZone } = useMembership().business;

  function formatTimestamp(timestamp: string): string {
    const date = getCalendarDate(new Date(timestamp), timeZone);
    if (date === today) {
      return format.formatTime(timestamp);
    }
    return format.formatDateTime(timestamp, isSameYear(date, today) ? 'dayMonth' : 'dayMonthYear');
  }

  return (memberName: string | null, timestamp: string) => {
    const name = memberName ?? t`Former employee`;
    // The mark after a Latin name keeps the day number with its month.
    return `${directionMark}${name}${directionMark} · ${formatTimestamp(timestamp)}`;
  };
}
