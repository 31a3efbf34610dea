import type { ColorName } from '@shoe-repair/domain/color-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';
import { useIsRtl } from './use-interface-language';

/** Matches the `displayName` of icons that point along the reading direction. */
const DIRECTIONAL_ICON_PATTERN = /Left|Right|^(Undo|Redo|LogIn|LogOut|Send|Reply|Forward)/;

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useIsRtl() && DIRECTIONAL_ICON_PATTERN.test(Glyph.displayName ?? '');
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
