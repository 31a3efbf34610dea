import { addEventListener, configure } from '@react-native-community/netinfo';

export interface NetworkStatus {
  /** Calls `listener` with the current status and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export function createNativeNetworkStatus(apiBaseUrl: string): NetworkStatus {
  // The default reachability URL is a third party's, and says nothing about our server.
  configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      addEventListener((state) => {
        // `null` means not determined yet, which must not disable saving.
        listener(state.isConnected !== false && state.isInternetReachable !== false);
      }),
  };
}
