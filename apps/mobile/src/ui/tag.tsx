import { Text, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createThemedStyles, useTheme } from './theme';
import { INTER_FAMILIES } from './typography';
import { useIsRtl } from './use-interface-language';

const HEIGHTS = { small: 21, medium: 26, large: 32, xlarge: 40 };
/** With large text, a taller tag of an invite code would be wider than a phone. */
const MAX_HEIGHT = 44;

// Dimensions in view box units. The label's box overlaps the head by CORNER_RADIUS.
const VIEW_BOX_HEIGHT = 32;
const HEAD_WIDTH = 23;
const CORNER_RADIUS = 6;
const FONT_SIZE = 20;
const HEAD_PATH =
  'M23 0H10Q8.6 0 7.6 1L1 7.8Q0 8.8 0 10.2V21.8Q0 23.2 1 24.2L7.6 31Q8.6 32 10 32H23Z';

interface TagProps {
  /** A number is shown in Latin digits without grouping, as it is written on a paper tag. */
  label: string | number;
  size?: keyof typeof HEIGHTS;
  style?: StyleProp<ViewStyle>;
}

/** The yellow tag. Its hole stays on the left in RTL layouts, because its digits read from there. */
export function Tag({ label, size = 'small', style }: TagProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isRtl = useIsRtl();
  const { fontScale } = useWindowDimensions();
  const height = Math.min(Math.round(HEIGHTS[size] * fontScale), MAX_HEIGHT);
  const scale = height / VIEW_BOX_HEIGHT;
  const radius = CORNER_RADIUS * scale;
  const overlap = isRtl ? { marginEnd: -radius } : { marginStart: -radius };
  return (
    <View style={[isRtl ? styles.reversedRow : styles.row, style]}>
      <Svg aria-hidden width={HEAD_WIDTH * scale} height={height} viewBox="0 0 23 32">
        <Path d={HEAD_PATH} fill={colors.accent} />
        <Circle cx={12} cy={16} r={3.2} fill={colors.onAccent} fillOpacity={0.5} />
      </Svg>
      <View
        style={[styles.body, overlap, { height, borderRadius: radius, paddingHorizontal: radius }]}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.label, { fontSize: FONT_SIZE * scale }]}
        >
          {String(label)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
  body: { justifyContent: 'center', backgroundColor: colors.accent },
  label: {
    paddingHorizontal: 1,
    fontFamily: INTER_FAMILIES.bold,
    color: colors.onAccent,
    includeFontPadding: false,
  },
}));
