import type { Page } from '@shoe-repair/contract/pagination';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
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

/** Returns the rows of every cached paged query whose key starts with `queryKey`. */
export function listCachedRows<Row>(queryClient: QueryClient, queryKey: QueryKey): Row[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Row>>>({ queryKey })
    .flatMap(([, list]) => (list ? getRows(list) : []));
}

function getRows<Row>(list: InfiniteData<Page<Row>>): Row[] {
  return list.pages.flatMap((page) => page.data);
}
