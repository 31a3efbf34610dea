import type { ReceiptListName } from './receipt-queries';

/** `searchResult` adds a handover to open rows; `awaitingPickup` adds a reminder to ready rows. */
export type RowVariant = 'plain' | 'searchResult' | 'awaitingPickup';

export function getRowVariant(listName: ReceiptListName, searchQuery: string): RowVariant {
  if (listName === 'ready' || listName === 'overdueReady') {
    return 'awaitingPickup';
  }
  return searchQuery === '' ? 'plain' : 'searchResult';
}
