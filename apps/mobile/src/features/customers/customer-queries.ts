import {
  createCustomerEndpoint,
  getCustomerEndpoint,
  listCustomerReceiptsEndpoint,
  listCustomersEndpoint,
  updateCustomerEndpoint,
  type Customer,
  type CustomerContent,
  type CustomerReceiptFilter,
} from '@shoe-repair/contract/customer-directory';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { listCachedRows, usePagedQuery } from '../../api/use-paged-query';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { useRequestId } from '../../api/use-request-id';
import {
  CUSTOMERS_QUERY_KEY,
  RECEIPT_LISTS_QUERY_KEY,
  RECEIPTS_QUERY_KEY,
  REPORTS_QUERY_KEY,
} from '../receipts/receipt-cache';

/** Every query under this prefix is a paged query of `Customer` rows. */
export const CUSTOMER_LISTS_QUERY_KEY = [...CUSTOMERS_QUERY_KEY, 'list'];

function getCustomerQueryKey(customerId: string) {
  return [...CUSTOMERS_QUERY_KEY, 'detail', customerId];
}

export function useCustomerListQuery(searchQuery: string) {
  const { callEndpoint } = useApi();
  return usePagedQuery({
    queryKey: [...CUSTOMER_LISTS_QUERY_KEY, { searchQuery }],
    fetchPage: (cursor) => callEndpoint(listCustomersEndpoint, { query: searchQuery, cursor }),
    keepsPreviousRows: searchQuery !== '',
  });
}

/** A cached list row is the placeholder, so a listed customer opens at once. */
export function useCustomerQuery(customerId: string) {
  const { callEndpoint } = useApi();
  const queryClient = useQueryClient();
  const queryKey = getCustomerQueryKey(customerId);
  useRefetchOnFocus(queryKey);
  return useQuery({
    queryKey,
    queryFn: () => callEndpoint(getCustomerEndpoint, { customerId }),
    placeholderData: () =>
      listCachedRows<Customer>(queryClient, CUSTOMER_LISTS_QUERY_KEY).find(
        (customer) => customer.id === customerId,
      ),
  });
}

export function useCustomerReceiptsQuery(customerId: string, filter: CustomerReceiptFilter) {
  const { callEndpoint } = useApi();
  return usePagedQuery({
    queryKey: [...RECEIPT_LISTS_QUERY_KEY, { customerId, filter }],
    fetchPage: (cursor) =>
      callEndpoint(listCustomerReceiptsEndpoint, { customerId, filter, cursor }),
  });
}

/** Updates `storedCustomer` at its version, or creates a customer if there is none. */
export function useSaveCustomer(
  storedCustomer: Customer | undefined,
  onError: (error: Error) => void,
) {
  const { callEndpoint } = useApi();
  const queryClient = useQueryClient();
  const { requestId } = useRequestId();

  function saveCustomer(content: CustomerContent): Promise<Customer> {
    if (!storedCustomer) {
      return callEndpoint(createCustomerEndpoint, { ...content, id: requestId });
    }
    const { id: customerId, version } = storedCustomer;
    return callEndpoint(updateCustomerEndpoint, { ...content, customerId, version });
  }

  function storeCustomer(customer: Customer) {
    queryClient.setQueryData(getCustomerQueryKey(customer.id), customer);
    for (const queryKey of [CUSTOMERS_QUERY_KEY, RECEIPTS_QUERY_KEY, REPORTS_QUERY_KEY]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  return useMutation({ mutationFn: saveCustomer, onSuccess: storeCustomer, onError });
}
