import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@shoe-repair/contract/api-error';
import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/empty-state';
import { ErrorState } from '../ui/error-state';
import { SectionHeader } from '../ui/section-header';
import { getErrorMessage } from './error-messages';
import { QueryFailureBanner } from './query-failure-banner';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'refetch'>;
  skeleton: ReactNode;
  /** For one section of a screen: the offline and error states are a banner under this title. */
  sectionTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the state of `query`. Loaded data stays readable offline and after a failed refetch. */
export function QueryView<Data>({ query, skeleton, sectionTitle, children }: QueryViewProps<Data>) {
  const { t } = useLingui();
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
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t`No connection`}
        message={t`This will load as soon as the connection is back.`}
      />
    );
  }
  if (query.error) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
