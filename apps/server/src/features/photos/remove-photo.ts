import type { Receipt } from '@shoe-repair/contract/receipt';
import { assertPermission } from '../../http/access.ts';
import type { MemberContext } from '../../http/context.ts';
import { getReceipt } from '../receipts/get-receipt.ts';
import { lockReceipt } from '../receipts/lock-receipt.ts';
import { insertReceiptEvent } from '../receipts/receipt-events.ts';
import { updateReceiptRow } from '../receipts/update-receipt-row.ts';
import type { PhotoKey } from './photo-path.ts';

/** Removing a photo that is already gone succeeds, so the request is safe to repeat. */
export async function removePhoto(
  context: MemberContext,
  { receiptId, photoId }: PhotoKey,
): Promise<Receipt> {
  const receipt = await lockReceipt(context, receiptId);
  const removedPhoto = await context.transaction
    .deleteFrom('photos')
    .where('id', '=', photoId)
    .where('receiptId', '=', receiptId)
    .returning('isUploaded')
    .executeTakeFirst();
  if (!removedPhoto) {
    return receipt;
  }
  // Uploads take no receipt lock, so only the deleted row tells whether the photo had arrived.
  if (removedPhoto.isUploaded) {
    assertPermission(context.member, 'editReceipts');
  }
  await updateReceiptRow(context, receiptId);
  await insertReceiptEvent(context, receiptId, { type: 'photoRemoved' });
  return getReceipt(context, receiptId);
}
