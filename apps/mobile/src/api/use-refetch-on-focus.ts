import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Refetches the mounted queries whose key starts with `queryKey` when the screen gains focus. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  const navigation = useNavigation();

  const refetchQueries = useEffectEvent(() => {
    // `cancelRefetch: false` reuses the request that mounting the screen has already started.
    void queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
  });
  useEffect(() => navigation.addListener('focus', () => refetchQueries()), [navigation]);
}
