import type { BillingProvider } from './adapters/billing-provider.ts';
import { createSmtpMailer } from './adapters/mailer.ts';
import { createFilePhotoStorage, preparePhotoDirectory } from './adapters/photo-storage.ts';
import { createStripeBillingProvider } from './adapters/stripe/stripe-billing-provider.ts';
import { parseConfig, type Config } from './config.ts';
import { createServer } from './create-server.ts';
import { createPool } from './database/database.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { describeError } from './describe-error.ts';
import { scheduleCleanup } from './features/cleanup/schedule-cleanup.ts';

async function startServer(config: Config): Promise<void> {
  await preparePhotoDirectory(config.PHOTO_DIRECTORY);
  await migrateDatabase(config.DATABASE_URL);

  const dependencies = {
    pool: createPool(config.DATABASE_URL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    photoStorage: createFilePhotoStorage(config.PHOTO_DIRECTORY),
    billingProvider: createBillingProvider(config),
    getCurrentTime: () => new Date(),
    logStream: process.stdout,
    authSecret: config.AUTH_SECRET,
    publicUrl: config.PUBLIC_URL,
    trustedProxies: config.TRUSTED_PROXIES,
  };
  const server = createServer(dependencies);
  scheduleCleanup(server, dependencies);

  // npm forwards a signal that the process group also received, so one can arrive twice.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      server.log.info(`closing on ${signal}`);
      void server.close();
    });
  }
  await server.listen({ host: config.HOST, port: config.PORT }).catch((cause) => {
    throw new Error('cannot listen on HOST and PORT', { cause });
  });
}

function createBillingProvider(config: Config): BillingProvider | null {
  if (!('STRIPE_SECRET_KEY' in config)) {
    return null;
  }
  return createStripeBillingProvider({
    apiUrl: config.STRIPE_API_URL,
    secretKey: config.STRIPE_SECRET_KEY,
    webhookSecret: config.STRIPE_WEBHOOK_SECRET,
    priceId: config.STRIPE_PRICE_ID,
  });
}

try {
  await startServer(parseConfig(process.env));
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
