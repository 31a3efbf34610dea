import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';
import { TONES, type Tone } from './tones';
import { useVoiceOverAnnouncement } from './use-voice-over-announcement';

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  /** A short sentence set in semibold before `message`. */
  title?: string;
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ title, message, tone = 'info', icon, action, style }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isAlert = tone === 'warning' || tone === 'danger';
  useVoiceOverAnnouncement(isAlert ? (title ?? message) : null);
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <View style={styles.content}>
        <Text variant="small" color={foreground}>
          {title !== undefined && (
            <Text variant="small" weight="semibold" color={foreground}>
              {title}{' '}
            </Text>
          )}
          {message}
        </Text>
        {action && (
          <Pressable onPress={action.onPress} style={styles.action}>
            <Text variant="small" weight="semibold" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  content: { flex: 1, paddingVertical: SPACING.md },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
