import { useLocalSearchParams } from 'expo-router';
import type { CustomerValues } from '../receipt-form-values';
import { EMPTY_CUSTOMER } from '../use-form-values-factory';

/** Returns the saved customer that the route's parameters preselect, or else an empty search. */
export function useRouteCustomer(): CustomerValues {
  const { customerId, customerName, customerPhone } = useLocalSearchParams<{
    customerId?: string;
    customerName?: string;
    customerPhone?: string;
  }>();
  return customerId && customerName
    ? { mode: 'saved', id: customerId, name: customerName, phone: customerPhone || null }
    : EMPTY_CUSTOMER;
}
