import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Pressable } from './pressable';
import { rowStyles } from './row-styles';
import { RowText } from './row-text';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';
import { useIsRtl } from './use-interface-language';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is one touch target and one screen reader element. */
export function SwitchRow({ title, subtitle, value, onValueChange, disabled }: SwitchRowProps) {
  const styles = useStyles();
  const checkedOffset = useIsRtl() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? checkedOffset : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[rowStyles.container, disabled && rowStyles.disabled]}>
      <Pressable
        role="switch"
        aria-label={title}
        accessibilityHint={subtitle}
        aria-checked={value}
        disabled={disabled}
        onPress={() => {
          onValueChange(!value);
        }}
        style={rowStyles.content}
      >
        <RowText title={title} subtitle={subtitle} />
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
        </View>
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.textMuted,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
