import type { CalendarDate } from './calendar-date.ts';
import type { ReceiptStatus } from './receipt-status.ts';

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

/** After handover the price can only be lowered. */
export function canChangeTotal(
  receipt: { status: ReceiptStatus; total: number },
  newTotal: number,
): boolean {
  return receipt.status !== 'handedOver' || newTotal <= receipt.total;
}
