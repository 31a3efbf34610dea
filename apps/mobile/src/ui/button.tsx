import type { ColorName } from '@shoe-repair/domain/color-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsInButtonRow } from './button-row';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { CONTROL_HEIGHT, DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';
import { usePendingAction } from './use-pending-action';

type ButtonVariant = 'primary' | 'secondary' | 'surface' | 'accent' | 'danger' | 'ghost';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'fill' },
  surface: { foreground: 'text', background: 'surface' },
  accent: { foreground: 'onAccent', background: 'accent' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
  ghost: { foreground: 'textMuted' },
};

interface ButtonProps {
  label: string;
  /** The button is pending until a returned promise settles. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  compact?: boolean;
  pending?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  pending = false,
  disabled = false,
  'aria-label': accessibleLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { isPending, runAction } = usePendingAction(onPress);
  const { foreground, background } = VARIANT_COLORS[variant];
  const isBusy = pending || isPending;
  const isInButtonRow = useIsInButtonRow();
  return (
    <Pressable
      aria-label={accessibleLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={runAction}
      style={[
        styles.button,
        compact && styles.compact,
        isInButtonRow && styles.grow,
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon icon={icon} size={compact ? 18 : 20} color={foreground} />}
        <Text
          variant={compact ? 'small' : 'body'}
          weight={compact ? 'medium' : 'semibold'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, borderRadius: RADIUS.chip },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  disabled: { opacity: DISABLED_OPACITY },
  hidden: { opacity: 0 },
});
