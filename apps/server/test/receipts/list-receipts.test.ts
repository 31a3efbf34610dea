import { getReceiptCountsEndpoint, listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import { expect, test } from 'vitest';
import {
  cancelReceipt,
  changeStatus,
  createReceipt,
  handOverReceipt,
  listReceiptNumbers,
} from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

async function createOwnerWithEveryStatus(plan) {
  const owner = await createOwner(server, { plan });
  const createDueReceipt = (pickupDate) =>
    createReceipt(owner, { orderDate: '2027-01-02', pickupDate, total: 0 });
  await createDueReceipt('2027-01-08');
  await changeStatus(owner, (await createDueReceipt('2027-01-08')).id, 'ready');
  await handOverReceipt(owner, (await createDueReceipt('2027-01-08')).id);
  await cancelReceipt(owner, await createDueReceipt('2027-01-09'));
  await createDueReceipt('2027-01-09');
  await createDueReceipt('2027-01-10');
  return owner;
}

test.each([
  ['all', [6, 5, 4, 3, 2, 1]],
  ['open', [6, 5, 1]],
  ['ready', [2]],
  ['handedOver', [3]],
  ['cancelled', [4]],
  ['dueToday', [5]],
  ['overdue', [2, 1]],
  ['overdueOpen', [1]],
  ['overdueReady', [2]],
])('on 9 January the filter %s lists receipts %j', async (filter, expectedNumbers) => {
  const owner = await createOwnerWithEveryStatus('premium');

  expect(await listReceiptNumbers(owner, { filter })).toEqual(expectedNumbers);
});

test.each([
  ['premium', { dueToday: 1, overdueOpen: 1, overdueReady: 1 }],
  ['free', null],
])('counts the lists on the %s plan', async (plan, due) => {
  const owner = await createOwnerWithEveryStatus(plan);

  expect(await owner.callEndpoint(getReceiptCountsEndpoint, {})).toMatchObject({
    open: 3,
    ready: 1,
    due,
  });
});

test.each(['dueToday', 'overdue', 'overdueOpen', 'overdueReady'])(
  'the filter %s needs Premium',
  async (filter) => {
    const owner = await createOwner(server, { plan: 'free' });

    await expect(listReceiptNumbers(owner, { filter })).rejects.toMatchObject({
      code: 'premiumRequired',
    });
  },
);

test.each([
  ['2027-01-10T01:30:00Z', 'dueToday'],
  ['2027-01-10T06:00:00Z', 'overdue'],
])('at %s a pickup on 9 January in Mexico City is %s', async (currentTime, filter) => {
  const owner = await createOwner(server, { plan: 'premium', timeZone: 'America/Mexico_City' });
  await createReceipt(owner, { pickupDate: '2027-01-09' });

  server.clock.setTime(currentTime);

  expect(await listReceiptNumbers(owner, { filter })).toEqual([1]);
});

test('the cursor continues after the latest 20', async () => {
  const owner = await createOwner(server);
  await Promise.all(Array.from({ length: 22 }, () => createReceipt(owner)));
  const firstPage = await owner.callEndpoint(listReceiptsEndpoint, {});

  const secondPage = await owner.callEndpoint(listReceiptsEndpoint, {
    cursor: firstPage.nextCursor,
  });

  expect(secondPage).toMatchObject({ data: [{ number: 2 }, { number: 1 }], nextCursor: null });
});

test.each([{ limit: 101 }, { cursor: 'not-a-cursor' }, { filter: 'draft' }])(
  'rejects %j',
  async (input) => {
    const owner = await createOwner(server);

    await expect(listReceiptNumbers(owner, input)).rejects.toMatchObject({ code: 'invalidInput' });
  },
);
