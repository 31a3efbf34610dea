import { View } from 'react-native';
import { Pressable } from '../../../ui/pressable';
import { createThemedStyles } from '../../../ui/theme';

interface ChartBarProps {
  /** The period and its amount, for screen readers. */
  label: string;
  height: number;
  selected: boolean;
  highlighted: boolean;
  onPress: () => void;
}

/** The touch target is the bar's whole column, so a short bar can be selected too. */
export function ChartBar({ label, height, selected, highlighted, onPress }: ChartBarProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={styles.column}
    >
      <View style={[styles.bar, highlighted && styles.highlighted, { height }]} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '82%',
    maxWidth: 72,
    minHeight: 3,
    borderRadius: 8,
    backgroundColor: colors.accent,
  },
  highlighted: { backgroundColor: colors.text },
}));
