import { createSessionEndpoint, createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { afterAll, expect, test } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/mailer.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { createClient } from '../support/users.ts';

const smtpServer = await startSmtpServer();
const server = await setUpTestServer({
  mailer: createSmtpMailer(smtpServer.url, 'shop@example.com'),
});
afterAll(() => smtpServer.close());

test('the code that arrives over SMTP signs its recipient in', async () => {
  const client = createClient(server);
  await client.callEndpoint(createSignInCodeEndpoint, {
    email: 'lena@example.com',
    language: 'en',
  });
  const [{ to, subject }] = smtpServer.emails;

  const request = client.callEndpoint(createSessionEndpoint, {
    email: to.text,
    code: subject.slice(0, 6),
  });

  await expect(request).resolves.toHaveProperty('token');
});
