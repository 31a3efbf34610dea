import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/empty-state';
import { ErrorState } from '../ui/error-state';
import { getErrorMessage } from './error-messages';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'refetch'>;
  skeleton: ReactNode;
}

/** The offline, error or loading state of a query without data. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  const { t } = useLingui();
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
