import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { ApiError } from '@shoe-repair/contract/api-error';
import { listServicesEndpoint } from '@shoe-repair/contract/catalog';
import { QueryClient } from '@tanstack/react-query';
import { changeInterfaceLanguage } from '../../src/i18n/interface-language';
import { restoreSession } from '../../src/session/restore-session';
import { buildAccount } from '../support/builders/build-account';
import { createFakeDependencies } from '../support/create-fake-dependencies';
import { createFakeApi } from '../support/fake-api';

jest.useFakeTimers();

/** Returns a member's session with one cached query and one stored value. */
async function createMemberSession() {
  const api = createFakeApi();
  api.respond(getAccountEndpoint, buildAccount());
  const dependencies = { ...createFakeDependencies({ token: 'first-token' }), fetch: api.fetch };
  await changeInterfaceLanguage(dependencies, 'en');
  const queryClient = new QueryClient();
  const session = await restoreSession(dependencies, queryClient);
  queryClient.setQueryData(['customers'], ['Maria Lopez']);
  await dependencies.keyValueStorage.setItem('unsavedForm', 'Maria Lopez');
  return { api, dependencies, queryClient, session };
}

async function receiveError({ api, session }, errorCode) {
  api.reject(listServicesEndpoint, errorCode);
  await session.api.callEndpoint(listServicesEndpoint, {}).catch(() => {});
  await jest.advanceTimersByTimeAsync(0);
}

test.each([
  ['premiumRequired', 2],
  ['permissionRequired', 2],
  ['ownerRequired', 2],
  ['notFound', 1],
])('after %s, the account has been requested %i times', async (errorCode, expectedRequestCount) => {
  const context = await createMemberSession();

  await receiveError(context, errorCode);

  expect(context.api.getRequests(getAccountEndpoint)).toHaveLength(expectedRequestCount);
});

test.each(['unauthenticated', 'membershipRequired'])('%s clears every cache', async (errorCode) => {
  const context = await createMemberSession();
  context.api.respond(getAccountEndpoint, buildAccount({ membership: null }));

  await receiveError(context, errorCode);

  expect(context.queryClient.getQueryData(['customers'])).toBeUndefined();
  expect(await context.dependencies.keyValueStorage.getItem('unsavedForm')).toBeNull();
  expect(context.dependencies.clearImageCache).toHaveBeenCalledTimes(1);
});

test('a refresh with the same membership keeps the caches', async () => {
  const { session, queryClient, dependencies } = await createMemberSession();

  await session.refreshAccount();

  expect(queryClient.getQueryData(['customers'])).toEqual(['Maria Lopez']);
  expect(await dependencies.keyValueStorage.getItem('unsavedForm')).toBe('Maria Lopez');
});

test('ending the session keeps only the language', async () => {
  const { session, dependencies } = await createMemberSession();

  await session.endSession();

  expect(await dependencies.keyValueStorage.getAllKeys()).toEqual(['language']);
});

test('starting a session clears what the previous user left behind', async () => {
  const { session, queryClient, dependencies } = await createMemberSession();

  await session.startSession('second-token');

  expect(queryClient.getQueryData(['customers'])).toBeUndefined();
  expect(await dependencies.keyValueStorage.getItem('unsavedForm')).toBeNull();
});

test('an account that arrives after the session ended is not stored', async () => {
  const { api, session, dependencies } = await createMemberSession();
  const resolveAccount = api.defer(getAccountEndpoint);
  void session.refreshAccount();
  await session.endSession();

  resolveAccount(buildAccount());
  await jest.advanceTimersByTimeAsync(0);

  expect(await dependencies.keyValueStorage.getItem('account')).toBeNull();
});

test('a late 401 for an earlier token does not end the current session', async () => {
  const { api, session, dependencies } = await createMemberSession();
  const resolveServices = api.defer(listServicesEndpoint);
  const request = session.api.callEndpoint(listServicesEndpoint, {});
  await session.startSession('second-token');

  resolveServices(Promise.reject(new ApiError('unauthenticated', 'token is revoked')));

  await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await dependencies.tokenStorage.readToken()).toBe('second-token');
});
