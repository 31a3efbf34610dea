import { updateAccountEndpoint } from '@shoe-repair/contract/account';
import { createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { beforeEach, describe, expect, test } from 'vitest';
import { requestDeletion } from './support/account-deletion.ts';
import { runCleanupAt } from './support/cleanup.ts';
import { createReceipt } from './support/receipts.ts';
import { listServices } from './support/services.ts';
import { setUpTestServer } from './support/set-up-test-server.ts';
import { getCustomerMessage, getStatusUrl } from './support/sharing.ts';
import { createClient, createOwner, generateEmail } from './support/users.ts';

const server = await setUpTestServer();

test.each([
  ['tr', /^Giriş kodunuz: \d{6}$/],
  ['ar', /^رمز تسجيل الدخول: \d{6}$/],
  ['ru', /^\d{6} — ваш код для входа$/],
])('a sign-in email has the requested language %s', async (language, expectedSubject) => {
  const email = generateEmail();

  await createClient(server).callEndpoint(createSignInCodeEndpoint, { email, language });

  expect(server.mailer.getEmails(email)[0].subject).toMatch(expectedSubject);
});

describe('with a German business and a Japanese interface', () => {
  let owner;

  beforeEach(async () => {
    owner = await createOwner(server, { language: 'de' });
    await owner.callEndpoint(updateAccountEndpoint, { language: 'ja' });
  });

  test.each([
    [undefined, 'Halbsohlen'],
    ['ja', 'ハーフソール'],
  ])(
    'the catalog for language %s names the half-sole service %s',
    async (language, expectedName) => {
      expect((await listServices(owner, language))[3].name).toBe(expectedName);
    },
  );

  test('a receipt stores the German service name', async () => {
    const { items } = await createReceipt(owner);

    expect(items[0].services[0].name).toBe('Dampfreinigung');
  });

  test('the customer message is German', async () => {
    const receipt = await createReceipt(owner);

    const { text } = await getCustomerMessage(owner, [receipt.id]);

    expect(text).toContain('Guten Tag Elif Demir, hier ist Ihr Reparaturbeleg.');
  });

  test("the status page is German, whatever the browser's language", async () => {
    const receipt = await createReceipt(owner);
    const headers = { 'Accept-Language': 'fr' };

    const response = await fetch(await getStatusUrl(owner, receipt.id), { headers });

    expect(await response.text()).toContain('<h1>In der Werkstatt</h1>');
  });

  test('the erasure confirmation is Japanese', async () => {
    await requestDeletion(owner);

    await runCleanupAt(server, '2027-01-16T10:00Z');

    expect(server.mailer.getEmails(owner.email).at(-1).subject).toContain(
      'アカウントを削除しました',
    );
  });
});
