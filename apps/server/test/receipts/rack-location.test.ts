import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  changeItemStatus,
  createReadyReceipt,
  createThreeItemReceipt,
  handOverItems,
  setRackLocation,
} from '../support/pickup.ts';
import {
  cancelReceipt,
  changeStatus,
  createReceipt,
  getEventTypes,
  handOverReceipt,
} from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

test.each([
  [' Shelf  2 ', 'Shelf 2'],
  ['  ', null],
])('stores %j as %j', async (rackLocation, expected) => {
  const owner = await createOwner(server);
  const receipt = await createReadyReceipt(owner);
  await setRackLocation(owner, receipt.id, 'A1');

  expect((await setRackLocation(owner, receipt.id, rackLocation)).rackLocation).toBe(expected);
});

test('a repeated request adds one event', async () => {
  const owner = await createOwner(server);
  const receipt = await createReadyReceipt(owner);
  const eventId = randomUUID();
  await setRackLocation(owner, receipt.id, 'B4', eventId);

  const result = await setRackLocation(owner, receipt.id, 'B4', eventId);

  expect(getEventTypes(result)).toEqual(['created', 'markedReady', 'rackLocationChanged']);
});

test('rejects more than 12 characters', async () => {
  const owner = await createOwner(server);
  const receipt = await createReadyReceipt(owner);

  const request = setRackLocation(owner, receipt.id, 'A'.repeat(13));

  await expect(request).rejects.toMatchObject({ code: 'invalidInput' });
});

test('rejects a receipt without a ready item', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);

  const request = setRackLocation(owner, receipt.id, 'B4');

  await expect(request).rejects.toMatchObject({ code: 'invalidStatus' });
});

test.each([
  ['reopening', (owner, receipt) => changeStatus(owner, receipt.id, 'open')],
  ['a handover', (owner, receipt) => handOverReceipt(owner, receipt.id)],
  ['a cancellation', cancelReceipt],
])('%s clears the location', async (_title, sendRequest) => {
  const owner = await createOwner(server);
  const { id } = await createReadyReceipt(owner, { total: 0 });
  const receipt = await setRackLocation(owner, id, 'B4');

  expect((await sendRequest(owner, receipt)).rackLocation).toBeNull();
});

test('a partial handover keeps the location of the other ready items', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const receipt = await createThreeItemReceipt(owner);
  await changeItemStatus(owner, receipt, [0, 1], 'ready');
  await setRackLocation(owner, receipt.id, 'B4');

  expect((await handOverItems(owner, receipt, [0])).rackLocation).toBe('B4');
});
