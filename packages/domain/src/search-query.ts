import { getPhonePrefix, isPhoneText, type CountryCode } from './phone-number.ts';
import { normalizeSearchText } from './search-text.ts';

const MIN_PHONE_DIGIT_COUNT = 3;
const MIN_WHOLE_PHONE_DIGIT_COUNT = 9;

export interface PhoneQuery {
  /** E.164 prefixes: the digits read in national form and in international form. */
  prefixes: string[];
  suffix: string;
}

export interface SearchQuery {
  receiptNumber: number | null;
  phone: PhoneQuery | null;
  /** Normalized words that must all occur in the customer's name. */
  nameWords: string[];
}

/** Returns every reading of the search box's `text`, or `null` when it is blank. */
export function parseSearchQuery(text: string, countryCode: CountryCode): SearchQuery | null {
  const searchText = normalizeSearchText(text);
  if (searchText === '') {
    return null;
  }
  const numberMatch = /^#? ?(\d{1,9})$/.exec(searchText);
  return {
    receiptNumber: numberMatch ? Number(numberMatch[1]) : null,
    phone: parsePhoneQuery(searchText, countryCode),
    nameWords: searchText.split(/,? /),
  };
}

function parsePhoneQuery(searchText: string, countryCode: CountryCode): PhoneQuery | null {
  const digits = searchText.replace(/\D/g, '');
  if (!isPhoneText(searchText) || digits.length < MIN_PHONE_DIGIT_COUNT) {
    return null;
  }
  const prefixes = [getPhonePrefix(searchText, countryCode), `+${digits}`];
  // A whole foreign number in its national form starts with a trunk zero that E.164 omits.
  const suffix = digits.length >= MIN_WHOLE_PHONE_DIGIT_COUNT ? digits.replace(/^0+/, '') : digits;
  return { prefixes: prefixes.filter((prefix) => prefix !== undefined), suffix: suffix || digits };
}
