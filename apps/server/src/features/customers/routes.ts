import {
  createCustomerEndpoint,
  getCustomerEndpoint,
  listCustomerReceiptsEndpoint,
  listCustomersEndpoint,
  updateCustomerEndpoint,
} from '@shoe-repair/contract/customer-directory';
import { listCustomerSuggestionsEndpoint } from '@shoe-repair/contract/customers';
import { createMemberRoute } from '../../http/route.ts';
import { createCustomer } from './create-customer.ts';
import { getCustomer } from './get-customer.ts';
import { listCustomerReceipts } from './list-customer-receipts.ts';
import { listCustomerSuggestions } from './list-customer-suggestions.ts';
import { listCustomers } from './list-customers.ts';
import { updateCustomer } from './update-customer.ts';

export const customerRoutes = [
  createMemberRoute(listCustomerSuggestionsEndpoint, listCustomerSuggestions),
  createMemberRoute(listCustomersEndpoint, listCustomers),
  createMemberRoute(createCustomerEndpoint, createCustomer),
  createMemberRoute(getCustomerEndpoint, (context, { customerId }) =>
    getCustomer(context, customerId),
  ),
  createMemberRoute(updateCustomerEndpoint, updateCustomer),
  createMemberRoute(listCustomerReceiptsEndpoint, listCustomerReceipts),
];
