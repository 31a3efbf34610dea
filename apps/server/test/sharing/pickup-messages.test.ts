import { expect, test } from 'vitest';
import {
  changeItemStatus,
  createReadyReceipt,
  createThreeItemReceipt,
  handOverItems,
  recordMessageOpened,
} from '../support/pickup.ts';
import { handOverReceipt } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { getCustomerMessage } from '../support/sharing.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

test('a ready message for a partly ready receipt counts its items', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const receipt = await createThreeItemReceipt(owner);
  await handOverItems(owner, receipt, [0]);
  await changeItemStatus(owner, receipt, [1], 'ready');

  const { text } = await getCustomerMessage(owner, [receipt.id], 'ready');

  expect(text.split('\n').slice(0, 4)).toEqual([
    'Hello Elif Demir, part of your order is ready.',
    'Pickup for number 1 is on Tuesday, 12 January.',
    '1 of 3 items is ready for pickup.',
    '1 of 3 items has been picked up.',
  ]);
});

test('a reminder says that the repair is waiting', async () => {
  const owner = await createOwner(server);
  const receipt = await createReadyReceipt(owner);

  const { text } = await getCustomerMessage(owner, [receipt.id], 'reminder');

  expect(text).toContain('a friendly reminder that your repair is waiting for you.');
});

test('a reminder for a receipt that was handed over in the meantime is a plain receipt message', async () => {
  const owner = await createOwner(server);
  const receipt = await createReadyReceipt(owner, { total: 0 });
  await handOverReceipt(owner, receipt.id);

  const { text } = await getCustomerMessage(owner, [receipt.id], 'reminder');

  expect(text).toContain('Hello Elif Demir, here is your receipt.');
});

test('lastMessage holds the time and channel of the latest opened message', async () => {
  const owner = await createOwner(server);
  const receipt = await createReadyReceipt(owner);
  await recordMessageOpened(owner, receipt.id, 'sms');
  server.clock.setTime('2027-01-20T09:00:00Z');

  const { lastMessage } = await recordMessageOpened(owner, receipt.id, 'whatsApp');

  expect(lastMessage).toEqual({ openedAt: '2027-01-20T09:00:00.000Z', channel: 'whatsApp' });
});

test('opening a message leaves the image revision unchanged', async () => {
  const owner = await createOwner(server);
  const receipt = await createReadyReceipt(owner);
  const { receipts } = await getCustomerMessage(owner, [receipt.id]);

  await recordMessageOpened(owner, receipt.id, 'shareSheet');

  expect((await getCustomerMessage(owner, [receipt.id])).receipts).toEqual(receipts);
});
