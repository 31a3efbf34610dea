import type { CalendarDate } from './calendar-date.ts';
import type { ItemStatus } from './item-status.ts';
import type { ReceiptStatus } from './receipt-status.ts';
import { calculateItemPrice, type PricedItem } from './receipt-totals.ts';

export function isPickupDateValid(dates: {
  orderDate: CalendarDate;
  pickupDate: CalendarDate;
}): boolean {
  return dates.pickupDate >= dates.orderDate;
}

/** An item needs something to print on its line: a service or a description. */
export function isItemIdentified(item: {
  services: readonly unknown[];
  description?: string | null;
}): boolean {
  return item.services.length > 0 || Boolean(item.description);
}

/** After its handover, the price of an item can only be lowered. */
export function canChangeItemPrices(
  storedItems: readonly { id: string; status: ItemStatus; price: number }[],
  editedItems: readonly (PricedItem & { id: string })[],
): boolean {
  return editedItems.every((item) => {
    const storedItem = storedItems.find(({ id }) => id === item.id);
    return storedItem?.status !== 'handedOver' || calculateItemPrice(item) <= storedItem.price;
  });
}

/** Returns the items handed over ahead of the rest. Their description and services are final. */
export function getFinalItems<Item extends { status: ItemStatus }>(receipt: {
  status: ReceiptStatus;
  items: readonly Item[];
}): Item[] {
  return receipt.status === 'handedOver'
    ? []
    : receipt.items.filter((item) => item.status === 'handedOver');
}
