import { createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { expect, test } from 'vitest';
import { normalizeClientAddress } from '../../src/http/normalize-client-address.ts';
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

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:DB8:1:2:3:4:5:6', '2001:db8:1:2::'],
  ['2001:db8::1:2:3:4:5', '2001:db8:0:1::'],
  ['fe80::1%eth0', 'fe80::'],
  ['unknown', 'unknown'],
])('counts a request from %s against %s', (address, expectedSubject) => {
  expect(normalizeClientAddress(address)).toBe(expectedSubject);
});
