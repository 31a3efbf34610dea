import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table customers
      add column import_id uuid,
      add column is_erased boolean not null default false,
      add check (is_erased = (search_name = ' ')),
      add check (not is_erased or (phone is null and notes is null));
    create index customers_by_import on customers (business_id, import_id)
      where import_id is not null;

    -- Erasure clears the hash, because the hashed request can contain a name and a phone.
    grant update (request_hash) on receipt_events to shoe_repair_tenant;
  `.execute(database);
}
