import type { Item } from '@shoe-repair/contract/receipt';
import type { ItemInput } from '@shoe-repair/contract/receipt-content';
import type { MemberContext } from '../../http/context.ts';

/**
 * Makes the photo rows of `item` equal to `photoIds`, in that order. The cleanup job deletes the
 * files of removed rows.
 */
export async function saveItemPhotos(
  { transaction, business, currentTime }: MemberContext,
  receiptId: string,
  item: Pick<Item, 'id' | 'photos'>,
  { photoIds, photoAnnotations }: Pick<ItemInput, 'photoIds' | 'photoAnnotations'>,
): Promise<void> {
  const storedIds = item.photos.map((photo) => photo.id);
  const removedIds = storedIds.filter((id) => !photoIds.includes(id));
  if (removedIds.length > 0) {
    await transaction.deleteFrom('photos').where('id', 'in', removedIds).execute();
  }
  for (const [position, id] of photoIds.entries()) {
    const storedPhoto = item.photos.find((photo) => photo.id === id);
    const annotations = JSON.stringify(photoAnnotations?.[id] ?? storedPhoto?.annotations ?? []);
    if (storedPhoto) {
      await transaction
        .updateTable('photos')
        .set({ position, annotations })
        .where('id', '=', id)
        .execute();
    } else {
      await transaction
        .insertInto('photos')
        .values({
          businessId: business.id,
          id,
          receiptId,
          itemId: item.id,
          position,
          annotations,
          takenAt: currentTime,
        })
        .execute();
    }
  }
}
