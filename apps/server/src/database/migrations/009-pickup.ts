import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table items add column status text not null default 'open'
      check (status in ('open', 'ready', 'handedOver'));
    update items set status = receipts.status
      from receipts
      where (receipts.business_id, receipts.id) = (items.business_id, items.receipt_id)
        and receipts.status in ('ready', 'handedOver');

    alter table receipts
      add column rack_location text check (char_length(rack_location) between 1 and 12),
      add column last_message jsonb,
      add column original_receipt_id uuid,
      add check (status <> 'ready' or ready_at is not null),
      add foreign key (business_id, original_receipt_id) references receipts
        on delete set null (original_receipt_id);
    create index receipts_by_ready_time on receipts (business_id, ready_at, number)
      where status = 'ready';
    create index receipts_by_original_receipt on receipts (business_id, original_receipt_id, number)
      where original_receipt_id is not null;
  `.execute(database);
}
