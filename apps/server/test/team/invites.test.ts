import { randomUUID } from 'node:crypto';
import {
  createInviteEndpoint,
  listInvitesEndpoint,
  revokeInviteEndpoint,
} from '@shoe-repair/contract/team';
import { expect, test } from 'vitest';
import { getBusinessRows } from '../support/business-rows.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createInvite, createOwner, joinBusiness, signIn } from '../support/users.ts';

const server = await setUpTestServer();

async function listInvites(owner) {
  const { data } = await owner.callEndpoint(listInvitesEndpoint, {});
  return data;
}

function revokeInvite(owner, invite) {
  return owner.callEndpoint(revokeInviteEndpoint, { inviteId: invite.id });
}

test('codes have 8 characters and no look-alikes', async () => {
  const owner = await createOwner(server);

  const invites = await Promise.all(Array.from({ length: 20 }, () => createInvite(owner)));

  expect(invites.map(({ inviteCode }) => inviteCode).join('')).toMatch(/^[^ILOUV012568]{160}$/);
});

test('does not store the code', async () => {
  const owner = await createOwner(server);

  const { inviteCode } = await createInvite(owner);

  expect(JSON.stringify(await getBusinessRows(server, owner.business.id))).not.toContain(
    inviteCode,
  );
});

test('lists an open invite with its code, permissions and expiry after 7 days', async () => {
  const owner = await createOwner(server);

  const { id, inviteCode } = await createInvite(owner, [
    'viewReports',
    'editReceipts',
    'viewReports',
  ]);

  expect(await listInvites(owner)).toEqual([
    {
      id,
      inviteCode,
      permissions: ['editReceipts', 'viewReports'],
      expiresAt: '2027-01-16T10:00:00.000Z',
    },
  ]);
});

test('a repeated request returns the same invite', async () => {
  const owner = await createOwner(server);
  const input = { id: randomUUID(), permissions: [] };

  const [firstInvite, secondInvite] = await Promise.all([
    owner.callEndpoint(createInviteEndpoint, input),
    owner.callEndpoint(createInviteEndpoint, input),
  ]);

  expect(secondInvite).toEqual(firstInvite);
});

test('the same id with other permissions is a conflict', async () => {
  const owner = await createOwner(server);
  const { id } = await createInvite(owner, []);

  const request = owner.callEndpoint(createInviteEndpoint, { id, permissions: ['viewReports'] });

  await expect(request).rejects.toMatchObject({ code: 'idConflict' });
});

const CLOSED_INVITE_CASES = [
  ['revoked', revokeInvite],
  ['expired', () => server.clock.setTime('2027-01-16T10:00:00Z')],
  ['used', async (_owner, invite) => joinBusiness(await signIn(server), invite.inviteCode)],
];

test.each(CLOSED_INVITE_CASES)(
  'does not list an invite that is %s',
  async (_state, closeInvite) => {
    const owner = await createOwner(server);

    await closeInvite(owner, await createInvite(owner));

    expect(await listInvites(owner)).toEqual([]);
  },
);

test.each(CLOSED_INVITE_CASES)(
  'nobody joins with an invite that is %s',
  async (_state, closeInvite) => {
    const owner = await createOwner(server);
    const invite = await createInvite(owner);
    await closeInvite(owner, invite);

    const request = joinBusiness(await signIn(server), invite.inviteCode);

    await expect(request).rejects.toMatchObject({ code: 'invalidInviteCode' });
  },
);

test('a repeated revocation succeeds', async () => {
  const owner = await createOwner(server);
  const invite = await createInvite(owner);
  await revokeInvite(owner, invite);

  await expect(revokeInvite(owner, invite)).resolves.toEqual({});
});

test('revoking a used invite reports that someone has joined', async () => {
  const owner = await createOwner(server);
  const invite = await createInvite(owner);
  await joinBusiness(await signIn(server), invite.inviteCode);

  await expect(revokeInvite(owner, invite)).rejects.toMatchObject({ code: 'inviteAlreadyUsed' });
});
