import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { CardList } from '../ui/card-list';
import { getSearchResults } from './get-search-results';
import { loadNextPage, NextPageStatus } from './next-page-status';
import { QueryView } from './query-view';

type PagedListProps<Row> = Omit<
  ComponentProps<typeof CardList<Row>>,
  'data' | 'keyExtractor' | 'onEndReached'
> & {
  query: UseInfiniteQueryResult<Row[]>;
  skeleton: ReactNode;
};

/** A `CardList` with the loading, error and offline states of `query` and of its next page. */
export function PagedList<Row extends { id: string }>({
  query,
  skeleton,
  empty,
  footer,
  ...listProps
}: PagedListProps<Row>) {
  const rows = getSearchResults(query);
  return (
    <CardList
      {...listProps}
      data={rows ?? []}
      keyExtractor={(row) => row.id}
      empty={
        <QueryView query={{ ...query, data: rows }} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      footer={query.hasNextPage ? <NextPageStatus query={query} /> : footer}
      onEndReached={() => loadNextPage(query)}
    />
  );
}
