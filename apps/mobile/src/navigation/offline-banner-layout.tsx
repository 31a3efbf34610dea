import { useLingui } from '@lingui/react/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../api/use-is-offline';
import { Banner } from '../ui/banner';
import { createThemedStyles } from '../ui/theme';
import { SCREEN_MARGIN, SPACING } from '../ui/tokens';
import { SafeAreaOverride } from './safe-area-override';

export function OfflineBannerLayout({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  return (
    <View style={styles.layout}>
      {isOffline && <OfflineBanner />}
      <SafeAreaOverride consumedEdge={isOffline ? 'top' : null}>{children}</SafeAreaOverride>
    </View>
  );
}

function OfflineBanner() {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + SPACING.sm,
    paddingHorizontal: Math.max(insets.left, insets.right) + SCREEN_MARGIN,
  };
  return (
    <View style={padding}>
      <Banner
        tone="warning"
        icon={WifiOff}
        title={t`You are offline.`}
        message={t`Saving is paused, and what you typed is kept.`}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, backgroundColor: colors.background },
}));
