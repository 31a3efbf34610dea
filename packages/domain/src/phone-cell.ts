// Only the server imports this module, so the full metadata is not in the app's bundle.
import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';
import { normalizeCharacters } from './normalize-characters.ts';
import { normalizePhoneText, parsePhoneNumber, type CountryCode } from './phone-number.ts';

type PhoneCellResult =
  { phone: string | null } | { errorCode: 'invalidPhone' | 'roundedPhone' | 'ambiguousPhone' };

export interface PhoneCellOptions {
  countryCode: CountryCode;
  prefersNationalPhones: boolean;
}

/** `4,91766E+12`, and `4917660000000` after the spreadsheet saved that value again. */
const ROUNDED_NUMBER_PATTERN = /^\+?\d+([.,]\d+)?e\+?\d+$|^[1-9]\d{5}0{6,}$/i;
/** A spreadsheet evaluates `+49-176-55500147` as a subtraction. */
const NEGATIVE_NUMBER_PATTERN = /^[-\u2212]\d/;
const DATE_PATTERN = /^((19|20)\d\d[-./]\d\d?[-./]\d\d?|\d\d?[-./]\d\d?[-./](19|20)\d\d)$/;
const EMPTY_VALUE_PATTERN = /^([\p{P}\s]*|0|n\/?a|null|none)$/iu;
const PHONE_SEPARATOR_PATTERN = /:::|[;\n]|,\s/;

/** Whether `cell` resembles a whole phone number of any country. */
export function isPhoneCell(cell: string): boolean {
  const text = extractPhoneText(cell);
  return /^\+?\d{8,15}$/.test(normalizePhoneText(text)) && !DATE_PATTERN.test(text);
}

/** Parses a phone that a spreadsheet may have converted to a number. An empty cell gives `null`. */
export function parsePhoneCell(cell: string, options: PhoneCellOptions): PhoneCellResult {
  const text = extractPhoneText(cell);
  if (EMPTY_VALUE_PATTERN.test(text)) {
    return { phone: null };
  }
  if (ROUNDED_NUMBER_PATTERN.test(text)) {
    return { errorCode: 'roundedPhone' };
  }
  if (NEGATIVE_NUMBER_PATTERN.test(text) || DATE_PATTERN.test(text)) {
    return { errorCode: 'invalidPhone' };
  }
  const phoneText = normalizePhoneText(text);
  return /^[1-9]\d+$/.test(phoneText)
    ? parseUnprefixedDigits(phoneText, options)
    : parsePhoneText(phoneText, options.countryCode);
}

/** Returns the first phone of `cell`, without a text marker (`'…`, `="…"`) or a zero fraction. */
function extractPhoneText(cell: string): string {
  const [firstPhone = ''] = normalizeCharacters(cell)
    .trim()
    .split(PHONE_SEPARATOR_PATTERN)
    .filter(Boolean);
  return firstPhone
    .replace(/^tel:|^=|['"]/gi, '')
    .trim()
    .replace(/^([1-9]\d{6,})[.,]00?$/, '$1');
}

function parsePhoneText(text: string, countryCode: CountryCode): PhoneCellResult {
  const result = parsePhoneNumber(text, countryCode);
  return result.isValid ? { phone: result.phone } : { errorCode: 'invalidPhone' };
}

/** A numeric cell loses a leading `0` and a leading `+` alike, so `digits` has two readings. */
function parseUnprefixedDigits(
  digits: string,
  { countryCode, prefersNationalPhones }: PhoneCellOptions,
): PhoneCellResult {
  const nationalResult = parsePhoneText(digits, countryCode);
  const internationalResult = parsePhoneText(`+${digits}`, countryCode);
  if ('errorCode' in internationalResult) {
    return nationalResult;
  }
  const reading = inferReading(digits, countryCode);
  if (reading === 'international') {
    return internationalResult;
  }
  const isAmbiguous = reading === 'unknown' && 'phone' in nationalResult && !prefersNationalPhones;
  return isAmbiguous ? { errorCode: 'ambiguousPhone' } : nationalResult;
}

/** Fixed-line lengths vary so much that only a mobile number is evidence for its reading. */
function inferReading(digits: string, countryCode: CountryCode) {
  const national = parsePhoneNumberFromString(digits, countryCode);
  const international = parsePhoneNumberFromString(`+${digits}`);
  if (!national || !international) {
    return 'unknown';
  }
  // In a country without a trunk prefix, such as the US, nothing is missing from `digits`.
  if (national.isValid() && normalizePhoneText(national.formatNational()) === digits) {
    return 'national';
  }
  if (national.number === international.number) {
    return 'national';
  }
  if (isMobileNumber(national)) {
    return international.isValid() ? 'unknown' : 'national';
  }
  const isNationalUnlikely = international.country === countryCode || !national.isValid();
  return isNationalUnlikely && isMobileNumber(international) ? 'international' : 'unknown';
}

function isMobileNumber(phoneNumber: PhoneNumber): boolean {
  const type = phoneNumber.getType();
  return type === 'MOBILE' || type === 'FIXED_LINE_OR_MOBILE';
}
