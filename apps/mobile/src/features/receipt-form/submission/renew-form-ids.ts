import type { Receipt } from '@shoe-repair/contract/receipt';
import type { ReceiptFormValues } from '../receipt-form-values';

/** Turns `values` into a receipt separate from `savedReceipt`, which keeps its own photos. */
export function renewFormIds(
  values: ReceiptFormValues,
  savedReceipt: Receipt,
  generateId: () => string,
): ReceiptFormValues {
  const savedPhotoIds = savedReceipt.items.flatMap((item) => item.photos.map(({ id }) => id));
  return {
    ...values,
    id: generateId(),
    items: values.items.map((item) => ({
      ...item,
      id: generateId(),
      photoIds: item.photoIds.filter((id) => !savedPhotoIds.includes(id)),
    })),
    payment: { ...values.payment, id: generateId() },
  };
}
