import { randomUUID } from 'node:crypto';
import { recordMessageOpenedEndpoint } from '@shoe-repair/contract/customer-messages';
import { expect, test } from 'vitest';
import { createReceipt, getEventTypes } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

function recordMessageOpened(member, receiptId, eventId = randomUUID()) {
  const input = { receiptId, eventId, kind: 'ready', channel: 'whatsApp' };
  return member.callEndpoint(recordMessageOpenedEndpoint, input);
}

test('appends a history row with the kind and the channel', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);

  const { events } = await recordMessageOpened(owner, receipt.id);

  expect(events[0].change).toEqual({ type: 'messageOpened', kind: 'ready', channel: 'whatsApp' });
});

test('leaves the version unchanged', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);

  const { version } = await recordMessageOpened(owner, receipt.id);

  expect(version).toBe(receipt.version);
});

test('records a repeated request once', async () => {
  const owner = await createOwner(server);
  const { id: receiptId } = await createReceipt(owner);
  const eventId = randomUUID();
  await recordMessageOpened(owner, receiptId, eventId);

  const receipt = await recordMessageOpened(owner, receiptId, eventId);

  expect(getEventTypes(receipt)).toEqual(['created', 'messageOpened']);
});
