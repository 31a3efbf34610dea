import {
  AsYouType,
  getCountries,
  getExampleNumber,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js';
import mobileExamples from 'libphonenumber-js/mobile/examples';
import { normalizeCharacters } from './normalize-characters.ts';

export type { CountryCode };
export type PhoneErrorReason = 'tooShort' | 'tooLong' | 'invalid';
export type PhoneParseResult =
  { isValid: true; phone: string } | { isValid: false; reason: PhoneErrorReason };

export const COUNTRY_CODES = getCountries();

/** Parses `text` to E.164. Text without a `+` or `00` prefix is read as a `countryCode` number. */
export function parsePhoneNumber(text: string, countryCode: CountryCode): PhoneParseResult {
  const phoneNumber = parsePhoneNumberFromString(normalizePhoneText(text), {
    defaultCountry: countryCode,
    extract: false,
  });
  if (!phoneNumber) {
    return { isValid: false, reason: 'invalid' };
  }
  if (!phoneNumber.isValid()) {
    return { isValid: false, reason: getErrorReason(phoneNumber) };
  }
  return { isValid: true, phone: phoneNumber.number };
}

/** Formats an E.164 `phone`: in national form inside `countryCode`, otherwise international. */
export function formatPhoneNumber(phone: string, countryCode: CountryCode): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) {
    return phone;
  }
  return phoneNumber.country === countryCode
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** Removes punctuation and converts digits to ASCII and the `00` prefix to `+`. */
export function normalizePhoneText(text: string): string {
  return normalizeCharacters(text)
    .replace(/[\s()./\u2010-\u2015\u2212\u30fc-]/g, '')
    .replace(/^00/, '+');
}

/** Whether `text` consists of digits and phone punctuation only, however incomplete. */
export function isPhoneText(text: string): boolean {
  return /^\+?\d+$/.test(normalizePhoneText(text));
}

/** Returns the E.164 prefix for the first digits of a number: `0532 5` in TR is `+905325`. */
export function getPhonePrefix(text: string, countryCode: CountryCode): string | undefined {
  const formatter = new AsYouType(countryCode);
  formatter.input(normalizePhoneText(text));
  return formatter.getNumberValue();
}

function getErrorReason({ country, nationalNumber }: PhoneNumber): PhoneErrorReason {
  // Service numbers make very short and very long lengths possible, so compare with a mobile number.
  const example = country && getExampleNumber(country, mobileExamples);
  if (!example || nationalNumber.length === example.nationalNumber.length) {
    return 'invalid';
  }
  return nationalNumber.length < example.nationalNumber.length ? 'tooShort' : 'tooLong';
}
