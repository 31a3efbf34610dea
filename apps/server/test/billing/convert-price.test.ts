import { expect, test } from 'vitest';
import { convertPrice } from '../../src/adapters/stripe/convert-price.ts';

const MONTHLY = { interval: 'month', interval_count: 1 };

test.each([
  ['eur', 900, { currency: 'EUR', amount: 900 }],
  ['jpy', 1_200, { currency: 'JPY', amount: 1_200 }],
  ['kwd', 3_500, { currency: 'KWD', amount: 3_500 }],
  ['isk', 150_000, { currency: 'ISK', amount: 1_500 }],
  ['mga', 40_000, { currency: 'MGA', amount: 4_000_000 }],
])('converts %s %i to ISO 4217 minor units', (currency, unitAmount, expectedPrice) => {
  expect(convertPrice({ currency, unit_amount: unitAmount, recurring: MONTHLY })).toEqual(
    expectedPrice,
  );
});

test.each([
  ['one-time', { recurring: null }],
  ['yearly', { recurring: { interval: 'year', interval_count: 1 } }],
  ['quarterly', { recurring: { interval: 'month', interval_count: 3 } }],
  ['tiered', { recurring: MONTHLY, unit_amount: null }],
])('rejects a %s price', (_description, fields) => {
  const price = { id: 'price_1', currency: 'eur', unit_amount: 900, ...fields };

  expect(() => convertPrice(price)).toThrow('STRIPE_PRICE_ID price_1 is not a fixed monthly price');
});
