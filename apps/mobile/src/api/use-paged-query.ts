import type { Page } from '@shoe-repair/contract/pagination';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useRefetchOnFocus } from './use-refetch-on-focus';

interface PagedQueryOptions<Row> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Row>>;
  /** Keeps the previous key's rows while this key loads, as a search does between keystrokes. */
  keepsPreviousRows?: boolean;
}

/** `data` holds the rows of all loaded pages. Refetches when the screen gains focus. */
export function usePagedQuery<Row>({
  queryKey,
  fetchPage,
  keepsPreviousRows = false,
}: PagedQueryOptions<Row>) {
  useRefetchOnFocus(queryKey);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepsPreviousRows ? keepPreviousData : undefined,
    select: getRows<Row>,
  });
}

export function getRows<Row>(list: InfiniteData<Page<Row>>): Row[] {
  return list.pages.flatMap((page) => page.data);
}
