import type { ReceiptStatus } from '@shoe-repair/domain/receipt-status';
import { sql, type NotNull } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import type { ReceiptExpressionBuilder } from '../receipts/receipt-summary.ts';

export type PublicReceipt = NonNullable<Awaited<ReturnType<typeof findPublicReceipt>>>;

/** Selects only what anyone who has the link may see: no customer, and of items only statuses. */
export function findPublicReceipt(database: Database, token: string) {
  return database
    .selectFrom('receipts')
    .select(['number', 'status', 'orderDate', 'pickupDate', 'readyAt', 'handedOverAt', 'balance'])
    .select((receipt) => [
      selectBusiness(receipt),
      selectItemStatuses(receipt),
      selectCancellationTime(receipt),
    ])
    .where('statusToken', '=', token)
    .where('number', 'is not', null)
    .$narrowType<{ number: NotNull; status: ReceiptStatus; business: NotNull }>()
    .executeTakeFirst();
}

function selectBusiness(receipt: ReceiptExpressionBuilder) {
  return jsonObjectFrom(
    receipt
      .selectFrom('businesses')
      .select(['name', 'phone', 'address', 'language', 'countryCode', 'currency', 'timeZone'])
      .whereRef('businesses.id', '=', 'receipts.businessId'),
  ).as('business');
}

function selectItemStatuses(receipt: ReceiptExpressionBuilder) {
  return jsonArrayFrom(
    receipt
      .selectFrom('items')
      .select('items.status')
      .whereRef('items.businessId', '=', 'receipts.businessId')
      .whereRef('items.receiptId', '=', 'receipts.id'),
  ).as('items');
}

function selectCancellationTime(receipt: ReceiptExpressionBuilder) {
  return receipt
    .selectFrom('receiptEvents')
    .select('receiptEvents.createdAt')
    .whereRef('receiptEvents.businessId', '=', 'receipts.businessId')
    .whereRef('receiptEvents.receiptId', '=', 'receipts.id')
    .where(sql`change ->> 'type'`, '=', 'cancelled')
    .as('cancelledAt');
}
