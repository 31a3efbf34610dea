import { sql } from 'kysely';

/** The tables that have a `business_id` column, read from the database's own catalog. */
export async function listTenantTableNames(server) {
  const { rows } = await sql`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'business_id' order by table_name
  `.execute(server.database);
  return rows.map((row) => row.tableName);
}

/** Every stored row of a business as text, by table name. Tables without rows are omitted. */
export async function getBusinessRows(server, businessId) {
  const rowsByTable = {};
  for (const tableName of ['businesses', ...(await listTenantTableNames(server))]) {
    const keyColumn = sql.ref(tableName === 'businesses' ? 'id' : 'business_id');
    const { rows } = await sql`
      select stored_row::text as text from ${sql.table(tableName)} stored_row
      where ${keyColumn} = ${businessId} order by 1
    `.execute(server.database);
    if (rows.length > 0) {
      rowsByTable[tableName] = rows.map((row) => row.text);
    }
  }
  return rowsByTable;
}
