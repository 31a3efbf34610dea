import { useLingui } from '@lingui/react/macro';
import { getCalendarDate } from '@shoe-repair/domain/calendar-date';
import { useFormat } from '../../i18n/use-format';
import { useToday } from '../../i18n/use-today';
import { useMembership } from '../../session/membership-context';
import { useIsRtl } from '../../ui/use-interface-language';

const YEAR_LENGTH = 4;
/** The right-to-left mark keeps the date's first number from joining a name in Latin script. */
const RTL_SEPARATOR = '\u200F · ';

/** Returns a formatter for "member · time" that omits today's date and the current year. */
export function useFormatAttribution() {
  const { t } = useLingui();
  const format = useFormat();
  const today = useToday();
  const separator = useIsRtl() ? RTL_SEPARATOR : ' · ';
  const { timeZone } = useMembership().business;

  function formatTimestamp(timestamp: string): string {
    const date = getCalendarDate(new Date(timestamp), timeZone);
    if (date === today) {
      return format.formatTime(timestamp);
    }
    const isCurrentYear = date.startsWith(today.slice(0, YEAR_LENGTH));
    return format.formatDateTime(timestamp, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
  }

  return (memberName: string | null, timestamp: string) =>
    [memberName ?? t`Former employee`, formatTimestamp(timestamp)].join(separator);
}
