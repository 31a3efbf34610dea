import { expect, test } from 'vitest';
import { createApiClient } from '../src/api-client.ts';
import { getHealthEndpoint } from '../src/health.ts';
import { listReceiptsEndpoint } from '../src/receipts.ts';

function createClient(fetch) {
  return createApiClient({ baseUrl: 'http://127.0.0.1', fetch, getToken: () => 'token' });
}

test('encodes search text in the query string', () => {
  const request = createClient().buildRequest(listReceiptsEndpoint, { query: '+90 &#42' });

  expect(request.url).toBe('http://127.0.0.1/v1/receipts?query=%2B90+%26%2342');
});

test('reports a failed connection as networkUnavailable', async () => {
  const client = createClient(() => Promise.reject(new TypeError('fetch failed')));

  await expect(client.callEndpoint(getHealthEndpoint, {})).rejects.toMatchObject({
    code: 'networkUnavailable',
  });
});

test.each([
  ['a proxy error page', new Response('<h1>Bad Gateway</h1>', { status: 502 })],
  ['JSON that violates the output schema', Response.json({ status: 'unknown' })],
])('reports %s as invalidResponse', async (_description, response) => {
  const client = createClient(() => Promise.resolve(response));

  await expect(client.callEndpoint(getHealthEndpoint, {})).rejects.toMatchObject({
    code: 'invalidResponse',
  });
});
