import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { withdrawDeletionEndpoint } from '@shoe-repair/contract/account-deletion';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createDeletionCode, requestDeletion } from '../support/account-deletion.ts';
import { simulateBillingAction } from '../support/billing.ts';
import { getBusinessRows, listTenantTableNames } from '../support/business-rows.ts';
import { listBusinessFiles, runCleanupAt } from '../support/cleanup.ts';
import { createDraft } from '../support/drafts.ts';
import { declarePhoto, uploadPhoto } from '../support/photos.ts';
import { cancelReceipt, createReceipt, getReceipt } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createEmployee, createInvite, createOwner, removeEmployee } from '../support/users.ts';

const ERASURE_TIME = '2027-01-16T10:00Z';

const server = await setUpTestServer();

/** Adds the records a day later, so that the invites have not expired by `ERASURE_TIME`. */
async function populateBusiness(owner) {
  server.clock.setTime('2027-01-10T10:00Z');
  const employee = await createEmployee(owner);
  await createInvite(owner);
  await simulateBillingAction(owner, 'pay');
  await uploadPhoto(employee, await declarePhoto(employee, { paidAmount: 3_000 }));
  const { id, customer } = await cancelReceipt(owner, await createReceipt(owner));
  await createReceipt(owner, { originalReceipt: { id } });
  await createDraft(owner, { customer: { id: customer.id } });
}

async function getStoredData(owner) {
  return {
    rows: await getBusinessRows(server, owner.business.id),
    files: await listBusinessFiles(owner),
  };
}

async function dumpDatabase() {
  const query = sql`select schema_to_xml('public', false, false, '')::text as dump`;
  return (await query.execute(server.database)).rows[0].dump;
}

test('the populated business has a row in every tenant table, and photo files', async () => {
  const owner = await createOwner(server);

  await populateBusiness(owner);

  const { rows, files } = await getStoredData(owner);
  expect(Object.keys(rows)).toEqual(['businesses', ...(await listTenantTableNames(server))]);
  expect(files).toHaveLength(2);
});

test('no row or file of the business remains after erasure', async () => {
  const owner = await createOwner(server);
  await requestDeletion(owner);
  await populateBusiness(owner);

  expect(await runCleanupAt(server, ERASURE_TIME)).toEqual([]);

  expect(await getStoredData(owner)).toEqual({ rows: {}, files: [] });
  expect(await dumpDatabase()).not.toContain(owner.business.id);
});

test('erasure leaves another business untouched', async () => {
  const [owner, otherOwner] = [await createOwner(server), await createOwner(server)];
  await requestDeletion(owner);
  await populateBusiness(owner);
  await populateBusiness(otherOwner);
  const otherData = await getStoredData(otherOwner);

  await runCleanupAt(server, ERASURE_TIME);

  expect(await getStoredData(otherOwner)).toEqual(otherData);
});

test('nothing is erased before the withdrawal period ends', async () => {
  const owner = await createOwner(server);
  await requestDeletion(owner);
  await populateBusiness(owner);
  const storedData = await getStoredData(owner);

  await runCleanupAt(server, '2027-01-16T09:59:59Z');

  expect(await getStoredData(owner)).toEqual(storedData);
});

test('nothing is erased after a withdrawal', async () => {
  const owner = await createOwner(server);
  await requestDeletion(owner);
  await populateBusiness(owner);
  await owner.callEndpoint(withdrawDeletionEndpoint, {});
  const storedData = await getStoredData(owner);

  await runCleanupAt(server, ERASURE_TIME);

  expect(await getStoredData(owner)).toEqual(storedData);
});

test('an employee of an erased business keeps an account without a membership', async () => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner);
  await requestDeletion(owner);

  await runCleanupAt(server, ERASURE_TIME);

  expect(await employee.callEndpoint(getAccountEndpoint, {})).toEqual({
    user: employee.user,
    membership: null,
  });
});

test.each([
  ['an owner', () => createOwner(server, { ownerName: 'Zeynep Kaya' })],
  ['an employee', async () => createEmployee(await createOwner(server), { name: 'Zeynep Kaya' })],
  [
    'a removed employee',
    async () => {
      const owner = await createOwner(server);
      const employee = await createEmployee(owner, { name: 'Zeynep Kaya' });
      await removeEmployee(owner, employee);
      return employee;
    },
  ],
])('no row holds the id, email or name of %s after erasure', async (_description, createUser) => {
  const client = await createUser();
  await requestDeletion(client);
  server.clock.setTime('2027-01-16T09:59Z');
  await createDeletionCode(client);

  await runCleanupAt(server, ERASURE_TIME);

  expect(await dumpDatabase()).not.toMatch(RegExp(`${client.user.id}|${client.email}|Zeynep Kaya`));
});

test("an erased employee's receipt stays, without the name", async () => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner);
  const receipt = await createReceipt(employee, { paidAmount: 3_000 });
  await requestDeletion(employee);

  await runCleanupAt(server, ERASURE_TIME);

  const { payments, events } = await getReceipt(owner, receipt.id);
  expect(payments).toMatchObject([{ amount: 3_000, memberName: null }]);
  expect(events.at(-1)).toMatchObject({ memberName: null });
});
