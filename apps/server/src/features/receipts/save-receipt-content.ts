import type { Item } from '@shoe-repair/contract/receipt';
import type { ReceiptContent } from '@shoe-repair/contract/receipt-content';
import { calculateTotal } from '@shoe-repair/domain/receipt-totals';
import type { Updateable } from 'kysely';
import type { Tables } from '../../database/database.ts';
import type { MemberContext } from '../../http/context.ts';
import { saveItems } from './save-items.ts';
import { updateReceiptRow } from './update-receipt-row.ts';

/** Writes a row of `receipts` and its items: over `storedDraft` if given, otherwise as new rows. */
export async function saveReceiptContent(
  context: MemberContext,
  storedDraft: { items: Item[] } | undefined,
  { id, orderDate, pickupDate, notes, items }: ReceiptContent & { id: string },
  otherColumns: Updateable<Tables['receipts']> & Pick<Tables['receipts'], 'status'>,
): Promise<void> {
  const { transaction, business, member, currentTime } = context;
  const columns = {
    ...otherColumns,
    orderDate,
    pickupDate,
    notes,
    total: calculateTotal(items),
    // These overwrite a draft's values: the member who finishes it creates the receipt.
    createdBy: member.id,
    createdAt: currentTime,
  };
  if (storedDraft) {
    await updateReceiptRow(context, id, columns);
  } else {
    await transaction
      .insertInto('receipts')
      .values({ ...columns, businessId: business.id, id, updatedAt: currentTime })
      .execute();
  }
  await saveItems(context, { id, items: storedDraft?.items ?? [] }, items);
}
