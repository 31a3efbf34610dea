import diagnosticsChannel from 'node:diagnostics_channel';
import { expect, test } from 'vitest';
import { createServer } from '../../src/create-server.ts';
import { createPool } from '../../src/database/database.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { signIn } from '../support/users.ts';
import { requestPage } from '../support/web-pages.ts';
import { ENDPOINT_SAMPLES } from './endpoint-samples.ts';
import { WEB_ROUTE_RULES } from './web-route-rules.ts';

const server = await setUpTestServer();
const webRoutes = Object.entries(WEB_ROUTE_RULES).map(([title, rule]) => {
  const [method, path] = title.split(' ');
  return { method, path, rule };
});
const formRoutes = webRoutes.filter(
  ({ method, rule }) => method === 'POST' && rule !== 'providerSignature',
);

/** Asks Fastify itself, so that a route is found however it was registered. */
async function listRegisteredRoutes() {
  const titles = new Set();
  const observeRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify derives a HEAD route from each GET route.
      titles.add(`${method === 'HEAD' ? 'GET' : method} ${url}`);
    });
  diagnosticsChannel.subscribe('fastify.initialization', observeRoutes);
  const fastify = createServer({ ...server.dependencies, pool: createPool(server.databaseUrl) });
  diagnosticsChannel.unsubscribe('fastify.initialization', observeRoutes);
  await fastify.ready();
  await fastify.close();
  return [...titles].sort();
}

test('every route of the production server has a stated access rule', async () => {
  const endpointTitles = ENDPOINT_SAMPLES.filter(({ role }) => role).map(({ title }) => title);

  expect(await listRegisteredRoutes()).toEqual(
    [...endpointTitles, ...Object.keys(WEB_ROUTE_RULES)].sort(),
  );
});

test.each(webRoutes.filter(({ rule }) => rule === 'sessionCookie'))(
  '$method $path answers an unknown session with the sign-in form',
  async ({ method, path }) => {
    const response = await requestPage(server, method, path, { token: 'unknown' });

    expect(await response.text()).toContain('action="/account/sign-in-code?language=en"');
  },
);

test.each(webRoutes.filter(({ rule }) => rule === 'providerSignature'))(
  '$method $path rejects a request without a signature',
  async ({ method, path }) => {
    const headers = { 'Content-Type': 'application/json' };

    const response = await fetch(server.url + path, { method, headers, body: '{}' });

    expect(response.status).toBe(400);
  },
);

test.each(formRoutes)('$method $path rejects a form from another origin', async ({ path }) => {
  const { token } = await signIn(server);
  const headers = { Origin: 'https://other.example.com', 'Sec-Fetch-Site': 'same-site' };

  const response = await requestPage(server, 'POST', path, { token, headers });

  expect(response.status).toBe(403);
});

test.each(formRoutes)('$method $path rejects a form without an origin', async ({ path }) => {
  const response = await fetch(server.url + path, { method: 'POST' });

  expect(response.status).toBe(403);
});
