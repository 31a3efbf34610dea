import { sql, type SqlBool } from 'kysely';
import type { MemberContext } from '../../http/context.ts';
import { getIdentityKey, type CustomerRow } from './parser/parse-customer-rows.ts';

/**
 * Returns the rows that are not customers yet. A phone identifies one customer. Customers without
 * a phone may share a name, so the file's nth row of a name is new if fewer than n are stored.
 */
export async function filterNewRows(
  { transaction }: MemberContext,
  rows: CustomerRow[],
): Promise<CustomerRow[]> {
  const phones = rows.flatMap((row) => row.phone ?? []);
  const searchNames = rows.filter((row) => row.phone === null).map((row) => row.searchName);
  // Not a join: while the statistics show a business as empty, PostgreSQL would scan all of its
  // customers for each row.
  const customers = await transaction
    .selectFrom('customers')
    .select(['phone', 'searchName'])
    .where(
      sql<SqlBool>`phone = any(${phones}) or (phone is null and search_name = any(${searchNames}))`,
    )
    .execute();
  const customersByKey = Map.groupBy(customers, getIdentityKey);

  return rows.filter((row) => {
    const storedCount = customersByKey.get(getIdentityKey(row))?.length ?? 0;
    const isRepeatedPhone = row.phone !== null && row.occurrenceNumber > 1;
    return !isRepeatedPhone && row.occurrenceNumber > storedCount;
  });
}
