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
  `.execute(database);
}
