import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './chip';
import { SPACING } from './tokens';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers; not displayed. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  trailing?: ReactNode;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  trailing,
  disabled,
}: SegmentedControlProps<Value>) {
  return (
    <View style={styles.container}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => {
              onChange(option.value);
            }}
            style={styles.segment}
          />
        ))}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: SPACING.sm },
  group: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  segment: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
