import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { recordMessageOpened } from '../support/pickup.ts';
import { createReceipt, getEventTypes } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

test('appends an event with the kind and the channel', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);

  const { events } = await recordMessageOpened(owner, receipt.id, 'whatsApp');

  expect(events[0].change).toEqual({ type: 'messageOpened', kind: 'ready', channel: 'whatsApp' });
});

test('leaves the version unchanged', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);

  const { version } = await recordMessageOpened(owner, receipt.id, 'whatsApp');

  expect(version).toBe(receipt.version);
});

test('records a repeated request once', async () => {
  const owner = await createOwner(server);
  const { id: receiptId } = await createReceipt(owner);
  const eventId = randomUUID();
  await recordMessageOpened(owner, receiptId, 'whatsApp', eventId);

  const receipt = await recordMessageOpened(owner, receiptId, 'whatsApp', eventId);

  expect(getEventTypes(receipt)).toEqual(['created', 'messageOpened']);
});
