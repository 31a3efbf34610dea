import { listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import { expect, test } from 'vitest';
import { changeStatus, createReceipt, listReceiptNumbers } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();
const owner = await createOwner(server, { countryCode: 'TR' });

async function createNumberedReceipt(number, name, phone = null) {
  await server.database
    .updateTable('businesses')
    .set({ receiptCounter: number - 1 })
    .where('id', '=', owner.business.id)
    .execute();
  await createReceipt(owner, { customer: { name, phone } });
}

function createReceipts(member, name, receiptCount) {
  const customer = { name, phone: null };
  return Promise.all(
    Array.from({ length: receiptCount }, () => createReceipt(member, { customer })),
  );
}

await createNumberedReceipt(1, 'İlkay Işık', '+905325550147');
await createNumberedReceipt(2, 'أحمد ناصر', '+96555501478');
await createNumberedReceipt(3, '王小梅', '+447400555014');
await createNumberedReceipt(4, '100% Leather');
await createNumberedReceipt(5, 'shoe_fan');
await createNumberedReceipt(6, 'A\\B');
await createNumberedReceipt(7, 'Niamh O’Brien');
await createNumberedReceipt(8, 'Room 204');
await createNumberedReceipt(9, 'Deniz Kaya', '+905055550204');
await createNumberedReceipt(42, 'Tom Becker');
await createNumberedReceipt(777, 'Mina Park');
await createNumberedReceipt(778, 'Ece Öztürk', '+905445550777');

test.each([
  ['ilkay', [1]],
  ['isik', [1]],
  ['IŞIK', [1]],
  ['isik ilkay', [1]],
  ['Işık, İlkay', [1]],
  ['0147', [1]],
  ['٠١٤٧', [1]],
  ['0532 555', [1]],
  ['053', [1]],
  ['532 555', [1]],
  ['+90 532', [1]],
  ['0090 532 555 01 47', [1]],
  ['احمد', [2]],
  ['王', [3]],
  ['小梅', [3]],
  ['07400 555014', [3]],
  ['%', [4]],
  ['100 leather', [4]],
  ['_', [5]],
  ['\\', [6]],
  ["'", [7]],
  ['#42', [42]],
  ['４２', [42]],
  ['777', [777, 778]],
  ['204', [9, 8]],
  ['nobody', []],
  ['99999999999999999999', []],
])('the search %j finds receipts %j', async (query, expectedNumbers) => {
  expect(await listReceiptNumbers(owner, { query })).toEqual(expectedNumbers);
});

test('the page after the exact number match starts at the newest other match', async () => {
  const { nextCursor } = await owner.callEndpoint(listReceiptsEndpoint, { query: '777', limit: 1 });

  expect(await listReceiptNumbers(owner, { query: '777', cursor: nextCursor })).toEqual([778]);
});

test('a search pages through the matches among the newest receipts', async () => {
  const otherOwner = await createOwner(server);
  await createReceipts(otherOwner, 'Minseo Kim', 3);
  await createReceipts(otherOwner, 'Tom Becker', 1);
  const input = { query: 'kim', limit: 1 };

  const { data, nextCursor } = await otherOwner.callEndpoint(listReceiptsEndpoint, input);

  expect(data).toMatchObject([{ number: 3 }]);
  expect(await listReceiptNumbers(otherOwner, { ...input, cursor: nextCursor })).toEqual([2]);
});

test('a search finds a receipt behind many newer receipts of other customers', async () => {
  const otherOwner = await createOwner(server);
  await createReceipts(otherOwner, 'Minseo Kim', 1);
  await createReceipts(otherOwner, 'Tom Becker', 45);

  expect(await listReceiptNumbers(otherOwner, { query: 'kim', limit: 1 })).toEqual([1]);
});

test('a search returns only the receipts of the filter', async () => {
  const otherOwner = await createOwner(server);
  const [receipt] = await createReceipts(otherOwner, 'Minseo Kim', 1);
  await createReceipts(otherOwner, 'Minseo Kim', 1);
  await changeStatus(otherOwner, receipt.id, 'ready');

  expect(await listReceiptNumbers(otherOwner, { query: 'kim', filter: 'ready' })).toEqual([1]);
});
