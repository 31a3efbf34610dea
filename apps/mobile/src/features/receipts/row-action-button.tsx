import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { rowStyles } from '../../ui/row-styles';
import { Text } from '../../ui/text';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/tokens';

interface RowActionButtonProps {
  label: string;
  /** Replaces `label` for screen readers, and names the row. */
  'aria-label': string;
  icon: LucideIcon;
  onPress: () => void;
  pending?: boolean;
  disabled?: boolean;
}

export function RowActionButton({
  label,
  icon,
  pending = false,
  disabled = false,
  ...pressableProps
}: RowActionButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Pressable
      {...pressableProps}
      aria-busy={pending}
      disabled={disabled || pending}
      style={[styles.button, disabled && rowStyles.disabled]}
    >
      <View style={styles.circle}>
        {pending ? <ActivityIndicator aria-hidden color={colors.text} /> : <Icon icon={icon} />}
      </View>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 2,
    width: 76,
    marginEnd: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.fill,
  },
}));
