import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table billing_accounts (
      business_id uuid primary key references businesses on delete cascade,
      provider_customer_id text not null unique,
      checkout_id text,
      status text not null default 'none'
        check (status in ('none', 'pending', 'active', 'ending', 'pastDue')),
      started_sync_number integer not null default 0,
      applied_sync_number integer not null default 0
    );
    alter table billing_accounts enable row level security;
    create policy tenant_isolation on billing_accounts using (business_id = current_business_id());
    grant select, insert, update (checkout_id) on billing_accounts to shoe_repair_tenant;
  `.execute(database);
}
