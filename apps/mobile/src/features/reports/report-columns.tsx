import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/tokens';
import { useWindowSizeClass } from '../../ui/use-window-size-class';

/** Side by side on a tablet, and stacked on a phone. */
export function ReportColumns({
  primary,
  secondary,
}: {
  primary: ReactNode;
  secondary?: ReactNode;
}) {
  const isTablet = useWindowSizeClass() === 'tablet';
  return (
    <View style={isTablet ? styles.row : styles.column}>
      <View style={[styles.column, isTablet && styles.primary]}>{primary}</View>
      {(isTablet || secondary !== undefined) && (
        <View style={[styles.column, isTablet && styles.secondary]}>{secondary}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  column: { gap: SPACING.md },
  primary: { flex: 1 },
  secondary: { flex: 1, maxWidth: 400 },
});
