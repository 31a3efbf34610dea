import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { AccountTables } from './tables/account-tables.ts';
import type { BillingTables } from './tables/billing-tables.ts';
import type { CleanupTables } from './tables/cleanup-tables.ts';
import type { ReceiptTables } from './tables/receipt-tables.ts';
import type { TeamTables } from './tables/team-tables.ts';

export interface Tables
  extends AccountTables, BillingTables, CleanupTables, ReceiptTables, TeamTables {}
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

const CONNECTION_TIMEOUT_MILLISECONDS = 10_000;
/** Detects a database host that disappears while a query waits for its result. */
const KEEP_ALIVE_DELAY_MILLISECONDS = 10_000;
/** Releases the row locks of a replica whose host disappears during a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MILLISECONDS = 60_000;

export function createPool(databaseUrl: string): pg.Pool {
  const { builtins } = pg.types;
  const types = new pg.TypeOverrides();
  // By default pg returns `bigint` and `sum()` as text, and shifts `date` by the process time zone.
  types.setTypeParser(builtins.INT8, Number);
  types.setTypeParser(builtins.NUMERIC, Number);
  types.setTypeParser(builtins.DATE, String);
  types.setTypeParser(builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MILLISECONDS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MILLISECONDS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MILLISECONDS,
    types,
  });
  // The pool listens to idle clients only, so a connection lost in use would end the process with
  // an unhandled `error` event. The client's query is rejected, which reports the failure.
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
