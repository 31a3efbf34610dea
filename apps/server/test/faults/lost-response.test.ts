import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { listSampleCases } from '../inventory/endpoint-samples.ts';
import { listTenantTableNames } from '../support/business-rows.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createClient, createOwner } from '../support/users.ts';
import { getOutcome } from './support/get-outcome.ts';
import { startTcpProxy } from './support/tcp-proxy.ts';

const IDEMPOTENT_RETRY = { outcome: 'success', changedTableNames: [] };

const RETRY_EXCEPTIONS = {
  // A new code replaces the first one.
  'POST /v1/sign-in-codes': { changedTableNames: ['email_codes'] },
  'POST /v1/account/deletion-codes': { changedTableNames: ['email_codes'] },
  // The retry returns the same session, and counts as an attempt.
  'POST /v1/sessions': { changedTableNames: ['email_codes'] },
  // A new checkout replaces the first one, which expires.
  'POST /v1/subscription/checkouts': { changedTableNames: ['billing_accounts'] },
  // The record is gone, which the app treats as success.
  'DELETE /v1/sessions/current': { outcome: 'unauthenticated' },
  'DELETE /v1/drafts/:id': { outcome: 'notFound' },
};

const server = await setUpTestServer();
const tableNames = [
  'businesses',
  'email_codes',
  'sessions',
  'users',
  ...(await listTenantTableNames(server)),
];

/** Returns one hash of all rows for each of `tableNames`. */
async function hashTables() {
  const hashQueries = tableNames.map(
    (tableName) => sql`(
      select md5(string_agg(stored_row::text, '' order by stored_row::text))
      from ${sql.table(tableName)} stored_row
    )`,
  );
  const query = sql`select array[${sql.join(hashQueries)}] as hashes`;
  return (await query.execute(server.database)).rows[0].hashes;
}

/** Returns once the server has answered with success and the client has seen a network error. */
async function sendWithLostResponse(caller, endpoint, input) {
  const proxy = await startTcpProxy(server.url);
  const lostResponse = proxy.dropResponse('HTTP/1.1');

  const outcome = await getOutcome(createClient(proxy, caller.token).callEndpoint(endpoint, input));

  expect(await lostResponse).toMatch(/^HTTP\/1.1 200/);
  expect(outcome).toBe('networkUnavailable');
}

test.each(listSampleCases(({ endpoint }) => endpoint.method !== 'GET'))(
  '%s is safe to retry after its response is lost',
  async (title, { endpoint, createInput, createCaller }) => {
    const owner = await createOwner(server, { plan: 'premium' });
    const input = await createInput(owner);
    const caller = await createCaller(owner);
    await sendWithLostResponse(caller, endpoint, input);
    const previousHashes = await hashTables();

    server.clock.setTime('2027-01-09T10:01:00Z');
    const outcome = await getOutcome(caller.callEndpoint(endpoint, input));

    const hashes = await hashTables();
    const changedTableNames = tableNames.filter(
      (_, index) => hashes[index] !== previousHashes[index],
    );
    expect({ outcome, changedTableNames }).toEqual({
      ...IDEMPOTENT_RETRY,
      ...RETRY_EXCEPTIONS[title],
    });
  },
);
