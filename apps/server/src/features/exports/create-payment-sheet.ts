import { getSignedAmount, type PaymentKind, type PaymentMethod } from '@shoe-repair/domain/payment';
import type { NotNull } from 'kysely';
import type { MemberIoContext } from '../../http/context.ts';
import { createI18n } from '../../i18n.ts';
import { selectPayments } from '../receipts/get-receipt.ts';
import { selectCustomer } from '../receipts/receipt-summary.ts';
import { readReceiptBatches, type ReceiptRangeQuery } from './read-batches.ts';
import { defineSheet, type Sheet } from './xlsx/sheet.ts';

/** Refunds are negative and voided amounts have their own column, so "Amount" sums to the net. */
export function createPaymentSheet(context: MemberIoContext): Sheet {
  const i18n = createI18n(context.business.language);
  const kindLabels: Record<PaymentKind, string> = {
    payment: i18n._('Payment'),
    refund: i18n._('Refund'),
  };
  const methodLabels: Record<PaymentMethod, string> = {
    cash: i18n._('Cash'),
    card: i18n._('Card'),
    transfer: i18n._('Bank transfer'),
  };
  const formerMemberName = i18n._('Former employee');
  return defineSheet(i18n._('Payments'), readReceiptBatches(context, selectBatch), [
    { header: i18n._('Receipt number'), type: 'integer', getValue: (row) => row.receiptNumber },
    { header: i18n._('Date'), type: 'timestamp', getValue: (row) => row.paidAt },
    { header: i18n._('Customer'), type: 'longText', getValue: (row) => row.customerName },
    { header: i18n._('Type'), type: 'text', getValue: (row) => kindLabels[row.kind] },
    { header: i18n._('Payment method'), type: 'text', getValue: (row) => methodLabels[row.method] },
    { header: i18n._('Amount'), type: 'amount', getValue: (row) => row.amount },
    {
      header: i18n._('Recorded by'),
      type: 'text',
      getValue: (row) => row.memberName ?? formerMemberName,
    },
    { header: i18n._('Voided amount'), type: 'amount', getValue: (row) => row.voidedAmount },
    { header: i18n._('Voided on'), type: 'timestamp', getValue: (row) => row.voidedAt },
    { header: i18n._('Reason for voiding'), type: 'longText', getValue: (row) => row.voidReason },
  ]);
}

async function selectBatch(receipts: ReceiptRangeQuery) {
  const rows = await receipts
    .select((receipt) => [selectCustomer(receipt), selectPayments(receipt)])
    .$narrowType<{ customer: NotNull }>()
    .execute();
  return rows.flatMap(({ number, customer, payments }) =>
    payments.map((payment) => {
      const signedAmount = getSignedAmount(payment);
      return {
        ...payment,
        receiptNumber: number,
        customerName: customer.name,
        amount: payment.voidedAt ? null : signedAmount,
        voidedAmount: payment.voidedAt ? signedAmount : null,
      };
    }),
  );
}
