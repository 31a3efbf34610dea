import { randomUUID } from 'node:crypto';
import { createReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { expect, test } from 'vitest';
import {
  buildItemInput,
  buildReceiptInput,
  createReceipt,
  listReceiptNumbers,
} from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

test('services of 60 and 40 with a deposit of 30 give total 100, balance 70 and number 1', async () => {
  const owner = await createOwner(server);
  const services = [
    { serviceId: owner.services[3].id, price: 6_000 },
    { serviceId: owner.services[5].id, price: 4_000 },
  ];

  const receipt = await createReceipt(owner, {
    items: [{ id: randomUUID(), services }],
    paidAmount: 3_000,
  });

  expect(receipt).toMatchObject({ number: 1, status: 'open', total: 10_000, balance: 7_000 });
});

test('an item price of 0 overrides the service prices', async () => {
  const owner = await createOwner(server);

  const receipt = await createReceipt(owner, {
    items: [buildItemInput(owner, { servicePrice: 6_000, price: 0 })],
  });

  expect(receipt).toMatchObject({ total: 0, items: [{ price: 0, isPriceOverridden: true }] });
});

test('20 concurrent saves after number 41 get the numbers 42 to 61', async () => {
  const owner = await createOwner(server);
  await server.database
    .updateTable('businesses')
    .set({ receiptCounter: 41 })
    .where('id', '=', owner.business.id)
    .execute();

  const receipts = await Promise.all(Array.from({ length: 20 }, () => createReceipt(owner)));

  expect(receipts.map((receipt) => receipt.number).sort()).toEqual([
    42, 43, 44, 45, 46, 47, 48, 49, 50, 51, 52, 53, 54, 55, 56, 57, 58, 59, 60, 61,
  ]);
});

test('a rejected save leaves no gap in the numbers', async () => {
  const owner = await createOwner(server);
  await expect(createReceipt(owner, { total: 100, paidAmount: 101 })).rejects.toMatchObject({
    code: 'overpayment',
  });

  await createReceipt(owner);

  expect(await listReceiptNumbers(owner)).toEqual([1]);
});

test('a repeated save returns the same number and one deposit', async () => {
  const owner = await createOwner(server);
  const input = buildReceiptInput(owner, { paidAmount: 3_000 });
  await owner.callEndpoint(createReceiptEndpoint, input);

  const receipt = await owner.callEndpoint(createReceiptEndpoint, input);

  expect(receipt).toMatchObject({ number: 1, payments: [{ amount: 3_000 }] });
});

test('the same id with other content is a conflict', async () => {
  const owner = await createOwner(server);
  const input = buildReceiptInput(owner);
  await owner.callEndpoint(createReceiptEndpoint, input);

  const request = owner.callEndpoint(createReceiptEndpoint, { ...input, notes: 'Left heel only' });

  await expect(request).rejects.toMatchObject({ code: 'idConflict' });
});

test("reusing another receipt's item id is a conflict", async () => {
  const owner = await createOwner(server);
  const items = [buildItemInput(owner)];
  await createReceipt(owner, { items });

  await expect(createReceipt(owner, { items })).rejects.toMatchObject({ code: 'idConflict' });
});

test('a second item needs Premium', async () => {
  const owner = await createOwner(server, { plan: 'free' });

  const request = createReceipt(owner, { items: [buildItemInput(owner), buildItemInput(owner)] });

  await expect(request).rejects.toMatchObject({ code: 'premiumRequired' });
});

test("rejects another business's service", async () => {
  const owner = await createOwner(server);
  const otherOwner = await createOwner(server);

  const request = createReceipt(owner, { items: [buildItemInput(otherOwner)] });

  await expect(request).rejects.toMatchObject({ code: 'notFound' });
});

test.each([
  [
    'a pickup before the order',
    { orderDate: '2027-01-09', pickupDate: '2027-01-08' },
    /pickupDate.*orderDate/,
  ],
  ['an impossible date', { pickupDate: '2027-02-30' }, /pickupDate/],
  ['a fractional amount', { total: 10.5 }, /items.0.services.0.price/],
  ['an amount above the limit', { total: 10 ** 12 + 1 }, /price.*1000000000000/],
  ['a ninth photo', { photoIds: Array.from({ length: 9 }, () => randomUUID()) }, /photoIds.*8/],
  ['a NUL character', { notes: 'a\0b' }, /notes.*NUL/],
  [
    'an empty item',
    { items: [{ id: randomUUID(), services: [] }] },
    /items.0.*service or a description/,
  ],
])('rejects %s and names the cause', async (_description, overrides, expectedMessage) => {
  const owner = await createOwner(server);

  const request = createReceipt(owner, overrides);

  await expect(request).rejects.toMatchObject({
    code: 'invalidInput',
    message: expect.stringMatching(expectedMessage),
  });
});
