import { use } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenContext } from './screen-context';
import { SCREEN_MARGIN, SPACING } from './tokens';

/** Returns the padding below scrolling content, with the safe area unless a footer covers it. */
export function useContentBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const { footerHeight } = use(ScreenContext);
  return SCREEN_MARGIN + (footerHeight > 0 ? 0 : insets.bottom);
}

export function useContentStyle(): StyleProp<ViewStyle> {
  const { widthStyle } = use(ScreenContext);
  const paddingBottom = useContentBottomPadding();
  return [styles.content, widthStyle, { paddingBottom }];
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
