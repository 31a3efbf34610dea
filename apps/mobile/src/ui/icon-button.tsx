import type { ColorName } from '@shoe-repair/domain/color-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { useControlColor } from './surface';
import { useTheme } from './theme';
import { CONTROL_HEIGHT, DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS } from './tokens';
import { usePendingAction } from './use-pending-action';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers; not displayed. */
  label: string;
  /** The button is pending until a returned promise settles. */
  onPress: () => unknown;
  variant?: 'filled' | 'primary' | 'ghost';
  /** `chip` and `button` match the height and radius of those components. */
  shape?: 'circle' | 'chip' | 'button';
  color?: ColorName;
  pending?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  shape = 'circle',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  pending = false,
  disabled = false,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const { isPending, runAction } = usePendingAction(onPress);
  const backgroundColors = { filled: controlColor, primary: colors.primary, ghost: 'transparent' };
  const isBusy = pending || isPending;
  return (
    <Pressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={runAction}
      style={[
        styles.base,
        styles[shape],
        { backgroundColor: backgroundColors[variant] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  base: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_SIZE },
  circle: { height: MIN_TOUCH_SIZE, borderRadius: RADIUS.full },
  chip: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.chip },
  button: { width: CONTROL_HEIGHT, minHeight: CONTROL_HEIGHT, borderRadius: RADIUS.button },
  disabled: { opacity: DISABLED_OPACITY },
});
