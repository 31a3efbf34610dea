import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { allowPreviewOrigin } from '../../dev/allow-preview-origin.ts';
import { createFakeBillingProvider } from '../../dev/billing/fake-billing-provider.ts';
import { registerFakeBillingPages } from '../../dev/billing/register-fake-billing-pages.ts';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/database-server.ts';
import { createFilePhotoStorage } from '../../src/adapters/photo-storage.ts';
import { createServer } from '../../src/create-server.ts';
import { createDatabase, createPool } from '../../src/database/database.ts';
import { migrateDatabase } from '../../src/database/migrate-database.ts';
import { createFakeClock } from './fake-clock.ts';
import { createFakeMailer } from './fake-mailer.ts';

/** Creates an empty database and photo directory. `remove` deletes both. */
export async function createTestStorage() {
  const databaseUrl = getDatabaseUrl(`shoe_repair_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabaseIfMissing(databaseUrl);
  const photoDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'shoe-repair-photos-'));
  return {
    databaseUrl,
    photoDirectory,
    async remove() {
      await dropDatabase(databaseUrl);
      await fs.rm(photoDirectory, { recursive: true, force: true });
    },
  };
}

/** Starts the real server on loopback with its own storage, a fake mailer and a fake clock. */
export async function startTestServer(dependencyOverrides = {}) {
  const storage = await createTestStorage();
  await migrateDatabase(storage.databaseUrl);

  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const clock = createFakeClock();
  const fakeBillingProvider = createFakeBillingProvider(url, clock.getCurrentTime);
  const logLines = [];
  const dependencies = {
    pool: createPool(storage.databaseUrl),
    mailer: createFakeMailer(),
    photoStorage: createFilePhotoStorage(storage.photoDirectory),
    billingProvider: fakeBillingProvider,
    getCurrentTime: clock.getCurrentTime,
    logStream: { write: (line) => logLines.push(line) },
    authSecret: 'test-secret',
    publicUrl: url,
    trustedProxies: ['127.0.0.1'],
    ...dependencyOverrides,
  };
  const server = createServer(dependencies);
  allowPreviewOrigin(server);
  server.register(registerFakeBillingPages, { provider: fakeBillingProvider });
  await server.listen({ host: '127.0.0.1', port });

  return {
    url,
    databaseUrl: storage.databaseUrl,
    photoDirectory: storage.photoDirectory,
    /** Bypasses row-level security. */
    database: createDatabase(dependencies.pool),
    mailer: dependencies.mailer,
    dependencies,
    clock,
    logLines,
    async close() {
      await server.close();
      await storage.remove();
    },
  };
}
