import { sql } from 'kysely';
import type { MemberContext } from '../../http/context.ts';
import type { CustomerRow } from './parser/parse-customer-rows.ts';

/**
 * Returns the rows that are not customers yet. A phone identifies one customer. Customers without
 * a phone may share a name, so the file's nth row of a name is new if fewer than n are stored.
 */
export async function filterNewRows(
  { transaction }: MemberContext,
  rows: CustomerRow[],
): Promise<CustomerRow[]> {
  // A subquery for each row is an index lookup even while an import makes the statistics stale.
  const { rows: matches } = await sql<{ storedCount: number }>`
    select case
      when file_row.phone is null then (
        select count(*) filter (where phone is null) from customers
        where search_name = file_row.search_name
      )
      else (select count(*) from customers where phone = file_row.phone)
    end as stored_count
    from unnest(${rows.map((row) => row.phone)}::text[], ${rows.map((row) => row.searchName)}::text[])
      with ordinality as file_row (phone, search_name, position)
    order by position
  `.execute(transaction);

  return rows.filter(({ phone, occurrenceNumber }, index) => {
    const storedCount = matches[index]?.storedCount ?? 0;
    const isRepeatedPhone = phone !== null && occurrenceNumber > 1;
    return !isRepeatedPhone && occurrenceNumber > storedCount;
  });
}
