import path from 'node:path';
import { createFilePhotoStorage } from '../src/adapters/photo-storage.ts';
import { createServer } from '../src/create-server.ts';
import { createDatabase, createPool } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate-database.ts';
import { scheduleCleanup } from '../src/features/cleanup/schedule-cleanup.ts';
import { allowPreviewOrigin } from './allow-preview-origin.ts';
import { createFakeBillingProvider } from './billing/fake-billing-provider.ts';
import { registerFakeBillingPages } from './billing/register-fake-billing-pages.ts';
import { consoleMailer } from './console-mailer.ts';
import { createDatabaseIfMissing, getDatabaseUrl } from './database-server.ts';
import { DEMO_BUSINESSES, describeDemoAccounts } from './demo-data/demo-accounts.ts';
import { seedDemoBusiness } from './demo-data/seed-demo-business.ts';

const PHOTO_DIRECTORY = path.join(import.meta.dirname, '../../../.data/photos');

const host = process.env.HOST ?? '127.0.0.1';
const port = Number(process.env.PORT ?? 3000);
const publicUrl = process.env.PUBLIC_URL ?? `http://${host}:${port}`;
const databaseUrl = getDatabaseUrl();

await createDatabaseIfMissing(databaseUrl);
await migrateDatabase(databaseUrl);

const pool = createPool(databaseUrl);
const photoStorage = createFilePhotoStorage(PHOTO_DIRECTORY);
for (const demo of DEMO_BUSINESSES) {
  await seedDemoBusiness(
    { database: createDatabase(pool), photoStorage, currentTime: new Date() },
    demo,
  );
}

const getCurrentTime = () => new Date();
const dependencies = {
  pool,
  mailer: consoleMailer,
  photoStorage,
  billingProvider: createFakeBillingProvider(publicUrl, getCurrentTime),
  getCurrentTime,
  logStream: process.stderr,
  authSecret: 'development-secret',
  publicUrl,
  trustedProxies: [],
};
const server = createServer(dependencies);
server.log.level = 'warn';
allowPreviewOrigin(server);
server.register(registerFakeBillingPages, { provider: dependencies.billingProvider });
scheduleCleanup(server, dependencies);
await server.listen({ host, port });
console.log(`Web account page: ${publicUrl}/account`);
console.log(describeDemoAccounts());
