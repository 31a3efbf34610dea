import { onTestFinished } from 'vitest';
import { createDatabase, createPool } from '../../../src/database/database.ts';
import { createFakeClock } from '../../support/fake-clock.ts';
import { REQUIRED_VARIABLES } from '../../support/required-variables.ts';
import { startSmtpServer } from '../../support/smtp-server.ts';
import { createTestStorage } from '../../support/test-server.ts';
import { createClient } from '../../support/users.ts';
import { spawnServer } from './server-process.ts';

/** Creates an empty database, a photo directory and an SMTP server for the current test. */
export async function createDeployment() {
  const { databaseUrl, photoDirectory, remove: removeStorage } = await createTestStorage();
  const smtpServer = await startSmtpServer();
  // Dropping the database can terminate a connection that the pool is still closing.
  const database = createDatabase(createPool(databaseUrl).on('error', () => {}));
  onTestFinished(async () => {
    await database.destroy();
    await smtpServer.close();
    await removeStorage();
  });

  const environment = {
    ...REQUIRED_VARIABLES,
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpServer.url,
    PHOTO_DIRECTORY: photoDirectory,
    PORT: '0',
    TRUSTED_PROXIES: '127.0.0.1',
  };

  /** Starts a replica. The helpers in `test/support` accept it in place of a test server. */
  async function startServer(environmentOverrides = {}) {
    const serverProcess = spawnServer({ ...environment, ...environmentOverrides });
    const [, url] = await serverProcess.waitForLog(/Server listening at ([^"]+)"/);
    return { ...serverProcess, url, database, mailer: smtpServer, clock: createFakeClock() };
  }

  return { environment, database, startServer };
}

/** Returns `member` with the same session, sending its requests to `server`. */
export function connectMember(member, server) {
  return { ...member, ...createClient(server, member.token), server };
}
