import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from './session-context';

export function useIsSignedIn(): boolean {
  return useStore(useSession().tokenStore) !== null;
}

/** `data` is undefined while signed out. */
export function useAccountQuery() {
  return useQuery({ ...useSession().accountQueryOptions, enabled: useIsSignedIn() });
}
