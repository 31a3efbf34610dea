import type { Item, Payment } from '@shoe-repair/contract/receipt';
import type { PaymentKind, PaymentMethod } from '@shoe-repair/domain/payment';
import { calculatePriceAdjustment } from '@shoe-repair/domain/receipt-totals';
import type { BusinessFormat } from '../../business-format.ts';

export type PrintedItem = Pick<Item, 'status' | 'description' | 'services' | 'price' | 'photos'>;
export type PrintedPayment = Pick<Payment, 'kind' | 'method' | 'amount' | 'voidedAt'>;

interface ReceiptLine {
  label: string;
  amount: number;
}

/** The amounts add up to `item.price`. */
export function buildItemLines({ i18n }: BusinessFormat, item: PrintedItem): ReceiptLine[] {
  if (item.services.length === 0) {
    return [{ label: i18n._('Price'), amount: item.price }];
  }
  const serviceLines = item.services.map(({ name, price }) => ({ label: name, amount: price }));
  const adjustment = calculatePriceAdjustment(item);
  if (adjustment === 0) {
    return serviceLines;
  }
  const label = adjustment < 0 ? i18n._('Discount') : i18n._('Surcharge');
  return [...serviceLines, { label, amount: adjustment }];
}

/** The amounts add up to the paid amount. */
export function buildPaymentLines(
  { i18n }: BusinessFormat,
  payments: PrintedPayment[],
): ReceiptLine[] {
  const labels: Record<PaymentKind, Record<PaymentMethod, string>> = {
    payment: {
      cash: i18n._('Paid, cash'),
      card: i18n._('Paid, card'),
      transfer: i18n._('Paid, bank transfer'),
    },
    refund: {
      cash: i18n._('Refunded, cash'),
      card: i18n._('Refunded, card'),
      transfer: i18n._('Refunded, bank transfer'),
    },
  };
  return payments
    .filter((payment) => payment.voidedAt === null)
    .map(({ kind, method, amount }) => ({
      label: labels[kind][method],
      amount: kind === 'refund' ? -amount : amount,
    }));
}
