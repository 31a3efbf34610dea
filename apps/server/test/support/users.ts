import { randomBytes } from 'node:crypto';
import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { createApiClient } from '@shoe-repair/contract/api-client';
import { createSessionEndpoint, createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { createBusinessEndpoint } from '@shoe-repair/contract/businesses';
import { listServicesEndpoint } from '@shoe-repair/contract/catalog';
import {
  createInviteEndpoint,
  joinBusinessEndpoint,
  removeMemberEndpoint,
  updateMemberEndpoint,
} from '@shoe-repair/contract/team';

export const BUSINESS_INPUT = {
  name: 'Corner Cobbler',
  ownerName: 'Lena',
  currency: 'EUR',
  countryCode: 'IE',
  timeZone: 'Europe/Dublin',
  language: 'en',
};

export function generateEmail() {
  return `user-${randomBytes(5).toString('hex')}@example.com`;
}

/** Each client reports its own address, so that tests do not share a rate limit. */
export function createClient(server, token = null) {
  const clientAddress = `127.${randomBytes(3).join('.')}`;
  return createApiClient({
    baseUrl: server.url,
    getToken: () => token,
    fetch: (url, init) =>
      fetch(url, { ...init, headers: { ...init.headers, 'X-Forwarded-For': clientAddress } }),
  });
}

/** Returns an API client for a new session of `email`, with `server`, `email` and `token`. */
export async function signIn(server, email = generateEmail(), language = 'en') {
  const client = createClient(server);
  await client.callEndpoint(createSignInCodeEndpoint, { email, language });
  const code = server.mailer.getLatestCode(email);
  const { token } = await client.callEndpoint(createSessionEndpoint, { email, code });
  return { ...createClient(server, token), server, email, token };
}

/** Adds `user`, `member`, `business` and `services` to the client of a signed-in member. */
export async function loadMembership(client) {
  const { user, membership } = await client.callEndpoint(getAccountEndpoint, {});
  const { data: services } = await client.callEndpoint(listServicesEndpoint, {});
  return { ...client, user, ...membership, services };
}

/** Creates a business, on the Free plan unless `plan` is `premium`, and returns its owner. */
export async function createOwner(server, { plan = 'free', ...businessOverrides } = {}) {
  const input = { ...BUSINESS_INPUT, ...businessOverrides };
  const client = await signIn(server, generateEmail(), input.language);
  const business = await client.callEndpoint(createBusinessEndpoint, input);
  if (plan === 'premium') {
    await setPremiumUntil({ server, business }, '2100-01-01T00:00:00Z');
  }
  return loadMembership(client);
}

export function createInvite(owner, permissions = []) {
  return owner.callEndpoint(createInviteEndpoint, { permissions });
}

export function joinBusiness(client, inviteCode, name = 'Sam') {
  return client.callEndpoint(joinBusinessEndpoint, { inviteCode, name });
}

export async function createEmployee(owner, { name = 'Sam', permissions = [] } = {}) {
  const { inviteCode } = await createInvite(owner, permissions);
  const client = await signIn(owner.server);
  await joinBusiness(client, inviteCode, name);
  return loadMembership(client);
}

export function setPermissions(owner, employee, permissions) {
  return owner.callEndpoint(updateMemberEndpoint, { memberId: employee.member.id, permissions });
}

export function removeEmployee(owner, employee) {
  return owner.callEndpoint(removeMemberEndpoint, { memberId: employee.member.id });
}

export async function setPremiumUntil({ server, business }, grantedUntil) {
  await server.database
    .updateTable('businesses')
    .set({ grantedUntil })
    .where('id', '=', business.id)
    .execute();
}
