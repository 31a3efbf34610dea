import type { Updateable } from 'kysely';
import type { Tables } from '../../database/database.ts';
import type { MemberContext } from '../../http/context.ts';

/** Applies `changes` and increments `version`, which makes edits in progress elsewhere stale. */
export async function updateReceiptRow(
  { transaction, currentTime }: MemberContext,
  receiptId: string,
  changes: Updateable<Tables['receipts']> = {},
): Promise<void> {
  await transaction
    .updateTable('receipts')
    .set((builder) => ({ ...changes, version: builder('version', '+', 1), updatedAt: currentTime }))
    .where('id', '=', receiptId)
    .execute();
}
