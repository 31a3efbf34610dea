import { createSmtpMailer } from './adapters/mailer.ts';
import { createFilePhotoStorage } from './adapters/photo-storage.ts';
import { createStripeBillingProvider } from './adapters/stripe/stripe-billing-provider.ts';
import { parseConfig } from './config.ts';
import { createServer } from './create-server.ts';
import { createPool } from './database/database.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { scheduleCleanup } from './features/cleanup/schedule-cleanup.ts';

const config = parseConfig(process.env);
await migrateDatabase(config.DATABASE_URL);

const billingProvider =
  'STRIPE_SECRET_KEY' in config
    ? createStripeBillingProvider({
        apiUrl: config.STRIPE_API_URL,
        secretKey: config.STRIPE_SECRET_KEY,
        webhookSecret: config.STRIPE_WEBHOOK_SECRET,
        priceId: config.STRIPE_PRICE_ID,
      })
    : null;
const dependencies = {
  pool: createPool(config.DATABASE_URL),
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  photoStorage: createFilePhotoStorage(config.PHOTO_DIRECTORY),
  billingProvider,
  getCurrentTime: () => new Date(),
  logStream: process.stdout,
  authSecret: config.AUTH_SECRET,
  publicUrl: config.PUBLIC_URL,
  trustedProxies: config.TRUSTED_PROXIES,
};
const server = createServer(dependencies);
scheduleCleanup(server, dependencies);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.close());
}
await server.listen({ host: config.HOST, port: config.PORT });
