import { sql, type Kysely } from 'kysely';

/** Businesses share table pages, so without these columns a query reads one page for each receipt. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- For a search within one status, and for the balances of customers.
    drop index receipts_by_customer;
    create index receipts_by_customer on receipts (business_id, customer_id, number)
      include (status, balance);

    -- For the counts on Home.
    drop index receipts_by_pickup_date;
    create index receipts_by_pickup_date on receipts (business_id, pickup_date) include (status)
      where status in ('open', 'ready');

    -- For reports. The array itself can exceed the maximum size of an index row.
    alter table receipts add column service_ids_hash bigint not null
      generated always as (hash_array_extended(service_ids, 0)) stored;
    drop index receipts_by_order_date;
    create index receipts_by_order_date on receipts (business_id, order_date, number)
      include (status, total, service_ids_hash);
  `.execute(database);
}
