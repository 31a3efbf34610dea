import type {
  CustomerSuggestion,
  listCustomerSuggestionsEndpoint,
} from '@shoe-repair/contract/customers';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Page } from '@shoe-repair/contract/pagination';
import { parseSearchQuery } from '@shoe-repair/domain/search-query';
import { sql } from 'kysely';
import type { MemberContext } from '../../http/context.ts';
import { matchCustomer } from './match-customer.ts';
import { selectReceiptCount } from './select-customers.ts';

const MAX_SUGGESTION_COUNT = 5;

export async function listCustomerSuggestions(
  { transaction, business }: MemberContext,
  { query }: ParsedInput<typeof listCustomerSuggestionsEndpoint>,
): Promise<Page<CustomerSuggestion>> {
  const searchQuery = parseSearchQuery(query, business.countryCode);
  if (!searchQuery) {
    return { data: [], nextCursor: null };
  }
  // Only a few rows are returned, so names with a word that starts with the query come first.
  const hasWordPrefix = sql`strpos(' ' || search_name, ' ' || ${searchQuery.nameWords[0]}) > 0`;
  // Selecting only ids makes a name search an index-only scan of `customers_by_name`.
  const suggestedIds = transaction
    .selectFrom('customers')
    .select('id')
    .where(matchCustomer(searchQuery))
    .orderBy(hasWordPrefix, 'desc')
    .orderBy('searchName')
    .limit(MAX_SUGGESTION_COUNT);
  const data = await transaction
    .selectFrom('customers')
    .select(['id', 'name', 'phone'])
    .select(selectReceiptCount)
    .where('id', 'in', suggestedIds)
    .orderBy(hasWordPrefix, 'desc')
    .orderBy('searchName')
    .execute();
  return { data, nextCursor: null };
}
