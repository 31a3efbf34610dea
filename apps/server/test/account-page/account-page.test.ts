import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { expect, test, vi } from 'vitest';
import { requestDeletion } from '../support/account-deletion.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner, generateEmail, signIn } from '../support/users.ts';
import { requestPage } from '../support/web-pages.ts';

const server = await setUpTestServer({ publicUrl: 'https://shop.example.com' });

const submitEmail = (email) =>
  requestPage(server, 'POST', '/account/sign-in-code', { form: { email } });

async function getPageText(path, options) {
  return (await requestPage(server, 'GET', path, options)).text();
}

test('sets a session cookie that scripts, other sites and plain HTTP cannot use', async () => {
  const email = generateEmail();
  await submitEmail(email);

  const response = await requestPage(server, 'POST', '/account/sign-in', {
    form: { email, code: server.mailer.getLatestCode(email) },
  });

  expect(response.headers.get('Set-Cookie')).toMatch(
    /^session=[\w-]{43}; Max-Age=3600; Path=\/account; HttpOnly; Secure; SameSite=Strict$/,
  );
});

test.each([
  ['2027-01-09T10:59:59Z', 200],
  ['2027-01-09T11:00:00Z', 401],
])('at %s, the token of a sign-in at 10:00 gets status %i', async (time, expectedStatus) => {
  server.clock.setTime('2027-01-09T10:00:00Z');
  const email = generateEmail();
  await submitEmail(email);
  const { headers } = await requestPage(server, 'POST', '/account/sign-in', {
    form: { email, code: server.mailer.getLatestCode(email) },
  });
  const [, token] = /^session=([^;]+)/.exec(headers.get('Set-Cookie'));
  server.clock.setTime(time);

  const response = await fetch(server.url + getAccountEndpoint.path, {
    headers: { Authorization: `Bearer ${token}` },
  });

  expect(response.status).toBe(expectedStatus);
});

test('signing out revokes the session', async () => {
  const user = await signIn(server);

  await requestPage(server, 'POST', '/account/sign-out', { token: user.token });

  await expect(user.callEndpoint(getAccountEndpoint, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('accepts a same-origin form whose Origin is hidden by a referrer policy', async () => {
  const response = await requestPage(server, 'POST', '/account/sign-in-code', {
    form: { email: generateEmail() },
    headers: { Origin: 'null', 'Sec-Fetch-Site': 'same-origin' },
  });

  expect(response.status).toBe(200);
});

test('keeps an invalid email in the form, as text', async () => {
  const response = await submitEmail('"><b>lena');

  expect(response.status).toBe(400);
  expect(await response.text()).toContain('value="&quot;&gt;&lt;b&gt;lena"');
});

test('shows a business name as text', async () => {
  const { token } = await createOwner(server, { name: '<i>Heels & Soles</i>' });

  expect(await getPageText('/account', { token })).toContain(
    '&lt;i&gt;Heels &amp; Soles&lt;/i&gt;',
  );
});

test('explains a rate limit in the form', async () => {
  const email = generateEmail();
  await Promise.all(Array.from({ length: 5 }, () => submitEmail(email)));

  const response = await submitEmail(email);

  expect(response.status).toBe(429);
  expect(await response.text()).toContain('Too many attempts. Wait a while and try again.');
});

test('explains an SMTP failure in the form', async () => {
  vi.spyOn(server.mailer, 'sendEmail').mockRejectedValueOnce(new Error('connection refused'));

  const response = await submitEmail(generateEmail());

  expect(response.status).toBe(503);
  expect(await response.text()).toContain('The email could not be sent.');
});

test.each([
  ['', 'de-AT,de;q=0.9,en;q=0.8', 'lang="de" dir="ltr"'],
  ['', 'nl, zh-CN;q=0.8', 'lang="zh" dir="ltr"'],
  ['', 'nl', 'lang="en" dir="ltr"'],
  ['?language=ar', 'de', 'lang="ar" dir="rtl"'],
  ['?language=xx', 'de', 'lang="de" dir="ltr"'],
])('renders "/account%s" for Accept-Language %s with %s', async (query, header, attributes) => {
  const text = await getPageText(`/account${query}`, { headers: { 'Accept-Language': header } });

  expect(text).toContain(`<html ${attributes}>`);
});

test.each([
  ['the business time zone', () => createOwner(server, { timeZone: 'Asia/Tokyo' }), /19:00 GMT\+9/],
  ['UTC without a business', () => signIn(server), /10:00\sAM UTC/],
])('shows the erasure time in %s', async (_description, createUser, expectedTime) => {
  const user = await createUser();
  await requestDeletion(user);

  expect(await getPageText('/account', { token: user.token })).toMatch(expectedTime);
});

test('forbids caching, indexing and framing by other sites', async () => {
  const { headers } = await requestPage(server, 'GET', '/account');

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex',
    'x-frame-options': 'SAMEORIGIN',
  });
});
