import { useLingui } from '@lingui/react/macro';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { Banner } from '../ui/banner';
import { useTheme } from '../ui/theme';
import { getErrorMessage } from './error-messages';

export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetchingNextPage) {
    void query.fetchNextPage();
  }
}

/** The footer of a list whose `query` has a next page. */
export function NextPageStatus({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  if (query.isPaused) {
    return <Banner tone="neutral" message={t`More will load as soon as the connection is back.`} />;
  }
  if (query.isError && !query.isFetching) {
    return (
      <Banner
        tone="danger"
        message={getErrorMessage(query.error)}
        action={{ label: t`Retry`, onPress: () => loadNextPage(query) }}
      />
    );
  }
  return <ActivityIndicator aria-label={t`Loading`} color={colors.textMuted} />;
}
