import { canChangeStatus, isActiveStatus, type ReceiptStatus } from './receipt-status.ts';

/** In order of progress. Cancelling a receipt leaves the statuses of its items unchanged. */
export const ITEM_STATUSES = ['open', 'ready', 'handedOver'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

interface TrackedItem {
  status: ItemStatus;
}

export interface TrackedReceipt {
  status: ReceiptStatus;
  items: readonly TrackedItem[];
}

/** Unless it is cancelled, a receipt has the status of its least advanced item. */
export function deriveReceiptStatus(items: readonly TrackedItem[]): ItemStatus {
  if (countItems(items, 'open') > 0) {
    return 'open';
  }
  return countItems(items, 'ready') > 0 ? 'ready' : 'handedOver';
}

/** Returns the items that have not been handed over. */
export function listActiveItems<Item extends TrackedItem>(items: readonly Item[]): Item[] {
  return items.filter((item) => isActiveStatus(item.status));
}

/** A handover proposes the ready items, or all active items if none is ready. */
export function suggestHandoverItems<Item extends TrackedItem>(items: readonly Item[]): Item[] {
  const readyItems = items.filter((item) => item.status === 'ready');
  return readyItems.length > 0 ? readyItems : listActiveItems(items);
}

/** Returns `null` if the receipt's status describes all of its items. */
export function getPartialProgress({ status, items }: TrackedReceipt) {
  if (!isActiveStatus(status) || new Set(items.map((item) => item.status)).size === 1) {
    return null;
  }
  return {
    itemCount: items.length,
    readyCount: countItems(items, 'ready'),
    handedOverCount: countItems(items, 'handedOver'),
  };
}

export function canCancelReceipt({ status, items }: TrackedReceipt): boolean {
  return canChangeStatus(status, 'cancelled') && countItems(items, 'handedOver') === 0;
}

export function hasItemAwaitingPickup({ status, items }: TrackedReceipt): boolean {
  return isActiveStatus(status) && countItems(items, 'ready') > 0;
}

function countItems(items: readonly TrackedItem[], status: ReceiptStatus): number {
  return items.filter((item) => item.status === status).length;
}
