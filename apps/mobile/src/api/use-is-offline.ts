import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToOnlineStatus(onChange: () => void) {
  return onlineManager.subscribe(onChange);
}

export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribeToOnlineStatus, () => !onlineManager.isOnline());
}
