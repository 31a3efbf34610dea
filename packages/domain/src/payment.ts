import { sumAmounts } from './money.ts';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_KINDS = ['payment', 'refund'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

interface PaymentEntry {
  kind: PaymentKind;
  amount: number;
  voidedAt: string | null;
}

/** Payments minus refunds, without voided rows. */
export function calculatePaidAmount(payments: readonly PaymentEntry[]): number {
  return sumAmounts(payments.filter((payment) => payment.voidedAt === null).map(getSignedAmount));
}

/** Negative for a refund. */
export function getSignedAmount(payment: Pick<PaymentEntry, 'kind' | 'amount'>): number {
  return payment.kind === 'refund' ? -payment.amount : payment.amount;
}

/** Whether `0 ≤ paidAmount ≤ total` still holds after `payments` are voided together. */
export function isVoidValid(
  receipt: { total: number; paidAmount: number },
  payments: readonly PaymentEntry[],
): boolean {
  const paidAmount = receipt.paidAmount - calculatePaidAmount(payments);
  return paidAmount >= 0 && paidAmount <= receipt.total;
}

export function canGiveChange(method: PaymentMethod): boolean {
  return method === 'cash';
}

/** Splits `tenderedAmount` into the part that is recorded and the change. */
export function splitCashTender(
  tenderedAmount: number,
  balance: number,
): { amount: number; change: number } {
  const amount = Math.min(tenderedAmount, balance);
  return { amount, change: tenderedAmount - amount };
}
