import {
  listCustomerReceiptsEndpoint,
  listCustomersEndpoint,
} from '@shoe-repair/contract/customer-directory';
import { expect, test } from 'vitest';
import { createCustomer, getCustomer } from '../support/customers.ts';
import { createDraft } from '../support/drafts.ts';
import { listAllRows } from '../support/list-all-rows.ts';
import {
  cancelReceipt,
  changeStatus,
  createReceipt,
  handOverReceipt,
} from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createEmployee, createOwner } from '../support/users.ts';

const server = await setUpTestServer();

async function listNames(member, input) {
  const customers = await listAllRows(member, listCustomersEndpoint, input);
  return customers.map((customer) => customer.name);
}

test('pages by name, ignoring case and diacritics, across equal names', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const names = ['Zoe', 'Émile', 'anna', 'Émile', 'Fiona'];
  await Promise.all(names.map((name) => createCustomer(owner, { name })));

  expect(await listNames(owner, { limit: 2 })).toEqual(['anna', 'Émile', 'Émile', 'Fiona', 'Zoe']);
});

test.each([
  ['IŞIK', ['İlkay Işık']],
  ['isik ilkay', ['İlkay Işık']],
  ['0147', ['İlkay Işık']],
  ['0532 555', ['İlkay Işık']],
  ['王', ['王小梅']],
  ['%', []],
])('the search %s finds %j', async (query, expected) => {
  const owner = await createOwner(server, { plan: 'premium', countryCode: 'TR' });
  await createCustomer(owner, { name: 'İlkay Işık', phone: '0532 555 01 47' });
  await createCustomer(owner, { name: '王小梅' });

  expect(await listNames(owner, { query })).toEqual(expected);
});

test('an employee without permissions can read the directory', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  await createCustomer(owner, { name: 'Elif Demir' });

  expect(await listNames(await createEmployee(owner))).toEqual(['Elif Demir']);
});

test('the balance sums open and handed-over receipts', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  await createReceipt(owner, { total: 10_000, paidAmount: 3_000 });
  const receipt = await createReceipt(owner, { total: 2_000 });
  await handOverReceipt(owner, receipt.id, { confirmedBalance: 2_000 });

  expect(await listAllRows(owner, listCustomersEndpoint)).toMatchObject([
    { balance: 9_000, receiptCount: 2 },
  ]);
});

test('a cancelled receipt adds no balance', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const { customer } = await cancelReceipt(owner, await createReceipt(owner, { total: 10_000 }));

  expect(await getCustomer(owner, customer.id)).toMatchObject({ balance: 0, receiptCount: 1 });
});

test('a draft adds neither a balance nor a receipt', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const { id } = await createCustomer(owner);
  await createDraft(owner, { customer: { id }, total: 10_000 });

  expect(await getCustomer(owner, id)).toMatchObject({ balance: 0, receiptCount: 0 });
});

test.each([
  ['active', [2, 1]],
  ['past', [4, 3]],
])("pages the customer's %s receipts, newest first", async (filter, expected) => {
  const owner = await createOwner(server, { plan: 'premium' });
  const { customer } = await createReceipt(owner);
  await changeStatus(owner, (await createReceipt(owner)).id, 'ready');
  await handOverReceipt(owner, (await createReceipt(owner, { total: 0 })).id);
  await cancelReceipt(owner, await createReceipt(owner));
  await createDraft(owner, { customer: { id: customer.id } });
  await createReceipt(owner, { customer: { name: 'Jonas Weber', phone: null } });

  const input = { customerId: customer.id, filter, limit: 1 };
  const receipts = await listAllRows(owner, listCustomerReceiptsEndpoint, input);

  expect(receipts.map((receipt) => receipt.number)).toEqual(expected);
});
