import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    do $$
    begin
      -- Roles belong to the cluster. An administrator may have set this one up for a user without
      -- CREATEROLE, and another database's migration may be setting it up concurrently.
      begin
        if to_regrole('shoe_repair_tenant') is null then
          create role shoe_repair_tenant nologin;
        end if;
      exception when duplicate_object or unique_violation then null;
      end;
      begin
        if not pg_has_role('shoe_repair_tenant', 'usage') then
          grant shoe_repair_tenant to current_user;
        end if;
      exception when unique_violation then null;
      end;
    end $$;

    create function current_business_id() returns uuid
      language sql stable parallel safe
      return current_setting('app.business_id')::uuid;

    create table users (
      id uuid primary key,
      email text not null unique,
      language text not null,
      created_at timestamptz not null
    );

    create table email_codes (
      email text not null,
      purpose text not null check (purpose in ('signIn', 'deletion')),
      code_hmac text not null,
      language text not null,
      attempt_count integer not null,
      expires_at timestamptz not null,
      primary key (email, purpose)
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      last_used_at timestamptz not null
    );
    create index sessions_by_user on sessions (user_id);

    -- rate-limiter-flexible defines these columns and their order.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table businesses (
      id uuid primary key,
      name text not null check (char_length(name) between 1 and 80),
      currency text not null,
      country_code text not null,
      time_zone text not null,
      language text not null,
      phone text,
      address text,
      receipt_footer text,
      turnaround_days integer not null default 3 check (turnaround_days >= 0),
      receipt_counter integer not null default 0,
      paid_until timestamptz,
      granted_until timestamptz,
      premium_until timestamptz generated always as (greatest(paid_until, granted_until)) stored,
      created_at timestamptz not null
    );
    alter table businesses enable row level security;
    create policy tenant_isolation on businesses using (id = current_business_id());
    grant select, update on businesses to shoe_repair_tenant;

    create table members (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      user_id uuid references users on delete set null,
      name text check (char_length(name) between 1 and 80),
      role text not null check (role in ('owner', 'employee')),
      permissions text[] not null,
      active boolean not null default true,
      created_at timestamptz not null,
      primary key (business_id, id),
      check (not active or (user_id is not null and name is not null))
    );
    create index members_by_user on members (user_id);
    create unique index members_one_business_per_user on members (user_id) where active;
    create unique index members_one_owner on members (business_id) where role = 'owner';
    alter table members enable row level security;
    create policy tenant_isolation on members using (business_id = current_business_id());
    grant select, insert, update on members to shoe_repair_tenant;
  `.execute(database);
}
