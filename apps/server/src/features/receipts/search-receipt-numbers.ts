import type { SearchQuery } from '@shoe-repair/domain/search-query';
import { sql, type Expression, type NotNull, type SqlBool } from 'kysely';
import type { DatabaseTransaction } from '../../database/database.ts';
import { matchCustomer, matchSelectedCustomer } from '../customers/match-customer.ts';

/** A search is broad if at least one of this many recent receipts matches. */
const SCANNED_RECEIPTS_PER_RESULT = 20;

/**
 * Returns the highest `limit` numbers of the receipts that satisfy `condition` and whose customer
 * matches `searchQuery`.
 *
 * PostgreSQL cannot estimate how many names match, so this fixes both plans. A broad search fills
 * its page from the newest receipts. Any other reads the receipts of the matching customers.
 */
export async function searchReceiptNumbers(
  transaction: DatabaseTransaction,
  searchQuery: SearchQuery,
  { condition, limit }: { condition: Expression<SqlBool>; limit: number },
): Promise<number[]> {
  const receipts = transaction
    .selectFrom('receipts')
    .select(['number', 'customerId'])
    .where('number', 'is not', null)
    .where(condition)
    .orderBy('number', 'desc')
    .$narrowType<{ number: NotNull }>();
  const customerIds = transaction
    .selectFrom('customers')
    .select('id')
    .where(matchCustomer(searchQuery));

  let rows = await transaction
    .selectFrom(receipts.limit(limit * SCANNED_RECEIPTS_PER_RESULT).as('newestReceipts'))
    .select('number')
    .where(
      sql<boolean>`(select ${matchSelectedCustomer(searchQuery)} from customers where id = customer_id)`,
    )
    .orderBy('number', 'desc')
    .limit(limit)
    .execute();
  if (rows.length < limit) {
    rows = await receipts
      .where(sql<boolean>`customer_id = any(array${customerIds})`)
      .limit(limit)
      .execute();
  }
  return rows.map((row) => row.number);
}
