// Other clients depend on these paths and fields. They are literals here, instead of imports from
// the contract, so that renaming one fails a test.
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createImage } from '../support/photos.ts';
import { sendPlainRequest } from '../support/send-plain-request.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createEmployee, createOwner, signIn } from '../support/users.ts';

const server = await setUpTestServer();

function postReceipt(owner, fields = {}, itemFields = {}) {
  const services = [{ serviceId: owner.services[0].id, price: 6_000 }];
  return sendPlainRequest(owner, 'POST', '/v1/receipts', {
    id: randomUUID(),
    customer: { name: 'Elif Demir', phone: '085 555 0147' },
    orderDate: '2027-01-05',
    pickupDate: '2027-01-09',
    items: [{ id: randomUUID(), services, ...itemFields }],
    ...fields,
  });
}

test('the health check needs no session', async () => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test('an emailed code creates a session', async () => {
  const email = 'lena@example.com';
  await sendPlainRequest({ server }, 'POST', '/v1/sign-in-codes', { email, language: 'en' });
  const code = server.mailer.getLatestCode(email);

  const { body } = await sendPlainRequest({ server }, 'POST', '/v1/sessions', { email, code });

  expect(body).toEqual({ token: expect.any(String) });
});

test('a new business has the built-in services', async () => {
  const user = await signIn(server);
  await sendPlainRequest(user, 'POST', '/v1/businesses', {
    name: 'Corner Cobbler',
    ownerName: 'Lena',
    currency: 'EUR',
    countryCode: 'IE',
    timeZone: 'Europe/Dublin',
    language: 'en',
  });

  const { body } = await sendPlainRequest(user, 'GET', '/v1/services');

  expect(body.data[0]).toMatchObject({
    id: expect.any(String),
    name: 'Steam cleaning',
    listPrice: 0,
  });
});

test('an invite code creates a member', async () => {
  const invite = await sendPlainRequest(await createOwner(server), 'POST', '/v1/invites', {
    permissions: ['viewReports'],
  });

  const { body } = await sendPlainRequest(await signIn(server), 'POST', '/v1/members', {
    inviteCode: invite.body.inviteCode,
    name: 'Sam',
  });

  expect(body).toMatchObject({ id: expect.any(String), permissions: ['viewReports'] });
});

test('a removed member gets status 403', async () => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner);

  await sendPlainRequest(owner, 'DELETE', `/v1/members/${employee.member.id}`);

  expect((await sendPlainRequest(employee, 'GET', '/v1/receipts')).status).toBe(403);
});

test.each([{ name: 'Deep cleaning' }, { listPrice: 2_500 }, { archived: true }])(
  'updates a service with %j',
  async (changes) => {
    const owner = await createOwner(server);
    const path = `/v1/services/${owner.services[0].id}`;

    const { body } = await sendPlainRequest(owner, 'PATCH', path, changes);

    expect(body).toMatchObject(changes);
  },
);

test('creates a receipt from its required fields alone', async () => {
  const owner = await createOwner(server);
  const id = randomUUID();
  await postReceipt(owner, { id });

  const { body } = await sendPlainRequest(owner, 'GET', `/v1/receipts/${id}`);

  expect(body).toMatchObject({
    id,
    number: 1,
    status: 'open',
    version: 1,
    customer: { id: expect.any(String), name: 'Elif Demir', phone: '+353855550147' },
    items: [{ price: 6_000 }],
    payments: [],
    total: 6_000,
    balance: 6_000,
  });
});

test('creates a receipt for a customer id with every optional field', async () => {
  const owner = await createOwner(server);
  const { customer } = (await postReceipt(owner)).body;
  const payment = { id: randomUUID(), amount: 3_000, method: 'cash' };

  const { body } = await postReceipt(
    owner,
    { customer: { id: customer.id }, notes: 'Suede', payment },
    { price: 5_000, description: 'Boots' },
  );

  expect(body).toMatchObject({
    customer,
    notes: 'Suede',
    items: [{ description: 'Boots' }],
    payments: [payment],
    balance: 2_000,
  });
});

test.each([
  ['query=elif&filter=', [2, 1]],
  ['query=%231', [1]],
  ['query=&filter=dueToday', [2]],
  ['filter=overdue', [1]],
])('/v1/receipts?%s lists the numbers %j', async (queryString, expectedNumbers) => {
  const owner = await createOwner(server, { plan: 'premium' });
  await postReceipt(owner, { pickupDate: '2027-01-08' });
  await postReceipt(owner, { pickupDate: '2027-01-09' });

  const { body } = await sendPlainRequest(owner, 'GET', `/v1/receipts?${queryString}`);

  expect(body.data.map((receipt) => receipt.number)).toEqual(expectedNumbers);
});

test('a listed receipt has its id, number, customer and balance', async () => {
  const owner = await createOwner(server);
  const { id, customer } = (await postReceipt(owner)).body;

  const { body } = await sendPlainRequest(owner, 'GET', '/v1/receipts');

  expect(body).toMatchObject({
    data: [{ id, number: 1, customer, balance: 6_000 }],
    nextCursor: null,
  });
});

test.each([
  [2_500, { status: 200, body: { balance: 3_500 } }],
  [0, { status: 400, body: { code: 'invalidInput' } }],
  [6_001, { status: 409, body: { code: 'overpayment' } }],
])('a payment of %i on a balance of 6000 gets %j', async (amount, expected) => {
  const owner = await createOwner(server);
  const { id } = (await postReceipt(owner)).body;
  const payment = { id: randomUUID(), amount, method: 'card' };

  const response = await sendPlainRequest(owner, 'POST', `/v1/receipts/${id}/payments`, payment);

  expect(response).toMatchObject(expected);
});

test('serves a declared photo after its upload', async () => {
  const owner = await createOwner(server);
  const photoId = randomUUID();
  const { id } = (await postReceipt(owner, {}, { photoIds: [photoId] })).body;
  const path = `/v1/receipts/${id}/photos/${photoId}`;
  await sendPlainRequest(owner, 'PUT', path, await createImage().jpeg().toBuffer(), 'image/jpeg');

  const response = await sendPlainRequest(owner, 'GET', path);

  expect(response).toMatchObject({ status: 200, contentType: 'image/jpeg' });
});

test('serves the receipt image as a PNG', async () => {
  const owner = await createOwner(server);
  const { id } = (await postReceipt(owner)).body;

  const response = await sendPlainRequest(owner, 'GET', `/v1/receipts/${id}/image`);

  expect(response).toMatchObject({ status: 200, contentType: 'image/png' });
});

test('imports a customer file', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const path = '/v1/customer-imports?fileName=customers.csv&dryRun=false';
  const content = 'Name,Phone\nElif Demir,085 555 0147\nAli Kaya,085 55';

  const { body } = await sendPlainRequest(owner, 'POST', path, content, 'application/octet-stream');

  expect(body).toMatchObject({
    createdCount: 1,
    existingCount: 0,
    rejectedRows: [{ rowNumber: 3, code: 'invalidPhone' }],
  });
});

test.each([
  ['an unknown token', 401, (owner) => postReceipt({ ...owner, token: 'unknown' })],
  [
    'a Premium filter on the Free plan',
    402,
    (owner) => sendPlainRequest(owner, 'GET', '/v1/receipts?filter=overdue'),
  ],
  ['an unknown customer', 404, (owner) => postReceipt(owner, { customer: { id: randomUUID() } })],
  ['a body above 256 KB', 413, (owner) => postReceipt(owner, { notes: 'x'.repeat(262_144) })],
])('%s gets status %i', async (_description, expectedStatus, sendRequest) => {
  const { status } = await sendRequest(await createOwner(server));

  expect(status).toBe(expectedStatus);
});
