import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { createThemedStyles } from './theme';
import type { ToastAction, ToastType } from './toast';
import {
  COMPACT_MAX_FONT_SCALE,
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from './tokens';

const TOAST_ICONS = {
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

interface ToastCardProps {
  type: ToastType;
  message?: string;
  action?: ToastAction;
  onHide: () => void;
}

export function ToastCard({ type, message, action, onHide }: ToastCardProps) {
  const styles = useStyles();

  function runAction() {
    onHide();
    action?.onPress();
  }

  return (
    <View role="alert" style={styles.card}>
      <Icon {...TOAST_ICONS[type]} />
      <Text variant="small" weight="medium" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable onPress={runAction} style={styles.action}>
          <Text
            variant="small"
            weight="semibold"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: 480,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.xs },
  action: {
    justifyContent: 'center',
    maxWidth: '40%',
    minHeight: MIN_TOUCH_SIZE,
    marginEnd: -SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.fill,
  },
}));
