import type { Receipt } from '@shoe-repair/contract/receipt';
import { diffAnnotations, type PhotoAnnotation } from '@shoe-repair/domain/photo-annotation';
import type { MemberContext } from '../../http/context.ts';
import { insertReceiptEvent } from '../receipts/receipt-events.ts';

/** Inserts a receipt event if the annotations of `editedReceipt` differ from those of `receipt`. */
export async function recordAnnotationChanges(
  context: MemberContext,
  receipt: Receipt,
  editedReceipt: Receipt,
): Promise<void> {
  const counts = diffAnnotations(listAnnotations(receipt), listAnnotations(editedReceipt));
  if (counts) {
    await insertReceiptEvent(context, receipt.id, { type: 'photosAnnotated', ...counts });
  }
}

function listAnnotations({ items }: Receipt): PhotoAnnotation[] {
  return items.flatMap((item) => item.photos).flatMap((photo) => photo.annotations);
}
