import type { DeviceLocale } from '../../adapters/device-locale';
import type { Regions } from './onboarding-queries';

/**
 * Returns form values for a business in `countryCode`. The device's currency and time zone apply
 * only to the device's own country. A value that would be a guess is blank, so the user chooses.
 */
export function suggestRegionSettings(
  regions: Regions,
  deviceLocale: DeviceLocale,
  countryCode: string | null,
) {
  const country = regions.countries.find(({ code }) => code === countryCode);
  const deviceSettings = countryCode === deviceLocale.countryCode ? deviceLocale : null;
  const currency = regions.currencies.find(({ code }) => code === deviceSettings?.currency);
  const onlyTimeZone = country?.timeZones.length === 1 ? country.timeZones[0] : null;
  return {
    countryCode: country?.code,
    currency: currency?.code ?? '',
    timeZone: deviceSettings?.timeZone ?? onlyTimeZone ?? '',
  };
}
