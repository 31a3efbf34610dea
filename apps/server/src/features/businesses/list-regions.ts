import type { listRegionsEndpoint } from '@shoe-repair/contract/businesses';
import type { EndpointOutput } from '@shoe-repair/contract/endpoint';
import type { Language } from '@shoe-repair/domain/language';
import { isCurrency } from '@shoe-repair/domain/money';
import { COUNTRY_CODES } from '@shoe-repair/domain/phone-number';

type Regions = EndpointOutput<typeof listRegionsEndpoint>;

/** Reading the time zones of every country blocks the event loop for tens of milliseconds. */
const regionsCache = new Map<Language, Regions>();

export function listRegions(language: Language): Regions {
  const regions = regionsCache.get(language) ?? buildRegions(language);
  regionsCache.set(language, regions);
  return regions;
}

function buildRegions(language: Language): Regions {
  const countryNames = new Intl.DisplayNames(language, { type: 'region' });
  const currencyNames = new Intl.DisplayNames(language, { type: 'currency' });
  const countries = COUNTRY_CODES.map((code) => ({
    code,
    name: countryNames.of(code) ?? code,
    timeZones: new Intl.Locale(`und-${code}`).getTimeZones() ?? [],
  }));
  const currencies = Intl.supportedValuesOf('currency')
    .filter(isCurrency)
    .map((code) => ({ code, name: currencyNames.of(code) ?? code }));
  return {
    countries: sortByName(countries, language),
    currencies: sortByName(currencies, language),
  };
}

function sortByName<Option extends { name: string }>(
  options: Option[],
  language: Language,
): Option[] {
  const collator = new Intl.Collator(language);
  return options.toSorted((first, second) => collator.compare(first.name, second.name));
}
