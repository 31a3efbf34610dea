import { createSmtpMailer } from './adapters/mailer.ts';
import { createFilePhotoStorage } from './adapters/photo-storage.ts';
import { parseConfig } from './config.ts';
import { createServer } from './create-server.ts';
import { createPool } from './database/database.ts';
import { migrateDatabase } from './database/migrate-database.ts';

const config = parseConfig(process.env);
await migrateDatabase(config.DATABASE_URL);

const server = createServer({
  pool: createPool(config.DATABASE_URL),
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  photoStorage: createFilePhotoStorage(config.PHOTO_DIRECTORY),
  getCurrentTime: () => new Date(),
  logStream: process.stdout,
  authSecret: config.AUTH_SECRET,
  publicUrl: config.PUBLIC_URL,
  trustedProxies: config.TRUSTED_PROXIES,
});

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.close());
}
await server.listen({ host: config.HOST, port: config.PORT });
