import type { Business } from '@shoe-repair/contract/businesses';
import {
  formatCalendarDate,
  formatDateTime,
  type CalendarDate,
} from '@shoe-repair/domain/calendar-date';
import { getLocale, getTextDirection } from '@shoe-repair/domain/language';
import { formatAmount } from '@shoe-repair/domain/money';
import { formatPhoneNumber } from '@shoe-repair/domain/phone-number';
import { createI18n } from './i18n.ts';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const DATE_STYLES = {
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  longWeekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type RegionSettings = Pick<Business, 'language' | 'countryCode' | 'currency' | 'timeZone'>;
type DateStyle = keyof typeof DATE_STYLES;

export type BusinessFormat = ReturnType<typeof createBusinessFormat>;

/** Returns the catalog and formatters for text that a customer of `business` reads. */
export function createBusinessFormat({
  language,
  countryCode,
  currency,
  timeZone,
}: RegionSettings) {
  const locale = getLocale(language, countryCode);
  return {
    i18n: createI18n(language),
    formatAmount: (amount: number) => formatAmount(amount, currency, locale),
    formatDate: (date: CalendarDate, style: DateStyle) =>
      formatCalendarDate(date, locale, DATE_STYLES[style]),
    formatTimestampDate: (timestamp: string, style: DateStyle) =>
      formatDateTime(new Date(timestamp), locale, { ...DATE_STYLES[style], timeZone }),
    formatPhone: (phone: string) => {
      const text = formatPhoneNumber(phone, countryCode);
      // Right-to-left text would otherwise reverse the order of the digit groups.
      return getTextDirection(language) === 'rtl'
        ? LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
        : text;
    },
  };
}
