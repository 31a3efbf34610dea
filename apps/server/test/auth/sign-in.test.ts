import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { createSessionEndpoint, createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createClient, generateEmail, signIn } from '../support/users.ts';

const server = await setUpTestServer();

async function requestCode(email, client = createClient(server)) {
  await client.callEndpoint(createSignInCodeEndpoint, { email, language: 'en' });
  return server.mailer.getLatestCode(email.trim().toLowerCase());
}

/** The rate limiter reads the system clock, so this ends its 10-minute window in the database. */
async function requestCodeInNewWindow(email) {
  await server.database.deleteFrom('rateLimits').where('key', '^@', 'codesPerEmail').execute();
  return requestCode(email);
}

function submitCode(email, code) {
  return createClient(server).callEndpoint(createSessionEndpoint, { email, code });
}

function submitWrongCodes(email, code, attemptCount) {
  const wrongCode = String((Number(code) + 1) % 1_000_000).padStart(6, '0');
  return Promise.allSettled(
    Array.from({ length: attemptCount }, () => submitCode(email, wrongCode)),
  );
}

test('a new user signs in and has no business', async () => {
  const client = await signIn(server, 'new@example.com');

  const account = await client.callEndpoint(getAccountEndpoint, {});

  expect(account).toMatchObject({ user: { email: 'new@example.com' }, membership: null });
});

test('ignores case and surrounding spaces in the email', async () => {
  const code = await requestCode(' Lena@Example.COM ');

  const { token } = await submitCode('LENA@example.com', code);

  const { user } = await createClient(server, token).callEndpoint(getAccountEndpoint, {});
  expect(user.email).toBe('lena@example.com');
});

test.each([
  ['Arabic-Indic digits', (code) => code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])],
  ['a space in the middle', (code) => `${code.slice(0, 3)} ${code.slice(3)}`],
])('accepts a code with %s', async (_description, rewriteCode) => {
  const email = generateEmail();
  const code = await requestCode(email);

  await expect(submitCode(email, rewriteCode(code))).resolves.toHaveProperty('token');
});

test('a code works once, even when submitted concurrently', async () => {
  const email = generateEmail();
  const code = await requestCode(email);

  const results = await Promise.allSettled([submitCode(email, code), submitCode(email, code)]);

  expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a code expires after 10 minutes', async () => {
  const email = generateEmail();
  const code = await requestCode(email);

  server.clock.setTime('2027-01-09T10:10:00Z');

  await expect(submitCode(email, code)).rejects.toMatchObject({ code: 'invalidSignInCode' });
});

test('accepts the right code on the fifth attempt', async () => {
  const email = generateEmail();
  const code = await requestCode(email);
  await submitWrongCodes(email, code, 4);

  await expect(submitCode(email, code)).resolves.toHaveProperty('token');
});

test('rejects the right code on the sixth attempt', async () => {
  const email = generateEmail();
  const code = await requestCode(email);
  await submitWrongCodes(email, code, 5);

  await expect(submitCode(email, code)).rejects.toMatchObject({ code: 'invalidSignInCode' });
});

test('rejects a sixth code for one email within 10 minutes', async () => {
  const email = generateEmail();
  await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));

  await expect(requestCode(email)).rejects.toMatchObject({ code: 'rateLimited' });
});

test('rejects a 61st code for one client address within 10 minutes', async () => {
  const client = createClient(server);
  await Promise.all(Array.from({ length: 60 }, () => requestCode(generateEmail(), client)));

  await expect(requestCode(generateEmail(), client)).rejects.toMatchObject({ code: 'rateLimited' });
});

test('rejects a 16th code for one email within a day', async () => {
  const email = generateEmail();
  await Array.fromAsync({ length: 15 }, () => requestCodeInNewWindow(email));

  await expect(requestCodeInNewWindow(email)).rejects.toMatchObject({ code: 'rateLimited' });
});

test('does not store the code', async () => {
  const code = await requestCode('stored@example.com');

  const row = await server.database
    .selectFrom('emailCodes')
    .selectAll()
    .where('email', '=', 'stored@example.com')
    .executeTakeFirstOrThrow();

  expect(JSON.stringify(row)).not.toContain(code);
});
