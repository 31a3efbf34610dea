import type { NetworkStatus } from '../../src/adapters/network-status';

export const browserNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    const reportStatus = () => listener(navigator.onLine);
    reportStatus();
    window.addEventListener('online', reportStatus);
    window.addEventListener('offline', reportStatus);
    return () => {
      window.removeEventListener('online', reportStatus);
      window.removeEventListener('offline', reportStatus);
    };
  },
};
