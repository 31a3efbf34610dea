import { sql, type Kysely } from 'kysely';

const TENANT_TABLES = [
  'services',
  'customers',
  'receipts',
  'items',
  'photos',
  'payments',
  'receipt_events',
];

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table services (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      sequence bigint generated always as identity,
      built_in_key text,
      name text check (char_length(name) between 1 and 80),
      list_price bigint not null check (list_price >= 0),
      archived boolean not null default false,
      primary key (business_id, id),
      unique (business_id, built_in_key),
      check (name is not null or built_in_key is not null)
    );

    create table customers (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      name text not null check (char_length(name) between 1 and 80),
      search_name text collate "C" not null,
      phone text collate "C" check (phone ~ '^[+][0-9]+$'),
      reversed_phone text collate "C" generated always as (reverse(phone)) stored,
      notes text,
      is_imported boolean not null default false,
      created_at timestamptz not null,
      primary key (business_id, id),
      unique (business_id, phone)
    );
    create index customers_by_name on customers (business_id, search_name, id);
    create index customers_by_phone_suffix on customers (business_id, reversed_phone);

    create table receipts (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      number integer check (number > 0),
      status text not null check (status in ('draft', 'open', 'ready', 'handedOver', 'cancelled')),
      version integer not null default 1,
      customer_id uuid,
      order_date date not null,
      pickup_date date not null,
      notes text,
      total bigint not null,
      paid_amount bigint not null default 0,
      created_by uuid not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      ready_at timestamptz,
      handed_over_at timestamptz,
      primary key (business_id, id),
      unique (business_id, number),
      foreign key (business_id, customer_id) references customers,
      foreign key (business_id, created_by) references members,
      check (paid_amount between 0 and total),
      check ((status = 'draft') = (number is null)),
      check (status <> 'draft' or paid_amount = 0),
      check (status = 'draft' or (customer_id is not null and pickup_date >= order_date))
    );
    create index receipts_by_status on receipts (business_id, status, number);
    create index receipts_by_customer on receipts (business_id, customer_id, number);
    create index receipts_by_pickup_date on receipts (business_id, pickup_date)
      where status in ('open', 'ready');

    create table items (
      business_id uuid not null,
      id uuid not null,
      receipt_id uuid not null,
      position integer not null,
      description text,
      services jsonb not null,
      price bigint not null check (price >= 0),
      is_price_overridden boolean not null,
      primary key (business_id, id),
      unique (business_id, receipt_id, id),
      foreign key (business_id, receipt_id) references receipts on delete cascade
    );

    create table photos (
      business_id uuid not null,
      id uuid not null,
      receipt_id uuid not null,
      item_id uuid not null,
      position integer not null,
      taken_at timestamptz not null,
      width integer,
      height integer,
      is_uploaded boolean generated always as (width is not null) stored,
      primary key (business_id, id),
      foreign key (business_id, receipt_id, item_id)
        references items (business_id, receipt_id, id) on delete cascade
    );
    create index photos_by_item on photos (business_id, receipt_id, item_id);

    create table payments (
      business_id uuid not null,
      id uuid not null,
      sequence bigint generated always as identity,
      receipt_id uuid not null,
      kind text not null check (kind in ('payment', 'refund')),
      amount bigint not null check (amount > 0),
      method text not null check (method in ('cash', 'card', 'transfer')),
      paid_at timestamptz not null,
      member_id uuid not null,
      voided_at timestamptz,
      void_reason text,
      primary key (business_id, id),
      foreign key (business_id, receipt_id) references receipts on delete cascade,
      foreign key (business_id, member_id) references members
    );
    create index payments_by_receipt on payments (business_id, receipt_id);

    create table receipt_events (
      business_id uuid not null,
      id uuid not null,
      sequence bigint generated always as identity,
      receipt_id uuid not null,
      member_id uuid not null,
      change jsonb not null,
      request_hash text,
      created_at timestamptz not null,
      primary key (business_id, id),
      foreign key (business_id, receipt_id) references receipts on delete cascade,
      foreign key (business_id, member_id) references members
    );
    create index receipt_events_by_receipt on receipt_events (business_id, receipt_id);

    grant select, insert, update on services, customers, receipts to shoe_repair_tenant;
    grant select, insert, update, delete on items, photos to shoe_repair_tenant;
    -- Payments and history are append-only; a void sets its two columns and nothing else.
    grant select, insert, update (voided_at, void_reason) on payments to shoe_repair_tenant;
    grant select, insert on receipt_events to shoe_repair_tenant;
  `.execute(database);

  for (const tableName of TENANT_TABLES) {
    const table = sql.table(tableName);
    await sql`
      alter table ${table} enable row level security;
      create policy tenant_isolation on ${table} using (business_id = current_business_id());
    `.execute(database);
  }
}
