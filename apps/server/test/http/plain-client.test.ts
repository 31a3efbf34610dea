import { expect, test } from 'vitest';
import { sendPlainRequest } from '../support/send-plain-request.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createEmployee, createOwner } from '../support/users.ts';

const server = await setUpTestServer();

test('accepts a DELETE with a JSON content type and no body', async () => {
  const owner = await createOwner(server);
  const { member } = await createEmployee(owner);

  const response = await sendPlainRequest(owner, 'DELETE', `/v1/members/${member.id}`);

  expect(response).toMatchObject({ status: 200, body: {} });
});

test('reads empty query parameters as omitted', async () => {
  const owner = await createOwner(server);

  const response = await sendPlainRequest(owner, 'GET', '/v1/receipts?query=&filter=');

  expect(response).toMatchObject({ status: 200, body: { data: [], nextCursor: null } });
});

test('rejects binary content on a JSON endpoint by its content type', async () => {
  const init = { method: 'POST', headers: { 'Content-Type': 'image/jpeg' }, body: '{}' };

  const response = await fetch(`${server.url}/v1/sign-in-codes`, init);

  expect(await response.json()).toMatchObject({
    code: 'invalidInput',
    message: 'Unsupported Media Type',
  });
});
