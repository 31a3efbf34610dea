import { createSessionEndpoint, createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { expect, test } from 'vitest';
import { createClient, createOwner, generateEmail, signIn } from '../support/users.ts';
import { createDeployment } from './support/deployment.ts';
import { getOutcome } from './support/get-outcome.ts';
import { startTcpProxy } from './support/tcp-proxy.ts';
import { EXPECTED_RECEIPTS, prepareWorkload, summarizeReceipts } from './support/workload.ts';

async function startServerWithSmtpProxy() {
  const { environment, startServer } = await createDeployment();
  const proxy = await startTcpProxy(environment.SMTP_URL);
  return { proxy, server: await startServer({ SMTP_URL: proxy.url }) };
}

function requestCode(server, email = generateEmail()) {
  return getOutcome(createClient(server).callEndpoint(createSignInCodeEndpoint, { email }));
}

test('attempts during an outage do not count against the limit of codes per email', async () => {
  const { proxy, server } = await startServerWithSmtpProxy();

  proxy.setMode('reset');
  const outcomes = await Array.fromAsync({ length: 16 }, () =>
    requestCode(server, 'lena@example.com'),
  );
  proxy.setMode('forward');

  expect(outcomes).toEqual(Array(16).fill('mailUnavailable'));
  await expect(signIn(server, 'lena@example.com')).resolves.toHaveProperty('token');
});

test('a failed resend leaves the delivered code valid', async () => {
  const { proxy, server } = await startServerWithSmtpProxy();
  await requestCode(server, 'lena@example.com');

  proxy.setMode('reset');
  await requestCode(server, 'lena@example.com');
  const request = createClient(server).callEndpoint(createSessionEndpoint, {
    email: 'lena@example.com',
    code: server.mailer.getLatestCode('lena@example.com'),
  });

  await expect(request).resolves.toHaveProperty('token');
});

test('an SMTP server that hangs fails code requests only', async () => {
  const { proxy, server } = await startServerWithSmtpProxy();
  const owner = await createOwner(server);
  const sendWorkload = await prepareWorkload(owner);

  proxy.setMode('ignore');
  const codeOutcomes = Promise.all(Array.from({ length: 12 }, () => requestCode(server)));
  await Promise.all(sendWorkload(owner));

  expect(await summarizeReceipts(owner)).toEqual(EXPECTED_RECEIPTS);
  expect(await codeOutcomes).toEqual(Array(12).fill('mailUnavailable'));
});
