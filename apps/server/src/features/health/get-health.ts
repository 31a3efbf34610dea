import { ApiError } from '@shoe-repair/contract/api-error';
import { sql } from 'kysely';
import type { PublicContext } from '../../http/context.ts';

export async function getHealth({ database }: PublicContext): Promise<{ status: 'ok' }> {
  try {
    await sql`select 1`.execute(database);
  } catch (cause) {
    throw new ApiError('databaseUnavailable', 'the database did not answer a query', { cause });
  }
  return { status: 'ok' };
}
