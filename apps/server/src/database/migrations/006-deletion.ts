import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users add column erasure_at timestamptz;
    create index users_by_erasure_time on users (erasure_at) where erasure_at is not null;

    create table pending_erasures (
      user_id uuid primary key,
      email text not null,
      language text not null,
      erased_business_id uuid,
      provider_customer_id text,
      next_attempt_at timestamptz not null
    );

    create table orphaned_files (
      storage_path text primary key,
      first_seen_at timestamptz not null,
      last_seen_at timestamptz not null
    );

    create table job_runs (
      name text primary key,
      started_at timestamptz not null
    );
  `.execute(database);
}
