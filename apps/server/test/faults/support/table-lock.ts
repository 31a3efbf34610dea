import { sql } from 'kysely';
import { onTestFinished, vi } from 'vitest';

/**
 * Blocks writes to `tableNames` until `release`. Requests then stop at a known point inside their
 * transactions, so a test can inject its fault there without depending on timing.
 */
export async function lockTables(database, tableNames) {
  const transaction = await database.startTransaction().execute();
  await sql`lock table ${sql.join(tableNames.map(sql.table))} in exclusive mode`.execute(
    transaction,
  );

  async function release() {
    if (!transaction.isRolledBack) {
      await transaction.rollback().execute();
    }
  }

  async function countBlockedQueries() {
    const { rows } = await sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `.execute(database);
    return rows.length;
  }

  onTestFinished(release);
  return {
    release,
    waitForBlockedQueries: (queryCount) =>
      vi.waitUntil(async () => (await countBlockedQueries()) >= queryCount, { timeout: 30_000 }),
  };
}
