import './intl-polyfills';
import type { Business } from '@shoe-repair/contract/businesses';
import {
  formatCalendarDate,
  formatDateTime,
  type CalendarDate,
} from '@shoe-repair/domain/calendar-date';
import { getLocale, type Language } from '@shoe-repair/domain/language';
import {
  formatAmount,
  formatAmountInput,
  formatShortAmount,
  getCurrencySymbol,
  parseAmount,
} from '@shoe-repair/domain/money';
import { formatPhoneNumber } from '@shoe-repair/domain/phone-number';
import { useMemo } from 'react';
import { useMembership } from '../session/membership-context';
import { useInterfaceLanguage } from '../ui/use-interface-language';

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  longWeekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export type Format = ReturnType<typeof createFormat>;

/** Returns formatters for the interface language and the business's country, currency and zone. */
export function useFormat(): Format {
  const language = useInterfaceLanguage();
  const { business } = useMembership();
  return useMemo(() => createFormat(language, business), [language, business]);
}

function createFormat(language: Language, { countryCode, currency, timeZone }: Business) {
  const locale = getLocale(language, countryCode);
  const timeOptions = { hour: 'numeric', minute: '2-digit', timeZone } as const;
  return {
    locale,
    /** 0 is Sunday. */
    firstDayOfWeek: new Intl.Locale(locale).getWeekInfo().firstDay % 7,
    getCurrencySymbol: () => getCurrencySymbol(currency, locale),
    formatAmount: (amount: number) => formatAmount(amount, currency, locale),
    formatShortAmount: (amount: number) => formatShortAmount(amount, currency, locale),
    formatAmountInput: (amount: number) => formatAmountInput(amount, currency, locale),
    parseAmount: (text: string) => parseAmount(text, currency, locale),
    formatCount: (count: number) => count.toLocaleString(`${locale}-u-nu-latn`),
    formatDate: (date: CalendarDate, style: DateStyle) =>
      formatCalendarDate(date, locale, DATE_STYLES[style]),
    formatTime: (timestamp: string) => formatDateTime(new Date(timestamp), locale, timeOptions),
    formatDateTime: (timestamp: string, style: DateStyle) =>
      formatDateTime(new Date(timestamp), locale, { ...DATE_STYLES[style], ...timeOptions }),
    formatTimestampDate: (timestamp: string, style: DateStyle) =>
      formatDateTime(new Date(timestamp), locale, { ...DATE_STYLES[style], timeZone }),
    formatPhone: (phone: string) => formatPhoneNumber(phone, countryCode),
  };
}
