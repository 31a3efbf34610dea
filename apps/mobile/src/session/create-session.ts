import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { hasErrorCode, type ApiErrorCode } from '@shoe-repair/contract/api-error';
import { queryOptions, type QueryClient, type RefetchOptions } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { showApiErrorToast } from '../api/error-messages';
import type { AppDependencies } from '../app-dependencies';
import { clearDeviceData } from '../storage/clear-device-data';
import { ACCOUNT_QUERY_KEY, updateCachedAccount } from './account-cache';
import { createSessionApiClient } from './create-session-api-client';

/** These codes mean that the cached plan, permissions or membership may be out of date. */
const STALE_ACCOUNT_ERROR_CODES: ApiErrorCode[] = [
  'premiumRequired',
  'permissionRequired',
  'ownerRequired',
  'membershipRequired',
  'alreadyMember',
];

export type Session = ReturnType<typeof createSession>;

export function createSession(
  dependencies: AppDependencies,
  queryClient: QueryClient,
  storedToken: string | null,
) {
  const tokenStore = createStore(() => storedToken);
  const api = createSessionApiClient(dependencies, {
    getToken: tokenStore.getState,
    onError: handleApiError,
  });

  const accountQueryOptions = queryOptions({
    queryKey: ACCOUNT_QUERY_KEY,
    async queryFn({ signal }) {
      const account = await api.callEndpoint(getAccountEndpoint, {});
      // Sign-out and a newer refresh both abort `signal`.
      if (!signal.aborted) {
        await updateCachedAccount(dependencies, queryClient, account);
      }
      return account;
    },
  });

  function refreshAccount(options?: RefetchOptions): Promise<void> {
    return queryClient.refetchQueries({ queryKey: ACCOUNT_QUERY_KEY }, options);
  }

  async function startSession(token: string): Promise<void> {
    // A late response or an interrupted sign-out can leave data of the previous user behind.
    await clearCaches();
    await dependencies.tokenStorage.writeToken(token);
    tokenStore.setState(token);
  }

  async function endSession(): Promise<void> {
    tokenStore.setState(null);
    await Promise.all([dependencies.tokenStorage.deleteToken(), clearCaches()]);
  }

  function clearCaches(): Promise<void> {
    queryClient.clear();
    return clearDeviceData(dependencies);
  }

  function handleApiError(error: unknown): void {
    if (hasErrorCode(error, 'unauthenticated')) {
      showApiErrorToast(error);
      void endSession();
    } else if (hasErrorCode(error, ...STALE_ACCOUNT_ERROR_CODES)) {
      void refreshAccount();
    }
  }

  return { api, tokenStore, accountQueryOptions, refreshAccount, startSession, endSession };
}
