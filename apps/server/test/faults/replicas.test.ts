import { createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { expect, test, vi } from 'vitest';
import { createClient, createOwner } from '../support/users.ts';
import { connectMember, createDeployment } from './support/deployment.ts';
import { getOutcome } from './support/get-outcome.ts';
import { lockTables } from './support/table-lock.ts';
import { EXPECTED_RECEIPTS, prepareWorkload, summarizeReceipts } from './support/workload.ts';

/** Returns the lines that the replica logged at level `error`. */
async function stopReplica(server) {
  server.sendSignal('SIGTERM');
  const { stdout } = await server.waitForExit();
  return stdout.split('\n').filter((line) => line.includes('"level":50'));
}

test('two replicas that migrate together give a request sent to both one effect', async () => {
  const { startServer } = await createDeployment();
  const [firstServer, secondServer] = await Promise.all([startServer(), startServer()]);
  const firstClient = await createOwner(firstServer);
  const secondClient = connectMember(firstClient, secondServer);
  const sendWorkload = await prepareWorkload(firstClient);

  await Promise.all([...sendWorkload(firstClient), ...sendWorkload(secondClient)]);

  expect(await summarizeReceipts(secondClient)).toEqual(EXPECTED_RECEIPTS);
});

test('two replicas share the limit of five codes per email', async () => {
  const { startServer } = await createDeployment();
  const servers = await Promise.all([startServer(), startServer()]);
  const input = { email: 'lena@example.com' };

  const outcomes = await Array.fromAsync([...servers, ...servers, ...servers], (server) =>
    getOutcome(createClient(server).callEndpoint(createSignInCodeEndpoint, input)),
  );

  expect(outcomes).toEqual([...Array(5).fill('success'), 'rateLimited']);
});

test('two replicas that clean up together erase one business and confirm it once', async () => {
  const { database, startServer } = await createDeployment();
  const setupServer = await startServer();
  const erasedOwner = await createOwner(setupServer);
  const otherOwner = await createOwner(setupServer);
  const sendWorkload = await prepareWorkload(otherOwner);
  await Promise.all(sendWorkload(otherOwner));
  await stopReplica(setupServer);
  await database
    .updateTable('users')
    .set({ erasureAt: '2020-01-01T00:00Z' })
    .where('id', '=', erasedOwner.user.id)
    .execute();
  const listConfirmations = () =>
    setupServer.mailer.emails.filter((email) => email.subject.includes('deleted'));

  const lock = await lockTables(database, ['users']);
  const servers = await Promise.all([startServer(), startServer()]);
  await lock.waitForBlockedQueries(2);
  await lock.release();
  await vi.waitUntil(() => listConfirmations().length > 0, { timeout: 30_000 });

  expect(await summarizeReceipts(connectMember(otherOwner, servers[0]))).toEqual(EXPECTED_RECEIPTS);
  expect(await Promise.all(servers.map(stopReplica))).toEqual([[], []]);
  expect(listConfirmations().map((email) => email.to.text)).toEqual([erasedOwner.email]);
});
