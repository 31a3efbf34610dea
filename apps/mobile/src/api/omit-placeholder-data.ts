import type { UseQueryResult } from '@tanstack/react-query';

/** A failed request drops the placeholder, which would unmount a form together with its input. */
export function omitPlaceholderData<Data>(query: UseQueryResult<Data>) {
  const { data, error, isPaused, isPlaceholderData, refetch } = query;
  return { data: isPlaceholderData ? undefined : data, error, isPaused, refetch };
}
