import { sql, type SqlBool } from 'kysely';
import type { MemberContext } from '../../http/context.ts';

/** Removes all free text and photo rows from the customer's receipts, and returns their ids. */
export async function eraseReceiptDetails(
  { transaction }: MemberContext,
  customerId: string,
): Promise<string[]> {
  // This update comes first because its row locks exclude concurrent writes to these receipts.
  const receipts = await transaction
    .updateTable('receipts')
    .set({ notes: null, rackLocation: null })
    .where('customerId', '=', customerId)
    .returning('id')
    .execute();
  const receiptIds = receipts.map((receipt) => receipt.id);
  const belongsToReceipts = sql<SqlBool>`receipt_id = any(${receiptIds})`;

  await transaction.deleteFrom('photos').where(belongsToReceipts).execute();
  await transaction
    .updateTable('items')
    .set({ description: null })
    .where(belongsToReceipts)
    .execute();
  await transaction
    .updateTable('payments')
    .set({ voidReason: null })
    .where(belongsToReceipts)
    .execute();
  await transaction
    .updateTable('receiptEvents')
    .set({ requestHash: null })
    .where(belongsToReceipts)
    .execute();
  return receiptIds;
}
