import currencyCodes from 'currency-codes';
import { normalizeCharacters } from './normalize-characters.ts';

type DecimalSeparator = '.' | ',';

// `Intl` digits differ from ISO 4217 for some currencies (IQD, for example) and between runtimes.
const EXPONENT_BY_CURRENCY = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

/** Captures the integer part (ungrouped, or grouped as 1,234,567 or 12,34,567) and the fraction. */
const AMOUNT_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};

const currencyFormatCache = new Map<string, Intl.NumberFormat>();

export function isCurrency(currency: string): boolean {
  return EXPONENT_BY_CURRENCY.has(currency);
}

export function getCurrencyExponent(currency: string): number {
  const exponent = EXPONENT_BY_CURRENCY.get(currency);
  if (exponent === undefined) {
    throw new RangeError(`currency ${currency} is not an ISO 4217 code`);
  }
  return exponent;
}

/** Returns the amount in minor units, or `null` when `text` is invalid or ambiguous. */
export function parseAmount(text: string, currency: string, locale: string): number | null {
  const exponent = getCurrencyExponent(currency);
  const numberText = removeCurrencyLabel(normalizeCharacters(text), currency, locale)
    .replaceAll('٬', ' ')
    .replaceAll('،', ',')
    .replaceAll('。', '.')
    .trim();
  if (numberText.includes('٫')) {
    return parseDecimal(numberText.replace('٫', '.'), '.', exponent);
  }

  // A numeric keypad may offer only the separator that `locale` does not use.
  const localSeparator = getDecimalSeparator(locale);
  const otherSeparator = localSeparator === '.' ? ',' : '.';
  const localAmount = parseDecimal(numberText, localSeparator, exponent);
  const otherAmount = numberText.includes(otherSeparator)
    ? parseDecimal(numberText, otherSeparator, exponent)
    : null;
  const isAmbiguous = localAmount !== null && otherAmount !== null;
  return isAmbiguous ? null : (localAmount ?? otherAmount);
}

/** Formats minor units with the currency symbol: `€1,250.00`. */
export function formatAmount(amount: number, currency: string, locale: string): string {
  return formatCurrency(amount, currency, locale, getCurrencyExponent(currency));
}

/** Like `formatAmount`, but omits a fraction of zero: `€60`, `€12.50`. */
export function formatShortAmount(amount: number, currency: string, locale: string): string {
  return formatCurrency(amount, currency, locale, getSignificantFractionLength(amount, currency));
}

/** Formats minor units as editable text that `parseAmount` reads back unchanged: `1250,50`. */
export function formatAmountInput(amount: number, currency: string, locale: string): string {
  return convertToMajorUnits(amount, currency)
    .toFixed(getSignificantFractionLength(amount, currency))
    .replace('.', getDecimalSeparator(locale));
}

export function convertToMajorUnits(amount: number, currency: string): number {
  return amount / 10 ** getCurrencyExponent(currency);
}

export function getCurrencySymbol(currency: string, locale: string): string {
  return normalizeCharacters(formatShortAmount(0, currency, locale))
    .replace('0', '')
    .trim();
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/** Removes the symbol or code from either end only: `12€50` must not become `1250`. */
function removeCurrencyLabel(text: string, currency: string, locale: string): string {
  const upperCaseText = text.trim().toUpperCase();
  const label = [currency, getCurrencySymbol(currency, locale).toUpperCase()].find(
    (candidate) => upperCaseText.startsWith(candidate) || upperCaseText.endsWith(candidate),
  );
  return label ? upperCaseText.replace(label, '') : upperCaseText;
}

function parseDecimal(text: string, separator: DecimalSeparator, exponent: number): number | null {
  const [, integerText = '', fractionDigits = ''] = AMOUNT_PATTERNS[separator].exec(text) ?? [];
  const integerDigits = integerText.replace(/\D/g, '');
  if (integerDigits + fractionDigits === '' || fractionDigits.length > exponent) {
    return null;
  }
  const amount = Number(integerDigits + fractionDigits.padEnd(exponent, '0'));
  return Number.isSafeInteger(amount) ? amount : null;
}

function getSignificantFractionLength(amount: number, currency: string): number {
  const exponent = getCurrencyExponent(currency);
  return amount % 10 ** exponent === 0 ? 0 : exponent;
}

function getDecimalSeparator(locale: string): DecimalSeparator {
  // Hermes on iOS has no `NumberFormat.formatToParts`.
  return formatAmount(150, 'EUR', locale).includes('1,50') ? ',' : '.';
}

function formatCurrency(
  amount: number,
  currency: string,
  locale: string,
  fractionLength: number,
): string {
  const cacheKey = `${locale} ${currency} ${fractionLength}`;
  const currencyFormat =
    currencyFormatCache.get(cacheKey) ??
    new Intl.NumberFormat(`${locale}-u-nu-latn`, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionLength,
      maximumFractionDigits: fractionLength,
    });
  currencyFormatCache.set(cacheKey, currencyFormat);
  return currencyFormat.format(convertToMajorUnits(amount, currency));
}
