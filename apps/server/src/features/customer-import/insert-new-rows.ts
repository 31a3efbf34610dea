import { sql } from 'kysely';
import type { MemberContext } from '../../http/context.ts';
import { lockBusiness } from '../businesses/lock-business.ts';
import { filterNewRows } from './filter-new-rows.ts';
import type { CustomerRow } from './parser/parse-customer-rows.ts';

/** Returns the rows that it inserted. */
export async function insertNewRows(
  context: MemberContext,
  rows: CustomerRow[],
  importId: string | null = null,
): Promise<CustomerRow[]> {
  const { transaction, business, currentTime } = context;
  await lockBusiness(context);
  const newRows = await filterNewRows(context, rows);
  await sql`
    insert into customers
      (business_id, id, is_imported, import_id, created_at, name, search_name, phone, notes)
    select ${business.id}, gen_random_uuid(), true, ${importId}, ${currentTime}, file_row.*
    from json_to_recordset(${JSON.stringify(newRows)})
      as file_row (name text, "searchName" text, phone text, notes text)
  `.execute(transaction);
  return newRows;
}
