import { randomBytes, randomUUID } from 'node:crypto';
import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { createApiClient } from '@shoe-repair/contract/api-client';
import { createSessionEndpoint, createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import { createBusinessEndpoint } from '@shoe-repair/contract/businesses';
import { listServicesEndpoint } from '@shoe-repair/contract/catalog';

export const BUSINESS_INPUT = {
  name: 'Corner Cobbler',
  ownerName: 'Lena',
  currency: 'EUR',
  countryCode: 'IE',
  timeZone: 'Europe/Dublin',
  language: 'en',
};

export function generateEmail() {
  return `${randomUUID()}@example.com`;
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

export async function createEmployee(owner, { name = 'Sam', permissions = [] } = {}) {
  const client = await signIn(owner.server);
  const { user } = await client.callEndpoint(getAccountEndpoint, {});
  await owner.server.database
    .insertInto('members')
    .values({
      businessId: owner.business.id,
      id: randomUUID(),
      userId: user.id,
      name,
      role: 'employee',
      permissions,
      createdAt: new Date(),
    })
    .execute();
  return loadMembership(client);
}

export async function setPremiumUntil({ server, business }, grantedUntil) {
  await server.database
    .updateTable('businesses')
    .set({ grantedUntil })
    .where('id', '=', business.id)
    .execute();
}
