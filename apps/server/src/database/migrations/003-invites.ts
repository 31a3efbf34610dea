import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table invites (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      code_hmac text not null unique,
      permissions text[] not null,
      expires_at timestamptz not null,
      revoked boolean not null default false,
      used_by uuid,
      primary key (business_id, id),
      foreign key (business_id, used_by) references members on delete cascade,
      check (not revoked or used_by is null)
    );
    alter table invites enable row level security;
    create policy tenant_isolation on invites using (business_id = current_business_id());
    grant select, insert, update (revoked) on invites to shoe_repair_tenant;

    create unique index members_one_row_per_user on members (business_id, user_id);
  `.execute(database);
}
