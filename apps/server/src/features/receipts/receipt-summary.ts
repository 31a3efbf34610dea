import type { ReceiptStatus } from '@shoe-repair/domain/receipt-status';
import type { ExpressionBuilder, NotNull } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { DatabaseTransaction, Tables } from '../../database/database.ts';

export type ReceiptExpressionBuilder = ExpressionBuilder<Tables, 'receipts'>;

/** Selects numbered receipts in the shape of `ReceiptSummary`. */
export function selectReceiptSummaries(transaction: DatabaseTransaction) {
  return transaction
    .selectFrom('receipts')
    .select([
      'receipts.id',
      'receipts.number',
      'receipts.status',
      'receipts.version',
      'receipts.orderDate',
      'receipts.pickupDate',
      'receipts.notes',
      'receipts.total',
      'receipts.paidAmount',
      'receipts.balance',
      'receipts.createdBy',
      'receipts.readyAt',
      'receipts.handedOverAt',
      'receipts.rackLocation',
      'receipts.lastMessage',
    ])
    .select((receipt) => [selectCustomer(receipt), selectItems(receipt)])
    .where('receipts.number', 'is not', null)
    .$narrowType<{ number: NotNull; status: ReceiptStatus; customer: NotNull }>();
}

export function selectCustomer(receipt: ReceiptExpressionBuilder) {
  return jsonObjectFrom(
    receipt
      .selectFrom('customers')
      .select(['customers.id', 'customers.name', 'customers.phone', 'customers.isErased'])
      .whereRef('customers.id', '=', 'receipts.customerId'),
  ).as('customer');
}

export function selectItems(receipt: ReceiptExpressionBuilder) {
  return jsonArrayFrom(
    receipt
      .selectFrom('items')
      .select([
        'items.id',
        'items.status',
        'items.description',
        'items.services',
        'items.price',
        'items.isPriceOverridden',
      ])
      .select(selectPhotos)
      .whereRef('items.receiptId', '=', 'receipts.id')
      .orderBy('items.position'),
  ).as('items');
}

function selectPhotos(item: ExpressionBuilder<Tables, 'receipts' | 'items'>) {
  return jsonArrayFrom(
    item
      .selectFrom('photos')
      .select([
        'photos.id',
        'photos.takenAt',
        'photos.isUploaded',
        'photos.width',
        'photos.height',
        'photos.annotations',
      ])
      .whereRef('photos.receiptId', '=', 'items.receiptId')
      .whereRef('photos.itemId', '=', 'items.id')
      .orderBy('photos.position'),
  ).as('photos');
}
