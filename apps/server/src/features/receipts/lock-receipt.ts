import { ApiError } from '@shoe-repair/contract/api-error';
import type { Receipt } from '@shoe-repair/contract/receipt';
import type { MemberContext } from '../../http/context.ts';
import { getReceipt } from './get-receipt.ts';

/** Serializes the writes to one receipt. The result stays current until the transaction ends. */
export async function lockReceipt(context: MemberContext, receiptId: string): Promise<Receipt> {
  // The read is a second statement because a statement that waited for the lock would still see
  // items and payments as they were before it waited.
  await context.transaction
    .selectFrom('receipts')
    .select('id')
    .where('id', '=', receiptId)
    .forNoKeyUpdate()
    .execute();
  return getReceipt(context, receiptId);
}

export function assertCurrentVersion(receipt: { version: number }, version: number): void {
  if (version !== receipt.version) {
    throw new ApiError('versionConflict', `version is ${version}, expected ${receipt.version}`);
  }
}
