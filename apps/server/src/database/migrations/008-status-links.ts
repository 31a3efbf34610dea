import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A random UUID (122 random bits) in base64url, which keeps links and QR codes short.
    alter table receipts add column status_token text collate "C" not null unique
      default translate(encode(uuid_send(gen_random_uuid()), 'base64'), '+/=', '-_');
  `.execute(database);
}
