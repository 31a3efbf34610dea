import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';
import { QueryFailureBanner } from '../../api/query-failure-banner';
import { Skeleton } from '../../ui/skeleton';
import { CONTROL_HEIGHT, RADIUS } from '../../ui/tokens';

/** The offline, error or loading state of a query without data, at the height of a button. */
export function FooterQueryState({ query }: { query: UseQueryResult }) {
  const { t } = useLingui();
  if (query.isPaused || query.error) {
    return <QueryFailureBanner query={query} />;
  }
  return (
    <View accessible role="progressbar" aria-label={t`Loading`}>
      <Skeleton height={CONTROL_HEIGHT} radius={RADIUS.button} />
    </View>
  );
}
