import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createEmployee, createOwner } from '../support/users.ts';

const server = await setUpTestServer();

/** Sends the same headers with every request, as a thin wrapper around an HTTP library does. */
async function sendRequest({ token }, method, path, body) {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json; charset=utf-8',
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

test('accepts a DELETE with a JSON content type and no body', async () => {
  const owner = await createOwner(server);
  const { member } = await createEmployee(owner);

  const response = await sendRequest(owner, 'DELETE', `/v1/members/${member.id}`);

  expect(response).toEqual({ status: 200, body: {} });
});

test('reads empty query parameters as omitted', async () => {
  const owner = await createOwner(server);

  const response = await sendRequest(owner, 'GET', '/v1/receipts?query=&filter=');

  expect(response).toEqual({ status: 200, body: { data: [], nextCursor: null } });
});

test('creates a receipt from its required fields alone', async () => {
  const owner = await createOwner(server);

  const response = await sendRequest(owner, 'POST', '/v1/receipts', {
    id: randomUUID(),
    customer: { name: 'Elif Demir', phone: '085 555 0147' },
    orderDate: '2027-01-09',
    pickupDate: '2027-01-12',
    items: [{ id: randomUUID(), services: [{ serviceId: owner.services[0].id, price: 6_000 }] }],
  });

  expect(response).toMatchObject({
    status: 200,
    body: {
      number: 1,
      status: 'open',
      version: 1,
      customer: { name: 'Elif Demir', phone: '+353855550147' },
      payments: [],
      total: 6_000,
      balance: 6_000,
    },
  });
});

test('rejects binary content on a JSON endpoint by its content type', async () => {
  const init = { method: 'POST', headers: { 'Content-Type': 'image/jpeg' }, body: '{}' };

  const response = await fetch(`${server.url}/v1/sign-in-codes`, init);

  expect(await response.json()).toMatchObject({
    code: 'invalidInput',
    message: 'Unsupported Media Type',
  });
});
