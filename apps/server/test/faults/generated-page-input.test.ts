import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { WEB_ROUTE_RULES } from '../inventory/web-route-rules.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { signIn } from '../support/users.ts';
import { requestPage } from '../support/web-pages.ts';
import { bodyArbitrary, FUZZ_OPTIONS, urlTextArbitrary } from './support/generated-values.ts';

const OPTIONS = { ...FUZZ_OPTIONS, numRuns: 25 };

const server = await setUpTestServer();
const webRoutes = Object.keys(WEB_ROUTE_RULES).map((title) => title.split(' '));

/** A name can occur twice, which the server parses as an array. */
const entriesArbitrary = fc.array(
  fc.tuple(fc.constantFrom('email', 'code', 'language', 'notice', 'result'), urlTextArbitrary),
  { maxLength: 3 },
);

const requestArbitrary = fc.record({
  parameter: urlTextArbitrary.map(encodeURIComponent),
  query: entriesArbitrary.map((entries) => new URLSearchParams(entries)),
  form: entriesArbitrary,
  headers: fc.record({ 'Accept-Language': fc.string(), Cookie: fc.string() }, { requiredKeys: [] }),
});

test.each(webRoutes)('%s %s does not fail on generated fields', async (method, pathPattern) => {
  const { token } = await signIn(server);

  const property = fc.property(requestArbitrary, async ({ parameter, query, form, headers }) => {
    const path = `${pathPattern.replace(/:\w+/g, parameter)}?${query}`;
    const options = { token, headers, form: method === 'POST' ? form : undefined };

    expect((await requestPage(server, method, path, options)).status).toBeLessThan(500);
  });

  await fc.assert(property, OPTIONS);
});

test.each(webRoutes.filter(([method]) => method === 'POST'))(
  '%s %s does not fail on a generated body',
  async (method, path) => {
    const { token } = await signIn(server);

    const property = fc.property(bodyArbitrary, async ({ body, contentType }) => {
      const headers = {
        Origin: server.url,
        Cookie: `session=${token}`,
        'Content-Type': contentType,
      };

      expect((await fetch(server.url + path, { method, body, headers })).status).toBeLessThan(500);
    });

    await fc.assert(property, OPTIONS);
  },
);
