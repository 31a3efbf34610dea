import type { CalendarDate } from './calendar-date.ts';
import type { ItemStatus } from './item-status.ts';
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
