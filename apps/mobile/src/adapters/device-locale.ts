import { getCalendars, getLocales } from 'expo-localization';

/** The system's language and region settings. A setting that the system omits is `null`. */
export interface DeviceLocale {
  /** ISO 639 codes in the user's order of preference. */
  languageCodes: string[];
  countryCode: string | null;
  currency: string | null;
  timeZone: string | null;
}

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    countryCode: locales[0].regionCode,
    currency: locales[0].currencyCode,
    timeZone: getCalendars()[0].timeZone,
  };
}
