import { mergeAnnotations } from '@shoe-repair/domain/photo-annotation';
import type { ItemValues, ReceiptFormValues } from './receipt-form-values';

/**
 * A three-way merge: applies the user's changes from `base` to `edited` on top of `latest`, which
 * another device has saved. Where both changed the same field, the user's value wins.
 */
export function mergeFormValues(
  base: ReceiptFormValues,
  edited: ReceiptFormValues,
  latest: ReceiptFormValues,
): ReceiptFormValues {
  const items = mergeItems(base.items, edited.items, latest.items);
  return {
    ...edited,
    customer: mergeValue(base.customer, edited.customer, latest.customer),
    orderDate: mergeValue(base.orderDate, edited.orderDate, latest.orderDate),
    pickupDate: mergeValue(base.pickupDate, edited.pickupDate, latest.pickupDate),
    notes: mergeValue(base.notes, edited.notes, latest.notes),
    // Each side may have removed the items that the other kept.
    items: items.length > 0 ? items : latest.items,
  };
}

/** Form values are plain JSON whose keys keep their order. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function mergeValue<Value>(base: Value, edited: Value, latest: Value): Value {
  return isSameValue(base, edited) ? latest : edited;
}

function mergeItems(base: ItemValues[], edited: ItemValues[], latest: ItemValues[]): ItemValues[] {
  const keptItems = edited.flatMap((editedItem) => {
    const baseItem = findItem(base, editedItem.id);
    const latestItem = findItem(latest, editedItem.id);
    if (!baseItem) {
      return [editedItem];
    }
    if (!latestItem && isSameValue(baseItem, editedItem)) {
      return [];
    }
    // An item that the other device removed stays if the user changed it, but its photos are gone.
    return [mergeItem(baseItem, editedItem, latestItem ?? { ...baseItem, photoIds: [] })];
  });
  const addedItems = latest.filter(({ id }) => !findItem(base, id) && !findItem(edited, id));
  return [...keptItems, ...addedItems];
}

function mergeItem(base: ItemValues, edited: ItemValues, latest: ItemValues): ItemValues {
  const photoIds = [...new Set([...latest.photoIds, ...edited.photoIds])].filter(
    (id) =>
      !base.photoIds.includes(id) || (edited.photoIds.includes(id) && latest.photoIds.includes(id)),
  );
  return {
    id: edited.id,
    services: mergeValue(base.services, edited.services, latest.services),
    description: mergeValue(base.description, edited.description, latest.description),
    price: mergeValue(base.price, edited.price, latest.price),
    photoIds,
    photoAnnotations: mergePhotoAnnotations(base, edited, latest),
  };
}

function mergePhotoAnnotations(
  { photoAnnotations: base }: ItemValues,
  { photoAnnotations: edited }: ItemValues,
  { photoAnnotations: latest }: ItemValues,
): ItemValues['photoAnnotations'] {
  const photoIds = Object.keys({ ...edited, ...latest });
  return Object.fromEntries(
    photoIds.map((id) => [id, mergeAnnotations(base[id], edited[id], latest[id])]),
  );
}

function findItem(items: ItemValues[], itemId: string): ItemValues | undefined {
  return items.find((item) => item.id === itemId);
}
