import { useState } from 'react';
import { useDebouncedValue } from './use-debounced-value';

/** `searchQuery` is the trimmed `searchText`, debounced unless the text is blank. */
export function useSearchText() {
  const [searchText, setSearchText] = useState('');
  const trimmedText = searchText.trim();
  const debouncedText = useDebouncedValue(trimmedText);
  return { searchText, setSearchText, searchQuery: trimmedText === '' ? '' : debouncedText };
}
