import type { QueryClient } from '@tanstack/react-query';
import type { AppDependencies } from '../app-dependencies';
import { ACCOUNT_QUERY_KEY, readCachedAccount } from './account-cache';
import { createSession, type Session } from './create-session';

/** With a cached account, the app opens offline and the first screen's requests start at once. */
export async function restoreSession(
  dependencies: AppDependencies,
  queryClient: QueryClient,
): Promise<Session> {
  const [token, cachedAccount] = await Promise.all([
    dependencies.tokenStorage.readToken(),
    readCachedAccount(dependencies),
  ]);
  const session = createSession(dependencies, queryClient, token);
  if (token === null) {
    return session;
  }

  if (cachedAccount) {
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, cachedAccount);
  } else {
    // The route guards need the account. One attempt only, because the splash screen is showing.
    await queryClient.prefetchQuery({
      ...session.accountQueryOptions,
      networkMode: 'always',
      retry: false,
    });
  }
  return session;
}
