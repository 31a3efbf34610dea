import type { ColorName } from '@shoe-repair/domain/color-tokens';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { SPACING } from './tokens';
import { useLargeTextStyle } from './use-large-text-style';

interface KeyValueRowProps {
  label: string;
  value: string;
  variant?: 'body' | 'small';
  labelColor?: ColorName;
  valueColor?: ColorName;
  /** Sets `value` in semibold. */
  emphasized?: boolean;
  /** Adds the padding of a row inside `RowGroup`. */
  padded?: boolean;
  /** Pass `false` inside a control, so that a screen reader focuses the control instead. */
  accessible?: boolean;
}

export function KeyValueRow({
  label,
  value,
  variant,
  labelColor,
  valueColor,
  emphasized = false,
  padded = false,
  accessible = true,
}: KeyValueRowProps) {
  const largeTextStyle = useLargeTextStyle();
  return (
    <View accessible={accessible} style={[styles.row, padded && styles.padded]}>
      <Text variant={variant} color={labelColor} style={[styles.label, largeTextStyle]}>
        {label}
      </Text>
      <Text
        variant={variant}
        weight={emphasized ? 'semibold' : 'regular'}
        color={valueColor}
        align="end"
        tabular
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  label: { flexGrow: 1, flexBasis: '35%' },
  value: { maxWidth: '100%' },
});
