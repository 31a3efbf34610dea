import { createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { describe, expect, test } from 'vitest';
import { runCleanupAt } from '../support/cleanup.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import {
  createClient,
  createInvite,
  createOwner,
  generateEmail,
  signIn,
} from '../support/users.ts';

const server = await setUpTestServer();

function createSignInCode() {
  return createClient(server).callEndpoint(createSignInCodeEndpoint, { email: generateEmail() });
}

function createRateLimitRow() {
  const row = { key: 'limit', points: 1, expire: Date.parse('2027-01-09T11:00Z') };
  return server.database.insertInto('rateLimits').values(row).execute();
}

describe.each([
  ['emailCodes', '2027-01-09T10:10Z', createSignInCode],
  ['rateLimits', '2027-01-09T11:00Z', createRateLimitRow],
  ['invites', '2027-01-16T10:00Z', async () => createInvite(await createOwner(server))],
  ['sessions', '2027-04-09T10:00Z', () => signIn(server)],
])('a row of %s that expires at %s', (tableName, expiryTime, createRow) => {
  async function listRowsAfterCleanup(cleanupTime) {
    await server.database.deleteFrom(tableName).execute();
    await createRow();
    await runCleanupAt(server, cleanupTime);
    return server.database.selectFrom(tableName).selectAll().execute();
  }

  test('is kept until then', async () => {
    expect(await listRowsAfterCleanup(Date.parse(expiryTime) - 1)).toHaveLength(1);
  });

  test('is deleted from then on', async () => {
    expect(await listRowsAfterCleanup(expiryTime)).toEqual([]);
  });
});
