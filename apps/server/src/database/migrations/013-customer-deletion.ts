import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The foreign key from receipts restricts this to customers without a receipt or draft.
    grant delete on customers to shoe_repair_tenant;
  `.execute(database);
}
