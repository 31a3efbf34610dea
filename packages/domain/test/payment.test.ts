import { expect, test } from 'vitest';
import { calculatePaidAmount, splitCashTender } from '../src/payment.ts';

test('the paid amount subtracts refunds and ignores voided rows', () => {
  const payments = [
    { kind: 'payment', amount: 10_000, voidedAt: null },
    { kind: 'refund', amount: 2_000, voidedAt: null },
    { kind: 'payment', amount: 500, voidedAt: '2027-01-09T10:00:00Z' },
  ];

  expect(calculatePaidAmount(payments)).toBe(8_000);
});

test.each([
  [10_000, { amount: 7_000, change: 3_000 }],
  [5_000, { amount: 5_000, change: 0 }],
])('splits cash of %i on a balance of 7000 into %j', (tenderedAmount, expected) => {
  expect(splitCashTender(tenderedAmount, 7_000)).toEqual(expected);
});
