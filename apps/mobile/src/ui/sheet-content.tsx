import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from './tokens';
import { useCanPinFooter } from './use-can-pin-footer';
import { useScrollToFocusedInput } from './use-scroll-to-focused-input';

export interface SheetContentProps {
  /**
   * `padded` and `rows` fit their content and scroll on overflow; `rows` has no margin or gap.
   * `fill` takes the full height and leaves scrolling to `children`.
   */
  layout?: 'padded' | 'rows' | 'fill';
  /** Stays below the scrolling content and above the keyboard, if the window has room for it. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetContent({ layout = 'padded', footer, children }: SheetContentProps) {
  const { scrollViewRef, scrollToFocusedInput } = useScrollToFocusedInput();
  const isFooterPinned = useCanPinFooter() || layout === 'fill';
  const footerView = Boolean(footer) && <View style={styles.footer}>{footer}</View>;
  return (
    <>
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onLayout={scrollToFocusedInput}
          style={styles.scrollView}
        >
          <View style={layout === 'padded' && styles.padded}>{children}</View>
          {!isFooterPinned && footerView}
        </ScrollView>
      )}
      {isFooterPinned && footerView}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollView: { flexGrow: 0 },
  padded: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
});
