import { createApiClient, type ApiClient } from '@shoe-repair/contract/api-client';
import type { AppDependencies } from '../app-dependencies';

interface SessionApiClientOptions {
  getToken: () => string | null;
  /** Receives the error of each failed request that carried the current token. */
  onError: (error: unknown) => void;
}

export function createSessionApiClient(
  { apiBaseUrl, fetch }: AppDependencies,
  { getToken, onError }: SessionApiClientOptions,
): ApiClient {
  const apiClient = createApiClient({ baseUrl: apiBaseUrl, fetch, getToken });
  return {
    ...apiClient,
    async callEndpoint(endpoint, input) {
      const requestToken = getToken();
      try {
        return await apiClient.callEndpoint(endpoint, input);
      } catch (error) {
        // A late 401 for an earlier session must not end the current one.
        if (requestToken !== null && requestToken === getToken()) {
          onError(error);
        }
        throw error;
      }
    },
  };
}
