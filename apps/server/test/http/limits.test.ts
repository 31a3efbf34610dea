import { once } from 'node:events';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { updateBusinessEndpoint } from '@shoe-repair/contract/businesses';
import { listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import { expect, onTestFinished, test } from 'vitest';
import { listSampleCases } from '../inventory/endpoint-samples.ts';
import { getBusinessRows } from '../support/business-rows.ts';
import { buildItemInput, createReceipt } from '../support/receipts.ts';
import { getReport } from '../support/reports.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();
const owner = await createOwner(server, { plan: 'premium' });
const uploadCases = listSampleCases(({ endpoint }) => endpoint.upload);

function createReceiptWithItems(itemCount, itemOverrides) {
  const items = Array.from({ length: itemCount }, () => buildItemInput(owner, itemOverrides));
  return createReceipt(owner, { items });
}

const FIELD_LIMITS = [
  { field: 'items', limit: 50, sendRequest: (size) => createReceiptWithItems(size) },
  {
    field: 'items.0.services',
    limit: 20,
    sendRequest: (size) =>
      createReceiptWithItems(1, {
        services: Array(size).fill({ serviceId: owner.services[0].id, price: 100 }),
      }),
  },
  {
    field: 'items.0.description',
    limit: 200,
    sendRequest: (size) => createReceiptWithItems(1, { description: 'x'.repeat(size) }),
  },
  {
    field: 'items.0.price',
    limit: 10 ** 12,
    sendRequest: (price) => createReceiptWithItems(1, { price }),
  },
  {
    field: 'items',
    limit: 10 ** 12,
    sendRequest: (total) =>
      createReceipt(owner, {
        items: [buildItemInput(owner, { price: total - 1 }), buildItemInput(owner, { price: 1 })],
      }),
  },
  {
    field: 'notes',
    limit: 2_000,
    sendRequest: (size) => createReceipt(owner, { notes: 'x'.repeat(size) }),
  },
  {
    field: 'customer.name',
    limit: 80,
    sendRequest: (size) =>
      createReceipt(owner, { customer: { name: 'x'.repeat(size), phone: null } }),
  },
  {
    field: 'receiptFooter',
    limit: 2_000,
    sendRequest: (size) =>
      owner.callEndpoint(updateBusinessEndpoint, { receiptFooter: 'x'.repeat(size) }),
  },
  {
    field: 'limit',
    limit: 100,
    sendRequest: (limit) => owner.callEndpoint(listReceiptsEndpoint, { limit }),
  },
];

/** Opens a connection and sends the head of the sample's upload, without a body. */
async function sendUploadHead({ endpoint, createInput }, byteCount) {
  const { method, url, headers } = owner.buildRequest(endpoint, await createInput(owner));
  const { host, hostname, port, pathname, search } = new URL(url);
  const allHeaders = { ...headers, Host: host, Connection: 'close', 'Content-Length': byteCount };
  const headerLines = Object.entries(allHeaders).map(([name, value]) => `${name}: ${value}\r\n`);

  const socket = net.connect(port, hostname);
  onTestFinished(() => void socket.destroy());
  socket.write(`${method} ${pathname}${search} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
  return socket;
}

test.each(FIELD_LIMITS)('accepts $field at its limit of $limit', async ({ limit, sendRequest }) => {
  await expect(sendRequest(limit)).resolves.toBeDefined();
});

test.each(FIELD_LIMITS)(
  'names $field and its limit of $limit, and changes nothing',
  async ({ field, limit, sendRequest }) => {
    const rows = await getBusinessRows(server, owner.business.id);

    await expect(sendRequest(limit + 1)).rejects.toMatchObject({
      code: 'invalidInput',
      message: expect.stringMatching(`^${field}: \\D*${limit}\\b`),
    });
    expect(await getBusinessRows(server, owner.business.id)).toEqual(rows);
  },
);

test('names the limit of a report range', async () => {
  await expect(getReport(owner, '2017-01-09', '2027-01-09')).rejects.toMatchObject({
    code: 'invalidInput',
    message: 'endDate: must be less than 10 years after startDate',
  });
});

test('names the limit of a JSON body', async () => {
  await expect(createReceipt(owner, { notes: 'x'.repeat(256 * 1024) })).rejects.toMatchObject({
    code: 'payloadTooLarge',
    message: 'body exceeds 262144 bytes',
    details: { maxByteCount: 262_144 },
  });
});

test.each(uploadCases)('%s names its limit to the API client', async (_title, sample) => {
  const input = { ...(await sample.createInput(owner)), content: new Uint8Array(10_485_761) };

  await expect(owner.callEndpoint(sample.endpoint, input)).rejects.toMatchObject({
    code: 'payloadTooLarge',
    message: 'body exceeds 10485760 bytes',
  });
});

test.each(uploadCases)('%s rejects 1 GB before the body is sent', async (_title, sample) => {
  const socket = await sendUploadHead(sample, 10 ** 9);

  const [response] = await once(socket, 'data');

  expect(response.toString()).toMatch(/^HTTP\/1.1 413/);
});

test.each(uploadCases)(
  '%s names its limit to a client that reads only after sending 30 MB',
  async (_title, sample) => {
    const socket = await sendUploadHead(sample, 30_000_000);

    await once(socket.end(new Uint8Array(30_000_000)), 'finish');

    expect(await text(socket)).toContain('body exceeds 10485760 bytes');
  },
);
