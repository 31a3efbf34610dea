import { listCustomerSuggestionsEndpoint } from '@shoe-repair/contract/customers';
import { describe, expect, test } from 'vitest';
import { createCustomer, updateCustomer } from '../support/customers.ts';
import { createDraft } from '../support/drafts.ts';
import { correctCustomer, createReceipt } from '../support/receipts.ts';
import { getReport } from '../support/reports.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createEmployee, createOwner } from '../support/users.ts';

const server = await setUpTestServer();

test('three spellings of a phone select one customer and never rename them', async () => {
  const owner = await createOwner(server, { countryCode: 'TR' });
  await createReceipt(owner, { customer: { name: 'İlkay Işık', phone: '0532 555 01 47' } });
  await createReceipt(owner, { customer: { name: 'Ilkay', phone: '+90 (532) 555-0147' } });
  await createReceipt(owner, { customer: { name: 'Ilkay I.', phone: '0090 532 555 01 47' } });

  const { data } = await owner.callEndpoint(listCustomerSuggestionsEndpoint, { query: 'ilkay' });

  expect(data).toMatchObject([{ name: 'İlkay Işık', phone: '+905325550147', receiptCount: 3 }]);
});

test('rejects a phone that is too short', async () => {
  const owner = await createOwner(server, { countryCode: 'TR' });

  const request = createReceipt(owner, { customer: { name: 'İlkay', phone: '0532 555 01' } });

  await expect(request).rejects.toMatchObject({
    code: 'invalidPhone',
    details: { reason: 'tooShort' },
  });
});

test('customers without a phone stay separate', async () => {
  const owner = await createOwner(server);
  await createReceipt(owner, { customer: { name: 'Tom', phone: null } });

  const receipt = await createReceipt(owner, { customer: { name: 'Mina', phone: null } });

  expect(receipt.customer).toMatchObject({ name: 'Mina', phone: null });
});

test("the receipt's creator corrects a mistyped name and phone", async () => {
  const employee = await createEmployee(await createOwner(server));
  const receipt = await createReceipt(employee, {
    customer: { name: 'Elfi', phone: '085 555 0174' },
  });

  const { customer } = await correctCustomer(employee, receipt.id, {
    name: 'Elif',
    phone: '085 555 0147',
  });

  expect(customer).toEqual({
    id: receipt.customer.id,
    name: 'Elif',
    phone: '+353855550147',
    isErased: false,
  });
});

test('another employee needs manageCustomers to correct the customer', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);

  const request = correctCustomer(await createEmployee(owner), receipt.id, {
    name: 'Elif',
    phone: null,
  });

  await expect(request).rejects.toMatchObject({ code: 'permissionRequired' });
});

test("a correction to another customer's phone names that customer", async () => {
  const owner = await createOwner(server);
  await createReceipt(owner, { customer: { name: 'Tom', phone: '085 555 0101' } });
  const receipt = await createReceipt(owner);

  const request = correctCustomer(owner, receipt.id, { name: 'Elif', phone: '085 555 0101' });

  await expect(request).rejects.toMatchObject({
    code: 'phoneInUse',
    details: { customer: { name: 'Tom' } },
  });
});

test('moves a receipt to another customer', async () => {
  const owner = await createOwner(server);
  const otherReceipt = await createReceipt(owner, {
    customer: { name: 'Tom', phone: '085 555 0101' },
  });
  const receipt = await createReceipt(owner);

  const { customer } = await correctCustomer(owner, receipt.id, { id: otherReceipt.customer.id });

  expect(customer.name).toBe('Tom');
});

describe('the customer that a receipt was moved from', () => {
  const MISTYPED_CONTACT = { name: 'Elif Demir', phone: '085 555 0174' };

  async function moveReceipt(owner, receipt) {
    const { id } = await createCustomer(owner, { phone: '085 555 0147' });
    await correctCustomer(owner, receipt.id, { id });
  }

  async function countNewCustomers(owner) {
    return (await getReport(owner, '2027-01-09')).newCustomerCount;
  }

  test('is deleted if the intake of that receipt created them', async () => {
    const owner = await createOwner(server, { plan: 'premium' });
    const receipt = await createReceipt(owner, { customer: MISTYPED_CONTACT });

    await moveReceipt(owner, receipt);

    expect(await countNewCustomers(owner)).toBe(1);
  });

  test('is kept if they existed before that receipt', async () => {
    const owner = await createOwner(server, { plan: 'premium' });
    await createCustomer(owner, MISTYPED_CONTACT);
    server.clock.setTime('2027-01-09T10:01Z');
    const receipt = await createReceipt(owner, { customer: MISTYPED_CONTACT });

    await moveReceipt(owner, receipt);

    expect(await countNewCustomers(owner)).toBe(2);
  });

  test.each([
    ['another receipt', (owner, { id }) => createReceipt(owner, { customer: { id } })],
    ['a draft', (owner, { id }) => createDraft(owner, { customer: { id } })],
    ['notes', (owner, customer) => updateCustomer(owner, customer, { version: 1, notes: 'Suede' })],
  ])('is kept if they have %s', async (_description, addRecord) => {
    const owner = await createOwner(server, { plan: 'premium' });
    const receipt = await createReceipt(owner, { customer: MISTYPED_CONTACT });
    await addRecord(owner, receipt.customer);

    await moveReceipt(owner, receipt);

    expect(await countNewCustomers(owner)).toBe(2);
  });
});
