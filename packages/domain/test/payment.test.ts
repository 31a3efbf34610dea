import { expect, test } from 'vitest';
import { calculatePaidAmount, isVoidValid, splitCashTender } from '../src/payment.ts';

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

const PAYMENT = { kind: 'payment', amount: 10_000, voidedAt: null };
const REFUND = { kind: 'refund', amount: 2_000, voidedAt: null };

test.each([
  ['the payment alone', false, [PAYMENT]],
  ['the refund alone', false, [REFUND]],
  ['the payment with its refund', true, [PAYMENT, REFUND]],
])('after a price cut with a refund, the validity of voiding %s is %s', (_, expected, payments) => {
  expect(isVoidValid({ total: 8_000, paidAmount: 8_000 }, payments)).toBe(expected);
});
