import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { deleteOtherSessionsEndpoint, deleteSessionEndpoint } from '@shoe-repair/contract/auth';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { signIn } from '../support/users.ts';

const server = await setUpTestServer();

function getAccount(client) {
  return client.callEndpoint(getAccountEndpoint, {});
}

test('does not store the token', async () => {
  const client = await signIn(server);

  const rows = await server.database.selectFrom('sessions').selectAll().execute();

  expect(JSON.stringify(rows)).not.toContain(client.token);
});

test('a session expires after 90 idle days', async () => {
  const client = await signIn(server);

  server.clock.setTime('2027-04-09T10:00:00Z');

  await expect(getAccount(client)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a request restarts the idle period', async () => {
  const client = await signIn(server);
  server.clock.setTime('2027-04-01T10:00:00Z');
  await getAccount(client);

  server.clock.setTime('2027-06-01T10:00:00Z');

  await expect(getAccount(client)).resolves.toHaveProperty('user.email', client.email);
});

test('signing out invalidates the token', async () => {
  const client = await signIn(server);

  await client.callEndpoint(deleteSessionEndpoint, {});

  await expect(getAccount(client)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('signing out other devices keeps only the current session', async () => {
  const currentClient = await signIn(server);
  const otherClient = await signIn(server, currentClient.email);

  await currentClient.callEndpoint(deleteOtherSessionsEndpoint, {});

  await expect(getAccount(otherClient)).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(getAccount(currentClient)).resolves.toHaveProperty(
    'user.email',
    currentClient.email,
  );
});
