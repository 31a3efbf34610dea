import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { useContentStyle } from './use-content-style';
import { useRefreshControl } from './use-refresh-control';

interface ScreenScrollViewProps {
  /** Enables pull to refresh. The indicator shows until the returned promise settles. */
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrolling content of a screen without text inputs. */
export function ScreenScrollView({ onRefresh, contentStyle, children }: ScreenScrollViewProps) {
  const baseContentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[baseContentStyle, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}
