import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import { createDatabase, createPool } from './database.ts';

/** Applies pending migrations in one transaction. Kysely's advisory lock serializes replicas. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = createDatabase(createPool(databaseUrl));
  const provider = new FileMigrationProvider({
    fs,
    path,
    migrationFolder: path.join(import.meta.dirname, 'migrations'),
    import: (filePath) => import(pathToFileURL(filePath).href),
  });
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  await database.destroy();
  if (error) {
    throw new Error('migration of the database at DATABASE_URL failed', { cause: error });
  }
}
