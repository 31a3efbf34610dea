import { expect, test } from 'vitest';
import { createOwner } from '../support/users.ts';
import { startBlockedWorkload } from './support/blocked-workload.ts';
import { connectMember, createDeployment } from './support/deployment.ts';
import { EXPECTED_RECEIPTS, prepareWorkload, summarizeReceipts } from './support/workload.ts';

test('requests that SIGKILL interrupts take effect once when they are retried', async () => {
  const { startServer } = await createDeployment();
  const server = await startServer();
  const owner = await createOwner(server);
  const { sendWorkload, outcomes, unblockRequests } = await startBlockedWorkload(owner);

  server.sendSignal('SIGKILL');
  await server.waitForExit();
  await unblockRequests();
  const reconnectedOwner = connectMember(owner, await startServer());
  await Promise.all(sendWorkload(reconnectedOwner));

  expect(await outcomes).toEqual(Array(6).fill('networkUnavailable'));
  expect(await summarizeReceipts(reconnectedOwner)).toEqual(EXPECTED_RECEIPTS);
});

test('writes that were acknowledged just before SIGKILL are present after a restart', async () => {
  const { startServer } = await createDeployment();
  const server = await startServer();
  const owner = await createOwner(server);
  const sendWorkload = await prepareWorkload(owner);

  await Promise.all(sendWorkload(owner));
  server.sendSignal('SIGKILL');
  const reconnectedOwner = connectMember(owner, await startServer());

  expect(await summarizeReceipts(reconnectedOwner)).toEqual(EXPECTED_RECEIPTS);
});

test('SIGTERM finishes the requests in flight, even when it arrives twice', async () => {
  const { startServer } = await createDeployment();
  const server = await startServer();
  const owner = await createOwner(server);
  const { outcomes, unblockRequests } = await startBlockedWorkload(owner);

  server.sendSignal('SIGTERM');
  await server.waitForLog(/closing on SIGTERM/);
  server.sendSignal('SIGTERM');
  await unblockRequests();

  expect(await outcomes).toEqual(Array(6).fill('success'));
  expect(await server.waitForExit()).toMatchObject({ exitCode: 0 });
  expect(await summarizeReceipts(connectMember(owner, await startServer()))).toEqual(
    EXPECTED_RECEIPTS,
  );
});
