import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  formatAmount,
  formatAmountInput,
  formatShortAmount,
  getCurrencyExponent,
  parseAmount,
} from '../src/money.ts';

describe('parseAmount', () => {
  test.each([
    ['19.99', 'USD', 'en-US', 1999],
    ['12,50', 'EUR', 'de-DE', 1250],
    ['12.50', 'EUR', 'de-DE', 1250],
    ['1.250,50', 'TRY', 'tr-TR', 125050],
    ['1.250', 'EUR', 'de-DE', 125000],
    ['1,250', 'USD', 'en-US', 125000],
    ['1,250.50', 'EUR', 'de-DE', 125050],
    ['1 250,5', 'EUR', 'fr-FR', 125050],
    ['1\u202f250,50\u00a0€', 'EUR', 'fr-FR', 125050],
    ['1’250.50', 'CHF', 'de-CH', 125050],
    ['1,25,000', 'INR', 'en-IN', 12500000],
    ['١٢٫٧٥٠', 'KWD', 'ar-KW', 12750],
    ['١٬٢٥٠', 'SAR', 'ar-SA', 125000],
    ['３５００', 'JPY', 'ja-JP', 3500],
    ['￥3,500', 'JPY', 'ja-JP', 3500],
    [' $5 ', 'USD', 'en-US', 500],
    ['12 eur', 'EUR', 'de-DE', 1200],
    ['.5', 'USD', 'en-US', 50],
    ['12.', 'USD', 'en-US', 1200],
    ['0', 'USD', 'en-US', 0],
  ])('reads %j in %s, %s as %i', (text, currency, locale, expected) => {
    expect(parseAmount(text, currency, locale)).toBe(expected);
  });

  test.each([
    ['1.250', 'USD', 'en-US'],
    ['1,250', 'KWD', 'en-KW'],
    ['0.500', 'EUR', 'de-DE'],
    ['10.5', 'JPY', 'ja-JP'],
    ['12 50', 'EUR', 'fr-FR'],
    ['12€50', 'EUR', 'fr-FR'],
    ['£5', 'USD', 'en-US'],
    ['-5', 'USD', 'en-US'],
    ['1e3', 'USD', 'en-US'],
    ['1,2,3', 'USD', 'en-US'],
    ['.', 'USD', 'en-US'],
    ['', 'USD', 'en-US'],
    ['99999999999999999999', 'USD', 'en-US'],
  ])('rejects %j in %s, %s', (text, currency, locale) => {
    expect(parseAmount(text, currency, locale)).toBeNull();
  });

  test('reads any prefilled amount back unchanged', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 10 ** 12 }),
      fc.constantFrom('JPY', 'EUR', 'KWD', 'IQD', 'TND'),
      fc.constantFrom(
        'en-US',
        'en-DE',
        'tr-TR',
        'de-CH',
        'fr-FR',
        'es-MX',
        'ar-KW',
        'ar-TN',
        'ru-RU',
        'ja-JP',
      ),
      (amount, currency, locale) => {
        expect(parseAmount(formatAmountInput(amount, currency, locale), currency, locale)).toBe(
          amount,
        );
      },
    );

    return fc.assert(property, { seed: 1, numRuns: 1_000 });
  });
});

test.each([
  ['JPY', 0],
  ['EUR', 2],
  ['KWD', 3],
  ['IQD', 3],
])('uses the ISO 4217 exponent of %s, %i', (currency, expected) => {
  expect(getCurrencyExponent(currency)).toBe(expected);
});

test.each([
  [125050, 'EUR', 'en-IE', '€1,250.50'],
  [125050, 'EUR', 'de-DE', '1.250,50\u00a0€'],
  [3500, 'JPY', 'ja-JP', '￥3,500'],
  [1500, 'IQD', 'en-US', 'IQD\u00a01.500'],
])('formats %i %s in %s as %s', (amount, currency, locale, expected) => {
  expect(formatAmount(amount, currency, locale)).toBe(expected);
});

test.each([
  [6000, '€60'],
  [1250, '€12.50'],
])('formats %i in short form as %s', (amount, expected) => {
  expect(formatShortAmount(amount, 'EUR', 'en-IE')).toBe(expected);
});
