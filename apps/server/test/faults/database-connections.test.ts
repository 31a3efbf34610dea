import { createReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { buildReceiptInput } from '../support/receipts.ts';
import { createOwner } from '../support/users.ts';
import { startBlockedWorkload } from './support/blocked-workload.ts';
import { createDeployment } from './support/deployment.ts';
import { getOutcome } from './support/get-outcome.ts';
import { startTcpProxy } from './support/tcp-proxy.ts';
import { EXPECTED_RECEIPTS, summarizeReceipts } from './support/workload.ts';

async function startServerWithDatabaseProxy() {
  const { environment, startServer } = await createDeployment();
  const proxy = await startTcpProxy(environment.DATABASE_URL);
  return { proxy, server: await startServer({ DATABASE_URL: proxy.url }) };
}

async function getHealthStatus(server) {
  return (await fetch(`${server.url}/health`)).status;
}

test('requests whose connections are cut take effect once when they are retried', async () => {
  const { proxy, server } = await startServerWithDatabaseProxy();
  const owner = await createOwner(server);
  const { sendWorkload, outcomes, unblockRequests } = await startBlockedWorkload(owner);

  proxy.closeConnections();
  await outcomes;
  await unblockRequests();
  await Promise.all(sendWorkload(owner));

  expect(await outcomes).toEqual(Array(6).fill('internalError'));
  expect(await summarizeReceipts(owner)).toEqual(EXPECTED_RECEIPTS);
});

test('a save whose COMMIT is not confirmed takes effect once when it is retried', async () => {
  const { proxy, server } = await startServerWithDatabaseProxy();
  const owner = await createOwner(server);
  const input = buildReceiptInput(owner, { paidAmount: 3_000 });

  proxy.dropResponse('COMMIT\0');
  const firstOutcome = await getOutcome(owner.callEndpoint(createReceiptEndpoint, input));
  await owner.callEndpoint(createReceiptEndpoint, input);

  expect(firstOutcome).toBe('internalError');
  expect(await summarizeReceipts(owner)).toEqual([
    { number: 1, paymentAmounts: [3_000], photoWidths: [] },
  ]);
});

test('the health check fails during an outage and recovers without a restart', async () => {
  const { proxy, server } = await startServerWithDatabaseProxy();

  proxy.setMode('reset');
  proxy.closeConnections();
  const outageStatus = await getHealthStatus(server);
  proxy.setMode('forward');

  expect([outageStatus, await getHealthStatus(server)]).toEqual([503, 200]);
});

test('PostgreSQL is told to end a transaction that its replica has abandoned', async () => {
  const { database } = await createDeployment();

  const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(database);

  expect(rows).toEqual([{ idleInTransactionSessionTimeout: '1min' }]);
});
