import { expect, test } from 'vitest';
import { calculatePriceAdjustment, calculateTotal } from '../src/receipt-totals.ts';

const services = [{ price: 6_000 }, { price: 4_000 }];

test.each([
  [null, 10_000],
  [8_000, 8_000],
  [0, 0],
])('an item price override of %s gives a total of %i', (price, expected) => {
  expect(calculateTotal([{ services, price }])).toBe(expected);
});

test.each([
  [8_000, -2_000],
  [12_000, 2_000],
  [null, 0],
])('an item price override of %s gives an adjustment of %i', (price, expected) => {
  expect(calculatePriceAdjustment({ services, price })).toBe(expected);
});
