import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table pending_erasures add column erased_at timestamptz not null default now();
  `.execute(database);
}
