import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../app-dependencies';

/**
 * Requests the permission on mount and reads it again when the app returns from the system
 * settings. Returns `undefined` until the user has answered.
 */
export function useCameraPermission(): boolean | undefined {
  const { codeScanner } = useDependencies();
  const query = useQuery({
    queryKey: ['cameraPermission'],
    // On Android, closing the prompt is a return to the foreground, so a refetch must not prompt.
    queryFn: ({ client, queryKey }) =>
      client.getQueryData(queryKey) === undefined
        ? codeScanner.requestPermission()
        : codeScanner.hasPermission(),
    networkMode: 'always',
    gcTime: 0,
  });
  return query.isError ? false : query.data;
}
