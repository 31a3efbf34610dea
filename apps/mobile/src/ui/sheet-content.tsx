import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from './tokens';

export interface SheetContentProps {
  /**
   * `padded` and `rows` fit their content and scroll on overflow; `rows` has no margin or gap.
   * `fill` takes the full height and leaves scrolling to `children`.
   */
  layout?: 'padded' | 'rows' | 'fill';
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetContent({ layout = 'padded', footer, children }: SheetContentProps) {
  return (
    <>
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={layout === 'padded' && styles.padded}
        >
          {children}
        </ScrollView>
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollView: { flexGrow: 0 },
  padded: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
});
