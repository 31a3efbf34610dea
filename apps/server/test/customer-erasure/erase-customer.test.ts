import { listCustomersEndpoint } from '@shoe-repair/contract/customer-directory';
import {
  eraseCustomerEndpoint,
  previewCustomerErasureEndpoint,
} from '@shoe-repair/contract/customer-erasure';
import { getCustomerMessageEndpoint } from '@shoe-repair/contract/customer-messages';
import { listCustomerSuggestionsEndpoint } from '@shoe-repair/contract/customers';
import { listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import { beforeEach, expect, test } from 'vitest';
import { getBusinessRows } from '../support/business-rows.ts';
import { listBusinessFiles } from '../support/cleanup.ts';
import { readExport } from '../support/customer-files.ts';
import { createCustomer, updateCustomer } from '../support/customers.ts';
import { createDraft, listDrafts } from '../support/drafts.ts';
import { declarePhoto, uploadPhoto } from '../support/photos.ts';
import { createReadyReceipt, setRackLocation } from '../support/pickup.ts';
import {
  buildItemInput,
  correctCustomer,
  createReceipt,
  editReceipt,
  getEventTypes,
  getReceipt,
  voidPayments,
} from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const CONTACT = { name: 'Elif Demir', phone: '+353855550147' };

const server = await setUpTestServer();
let owner;
let customer;
let receipt;

beforeEach(async () => {
  owner = await createOwner(server, { plan: 'premium' });
  customer = await createCustomer(owner, { ...CONTACT, notes: 'Sister of Ali Demir' });
  receipt = await createReceipt(owner, {
    customer: CONTACT,
    notes: 'Call Ms Demir',
    items: [buildItemInput(owner, { description: 'Boots marked Demir', servicePrice: 10_000 })],
    paidAmount: 3_000,
  });
});

function eraseCustomer() {
  return owner.callEndpoint(eraseCustomerEndpoint, { customerId: customer.id });
}

test('previews the active receipts and the balance', async () => {
  const preview = await owner.callEndpoint(previewCustomerErasureEndpoint, {
    customerId: customer.id,
  });

  expect(preview).toEqual({ activeReceiptCount: 1, balance: 7_000 });
});

test('leaves the name and phone in no row of any table', async () => {
  await voidPayments(owner, receipt.id, [receipt.payments[0].id], { reason: 'Demir paid by card' });
  await setRackLocation(
    owner,
    (await createReadyReceipt(owner, { customer: CONTACT })).id,
    'Demir',
  );
  await createDraft(owner, { customer: { id: customer.id }, notes: 'For Demir' });
  await createDraft(owner, { customer: { name: 'E. Demir', phone: '0855550147' } });
  await createDraft(owner, { customer: { name: 'elif demir', phone: null } });

  await eraseCustomer();

  expect(JSON.stringify(await getBusinessRows(server, owner.business.id))).not.toMatch(
    /demir|855550147/i,
  );
});

test('keeps the number and the amounts of a receipt', async () => {
  await eraseCustomer();

  expect(await getReceipt(owner, receipt.id)).toMatchObject({
    number: 1,
    total: 10_000,
    balance: 7_000,
    customer: { name: 'Erased customer', phone: null, isErased: true },
  });
});

test('deletes the rows and files of photos', async () => {
  const photoKey = await declarePhoto(owner, { customer: CONTACT });
  await uploadPhoto(owner, photoKey);

  await eraseCustomer();

  expect((await getReceipt(owner, photoKey.receiptId)).items[0].photos).toEqual([]);
  expect(await listBusinessFiles(owner)).toEqual([]);
});

test("keeps another customer's receipt, photo and draft", async () => {
  const sameNameContact = { name: 'Elif Demir', phone: '+353855550148' };
  const photoKey = await declarePhoto(owner, { customer: sameNameContact, notes: 'Rush' });
  await uploadPhoto(owner, photoKey);
  await createDraft(owner, { customer: sameNameContact });

  await eraseCustomer();

  expect(await getReceipt(owner, photoKey.receiptId)).toMatchObject({
    customer: sameNameContact,
    notes: 'Rush',
  });
  expect(await listBusinessFiles(owner)).toHaveLength(2);
  expect(await listDrafts(owner)).toMatchObject([{ customer: sameNameContact }]);
});

test('records one receipt event, however often it is requested', async () => {
  await eraseCustomer();
  await eraseCustomer();

  expect(getEventTypes(await getReceipt(owner, receipt.id))).toEqual([
    'created',
    'paymentAdded',
    'customerErased',
  ]);
});

test.each([
  ['directory', '', listCustomersEndpoint],
  ['picker', 'erased', listCustomerSuggestionsEndpoint],
  ['receipt search', 'erased', listReceiptsEndpoint],
  ['receipt search', '5550147', listReceiptsEndpoint],
])('the %s has no result for "%s"', async (_, query, endpoint) => {
  await eraseCustomer();

  expect((await owner.callEndpoint(endpoint, { query })).data).toEqual([]);
});

test('omits the customer from the customer export', async () => {
  await eraseCustomer();

  expect((await readExport(owner, 'customers')).Customers.slice(1)).toEqual([]);
});

test('omits the greeting from a message', async () => {
  await eraseCustomer();

  const { text } = await owner.callEndpoint(getCustomerMessageEndpoint, {
    receiptIds: receipt.id,
    kind: 'receipt',
  });

  expect(text).toMatch(/^Pickup for number 1 /);
});

test.each([
  ['an edit of the customer', () => updateCustomer(owner, customer, { version: 2 })],
  ['a new receipt', () => createReceipt(owner, { customer: { id: customer.id } })],
  ['a correction from a receipt', () => correctCustomer(owner, receipt.id, CONTACT)],
])('rejects %s', async (_, sendRequest) => {
  await eraseCustomer();

  await expect(sendRequest()).rejects.toMatchObject({ code: 'customerErased' });
});

test('rejects a receipt edit that started before the erasure', async () => {
  await eraseCustomer();

  await expect(editReceipt(owner, receipt)).rejects.toMatchObject({ code: 'versionConflict' });
});

test('the same phone later creates a new customer', async () => {
  await eraseCustomer();

  const nextReceipt = await createReceipt(owner, { customer: CONTACT });

  expect(nextReceipt.customer.id).not.toBe(customer.id);
});
