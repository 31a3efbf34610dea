import type { Customer, listCustomersEndpoint } from '@shoe-repair/contract/customer-directory';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import { idSchema, singleLineSchema } from '@shoe-repair/contract/field-schemas';
import type { Page } from '@shoe-repair/contract/pagination';
import { parseSearchQuery } from '@shoe-repair/domain/search-query';
import { normalizeSearchText } from '@shoe-repair/domain/search-text';
import { z } from 'zod';
import { createPage, parseCursor } from '../../database/pagination.ts';
import type { MemberContext } from '../../http/context.ts';
import { ERASED_SEARCH_NAME } from './erased-customer.ts';
import { matchCustomer } from './match-customer.ts';
import { selectCustomers } from './select-customers.ts';

const sortKeySchema = z.tuple([singleLineSchema, idSchema]);

export async function listCustomers(
  { transaction, business }: MemberContext,
  { query, cursor, limit }: ParsedInput<typeof listCustomersEndpoint>,
): Promise<Page<Customer>> {
  const searchQuery = parseSearchQuery(query, business.countryCode);
  const previousSortKey = parseCursor(cursor, sortKeySchema);

  // Selecting only ids makes a name search an index-only scan of `customers_by_name`.
  let pageIds = transaction
    .selectFrom('customers')
    .select('id')
    // Equivalent to `not is_erased`, but on a column of the index.
    .where('searchName', '<>', ERASED_SEARCH_NAME)
    .orderBy('searchName')
    .orderBy('id')
    .limit(limit + 1);
  if (searchQuery) {
    pageIds = pageIds.where(matchCustomer(searchQuery));
  }
  if (previousSortKey) {
    pageIds = pageIds.where((builder) =>
      builder(builder.refTuple('searchName', 'id'), '>', builder.tuple(...previousSortKey)),
    );
  }
  const rows = await selectCustomers(transaction)
    .where('id', 'in', pageIds)
    .orderBy('searchName')
    .orderBy('id')
    .execute();
  return createPage(rows, limit, ({ name, id }) => [normalizeSearchText(name), id]);
}
