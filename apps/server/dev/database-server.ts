import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/shoe_repair';

/** Returns `DATABASE_URL` or its default, optionally for another database on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (databaseName) {
    url.pathname = databaseName;
  }
  return url.href;
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  return rowCount === 1;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  if (!(await hasDatabase(databaseUrl))) {
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
}

/** Both URLs name the same server, and the source has no open connection. */
export async function copyDatabase(sourceUrl: string, targetUrl: string): Promise<void> {
  const source = pg.escapeIdentifier(getDatabaseName(sourceUrl));
  const target = pg.escapeIdentifier(getDatabaseName(targetUrl));
  await runMaintenanceQuery(
    targetUrl,
    `create database ${target} template ${source} strategy file_copy`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runMaintenanceQuery(
    databaseUrl,
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
  );
}

export async function assertDatabaseServerReachable(): Promise<void> {
  await runMaintenanceQuery(getDatabaseUrl(), 'select 1');
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(
  databaseUrl: string,
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const url = new URL(databaseUrl);
  url.pathname = 'postgres';
  const client = new pg.Client({ connectionString: url.href });
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} as role "${url.username}". Start PostgreSQL 15 or later, or set DATABASE_URL to a role with CREATEDB and CREATEROLE.`,
      { cause },
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}
