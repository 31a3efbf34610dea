import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenContext } from './screen-context';
import { Surface } from './surface';
import { READABLE_WIDTH } from './tokens';

interface ScreenProps {
  /** By default the header, scrolling content and footer are centered at a readable width. */
  fullWidth?: boolean;
  children: ReactNode;
}

/** Applies the top and side safe areas. The footer or the scrolling content applies the bottom. */
export function Screen({ fullWidth = false, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const layout = useMemo(
    () => ({ widthStyle: !fullWidth && styles.readableWidth, footerHeight, setFooterHeight }),
    [fullWidth, footerHeight],
  );
  return (
    <ScreenContext value={layout}>
      <Surface
        color="background"
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) },
        ]}
      >
        {children}
      </Surface>
    </ScreenContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  readableWidth: { alignSelf: 'center', width: '100%', maxWidth: READABLE_WIDTH },
});
