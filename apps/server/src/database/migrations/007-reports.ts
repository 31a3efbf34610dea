import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table customers add column version integer not null default 1;
    create index new_customers_by_creation_time on customers (business_id, created_at, id)
      where not is_imported;

    alter table receipts
      add column service_ids uuid[] not null default '{}',
      add column balance bigint not null generated always as (
        case when status in ('draft', 'cancelled') then 0 else total - paid_amount end
      ) stored;
    create index receipts_by_order_date on receipts (business_id, order_date, number);
    create index receivables_by_number on receipts (business_id, number) include (status, balance)
      where balance > 0;

    -- The included columns let a report total its payments with an index-only scan.
    create index payments_by_time on payments (business_id, paid_at, id)
      include (amount, member_id, kind, method)
      where voided_at is null;
    create index refunds_by_time on payments (business_id, paid_at, id) where kind = 'refund';
  `.execute(database);
}
