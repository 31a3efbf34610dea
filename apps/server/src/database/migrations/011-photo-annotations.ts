import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table photos add column annotations jsonb not null default '[]'
      check (jsonb_array_length(annotations) <= 9);
  `.execute(database);
}
