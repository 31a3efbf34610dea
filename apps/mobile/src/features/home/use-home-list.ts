import { isDueFilter } from '@shoe-repair/contract/receipts';
import { useState } from 'react';
import { useSearchText } from '../../api/use-search-text';
import { useIsPremium } from '../../session/membership-context';
import { useReceiptListQuery, type ReceiptListName } from '../receipts/receipt-queries';

/** The list that Home shows: the selected one, or all receipts while there is a search query. */
export function useHomeList() {
  const isPremium = useIsPremium();
  const [selectedListName, setSelectedListName] = useState<ReceiptListName>('recent');
  const { searchText, setSearchText, searchQuery } = useSearchText();

  // Premium can expire while a due list is selected.
  if (!isPremium && selectedListName !== 'recent' && isDueFilter(selectedListName)) {
    setSelectedListName('recent');
  }
  const listName = searchQuery === '' ? selectedListName : 'all';
  const query = useReceiptListQuery(listName, searchQuery);

  function selectList(nextListName: ReceiptListName) {
    setSearchText('');
    setSelectedListName(nextListName);
  }

  return { query, listName, selectList, searchText, setSearchText, searchQuery };
}
