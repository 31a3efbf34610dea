import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table receipts
      add column draft_position jsonb,
      add column draft_customer jsonb,
      add column draft_request_hash text,
      add check ((status = 'draft') = (draft_position is not null)),
      add check (status = 'draft' or draft_customer is null);
    create index drafts_by_update_time on receipts (business_id, updated_at, id)
      where status = 'draft';

    -- A numbered receipt is never deleted.
    grant delete on receipts to shoe_repair_tenant;
    create policy draft_deletion on receipts as restrictive for delete using (status = 'draft');
  `.execute(database);
}
