import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/tokens';

interface TileGridProps {
  columnCount: number;
  children: ReactNode;
}

export function TileGrid({ columnCount, children }: TileGridProps) {
  const width = `${100 / columnCount}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (tile) => tile && <View style={[styles.cell, { width }]}>{tile}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
