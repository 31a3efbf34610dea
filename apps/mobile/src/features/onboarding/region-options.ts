import type { Option } from '../../ui/option-list';
import type { Regions } from './onboarding-queries';

export function getCountryOptions(regions: Regions): Option<string>[] {
  return regions.countries.map(({ code, name }) => ({ value: code, label: name }));
}

export function getCurrencyOptions(regions: Regions): Option<string>[] {
  return regions.currencies.map(({ code, name }) => ({
    value: code,
    label: name,
    description: code,
  }));
}

/** Lists the zones of `countryCode`, and `additionalTimeZone` even if it is not one of them. */
export function getTimeZoneOptions(
  regions: Regions,
  countryCode: string,
  additionalTimeZone: string | null,
): Option<string>[] {
  const timeZones = new Set(regions.countries.find(({ code }) => code === countryCode)?.timeZones);
  if (additionalTimeZone) {
    timeZones.add(additionalTimeZone);
  }
  return [...timeZones].map((timeZone) => ({
    value: timeZone,
    label: timeZone.replaceAll('_', ' '),
  }));
}
