import type { DeviceLocale } from '../../adapters/device-locale';
import type { Regions } from './onboarding-queries';

/** The device's settings during setup, and the business's own afterwards. */
export type RegionSettings = Pick<DeviceLocale, 'countryCode' | 'currency' | 'timeZone'>;

/**
 * Returns form values for a business in `countryCode`. The default currency and time zone apply
 * only to the default country. A value that would be a guess is blank, so the user chooses.
 */
export function suggestRegionSettings(
  regions: Regions,
  defaultSettings: RegionSettings,
  countryCode: string | null,
) {
  const country = regions.countries.find(({ code }) => code === countryCode);
  const knownSettings = countryCode === defaultSettings.countryCode ? defaultSettings : null;
  const currency = regions.currencies.find(({ code }) => code === knownSettings?.currency);
  const onlyTimeZone = country?.timeZones.length === 1 ? country.timeZones[0] : null;
  return {
    countryCode: country?.code,
    currency: currency?.code ?? '',
    timeZone: knownSettings?.timeZone ?? onlyTimeZone ?? '',
  };
}
