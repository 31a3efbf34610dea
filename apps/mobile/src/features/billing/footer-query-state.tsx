import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/error-messages';
import { Banner } from '../../ui/banner';
import { Skeleton } from '../../ui/skeleton';
import { CONTROL_HEIGHT, RADIUS } from '../../ui/tokens';

/** The offline, error or loading state of a query without data, at the height of a button. */
export function FooterQueryState({ query }: { query: UseQueryResult }) {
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
  if (query.error) {
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        message={getErrorMessage(query.error)}
        action={{ label: t`Retry`, onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t`Loading`}>
      <Skeleton height={CONTROL_HEIGHT} radius={RADIUS.button} />
    </View>
  );
}
