import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createThemedStyles, useTheme } from './theme';
import { RADIUS } from './tokens';

const SHOE_OUTLINE_PATH =
  'M3 23V11c0-1 .8-1.5 1.7-1.1 2.8 1.2 5.3.9 7.8-.9 2.5 3 6.5 5.7 11.5 6.5 3.2.5 5 2 5 4.5v3H15l-5-1.5V23ZM3 19.5h26M15 11.5l-1.8 1.8M18.2 13.6l-1.7 1.7';

interface PhotoPlaceholderProps {
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function PhotoPlaceholder({ size = 64, style }: PhotoPlaceholderProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }, style]}>
      <Svg width={size * 0.6} height={size * 0.6} viewBox="0 0 32 32">
        <Path
          d={SHOE_OUTLINE_PATH}
          fill="none"
          stroke={colors.textMuted}
          strokeOpacity={0.6}
          strokeWidth={1.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.photo,
    backgroundColor: colors.fill,
  },
}));
