import type { ReceiptStatus } from '@shoe-repair/domain/receipt-status';
import type { NotNull } from 'kysely';
import { createBusinessFormat } from '../../business-format.ts';
import type { MemberIoContext } from '../../http/context.ts';
import { getStatusLabel } from '../receipt-images/receipt-labels.ts';
import { selectCustomer } from '../receipts/receipt-summary.ts';
import { readReceiptBatches, type ReceiptRangeQuery } from './read-batches.ts';
import { defineSheet, type Sheet } from './xlsx/sheet.ts';

export function createReceiptSheet(context: MemberIoContext): Sheet {
  const format = createBusinessFormat(context.business);
  const { i18n } = format;
  return defineSheet(i18n._('Receipts'), readReceiptBatches(context, selectBatch), [
    { header: i18n._('Receipt number'), type: 'integer', getValue: (row) => row.number },
    {
      header: i18n._('Status'),
      type: 'text',
      getValue: (row) => getStatusLabel(format, row.status),
    },
    { header: i18n._('Customer'), type: 'longText', getValue: (row) => row.customer.name },
    { header: i18n._('Phone'), type: 'text', getValue: (row) => row.customer.phone },
    { header: i18n._('Order date'), type: 'date', getValue: (row) => row.orderDate },
    { header: i18n._('Pickup date'), type: 'date', getValue: (row) => row.pickupDate },
    { header: i18n._('Picked up on'), type: 'timestamp', getValue: (row) => row.handedOverAt },
    { header: i18n._('Total'), type: 'amount', getValue: (row) => row.total },
    { header: i18n._('Paid'), type: 'amount', getValue: (row) => row.paidAmount },
    { header: i18n._('Balance due'), type: 'amount', getValue: (row) => row.balance },
    { header: i18n._('Notes'), type: 'longText', getValue: (row) => row.notes },
  ]);
}

function selectBatch(receipts: ReceiptRangeQuery) {
  return receipts
    .select([
      'status',
      'orderDate',
      'pickupDate',
      'handedOverAt',
      'total',
      'paidAmount',
      'balance',
      'notes',
    ])
    .select(selectCustomer)
    .$narrowType<{ status: ReceiptStatus; customer: NotNull }>()
    .execute();
}
