import type { SearchQuery } from '@shoe-repair/domain/search-query';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { DatabaseTransaction } from '../../database/database.ts';
import { matchCustomer } from '../customers/match-customer.ts';

const MAX_LISTED_CUSTOMER_COUNT = 500;

/**
 * The SQL condition under which the customer of a row of `receipts` matches the search.
 *
 * PostgreSQL cannot estimate how many names match, so this counts them and picks the plan. For a
 * few customers it reads their receipts by index. For many, it tests receipts newest first, which
 * fills a page after a short scan.
 */
export async function matchReceiptCustomer(
  transaction: DatabaseTransaction,
  searchQuery: SearchQuery,
): Promise<Expression<SqlBool>> {
  const customers = await transaction
    .selectFrom('customers')
    .select('id')
    .where(matchCustomer(searchQuery))
    .limit(MAX_LISTED_CUSTOMER_COUNT + 1)
    .execute();
  if (customers.length <= MAX_LISTED_CUSTOMER_COUNT) {
    return sql`receipts.customer_id = any(${customers.map((customer) => customer.id)})`;
  }
  return sql`(select ${matchCustomer(searchQuery)} from customers where id = receipts.customer_id)`;
}
