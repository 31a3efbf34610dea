import { randomBytes, randomUUID } from 'node:crypto';
import { updateBusinessEndpoint } from '@shoe-repair/contract/businesses';
import { describe, expect, test } from 'vitest';
import { changeItemStatus, createThreeItemReceipt } from '../support/pickup.ts';
import {
  buildItemInput,
  cancelReceipt,
  changeStatus,
  createReceipt,
  handOverReceipt,
} from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { getStatusToken } from '../support/sharing.ts';
import { createOwner } from '../support/users.ts';
import { requestPage } from '../support/web-pages.ts';

const server = await setUpTestServer();

async function createStatusLink({ business = {}, receipt: receiptOverrides = {} } = {}) {
  const owner = await createOwner(server, business);
  const receipt = await createReceipt(owner, receiptOverrides);
  return { owner, receipt, token: await getStatusToken(owner, receipt.id) };
}

function requestStatusPage(token, clientAddress = `127.${randomBytes(3).join('.')}`) {
  return requestPage(server, 'GET', `/r/${token}`, {
    headers: { 'X-Forwarded-For': clientAddress },
  });
}

async function getStatusHtml(token) {
  return (await requestStatusPage(token)).text();
}

test('shows the business contact, number, status, pickup date and balance without a session', async () => {
  const { owner, token } = await createStatusLink({
    receipt: { total: 10_000, paidAmount: 3_000 },
  });
  await owner.callEndpoint(updateBusinessEndpoint, { phone: '01 555 0123' });

  const html = await getStatusHtml(token);

  expect(html).toContain('<title>Receipt 1 from Corner Cobbler</title>');
  expect(html).toContain('href="tel:+35315550123"');
  expect(html).toContain('<h1>In the workshop</h1>');
  expect(html).toContain('Pickup Tue, 12 Jan');
  expect(html).toContain('€70.00');
});

test('counts the ready items of a partly ready receipt', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const receipt = await createThreeItemReceipt(owner);
  await changeItemStatus(owner, receipt, [0, 1], 'ready');

  const html = await getStatusHtml(await getStatusToken(owner, receipt.id));

  expect(html).toContain('2 of 3 items are ready for pickup.');
});

test('follows the status of the receipt', async () => {
  const { owner, receipt, token } = await createStatusLink();

  await changeStatus(owner, receipt.id, 'ready');

  expect(await getStatusHtml(token)).toContain('<h1>Ready for pickup</h1>');
});

test('shows no customer name, phone, notes, item description or photo', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner, {
    customer: { name: 'Elif Demir', phone: '+353855550147' },
    notes: 'Orthopedic insole',
    items: [buildItemInput(owner, { description: 'Brogues', photoIds: [randomUUID()] })],
  });

  const html = await getStatusHtml(await getStatusToken(owner, receipt.id));

  expect(html).not.toMatch(/Elif|Demir|0147|Orthopedic|Brogues|<img/);
});

test('shows a business name with markup as text', async () => {
  const { token } = await createStatusLink({ business: { name: '<b>A&B</b>' } });

  expect(await getStatusHtml(token)).toContain('<bdi>&lt;b&gt;A&amp;B&lt;/b&gt;</bdi>');
});

test('uses the language and direction of the business', async () => {
  const { token } = await createStatusLink({ business: { language: 'ar' } });

  expect(await getStatusHtml(token)).toContain('<html lang="ar" dir="rtl">');
});

test('is neither indexed nor cached', async () => {
  const { token } = await createStatusLink();

  const { headers } = await requestStatusPage(token);

  expect(Object.fromEntries(headers)).toMatchObject({
    'x-robots-tag': 'noindex',
    'cache-control': 'no-store',
  });
});

test.each(['AbCdEfGhIjKlMnOpQrStUA', 'short', '%00'])(
  'answers the token %s with 404',
  async (token) => {
    expect((await requestStatusPage(token)).status).toBe(404);
  },
);

test.each(['', '/extra', '%zz'])('logs no token for a link with the suffix %j', async (suffix) => {
  const { token } = await createStatusLink();

  await requestStatusPage(token + suffix);

  expect(server.logLines.join('')).not.toContain(token);
});

test.each([
  ['127.0.0.9', '127.0.0.9', 429],
  ['2001:db8:0:1::a', '2001:db8:0:1::b', 429],
  ['2001:db8:0:2::a', '2001:db8:0:3::a', 200],
])(
  'after 60 requests from %s, one from %s gets status %i',
  async (address, nextAddress, expectedStatus) => {
    const { token } = await createStatusLink();
    await Promise.all(Array.from({ length: 60 }, () => requestStatusPage('unknown', address)));

    expect((await requestStatusPage(token, nextAddress)).status).toBe(expectedStatus);
  },
);

test('does not expire while the business holds the items', async () => {
  const { token } = await createStatusLink();

  server.clock.setTime('2029-01-09T10:00:00Z');

  expect((await requestStatusPage(token)).status).toBe(200);
});

describe.each([
  ['handover', (owner, receipt) => handOverReceipt(owner, receipt.id)],
  ['cancellation', cancelReceipt],
])('after a %s on 1 February at 10:00', (_title, closeReceipt) => {
  test.each([
    ['2027-05-02T09:59:59Z', 200],
    ['2027-05-02T10:00:00Z', 410],
  ])('a request at %s gets status %i', async (requestTime, expectedStatus) => {
    const { owner, receipt, token } = await createStatusLink({ receipt: { total: 0 } });
    server.clock.setTime('2027-02-01T10:00:00Z');
    await closeReceipt(owner, receipt);

    server.clock.setTime(requestTime);

    expect((await requestStatusPage(token)).status).toBe(expectedStatus);
  });
});
