import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../ui/banner';
import { getErrorMessage } from './error-messages';

interface QueryFailureBannerProps {
  /** A query that is paused or has an `error`. */
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'refetch'>;
}

export function QueryFailureBanner({ query }: QueryFailureBannerProps) {
  const { t } = useLingui();
  if (query.isPaused) {
    return (
      <Banner
        tone="neutral"
        icon={WifiOff}
        message={t`This will load as soon as the connection is back.`}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(query.error)}
      action={{ label: t`Retry`, onPress: () => void query.refetch() }}
    />
  );
}
