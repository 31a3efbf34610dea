import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { useTheme } from './theme';
import { RADIUS } from './tokens';
import { TONES, type Tone } from './tones';

const SIZES = { medium: { diameter: 40, iconSize: 20 }, large: { diameter: 72, iconSize: 30 } };

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconCircle({ icon, tone = 'neutral', size = 'medium' }: IconCircleProps) {
  const { colors } = useTheme();
  const { diameter, iconSize } = SIZES[size];
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} size={iconSize} color={tone === 'neutral' ? 'text' : foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
