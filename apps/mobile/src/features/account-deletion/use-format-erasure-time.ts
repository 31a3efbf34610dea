import { formatDateTime } from '@shoe-repair/domain/calendar-date';
import { getLocale } from '@shoe-repair/domain/language';
import { useDependencies } from '../../app-dependencies';
import { useAccountQuery } from '../../session/use-account-query';
import { useInterfaceLanguage } from '../../ui/use-interface-language';

/** Unlike `useFormat`, this falls back to the device's time zone for a user without a business. */
export function useFormatErasureTime(): (erasureAt: string) => string {
  const language = useInterfaceLanguage();
  const business = useAccountQuery().data?.membership?.business;
  const { getDeviceLocale } = useDependencies();
  const locale = business ? getLocale(language, business.countryCode) : language;
  return (erasureAt) =>
    formatDateTime(new Date(erasureAt), locale, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      hour: 'numeric',
      minute: '2-digit',
      timeZone: business?.timeZone ?? getDeviceLocale().timeZone ?? 'UTC',
    });
}
