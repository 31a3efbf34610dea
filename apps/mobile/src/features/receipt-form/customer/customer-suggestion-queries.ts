import { listCustomerSuggestionsEndpoint } from '@shoe-repair/contract/customers';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from '../../../api/use-api';
import { useDebouncedValue } from '../../../api/use-debounced-value';
import { CUSTOMERS_QUERY_KEY } from '../../receipts/receipt-cache';

/** Debounces `text`, and keeps the previous suggestions while the next ones load. */
export function useCustomerSuggestionsQuery(text: string) {
  const { callEndpoint } = useApi();
  const query = useDebouncedValue(text.trim());
  return useQuery({
    queryKey: [...CUSTOMERS_QUERY_KEY, 'suggestions', query],
    queryFn: () => callEndpoint(listCustomerSuggestionsEndpoint, { query }),
    enabled: query !== '',
    placeholderData: keepPreviousData,
    select: (page) => page.data,
  });
}
