import {
  listOtherReadyReceiptsEndpoint,
  listReceiptsEndpoint,
} from '@shoe-repair/contract/receipts';
import { expect, test } from 'vitest';
import { changeItemStatus, createReadyReceipt, createThreeItemReceipt } from '../support/pickup.ts';
import { createReceipt, listReceiptNumbers } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

async function createOwnerWithReadyTimes(readyTimes) {
  const owner = await createOwner(server);
  for (const readyTime of readyTimes) {
    server.clock.setTime(readyTime);
    await createReadyReceipt(owner);
  }
  return owner;
}

test('the ready list starts with the longest wait', async () => {
  const owner = await createOwnerWithReadyTimes(['2027-01-11', '2027-01-10', '2027-01-12']);

  expect(await listReceiptNumbers(owner, { filter: 'ready' })).toEqual([2, 1, 3]);
});

test('a page boundary between equal ready times skips and repeats no receipt', async () => {
  const owner = await createOwnerWithReadyTimes([
    '2027-01-12',
    '2027-01-11',
    '2027-01-11',
    '2027-01-10',
  ]);
  const { data, nextCursor } = await owner.callEndpoint(listReceiptsEndpoint, {
    filter: 'ready',
    limit: 2,
  });

  const nextNumbers = await listReceiptNumbers(owner, { filter: 'ready', cursor: nextCursor });

  expect([data.map(({ number }) => number), nextNumbers]).toEqual([
    [4, 2],
    [3, 1],
  ]);
});

test("a receipt's other ready receipts exclude itself, open receipts and other customers", async () => {
  const owner = await createOwner(server);
  const { id: receiptId } = await createReadyReceipt(owner);
  await createReadyReceipt(owner);
  await createReceipt(owner);
  await createReadyReceipt(owner, { customer: { name: 'Jonas Weber', phone: '+353855550199' } });

  const { data } = await owner.callEndpoint(listOtherReadyReceiptsEndpoint, { receiptId });

  expect(data).toMatchObject([{ number: 2 }]);
});

test("a receipt's other ready receipts include a partly ready one", async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const { id: receiptId } = await createReadyReceipt(owner);
  await changeItemStatus(owner, await createThreeItemReceipt(owner), [1], 'ready');

  const { data } = await owner.callEndpoint(listOtherReadyReceiptsEndpoint, { receiptId });

  expect(data).toMatchObject([{ number: 2, status: 'open' }]);
});
