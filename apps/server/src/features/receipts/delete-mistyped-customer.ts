import type { Receipt } from '@shoe-repair/contract/receipt';
import type { MemberContext } from '../../http/context.ts';

/**
 * Deletes `receipt.customer` after the receipt has moved to another customer, if the receipt's
 * intake created them and they have no notes, receipts or drafts. Such a duplicate would count as
 * a new customer in reports, and would keep the name after the actual customer is erased.
 */
export async function deleteMistypedCustomer(
  { transaction }: MemberContext,
  { id: receiptId, customer }: Receipt,
): Promise<void> {
  const receipts = transaction.selectFrom('receipts');
  await transaction
    .deleteFrom('customers')
    .where('id', '=', customer.id)
    .where('createdAt', '=', receipts.select('createdAt').where('id', '=', receiptId))
    .where('notes', 'is', null)
    .where(({ not, exists }) =>
      not(exists(receipts.select('id').where('customerId', '=', customer.id))),
    )
    .execute();
}
