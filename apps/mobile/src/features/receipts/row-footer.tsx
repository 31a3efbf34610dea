import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/tokens';

/** A line below a receipt row: `children` are its texts, and `action` is a compact button. */
export function RowFooter({ action, children }: { action: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.footer}>
      <View style={styles.text}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
