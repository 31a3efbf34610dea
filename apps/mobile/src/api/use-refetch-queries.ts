import { useQueryClient, type QueryKey } from '@tanstack/react-query';

/** For pull to refresh: refetches the mounted queries under each prefix. Resolves at once offline. */
export function useRefetchQueries(...queryKeys: QueryKey[]): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(
      queryKeys.map((queryKey) => queryClient.refetchQueries({ queryKey, type: 'active' })),
    );
}
