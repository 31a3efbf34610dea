import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../adapters/network-status';
import { showApiErrorToast } from './error-messages';
import { isTransientError } from './is-transient-error';

const RETRY_DELAY_MILLISECONDS = 500;
const INACTIVE_QUERY_LIFETIME_MILLISECONDS = 30 * 60_000;

/** Queries pause while offline, and refetch on reconnection and on return to the foreground. */
export function createQueryClient(networkStatus: NetworkStatus): QueryClient {
  onlineManager.setEventListener(networkStatus.subscribe);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  });

  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (retryCount, error) => retryCount === 0 && isTransientError(error),
        retryDelay: RETRY_DELAY_MILLISECONDS,
        gcTime: INACTIVE_QUERY_LIFETIME_MILLISECONDS,
      },
      mutations: {
        // An offline write fails at once; the default mode would send it later, unattended.
        networkMode: 'always',
        onError: (error) => showApiErrorToast(error),
      },
    },
  });
}
