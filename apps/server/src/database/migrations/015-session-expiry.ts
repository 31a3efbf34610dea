import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sessions add column expires_at timestamptz;
  `.execute(database);
}
