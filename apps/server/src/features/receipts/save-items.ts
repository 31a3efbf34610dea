import { ApiError } from '@shoe-repair/contract/api-error';
import type { Service } from '@shoe-repair/contract/catalog';
import type { Item, ItemService } from '@shoe-repair/contract/receipt';
import type { ItemInput } from '@shoe-repair/contract/receipt-content';
import { calculateItemPrice } from '@shoe-repair/domain/receipt-totals';
import type { MemberContext } from '../../http/context.ts';
import { listServices } from '../catalog/list-services.ts';
import { saveItemPhotos } from '../photos/save-item-photos.ts';

/** Makes the stored items of `receipt` equal to `itemInputs`, matching them by id. */
export async function saveItems(
  context: MemberContext,
  receipt: { id: string; items: Item[] },
  itemInputs: ItemInput[],
): Promise<void> {
  const { transaction, business } = context;
  assertNoPhotoMoved(receipt.items, itemInputs);
  const { data: catalog } = await listServices(context, {});

  const removedItemIds = receipt.items
    .map((item) => item.id)
    .filter((id) => !itemInputs.some((input) => input.id === id));
  if (removedItemIds.length > 0) {
    await transaction.deleteFrom('items').where('id', 'in', removedItemIds).execute();
  }

  for (const [position, input] of itemInputs.entries()) {
    const storedItem = receipt.items.find((item) => item.id === input.id);
    const values = {
      position,
      description: input.description,
      services: JSON.stringify(addServiceNames(input, storedItem, catalog)),
      price: calculateItemPrice(input),
      isPriceOverridden: typeof input.price === 'number',
    };
    if (storedItem) {
      await transaction.updateTable('items').set(values).where('id', '=', input.id).execute();
    } else {
      await transaction
        .insertInto('items')
        .values({ businessId: business.id, id: input.id, receiptId: receipt.id, ...values })
        .execute();
    }
    await saveItemPhotos(context, receipt.id, storedItem ?? { id: input.id, photos: [] }, input);
  }
  await saveServiceIds(context, receipt.id, itemInputs);
}

/** On another item, the photo would get a new row and no longer count as uploaded. */
function assertNoPhotoMoved(storedItems: Item[], itemInputs: ItemInput[]): void {
  for (const item of storedItems) {
    const otherPhotoIds = itemInputs
      .filter(({ id }) => id !== item.id)
      .flatMap((input) => input.photoIds);
    const movedPhoto = item.photos.find(({ id }) => otherPhotoIds.includes(id));
    if (movedPhoto) {
      throw new ApiError('idConflict', `photo ${movedPhoto.id} belongs to item ${item.id}`);
    }
  }
}

async function saveServiceIds(
  { transaction }: MemberContext,
  receiptId: string,
  items: ItemInput[],
): Promise<void> {
  const serviceIds = items.flatMap((item) => item.services.map((service) => service.serviceId));
  await transaction
    .updateTable('receipts')
    .set({ serviceIds: [...new Set(serviceIds)].sort() })
    .where('id', '=', receiptId)
    .execute();
}

/** A service that is already on the item keeps its stored name, even after a rename. */
function addServiceNames(
  input: ItemInput,
  storedItem: Item | undefined,
  catalog: Service[],
): ItemService[] {
  return input.services.map(({ serviceId, price }) => {
    const service =
      storedItem?.services.find((storedService) => storedService.serviceId === serviceId) ??
      catalog.find((catalogService) => catalogService.id === serviceId);
    if (!service) {
      throw new ApiError('notFound', `service ${serviceId} does not exist`);
    }
    return { serviceId, name: service.name, price };
  });
}
