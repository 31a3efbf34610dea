import type { ColorName } from '@shoe-repair/domain/color-tokens';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from './theme';
import { RADIUS } from './tokens';

interface ProgressBarProps {
  /** From 0 to 1. Other values are clamped, and `NaN` counts as 0. */
  progress: number;
  /** Read by screen readers; not displayed. */
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, color = 'primary', style }: ProgressBarProps) {
  const { colors } = useTheme();
  const fraction = Math.min(Math.max(progress || 0, 0), 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { backgroundColor: colors.border }, style]}
    >
      <View style={[styles.bar, { flexGrow: fraction, backgroundColor: colors[color] }]} />
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 6, borderRadius: RADIUS.full, overflow: 'hidden' },
  bar: { borderRadius: RADIUS.full },
});
