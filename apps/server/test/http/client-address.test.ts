import { createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createClient, generateEmail } from '../support/users.ts';

const server = await setUpTestServer({ trustedProxies: [] });

/** Each client sends another address in `X-Forwarded-For`. */
function requestCodeFromNewClient() {
  return createClient(server).callEndpoint(createSignInCodeEndpoint, { email: generateEmail() });
}

test('X-Forwarded-For from an untrusted peer does not reset the limit per address', async () => {
  await Promise.all(Array.from({ length: 60 }, requestCodeFromNewClient));

  await expect(requestCodeFromNewClient()).rejects.toMatchObject({ code: 'rateLimited' });
});
