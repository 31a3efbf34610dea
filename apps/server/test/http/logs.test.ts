import { createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { createCheckoutEndpoint } from '@shoe-repair/contract/billing';
import { sql } from 'kysely';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/mailer.ts';
import { startTcpProxy } from '../faults/support/tcp-proxy.ts';
import { setUpStripeServer } from '../support/fake-stripe/set-up-stripe-server.ts';
import { createReceipt, listReceiptNumbers } from '../support/receipts.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { createClient, createInvite, createOwner, joinBusiness, signIn } from '../support/users.ts';
import { requestPage } from '../support/web-pages.ts';

const { server, stripe } = await setUpStripeServer();

beforeEach(() => void server.logLines.splice(0));

/** Omits numbers, because a time or a duration can contain a sign-in code by chance. */
function getLogText() {
  const records = server.logLines.map((line) => JSON.parse(line));
  return JSON.stringify(records, (_key, value) => (typeof value === 'number' ? undefined : value));
}

function getErrorMessages() {
  return server.logLines.flatMap((line) => JSON.parse(line).err?.message ?? []);
}

async function requestCodeOverSmtp(smtpUrl, email) {
  const { sendEmail } = createSmtpMailer(smtpUrl, 'shop@example.com');
  vi.spyOn(server.mailer, 'sendEmail').mockImplementationOnce(sendEmail);
  await Promise.allSettled([
    createClient(server).callEndpoint(createSignInCodeEndpoint, { email }),
  ]);
}

test('logs the route pattern and the status of a request', async () => {
  await fetch(`${server.url}/v1/receipts/42?query=elif`);

  expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([
    { req: { method: 'GET', url: '/v1/receipts/:receiptId' } },
    { res: { statusCode: 401 } },
  ]);
});

test('logs no code, token, email, name, phone or search term', async () => {
  const owner = await createOwner(server, { name: 'Corner Cobbler', ownerName: 'Lena' });
  const { inviteCode } = await createInvite(owner);
  await joinBusiness(await signIn(server), inviteCode, 'Samira');
  await createReceipt(owner, { customer: { name: 'Elif Demir', phone: '+353855550147' } });
  await listReceiptNumbers(owner, { query: 'suede' });
  await requestPage(server, 'GET', '/account', { token: owner.token });
  const code = server.mailer.getLatestCode(owner.email);

  expect(getLogText()).not.toMatch(new RegExp([code, inviteCode, owner.token].join('|')));
  expect(getLogText()).not.toMatch(/example\.com|Cobbler|Lena|Samira|Elif|5550147|suede/);
});

test.each([
  ['an unknown path', '/Elif?query=Elif', {}],
  ['an invalid URL', '/v1/receipts/Elif%', {}],
  [
    'invalid JSON',
    '/v1/sessions',
    { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: '{Elif' },
  ],
])('logs no part of %s', async (_description, path, init) => {
  await fetch(server.url + path, init);

  expect(getLogText()).not.toContain('Elif');
});

test.each([
  ['detail', 'name is null', '23514'],
  ['message', 'name::integer > 0', '22P02'],
])(
  'logs the SQLSTATE of a database error, without the values in its %s',
  async (_property, condition, expectedSqlState) => {
    const owner = await createOwner(server);
    const alterTable = server.database.schema.alterTable('customers');
    await sql`alter table customers add constraint fault check (${sql.raw(condition)}) not valid`.execute(
      server.database,
    );
    onTestFinished(() => alterTable.dropConstraint('fault').execute());

    await Promise.allSettled([createReceipt(owner, { customer: { name: 'Elif', phone: null } })]);

    expect(getLogText()).toContain(`"code":"${expectedSqlState}"`);
    expect(getLogText()).not.toContain('Elif');
  },
);

test('logs the status of an SMTP rejection, without the recipient', async () => {
  const smtpServer = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) =>
      callback(new Error(`5.1.1 ${address} is unknown`)),
  });
  onTestFinished(() => smtpServer.close());

  await requestCodeOverSmtp(smtpServer.url, 'lena@example.com');

  expect(getErrorMessages()).toEqual([
    'the SMTP server did not accept the email: RCPT TO failed with EENVELOPE, status 550 5.1.1',
  ]);
  expect(getLogText()).not.toContain('lena@');
});

test('logs the network error of an SMTP connection', async () => {
  const smtpServer = await startSmtpServer();
  onTestFinished(() => smtpServer.close());
  const proxy = await startTcpProxy(smtpServer.url);

  proxy.setMode('reset');
  await requestCodeOverSmtp(proxy.url, 'lena@example.com');

  expect(getErrorMessages()).toEqual([expect.stringContaining('ECONNRESET')]);
});

test("logs the type and status of the billing provider's error", async () => {
  const owner = await createOwner(server);

  stripe.hooks.isUnavailable = true;
  await Promise.allSettled([owner.callEndpoint(createCheckoutEndpoint, {})]);

  expect(getErrorMessages()).toEqual([
    'Stripe request failed: {"type":"StripeAPIError","statusCode":500}',
  ]);
});
