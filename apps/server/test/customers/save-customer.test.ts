import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createCustomer, getCustomer, updateCustomer } from '../support/customers.ts';
import { correctCustomer, createReceipt } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server, { plan: 'premium', countryCode: 'IE' });
});

async function correctFromReceipt(customer, name) {
  const receipt = await createReceipt(owner, { customer: { id: customer.id } });
  await correctCustomer(owner, receipt.id, { name, phone: customer.phone });
}

test('normalizes the typed name, phone and notes', async () => {
  const input = { name: ' Elif  Demir ', phone: '(085) 555-0147', notes: '  ' };

  expect(await createCustomer(owner, input)).toMatchObject({
    name: 'Elif Demir',
    phone: '+353855550147',
    notes: null,
  });
});

test('rejects an invalid phone', async () => {
  await expect(createCustomer(owner, { phone: '085 55' })).rejects.toMatchObject({
    code: 'invalidPhone',
  });
});

test('concurrent repetitions of a creation return the same customer', async () => {
  const input = { id: randomUUID(), phone: '085 555 0147' };

  const [first, second] = await Promise.all([
    createCustomer(owner, input),
    createCustomer(owner, input),
  ]);

  expect(second).toEqual(first);
});

test('a reused id with other content is a conflict that carries the stored customer', async () => {
  const customer = await createCustomer(owner, { name: 'Elif Demir' });

  await expect(createCustomer(owner, { id: customer.id, name: 'Elif Kaya' })).rejects.toMatchObject(
    { code: 'idConflict', details: { customer } },
  );
});

test('a creation with a known phone names the customer who has it', async () => {
  const { id } = await createCustomer(owner, { name: 'Elif Demir', phone: '+353855550147' });

  await expect(
    createCustomer(owner, { name: 'Elif', phone: '085 555 0147' }),
  ).rejects.toMatchObject({
    code: 'phoneInUse',
    details: { customer: { id, name: 'Elif Demir' } },
  });
});

test('an edit replaces the name, phone and notes', async () => {
  const customer = await createCustomer(owner, { notes: 'Leather soles' });
  const changes = { name: 'Elif Kaya', phone: '+353855550148', notes: null };

  expect(await updateCustomer(owner, customer, changes)).toMatchObject({ ...changes, version: 2 });
});

test("an edit cannot take another customer's phone", async () => {
  await createCustomer(owner, { phone: '085 555 0147' });
  const customer = await createCustomer(owner, { name: 'Jonas Weber' });

  await expect(updateCustomer(owner, customer, { phone: '085 555 0147' })).rejects.toMatchObject({
    code: 'phoneInUse',
  });
});

test('a repeated edit has one effect', async () => {
  const customer = await createCustomer(owner);
  await updateCustomer(owner, customer, { phone: '085 555 0147' });

  expect(await updateCustomer(owner, customer, { phone: '085 555 0147' })).toMatchObject({
    version: 2,
  });
});

test('a stale edit is a conflict that carries the stored customer', async () => {
  const customer = await createCustomer(owner);
  await updateCustomer(owner, customer, { notes: 'Leather soles' });

  await expect(updateCustomer(owner, customer, { notes: 'Rubber soles' })).rejects.toMatchObject({
    code: 'versionConflict',
    details: { customer: { notes: 'Leather soles', version: 2 } },
  });
});

test('accepts one of two concurrent edits', async () => {
  const customer = await createCustomer(owner);

  const results = await Promise.allSettled([
    updateCustomer(owner, customer, { notes: 'Leather soles' }),
    updateCustomer(owner, customer, { notes: 'Rubber soles' }),
  ]);

  expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a correction from a receipt makes an earlier edit stale', async () => {
  const customer = await createCustomer(owner);
  await correctFromReceipt(customer, 'Elif Kaya');

  await expect(updateCustomer(owner, customer, { notes: 'Leather soles' })).rejects.toMatchObject({
    code: 'versionConflict',
  });
});

test('a correction from a receipt keeps the notes', async () => {
  const customer = await createCustomer(owner, { notes: 'Leather soles' });

  await correctFromReceipt(customer, 'Elif Kaya');

  expect(await getCustomer(owner, customer.id)).toMatchObject({ notes: 'Leather soles' });
});
