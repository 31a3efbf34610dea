import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { useControlColor } from './surface';
import { Text } from './text';
import { useTheme } from './theme';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A count or price shown after `label`. */
  detail?: string | number;
  icon?: LucideIcon;
  selected?: boolean;
  /** Defaults to `radio` when `selected` is given, otherwise `button`. */
  role?: 'button' | 'radio' | 'checkbox';
  /** Shows a lock icon. The chip stays pressable. */
  locked?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  detail,
  icon,
  selected,
  role = selected === undefined ? 'button' : 'radio',
  locked = false,
  style,
  ...pressableProps
}: ChipProps) {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const labelColor = selected ? 'onPrimary' : 'text';
  const detailColor = selected ? 'onPrimaryMuted' : 'textMuted';
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[
        styles.chip,
        { backgroundColor: selected ? colors.primary : controlColor },
        pressableProps.disabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={18} color={labelColor} />}
      <Text variant="small" weight="medium" color={labelColor} style={styles.label}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="small" weight="medium" color={detailColor}>
          {detail}
        </Text>
      )}
      {locked && <Icon icon={Lock} size={14} color={detailColor} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
