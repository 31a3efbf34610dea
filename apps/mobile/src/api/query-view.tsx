import { hasErrorCode } from '@shoe-repair/contract/api-error';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SectionHeader } from '../ui/section-header';
import { QueryFailureBanner } from './query-failure-banner';
import { QueryFallback } from './query-fallback';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'refetch'>;
  skeleton: ReactNode;
  /** For one section of a screen: the offline and error states are a banner under this title. */
  sectionTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the state of `query`. Loaded data stays readable offline and after a failed refetch. */
export function QueryView<Data>({ query, skeleton, sectionTitle, children }: QueryViewProps<Data>) {
  if (query.data !== undefined && !hasErrorCode(query.error, 'notFound')) {
    return children(query.data);
  }
  if (sectionTitle !== undefined && (query.isPaused || query.error)) {
    return (
      <>
        <SectionHeader title={sectionTitle} />
        <QueryFailureBanner query={query} />
      </>
    );
  }
  return <QueryFallback query={query} skeleton={skeleton} />;
}
