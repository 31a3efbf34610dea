import { expect, onTestFinished, test, vi } from 'vitest';
import { createServer } from '../../src/create-server.ts';
import { createPool } from '../../src/database/database.ts';
import { scheduleCleanup } from '../../src/features/cleanup/schedule-cleanup.ts';
import { requestDeletion } from '../support/account-deletion.ts';
import { getBusinessRows } from '../support/business-rows.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const POLL_OPTIONS = { timeout: 15_000 };

const server = await setUpTestServer();

async function startReplica() {
  const dependencies = { ...server.dependencies, pool: createPool(server.databaseUrl) };
  const replica = createServer(dependencies);
  scheduleCleanup(replica, dependencies);
  onTestFinished(() => replica.close());
  await replica.ready();
}

test('runs when the server starts', async () => {
  const owner = await createOwner(server);
  await requestDeletion(owner);
  server.clock.setTime('2027-01-16T10:00Z');

  await startReplica();

  await expect.poll(() => getBusinessRows(server, owner.business.id), POLL_OPTIONS).toEqual({});
});

test('runs again after each interval', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const owner = await createOwner(server);
  await requestDeletion(owner);
  await startReplica();

  server.clock.setTime('2027-01-16T10:00Z');

  await expect
    .poll(() => {
      vi.advanceTimersByTime(5 * 60_000);
      return getBusinessRows(server, owner.business.id);
    }, POLL_OPTIONS)
    .toEqual({});
});
