import { listCustomerSuggestionsEndpoint } from '@shoe-repair/contract/customers';
import { createMemberRoute } from '../../http/route.ts';
import { listCustomerSuggestions } from './list-customer-suggestions.ts';

export const customerRoutes = [
  createMemberRoute(listCustomerSuggestionsEndpoint, listCustomerSuggestions),
];
