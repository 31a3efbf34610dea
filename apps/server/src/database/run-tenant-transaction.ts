import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from './database.ts';

/**
 * Runs `callback` as the unprivileged tenant role, to which row-level security shows only the rows
 * of `businessId`. Queries inside therefore need no `business_id` condition.
 */
export function runTenantTransaction<Result>(
  database: Database,
  businessId: string,
  callback: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    // Statistics span all businesses, so PostgreSQL overestimates the groups of one business's report
    // and starts a JIT compilation that takes longer than the query.
    await sql`
      select set_config('role', 'shoe_repair_tenant', true),
             set_config('app.business_id', ${businessId}, true),
             set_config('jit', 'off', true)
    `.execute(transaction);
    return callback(transaction);
  });
}
