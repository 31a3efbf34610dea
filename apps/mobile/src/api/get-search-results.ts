import type { UseQueryResult } from '@tanstack/react-query';

/** Omits the previous search's placeholder while offline, where it would stay indefinitely. */
export function getSearchResults<Data>(
  query: Pick<UseQueryResult<Data>, 'data' | 'isPaused' | 'isPlaceholderData'>,
): Data | undefined {
  return query.isPlaceholderData && query.isPaused ? undefined : query.data;
}
