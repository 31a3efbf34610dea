import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { loadNextPage, NextPageStatus } from '../../../api/next-page-status';
import { QueryView } from '../../../api/query-view';
import { Button } from '../../../ui/button';
import { ListSkeleton } from '../../../ui/list-skeleton';
import { RowGroup } from '../../../ui/row-group';
import { SectionHeader } from '../../../ui/section-header';

interface ActiveReceiptSectionProps {
  query: UseInfiniteQueryResult<ReceiptSummary[]>;
  renderRow: (receipt: ReceiptSummary) => ReactNode;
}

export function ActiveReceiptSection({ query, renderRow }: ActiveReceiptSectionProps) {
  const { t } = useLingui();
  if (query.data?.length === 0) {
    return null;
  }
  const nextPageControl =
    query.isFetchingNextPage || query.isFetchNextPageError || query.isPaused ? (
      <NextPageStatus query={query} />
    ) : (
      <Button
        label={t`Show more open jobs`}
        variant="surface"
        onPress={() => loadNextPage(query)}
      />
    );
  return (
    <>
      <SectionHeader title={t`Open jobs`} />
      <QueryView query={query} skeleton={<ListSkeleton leading="photo" rowCount={1} />}>
        {(receipts) => <RowGroup>{receipts.map(renderRow)}</RowGroup>}
      </QueryView>
      {query.hasNextPage && nextPageControl}
    </>
  );
}
