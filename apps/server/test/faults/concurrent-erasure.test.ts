import { expect, test, vi } from 'vitest';
import { requestDeletion } from '../support/account-deletion.ts';
import { listBusinessFiles, runCleanupAt } from '../support/cleanup.ts';
import { setUpStripeServer } from '../support/fake-stripe/set-up-stripe-server.ts';
import { declarePhoto, uploadPhoto } from '../support/photos.ts';
import { buildPaymentInput, createReceipt, handOverReceipt } from '../support/receipts.ts';
import { createOwner } from '../support/users.ts';
import { getOutcome } from './support/get-outcome.ts';
import { lockTables } from './support/table-lock.ts';

const ERASURE_TIME = '2027-01-16T10:00Z';

const { server, stripe, buySubscription, sendEvent } = await setUpStripeServer();

async function createBusinessDueForErasure() {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner, { total: 10_000 });
  await requestDeletion(owner);
  return { owner, receipt };
}

test('an erasure does not deadlock with a handover in progress', async () => {
  const { owner, receipt } = await createBusinessDueForErasure();
  const lock = await lockTables(server.database, ['payments']);
  const payment = buildPaymentInput(10_000);

  const outcome = getOutcome(handOverReceipt(owner, receipt.id, { payment }));
  await lock.waitForBlockedQueries(1);
  const cleanupErrors = runCleanupAt(server, ERASURE_TIME);
  await lock.waitForBlockedQueries(2);
  await lock.release();

  expect([await outcome, await cleanupErrors]).toEqual(['success', []]);
});

test('an erasure does not deadlock with a billing event in progress', async () => {
  const { owner } = await createBusinessDueForErasure();
  const subscription = await buySubscription(owner);
  const lock = await lockTables(server.database, ['payments']);
  const stripeRequest = Promise.withResolvers();
  const stripeResponse = Promise.withResolvers();
  stripe.hooks.beforeResponse = () => {
    stripeRequest.resolve();
    return stripeResponse.promise;
  };

  const eventStatus = sendEvent('customer.subscription.updated', subscription);
  await stripeRequest.promise;
  const cleanupErrors = runCleanupAt(server, ERASURE_TIME);
  await lock.waitForBlockedQueries(1);
  stripeResponse.resolve();
  await lock.waitForBlockedQueries(2);
  await lock.release();

  expect([await eventStatus, await cleanupErrors]).toEqual([200, []]);
});

test('a save that waited for an erasure reports the lost membership', async () => {
  const { owner } = await createBusinessDueForErasure();
  const lock = await lockTables(server.database, ['payments']);

  const cleanupErrors = runCleanupAt(server, ERASURE_TIME);
  await lock.waitForBlockedQueries(1);
  const outcome = getOutcome(createReceipt(owner));
  await lock.waitForBlockedQueries(2);
  await lock.release();

  expect([await outcome, await cleanupErrors]).toEqual(['membershipRequired', []]);
});

test('an upload that overlaps an erasure leaves no file', async () => {
  const { owner } = await createBusinessDueForErasure();
  const { photoStorage } = server.dependencies;
  const { writeFile } = photoStorage;
  vi.spyOn(photoStorage, 'writeFile').mockImplementationOnce(async (storagePath, content) => {
    await runCleanupAt(server, ERASURE_TIME);
    await writeFile(storagePath, content);
  });

  await uploadPhoto(owner, await declarePhoto(owner));

  expect(await listBusinessFiles(owner)).toEqual([]);
});
