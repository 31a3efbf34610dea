import { randomUUID } from 'node:crypto';
import { createSessionEndpoint, createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createClient, generateEmail } from '../support/users.ts';

const server = await setUpTestServer();

function createSession(input) {
  return createClient(server).callEndpoint(createSessionEndpoint, input);
}

async function signInWithRequestId() {
  const email = generateEmail();
  await createClient(server).callEndpoint(createSignInCodeEndpoint, { email });
  const input = { email, code: server.mailer.getLatestCode(email), requestId: randomUUID() };
  return { input, session: await createSession(input) };
}

test('the same requestId returns the same token', async () => {
  const { input, session } = await signInWithRequestId();

  expect(await createSession(input)).toEqual(session);
});

test.each([
  ['another requestId', randomUUID()],
  ['no requestId', undefined],
])('rejects a used code with %s', async (_description, requestId) => {
  const { input } = await signInWithRequestId();

  await expect(createSession({ ...input, requestId })).rejects.toMatchObject({
    code: 'invalidSignInCode',
  });
});

test('rejects the same requestId after the code has expired', async () => {
  const { input } = await signInWithRequestId();

  server.clock.setTime('2027-01-09T10:10:00Z');

  await expect(createSession(input)).rejects.toMatchObject({ code: 'invalidSignInCode' });
});
