import type { ReceiptListName } from './receipt-queries';

/** `searchResult` adds a handover to open rows; `uncollected` adds a reminder to ready rows. */
export type RowVariant = 'plain' | 'searchResult' | 'uncollected';

export function getRowVariant(listName: ReceiptListName, searchQuery: string): RowVariant {
  if (listName === 'ready' || listName === 'overdueReady') {
    return 'uncollected';
  }
  return searchQuery === '' ? 'plain' : 'searchResult';
}
