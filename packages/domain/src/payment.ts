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
  return sumAmounts(
    payments
      .filter((payment) => payment.voidedAt === null)
      .map((payment) => (payment.kind === 'refund' ? -payment.amount : payment.amount)),
  );
}

/** Splits `tenderedAmount` into the part that is recorded and the change. */
export function splitCashTender(
  tenderedAmount: number,
  balance: number,
): { amount: number; change: number } {
  const amount = Math.min(tenderedAmount, balance);
  return { amount, change: tenderedAmount - amount };
}
