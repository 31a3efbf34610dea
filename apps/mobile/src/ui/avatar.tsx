import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS } from './tokens';

const SIZES = {
  medium: { diameter: 40, variant: 'small' },
  large: { diameter: 76, variant: 'title' },
} as const;

/** Keeps two Arabic initials from joining into a word. */
const ZERO_WIDTH_NON_JOINER = '\u200C';

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return initials
    .filter((_, index) => index === 0 || index === initials.length - 1)
    .join(/[\u0600-\u06FF]/.test(name) ? ZERO_WIDTH_NON_JOINER : '')
    .toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
  accent?: boolean;
}

export function Avatar({ name, size = 'medium', accent = false }: AvatarProps) {
  const { colors } = useTheme();
  const { diameter, variant } = SIZES[size];
  const initials = getInitials(name);
  const color = accent ? 'onAccent' : 'text';
  const backgroundColor = accent ? colors.accent : colors.fill;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      {initials === '' ? (
        <Icon icon={User} size={diameter / 2} color={color} />
      ) : (
        <Text variant={variant} weight="semibold" color={color} allowFontScaling={false}>
          {initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
